import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {useLastSyncText} from '../../../hooks/useLastSyncText';
import {useSession} from '../../../hooks/useSession';
import {useGetOutboxCountsQuery} from '../../../redux/endpoints/syncEndpoints';
import {PrinterStatusRow} from './PrinterStatusRow';

export function DeviceCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deviceId} = useSession();
  const lastSyncText = useLastSyncText('shift.dataUpdated');
  const uploadBlocker = useAppSelector(state => state.sync.status.uploadBlocker);
  const pendingCount = useGetOutboxCountsQuery().data?.pendingCount ?? 0;

  return (
    <RowGroup>
      <ListRow icon="cellphone" title={t('common.device', {deviceId})} subtitle={lastSyncText} />
      <PrinterStatusRow />
      {pendingCount > 0 && (
        <ListRow
          icon="cloud-upload"
          tone="warning"
          title={t('sync.recordsWaiting', {count: pendingCount})}
          subtitle={uploadBlocker && t(`sync.blockers.${uploadBlocker}`)}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
    </RowGroup>
  );
}
