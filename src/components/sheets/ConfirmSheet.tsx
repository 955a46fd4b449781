import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';
import {Button, type ButtonProps} from '../Button';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmAction: ButtonProps;
  cancelLabel?: string;
  onClose(): void;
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
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button {...confirmAction} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
