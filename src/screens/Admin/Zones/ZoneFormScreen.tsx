import {zoneInputSchema} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useDeleteRecordMutation,
  useSaveRecordMutation,
} from '../../../redux/endpoints/adminEndpoints';
import {FormScreen} from '../components/FormScreen';
import {FeedCodesField} from './FeedCodesField';

const NEW_ZONE = {name: '', timeLimitMin: 120, gracePeriodMin: 0, feedCodes: []};

export function ZoneFormScreen({route}: ScreenProps<'ZoneForm'>): ReactElement {
  const {t} = useTranslation();
  const {zone} = route.params;
  const id = useRecordId(zone);
  const form = useSchemaForm(zoneInputSchema, zone ?? NEW_ZONE);
  const [saveRecord] = useSaveRecordMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  return (
    <FormScreen
      title={t(zone ? 'admin.zones.editTitle' : 'admin.zones.newTitle')}
      form={form}
      uniqueField="name"
      onSave={values => saveRecord({resource: 'zones', record: {...values, id}}).unwrap()}
      deletion={
        zone && {
          title: t('admin.deleteTitle', {name: zone.name}),
          message: t('admin.zones.deleteMessage'),
          onDelete: () => deleteRecord({resource: 'zones', id}).unwrap(),
        }
      }>
      <FormTextField
        control={form.control}
        name="name"
        label={t('admin.zones.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="timeLimitMin"
        isInteger
        label={t('admin.zones.timeLimit')}
        hint={t('admin.zones.timeLimitHint')}
      />
      <FormTextField
        control={form.control}
        name="gracePeriodMin"
        isInteger
        label={t('admin.zones.gracePeriod')}
        hint={t('admin.zones.gracePeriodHint')}
      />
      <FeedCodesField control={form.control} />
    </FormScreen>
  );
}
