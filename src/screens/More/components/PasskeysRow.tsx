import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {useListPasskeysQuery} from '../../../redux/endpoints/passkeyEndpoints';

export function PasskeysRow(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useListPasskeysQuery().data?.length;
  return (
    <ListRow
      icon="key-variant"
      title={t('passkeys.title')}
      subtitle={count ? t('passkeys.savedCount', {count}) : t('passkeys.summary')}
      onPress={() => navigation.navigate('Passkeys')}
    />
  );
}
