import {API_KEY_SCOPES, apiKeyInputSchema, type ApiKeyInput} from '@curbmark/domain/apiKey';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/fields/Field';
import {FormTextField} from '../../../components/fields/FormTextField';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/routes';
import {
  useCreateApiKeyMutation,
  useUpdateApiKeyMutation,
} from '../../../redux/endpoints/apiKeyEndpoints';
import {FormScreen} from '../components/FormScreen';
import {ApiKeyActions} from './components/ApiKeyActions';
import {StaleIntervalField} from './components/StaleIntervalField';

const NEW_API_KEY: ApiKeyInput = {name: '', scope: 'feed', staleAfterMin: 60};

const SCOPE_ICONS = {feed: 'access-point', backOffice: 'office-building'} as const;

export function ApiKeyFormScreen({navigation, route}: ScreenProps<'ApiKeyForm'>): ReactElement {
  const {t} = useTranslation();
  const {apiKey} = route.params;
  const form = useSchemaForm(apiKeyInputSchema, apiKey ?? NEW_API_KEY);
  const scopeField = useController({control: form.control, name: 'scope'}).field;
  const intervalField = useController({control: form.control, name: 'staleAfterMin'}).field;
  const [createApiKey] = useCreateApiKeyMutation();
  const [updateApiKey] = useUpdateApiKeyMutation();

  async function saveApiKey({name, scope, staleAfterMin}: ApiKeyInput): Promise<void> {
    const values = {name, staleAfterMin: scope === 'feed' ? staleAfterMin : null};
    if (apiKey) {
      await updateApiKey({...values, id: apiKey.id}).unwrap();
    } else {
      const secret = await createApiKey({...values, scope}).unwrap();
      navigation.replace('ApiKeySecret', {name, secret});
    }
  }

  return (
    <FormScreen
      title={t(apiKey ? 'connect.editTitle' : 'connect.newTitle')}
      form={form}
      onSave={saveApiKey}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('connect.name')}
        hint={t('connect.nameHint')}
      />
      <Field label={t('connect.scope')}>
        <RowGroup>
          {(apiKey ? [apiKey.scope] : API_KEY_SCOPES).map(scope => (
            <ListRow
              key={scope}
              icon={SCOPE_ICONS[scope]}
              title={t(`connect.scopes.${scope}.title`)}
              subtitle={t(`connect.scopes.${scope}.description`)}
              isSelected={apiKey ? undefined : scope === scopeField.value}
              onPress={apiKey ? undefined : () => scopeField.onChange(scope)}
            />
          ))}
        </RowGroup>
      </Field>
      {scopeField.value === 'feed' && (
        <StaleIntervalField
          intervalMin={intervalField.value ?? null}
          onChange={intervalField.onChange}
        />
      )}
      {apiKey && (
        <ApiKeyActions
          apiKey={apiKey}
          onRotated={secret => navigation.navigate('ApiKeySecret', {name: apiKey.name, secret})}
          onRevoked={() => navigation.popTo('Connect')}
        />
      )}
    </FormScreen>
  );
}
