import {eventInputSchema, type Event} from '@curbmark/domain/event';
import {getInstantAt} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {FormTextField} from '../../../components/fields/FormTextField';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTimeZone} from '../../../hooks/useTimeZone';
import {useToday} from '../../../hooks/useToday';
import type {ScreenProps} from '../../../navigation/routes';
import {useSaveRecordMutation} from '../../../redux/endpoints/adminEndpoints';
import {FormScreen} from '../components/FormScreen';
import {InstantField} from './components/InstantField';
import {getShiftedEnd} from './eventTimes';

export function EventFormScreen({navigation, route}: ScreenProps<'EventForm'>): ReactElement {
  const {t} = useTranslation();
  const {event} = route.params;
  const id = useRecordId(event);
  const today = useToday();
  const timeZone = useTimeZone();
  const form = useSchemaForm(
    eventInputSchema,
    event ?? {
      name: '',
      startsAt: getInstantAt(today, '18:00', timeZone),
      endsAt: getInstantAt(today, '23:00', timeZone),
    },
  );
  const start = useController({control: form.control, name: 'startsAt'});
  const end = useController({control: form.control, name: 'endsAt'});
  const [saveRecord] = useSaveRecordMutation();

  function changeStart(startsAt: string): void {
    const endsAt = getShiftedEnd(form.getValues(), startsAt, timeZone);
    start.field.onChange(startsAt);
    end.field.onChange(endsAt);
  }

  async function saveEvent(values: Omit<Event, 'id'>): Promise<void> {
    await saveRecord({resource: 'events', record: {...values, id}}).unwrap();
    // A new event needs passes next.
    if (!event && navigation.isFocused()) {
      navigation.replace('EventDetail', {eventId: id});
    }
  }

  return (
    <FormScreen
      title={t(event ? 'events.editTitle' : 'events.newTitle')}
      form={form}
      onSave={saveEvent}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('events.name')}
        autoCapitalize="words"
      />
      <InstantField
        dateLabel={t('events.startDate')}
        timeLabel={t('events.startTime')}
        instant={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <InstantField
        dateLabel={t('events.endDate')}
        timeLabel={t('events.endTime')}
        instant={end.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
      <AppText variant="caption" color="textMuted">
        {t('events.timesHint')}
      </AppText>
    </FormScreen>
  );
}
