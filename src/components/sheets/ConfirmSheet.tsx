import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from '../Button';
import {Sheet, type SheetProps} from './Sheet';

export interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmAction: ButtonProps;
  cancelLabel?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmAction,
  cancelLabel,
  onClose,
  children,
  closesOnGesture,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={title} closesOnGesture={closesOnGesture} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button {...confirmAction} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
