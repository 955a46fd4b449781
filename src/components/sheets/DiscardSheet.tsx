import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  cancelLabel?: string;
  onDiscard(): void;
  onClose(): void;
}

export function DiscardSheet({onDiscard, ...sheetProps}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmAction={{label: t('common.discard.confirm'), variant: 'danger', onPress: onDiscard}}
    />
  );
}
