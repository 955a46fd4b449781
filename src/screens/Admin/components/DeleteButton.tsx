import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

export interface Deletion {
  /** The question, which names the record. */
  title: string;
  /** The consequence. */
  message: string;
  onDelete(): Promise<unknown>;
}

export function DeleteButton({title, message, onDelete}: Deletion): ReactElement {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const [deleteRecord, isDeleting] = useAsyncAction(async () => {
    await onDelete();
    closeSheet();
  }, setFailureMessage);

  function closeSheet(): void {
    setIsConfirming(false);
    setFailureMessage(null);
  }

  return (
    <>
      <Button
        variant="dangerSecondary"
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={title}
          message={message}
          confirmAction={{
            label: t('admin.confirmDelete'),
            variant: 'danger',
            isLoading: isDeleting,
            onPress: deleteRecord,
          }}
          onClose={closeSheet}>
          {failureMessage !== null && (
            <AppText color="danger" role="alert">
              {failureMessage}
            </AppText>
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
