import {PATROL_ROLES} from '@curbmark/domain/officer';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IconName} from '../components/Icon';
import {useColors} from '../context/ThemeContext';
import {useSession} from '../hooks/useSession';
import {AlertsScreen} from '../screens/Alerts/AlertsScreen';
import {useAlertBadgeOptions} from '../screens/Alerts/useAlertBadgeOptions';
import {usePatrolNotifications} from '../screens/Alerts/usePatrolNotifications';
import {EntryScreen} from '../screens/Entry/EntryScreen';
import {MoreScreen} from '../screens/More/MoreScreen';
import {PatrolScreen} from '../screens/Patrol/PatrolScreen';
import {TicketsScreen} from '../screens/Tickets/TicketsScreen';
import {TEXT_STYLES} from '../theme/typography';
import type {HomeTabParams} from './routes';
import {TabIcon} from './TabIcon';

const TAB_BAR_HEIGHT = 64;

const Tabs = createBottomTabNavigator<HomeTabParams>();

function createTabOptions(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => <TabIcon name={focused ? focusedIcon : icon} isFocused={focused} />,
  };
}

export function HomeTabs(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const canPatrol = PATROL_ROLES.includes(useSession().officer.role);
  const alertBadgeOptions = useAlertBadgeOptions();
  usePatrolNotifications(canPatrol);

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [
          styles.label,
          styles.badge,
          {backgroundColor: colors.dangerFill, color: colors.onFill},
        ],
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      {canPatrol && (
        <>
          <Tabs.Screen
            name="Patrol"
            component={PatrolScreen}
            options={createTabOptions(t('patrol.title'), 'car-search-outline', 'car-search')}
          />
          <Tabs.Screen
            name="Tickets"
            component={TicketsScreen}
            options={createTabOptions(t('tickets.title'), 'receipt-text-outline', 'receipt-text')}
          />
          <Tabs.Screen
            name="Alerts"
            component={AlertsScreen}
            options={{
              ...createTabOptions(t('alerts.title'), 'bell-outline', 'bell'),
              ...alertBadgeOptions,
            }}
          />
        </>
      )}
      <Tabs.Screen
        name="Entry"
        component={EntryScreen}
        options={createTabOptions(
          t('entry.title'),
          'ticket-confirmation-outline',
          'ticket-confirmation',
        )}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(
          t('more.title'),
          'dots-horizontal-circle-outline',
          'dots-horizontal-circle',
        )}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: {top: -6, end: -8, lineHeight: 18},
  bar: {paddingTop: 4, borderTopWidth: 1, elevation: 0},
  // The font file carries the weight. Another `fontWeight` would select the system font on Android.
  label: {...TEXT_STYLES.small, fontWeight: 'normal'},
});
