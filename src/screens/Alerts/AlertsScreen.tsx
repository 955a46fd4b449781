import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {HomeHeader} from '../../components/HomeHeader';
import {NotificationSettingsBanner} from '../../components/NotificationSettingsBanner';
import {PlateSearchLink} from '../../components/PlateSearchLink';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useShift} from '../../hooks/useShift';
import {useListAlertsQuery} from '../../redux/endpoints/alertEndpoints';
import {AlertRow} from './components/AlertRow';
import {useOpenPlateCheck} from './useOpenPlateCheck';
import {useUnreadAlertCount} from './useUnreadAlertCount';

export function AlertsScreen(): ReactElement {
  const {t} = useTranslation();
  const {alertService} = useServices();
  const query = useListAlertsQuery(useShift().id);
  const unreadCount = useUnreadAlertCount();
  const openPlateCheck = useOpenPlateCheck();
  const [markAllRead] = useAsyncAction(() => alertService.markAlertsRead());
  const subtitle =
    unreadCount > 0 ? t('alerts.unreadCount', {count: unreadCount}) : t('shift.thisShift');

  return (
    <Screen
      header={<HomeHeader title={t('alerts.title')} subtitle={subtitle} />}
      isScrollable={false}
      actions={[
        unreadCount > 0 && {
          label: t('alerts.markAllRead'),
          icon: 'check-all',
          variant: 'secondary',
          onPress: markAllRead,
        },
      ]}>
      <QueryView query={query}>
        {alerts => (
          <CardList
            items={alerts}
            renderRow={alert => <AlertRow alert={alert} onPress={() => openPlateCheck(alert)} />}
            header={
              <>
                <PlateSearchLink />
                <NotificationSettingsBanner />
              </>
            }
            emptyState={
              <EmptyState
                icon="bell-check"
                title={t('alerts.emptyTitle')}
                message={t('alerts.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
