import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Field} from '../../../components/fields/Field';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import type {ScreenProps} from '../../../navigation/routes';

function SelectableValue({label, value}: {label: string; value: string}): ReactElement {
  return (
    <Field label={label}>
      <Card>
        <AppText variant="mono" selectable>
          {value}
        </AppText>
      </Card>
    </Field>
  );
}

export function ApiKeySecretScreen({navigation, route}: ScreenProps<'ApiKeySecret'>): ReactElement {
  const {t} = useTranslation();
  const {name, secret} = route.params;
  const {api, capabilities} = useServices();
  const [shareSecret] = useAsyncAction(() => capabilities.shareSheet.shareText(secret));
  return (
    <Screen
      header={<ScreenHeader title={t('connect.editTitle')} />}
      actions={[
        {label: t('common.done'), variant: 'secondary', onPress: navigation.goBack},
        {label: t('connect.secret.share'), icon: 'share-variant', onPress: shareSecret},
      ]}>
      <Banner
        tone="warning"
        icon="key-variant"
        title={t('connect.secret.title')}
        message={t('connect.secret.message')}
      />
      <SelectableValue label={name} value={secret} />
      <SelectableValue label={t('connect.secret.serverAddress')} value={capabilities.http.apiUrl} />
      <SelectableValue label={t('connect.secret.reference')} value={api.getUri({url: '/docs'})} />
    </Screen>
  );
}
