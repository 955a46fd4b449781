import {passInputSchema} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {useSaveRecordMutation} from '../../../redux/endpoints/adminEndpoints';
import {FormScreen} from '../components/FormScreen';

export function PassFormScreen({route}: ScreenProps<'PassForm'>): ReactElement {
  const {t} = useTranslation();
  const {eventId, pass} = route.params;
  const id = useRecordId(pass);
  const form = useSchemaForm(passInputSchema, pass ?? {code: '', eventId, revokedAt: null});
  const [saveRecord] = useSaveRecordMutation();

  return (
    <FormScreen
      title={t(pass ? 'events.passes.editTitle' : 'events.passes.newTitle')}
      form={form}
      uniqueField="code"
      onSave={values => saveRecord({resource: 'passes', record: {...values, id}}).unwrap()}>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('entry.passCode')}
        hint={t('events.passes.codeHint')}
      />
    </FormScreen>
  );
}
