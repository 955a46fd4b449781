import {violationCodeInputSchema} from '@curbmark/domain/reference';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '../../../components/fields/FieldRow';
import {FormTextField} from '../../../components/fields/FormTextField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useDeleteRecordMutation,
  useSaveRecordMutation,
} from '../../../redux/endpoints/adminEndpoints';
import {FormAmountField} from '../components/FormAmountField';
import {FormScreen} from '../components/FormScreen';
import {FormSwitchField} from '../components/FormSwitchField';

const NEW_VIOLATION_CODE = {code: '', description: '', fineAmount: '', active: true};

export function ViolationCodeFormScreen({route}: ScreenProps<'ViolationCodeForm'>): ReactElement {
  const {t} = useTranslation();
  const {violationCode} = route.params;
  const id = useRecordId(violationCode);
  const form = useSchemaForm(violationCodeInputSchema, violationCode ?? NEW_VIOLATION_CODE);
  const [saveRecord] = useSaveRecordMutation();
  const [deleteRecord] = useDeleteRecordMutation();
  return (
    <FormScreen
      title={t(violationCode ? 'admin.violationCodes.editTitle' : 'admin.violationCodes.newTitle')}
      form={form}
      uniqueField="code"
      onSave={values => saveRecord({resource: 'violation-codes', record: {...values, id}}).unwrap()}
      deletion={
        violationCode && {
          title: t('admin.deleteTitle', {name: violationCode.code}),
          message: t('admin.violationCodes.deleteMessage'),
          onDelete: () => deleteRecord({resource: 'violation-codes', id}).unwrap(),
        }
      }>
      <FieldRow>
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={form.control}
          name="code"
          label={t('admin.fields.code')}
        />
        <FormAmountField
          control={form.control}
          name="fineAmount"
          label={t('admin.fields.fineAmount')}
        />
      </FieldRow>
      <FormTextField
        control={form.control}
        name="description"
        label={t('admin.fields.description')}
        hint={t('admin.violationCodes.descriptionHint')}
        multiline
      />
      <FormSwitchField
        control={form.control}
        name="active"
        label={t('admin.fields.active')}
        hint={t('admin.violationCodes.activeHint')}
      />
    </FormScreen>
  );
}
