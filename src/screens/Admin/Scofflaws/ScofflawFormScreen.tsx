import {scofflawEntryInputSchema} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {VehicleFields} from '../../../components/fields/VehicleFields';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useDeleteRecordMutation,
  useSaveRecordMutation,
} from '../../../redux/endpoints/adminEndpoints';
import {selectSettings} from '../../../redux/slices/syncSlice';
import {FormAmountField} from '../components/FormAmountField';
import {FormScreen} from '../components/FormScreen';
import {FormSwitchField} from '../components/FormSwitchField';

export function ScofflawFormScreen({route}: ScreenProps<'ScofflawForm'>): ReactElement {
  const {t} = useTranslation();
  const {entry} = route.params;
  const id = useRecordId(entry);
  const state = useAppSelector(selectSettings)?.defaultState ?? '';
  const form = useSchemaForm(
    scofflawEntryInputSchema,
    entry ?? {plate: '', state, amountDue: '', bootEligible: false},
  );
  const [saveRecord] = useSaveRecordMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  return (
    <FormScreen
      title={t(entry ? 'admin.scofflaws.editTitle' : 'admin.scofflaws.newTitle')}
      form={form}
      uniqueField="plate"
      onSave={values =>
        saveRecord({resource: 'scofflaw-entries', record: {...values, id}}).unwrap()
      }
      deletion={
        entry && {
          title: t('admin.scofflaws.deleteTitle', {plate: entry.plate}),
          message: t('admin.scofflaws.deleteMessage'),
          onDelete: () => deleteRecord({resource: 'scofflaw-entries', id}).unwrap(),
        }
      }>
      <VehicleFields control={form.control} />
      <FieldRow>
        <FormTextField
          control={form.control}
          name="unpaidCount"
          isInteger
          label={t('admin.fields.unpaidCount')}
        />
        <FormAmountField
          control={form.control}
          name="amountDue"
          label={t('admin.fields.amountDue')}
        />
      </FieldRow>
      <FormSwitchField
        control={form.control}
        name="bootEligible"
        label={t('admin.fields.bootEligible')}
        hint={t('admin.scofflaws.bootEligibleHint')}
      />
    </FormScreen>
  );
}
