import {ticketDraftSchema, type TicketDraft} from '@curbmark/domain/ticket';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {DiscardChangesGuard} from '../../../components/sheets/DiscardChangesGuard';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {generateId} from '../../../services/generateId';
import {TicketFields} from './TicketFields';
import {VehicleDetailFields} from './VehicleDetailFields';

interface Props {
  initialValues: Partial<TicketDraft>;
  onIssued(ticketId: string): void;
}

export function TicketEditor({initialValues, onIssued}: Props): ReactElement {
  const {t} = useTranslation();
  const {ticketService} = useServices();
  // The form has one ID for its lifetime, so saving it twice makes one ticket.
  const [defaultValues] = useState(() => ({id: generateId(), ...initialValues}));
  const form = useSchemaForm(ticketDraftSchema, defaultValues);

  const [saveTicket, isSaving] = useAsyncAction(
    form.handleSubmit(async draft => {
      await ticketService.issueTicket(draft);
      onIssued(draft.id);
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('tickets.issueTicket')} />}
      actions={[
        {label: t('common.save'), icon: 'printer', onPress: saveTicket, isLoading: isSaving},
      ]}>
      <TicketFields control={form.control} />
      <VehicleDetailFields control={form.control} />
      <DiscardChangesGuard hasChanges={Object.keys(form.formState.dirtyFields).length > 0} />
    </Screen>
  );
}
