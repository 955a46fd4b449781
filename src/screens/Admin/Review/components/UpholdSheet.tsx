import type {StoredTicket} from '@curbmark/domain/ticket';
import {upholdSchema} from '@curbmark/domain/ticketReview';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../../components/fields/FormTextField';
import {FormSheet} from '../../../../components/sheets/FormSheet';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useUpholdTicketMutation} from '../../../../redux/endpoints/reviewEndpoints';

interface Props {
  ticket: StoredTicket;
  onClose(): void;
}

export function UpholdSheet({ticket, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  // The form keeps the flags that were on screen when the sheet opened.
  const form = useSchemaForm(upholdSchema, {reason: '', reviewedFlags: ticket.reviewFlags});
  const [upholdTicket] = useUpholdTicketMutation();
  const [submitForm, isSubmitting] = useAsyncAction(
    form.handleSubmit(async values => {
      await upholdTicket({...values, ticketId: ticket.id}).unwrap();
      onClose();
    }),
  );
  return (
    <FormSheet
      hasChanges={form.formState.isDirty}
      title={t('review.uphold.title')}
      message={t('review.uphold.message')}
      confirmAction={{
        label: t('review.uphold.confirm'),
        onPress: submitForm,
        isLoading: isSubmitting,
      }}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('common.optional')}
        multiline
      />
    </FormSheet>
  );
}
