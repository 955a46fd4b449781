import {API_KEY_SCOPES, type ApiKey} from '@curbmark/domain/apiKey';
import {SECOND_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useIsScreenActive} from '../../../hooks/useIsScreenActive';
import type {ScreenProps} from '../../../navigation/routes';
import {useListApiKeysQuery} from '../../../redux/endpoints/apiKeyEndpoints';
import {selectIsOnline} from '../../../redux/slices/syncSlice';
import {ConnectionGate} from '../components/ConnectionGate';
import {ApiKeyRow} from './components/ApiKeyRow';
import {UnmappedZoneCodes} from './components/UnmappedZoneCodes';

/** A supervisor may watch this screen for a vendor's first request. */
const POLL_INTERVAL_MS = 15 * SECOND_MS;

const GROUP_NAMES = [...API_KEY_SCOPES, 'revoked'] as const;

function ApiKeyGroups({apiKeys}: {apiKeys: ApiKey[]}): ReactElement {
  const {t} = useTranslation();
  if (apiKeys.length === 0) {
    return (
      <EmptyState
        icon="connection"
        title={t('connect.emptyTitle')}
        message={t('connect.emptyMessage')}
      />
    );
  }
  return (
    <>
      <UnmappedZoneCodes apiKeys={apiKeys.filter(({revokedAt}) => !revokedAt)} />
      {GROUP_NAMES.map(groupName => {
        const rows = apiKeys
          .filter(({revokedAt, scope}) => (revokedAt ? 'revoked' : scope) === groupName)
          .map(apiKey => <ApiKeyRow key={apiKey.id} apiKey={apiKey} />);
        return (
          rows.length > 0 && (
            <RowGroup key={groupName} title={t(`connect.groups.${groupName}`)}>
              {rows}
            </RowGroup>
          )
        );
      })}
    </>
  );
}

export function ConnectScreen({navigation}: ScreenProps<'Connect'>): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const pollingInterval = useIsScreenActive() ? POLL_INTERVAL_MS : 0;
  const query = useListApiKeysQuery(undefined, {pollingInterval});
  return (
    <Screen
      header={<ScreenHeader title={t('connect.title')} />}
      actions={[
        isOnline && {
          label: t('connect.add'),
          icon: 'plus',
          onPress: () => navigation.navigate('ApiKeyForm', {}),
        },
      ]}>
      <ConnectionGate>
        <QueryView query={query}>{apiKeys => <ApiKeyGroups apiKeys={apiKeys} />}</QueryView>
      </ConnectionGate>
    </Screen>
  );
}
