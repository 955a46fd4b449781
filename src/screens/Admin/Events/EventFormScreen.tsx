import {eventInputSchema} from '@curbmark/domain/event';
import {getInstantAt} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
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
import {FormInstantField} from './components/FormInstantField';

export function EventFormScreen({route}: ScreenProps<'EventForm'>): ReactElement {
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
  const [saveRecord] = useSaveRecordMutation();

  return (
    <FormScreen
      title={t(event ? 'events.editTitle' : 'events.newTitle')}
      form={form}
      onSave={values => saveRecord({resource: 'events', record: {...values, id}}).unwrap()}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('events.name')}
        autoCapitalize="words"
      />
      <FormInstantField
        control={form.control}
        name="startsAt"
        dateLabel={t('events.startDate')}
        timeLabel={t('events.startTime')}
      />
      <FormInstantField
        control={form.control}
        name="endsAt"
        dateLabel={t('events.endDate')}
        timeLabel={t('events.endTime')}
      />
      <AppText variant="caption" color="textMuted">
        {t('events.timesHint')}
      </AppText>
    </FormScreen>
  );
}
