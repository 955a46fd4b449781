import {permitInputSchema} from '@curbmark/domain/reference';
import {addCalendarDays} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../../components/fields/DateField';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {VehicleFields} from '../../../components/fields/VehicleFields';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useToday} from '../../../hooks/useToday';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useDeleteRecordMutation,
  useSaveRecordMutation,
} from '../../../redux/endpoints/adminEndpoints';
import {selectSettings} from '../../../redux/slices/syncSlice';
import {FormScreen} from '../components/FormScreen';
import {PermitZonesField} from './PermitZonesField';

const DEFAULT_VALIDITY_DAYS = 365;

const permitFormSchema = permitInputSchema.refine(({zoneIds}) => zoneIds.length > 0, {
  path: ['zoneIds'],
  error: 'noZone',
});

export function PermitFormScreen({route}: ScreenProps<'PermitForm'>): ReactElement {
  const {t} = useTranslation();
  const {permit} = route.params;
  const id = useRecordId(permit);
  const state = useAppSelector(selectSettings)?.defaultState ?? '';
  const validFrom = useToday();
  const validTo = addCalendarDays(validFrom, DEFAULT_VALIDITY_DAYS - 1);
  const form = useSchemaForm(
    permitFormSchema,
    permit ?? {plate: '', state, type: '', zoneIds: [], validFrom, validTo},
  );
  const [saveRecord] = useSaveRecordMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  return (
    <FormScreen
      title={t(permit ? 'admin.permits.editTitle' : 'admin.permits.newTitle')}
      form={form}
      onSave={values => saveRecord({resource: 'permits', record: {...values, id}}).unwrap()}
      deletion={
        permit && {
          title: t('admin.permits.deleteTitle', {plate: permit.plate}),
          message: t('admin.permits.deleteMessage'),
          onDelete: () => deleteRecord({resource: 'permits', id}).unwrap(),
        }
      }>
      <VehicleFields control={form.control} />
      <FormTextField
        control={form.control}
        name="type"
        label={t('admin.fields.type')}
        placeholder={t('imports.examples.type')}
      />
      <FieldRow>
        {(['validFrom', 'validTo'] as const).map(name => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            rules={{deps: 'validTo'}}
            render={({field, fieldState}) => (
              <DateField
                label={t(`admin.fields.${name}`)}
                date={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        ))}
      </FieldRow>
      <Controller
        control={form.control}
        name="zoneIds"
        render={({field, fieldState}) => (
          <PermitZonesField
            zoneIds={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
