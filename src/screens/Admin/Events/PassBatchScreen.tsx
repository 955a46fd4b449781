import {passBatchSchema} from '@curbmark/domain/event';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/fields/FormTextField';
import {CODE_INPUT_PROPS} from '../../../components/fields/TextField';
import {useRecordId} from '../../../hooks/useRecordId';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {useGeneratePassesMutation} from '../../../redux/endpoints/eventEndpoints';
import {FormScreen} from '../components/FormScreen';

export function PassBatchScreen({route}: ScreenProps<'PassBatch'>): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(passBatchSchema, {id: useRecordId(undefined), count: 100, prefix: ''});
  const [generatePasses] = useGeneratePassesMutation();
  return (
    <FormScreen
      title={t('events.batch.title')}
      form={form}
      saveLabel={t('events.batch.action')}
      getSavedText={({count}) => t('events.batch.generated', {count})}
      onSave={batch => generatePasses({...batch, eventId: route.params.eventId}).unwrap()}>
      <FormTextField
        control={form.control}
        name="count"
        label={t('events.batch.count')}
        hint={t('events.batch.countHint')}
        isInteger
      />
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={form.control}
        name="prefix"
        label={t('events.batch.prefix')}
        hint={t('events.batch.prefixHint')}
        placeholder={t('common.optional')}
      />
    </FormScreen>
  );
}
