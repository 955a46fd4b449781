import {voidSchema} from '@curbmark/domain/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {ChipGroup} from '../fields/ChipGroup';
import {FormTextField} from '../fields/FormTextField';
import {FormSheet} from './FormSheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  suggestedReasons: string[];
  /** The sheet closes when this resolves. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the reason of a destructive action. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  suggestedReasons,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(voidSchema, {reason: ''});
  const enteredReason = form.watch('reason');
  const [submitReason, isSubmitting] = useAsyncAction(
    form.handleSubmit(async ({reason}) => {
      await onSubmit(reason);
      onClose();
    }),
  );

  return (
    <FormSheet
      hasChanges={enteredReason !== '' && !suggestedReasons.includes(enteredReason)}
      title={title}
      message={message}
      onClose={onClose}
      confirmAction={{
        label: confirmLabel,
        variant: 'danger',
        onPress: submitReason,
        isLoading: isSubmitting,
      }}>
      <ChipGroup
        options={suggestedReasons.map(reason => ({value: reason, label: reason}))}
        selectedValues={[enteredReason]}
        onPress={reason => form.setValue('reason', reason, {shouldValidate: true})}
      />
      <FormTextField control={form.control} name="reason" label={t('common.reason')} multiline />
    </FormSheet>
  );
}
