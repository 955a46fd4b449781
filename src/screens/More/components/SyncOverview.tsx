import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {StatusPill} from '../../../components/StatusPill';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useLastSyncText} from '../../../hooks/useLastSyncText';
import {useSession} from '../../../hooks/useSession';
import {getFailureMessage} from '../../../i18n/getFailureMessage';
import {useGetOutboxCountsQuery} from '../../../redux/endpoints/syncEndpoints';

const NETWORK_ICONS = {
  offline: 'cloud-off-outline',
  mobile: 'signal-cellular-3',
  wifi: 'wifi',
} as const;

export function SyncOverview(): ReactElement {
  const {t} = useTranslation();
  const {deviceId} = useSession();
  const {networkType, status} = useAppSelector(state => state.sync);
  const lastSyncText = useLastSyncText('sync.lastSync');
  const {pendingCount = 0, errorCount = 0} = useGetOutboxCountsQuery().data ?? {};
  const uploadText = status.isAutomatic ? t('sync.automatic') : t('sync.manual');

  return (
    <>
      {status.outboxFailure && (
        <Banner
          tone="danger"
          icon="database-alert"
          title={t('sync.uploadFailed')}
          message={getFailureMessage(t, status.outboxFailure)}
        />
      )}
      {status.downloadFailure && networkType !== 'offline' && (
        <Banner
          tone="warning"
          icon="cloud-alert"
          title={t('sync.downloadFailed')}
          message={getFailureMessage(t, status.downloadFailure)}
        />
      )}
      <RowGroup>
        <ListRow
          icon={NETWORK_ICONS[networkType]}
          tone={status.uploadBlocker ? 'warning' : 'success'}
          title={t(`sync.networkTypes.${networkType}`)}
          subtitle={status.uploadBlocker ? t(`sync.blockers.${status.uploadBlocker}`) : uploadText}
          trailing={
            status.isSocketConnected && (
              <StatusPill label={t('sync.live')} tone="success" icon="access-point" />
            )
          }
        />
        <ListRow icon="cloud-sync" title={lastSyncText} subtitle={t('common.device', {deviceId})} />
      </RowGroup>
      {errorCount > 0 && (
        <Banner
          tone="danger"
          icon="cloud-alert"
          title={t('sync.errorCount', {count: errorCount})}
          message={t('sync.errorAdvice')}
        />
      )}
      {pendingCount > 0 && (
        <AppText variant="label" role="heading">
          {t('sync.recordsWaiting', {count: pendingCount})}
        </AppText>
      )}
    </>
  );
}
