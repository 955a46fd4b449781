import {MAX_TICKET_PHOTOS, ticketDraftSchema, type TicketDraft} from '@curbmark/domain/ticket';
import {useRef, useState, type ReactElement} from 'react';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PhotoField} from '../../../components/photos/PhotoField';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {DiscardChangesGuard} from '../../../components/sheets/DiscardChangesGuard';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormDraft} from '../../../hooks/useFormDraft';
import {usePhotoInput} from '../../../hooks/usePhotoInput';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {generateId} from '../../../services/generateId';
import {useSaveRecheck} from '../useSaveRecheck';
import {ChalkEvidenceField} from './ChalkEvidenceField';
import {RecheckSheet} from './RecheckSheet';
import {RegistrationScan} from './RegistrationScan';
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
  const draft = useFormDraft('ticket', form, initialValues);
  const photoInput = usePhotoInput({
    draft,
    photoIds: form.watch('photoIds'),
    maxCount: MAX_TICKET_PHOTOS,
    onChange: photoIds => form.setValue('photoIds', photoIds),
  });

  const scrollRef = useRef<ScrollView>(null);

  // The form focuses an invalid text field, which scrolls to it. The violation takes no focus.
  function revealViolationError(errors: FieldErrors<TicketDraft>): void {
    if (errors.violationCodeId) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }

  const {recheckVehicle, recheckQuestion} = useSaveRecheck();
  const [saveTicket, isSaving] = useAsyncAction(
    form.handleSubmit(async values => {
      const {shouldIssue, plateCheck} = await recheckVehicle(values);
      if (!shouldIssue) {
        return;
      }
      await ticketService.issueTicket({...values, ...draft.gps.coordinates, plateCheck});
      onIssued(values.id);
    }, revealViolationError),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('tickets.issueTicket')} />}
      scrollRef={scrollRef}
      actions={[
        {
          label: t('common.save'),
          icon: 'printer',
          onPress: saveTicket,
          isLoading: isSaving,
          isDisabled: photoInput.isBusy,
        },
      ]}>
      <RegistrationScan form={form} />
      <ChalkEvidenceField form={form} initialValues={initialValues} />
      <TicketFields control={form.control} gpsStatus={draft.gps.status} />
      <PhotoField input={photoInput} isDisabled={isSaving} />
      <VehicleDetailFields control={form.control} />
      {recheckQuestion && <RecheckSheet {...recheckQuestion} />}
      <DiscardChangesGuard hasChanges={draft.hasChanges} onDiscard={draft.discardDraft} />
    </Screen>
  );
}
