import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/sheets/ConfirmSheet';
import {useFormatter} from '../../../../context/LocaleContext';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useUndoAdmissionMutation} from '../../../../redux/endpoints/eventEndpoints';

interface Props {
  passId: string;
  usedAt: string;
  deviceId: string | null;
}

export function AdmissionBanner({passId, usedAt, deviceId}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const [undoAdmission] = useUndoAdmissionMutation();
  const [confirmUndo, isUndoing] = useAsyncAction(async () => {
    await undoAdmission(passId).unwrap();
    setIsConfirming(false);
  });

  return (
    <Banner
      tone="success"
      icon="check-circle"
      title={t('events.undo.admittedOn', {deviceId})}
      message={formatDateTime(usedAt)}>
      <Button
        variant="secondary"
        icon="undo"
        label={t('events.undo.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('events.undo.title')}
          message={t('events.undo.message')}
          confirmAction={{
            label: t('events.undo.confirm'),
            isLoading: isUndoing,
            onPress: confirmUndo,
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Banner>
  );
}
