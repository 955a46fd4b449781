import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useUnreadAlertCount} from './useUnreadAlertCount';

const MAX_BADGE_COUNT = 99;

export function useAlertBadgeOptions(): BottomTabNavigationOptions {
  const {t} = useTranslation();
  const count = useUnreadAlertCount();
  if (count === 0) {
    return {};
  }
  return {
    tabBarBadge: count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count,
    tabBarAccessibilityLabel: `${t('alerts.title')}, ${t('alerts.unreadCount', {count})}`,
  };
}
