import {MINUTE_MS} from '@curbmark/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useListOutboxItemsQuery} from '../../redux/endpoints/syncEndpoints';
import {OutboxItemRow} from './components/OutboxItemRow';
import {SyncOverview} from './components/SyncOverview';

export function SyncStatusScreen(): ReactElement {
  const {t} = useTranslation();
  const query = useListOutboxItemsQuery();
  const now = useCurrentTime(MINUTE_MS);
  const [syncNow, isSyncing] = useAsyncAction(useServices().syncService.syncNow);

  return (
    <Screen
      header={<ScreenHeader title={t('sync.title')} />}
      actions={[{label: t('sync.syncNow'), icon: 'sync', onPress: syncNow, isLoading: isSyncing}]}
      isScrollable={false}>
      <QueryView query={query}>
        {items => (
          <CardList
            header={<SyncOverview />}
            items={items}
            renderRow={item => <OutboxItemRow item={item} now={now} />}
            emptyState={
              <EmptyState
                icon="cloud-check"
                tone="success"
                title={t('sync.emptyTitle')}
                message={t('sync.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
