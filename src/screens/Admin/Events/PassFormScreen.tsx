import {passInputSchema} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {SwitchRow} from '../../../components/fields/SwitchRow';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {RowGroup} from '../../../components/RowGroup';
import {useServices} from '../../../context/ServicesContext';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {useSaveRecordMutation} from '../../../redux/endpoints/adminEndpoints';
import {FormScreen} from '../components/FormScreen';

export function PassFormScreen({route}: ScreenProps<'PassForm'>): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {eventId, pass} = route.params;
  const id = useRecordId(pass);
  const form = useSchemaForm(passInputSchema, pass ?? {code: '', eventId, revokedAt: null});
  const {field: revokedAt} = useController({control: form.control, name: 'revokedAt'});
  const [saveRecord] = useSaveRecordMutation();

  function setIsRevoked(isRevoked: boolean): void {
    revokedAt.onChange(
      isRevoked ? (pass?.revokedAt ?? clock.getCurrentTime().toISOString()) : null,
    );
  }

  return (
    <FormScreen
      title={t(pass ? 'events.passes.editTitle' : 'events.passes.newTitle')}
      form={form}
      onSave={values => saveRecord({resource: 'passes', record: {...values, id}}).unwrap()}>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="code"
        label={t('entry.passCode')}
        hint={t('events.passes.codeHint')}
      />
      <RowGroup>
        <SwitchRow
          title={t('events.passes.statuses.revoked')}
          subtitle={t('events.passes.revokedHint')}
          isOn={Boolean(revokedAt.value)}
          onChange={setIsRevoked}
        />
      </RowGroup>
    </FormScreen>
  );
}
