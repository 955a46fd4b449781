import {MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import type {
  AppNotification,
  NotificationChannelId,
  NotificationPress,
  Notifications,
} from '../capabilities/Notifications';
import {createEmitter} from '../services/observableValue';
import {LIGHT_COLORS} from '../theme/colors';

/** Android drops an app's new notifications while about 50 are showing, so old ones must go. */
const DISPLAY_TIMEOUT_MS = 30 * MINUTE_MS;

/** Android fixes these when it creates a channel. A channel without `sound` is silent. */
const CHANNEL_SETTINGS: Record<NotificationChannelId, Partial<AndroidChannel>> = {
  scofflaw: {importance: AndroidImportance.HIGH, vibrationPattern: [300, 500, 200, 500, 200, 500]},
  expiry: {importance: AndroidImportance.LOW, vibration: false},
  chalk: {importance: AndroidImportance.HIGH, sound: 'default'},
};

/** Creates the channel, or renames it after a change of language. */
async function prepareNotification({channel, ...content}: AppNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({...CHANNEL_SETTINGS[channel.id], ...channel});
  return {
    ...content,
    // notifee parses both fields as HTML.
    title: escape(content.title),
    body: escape(content.body),
    android: {
      channelId,
      color: LIGHT_COLORS.accent,
      pressAction: {id: 'default'},
      smallIcon: 'ic_notification',
      timeoutAfter: DISPLAY_TIMEOUT_MS,
      visibility: AndroidVisibility.PRIVATE,
    },
  };
}

async function hasExactAlarmPermission(): Promise<boolean> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED;
}

function convertToPress(notification: Notification | undefined): NotificationPress | null {
  return notification?.id ? {id: notification.id, data: notification.data} : null;
}

/** Call this while the bundle loads: a background event can arrive before any component mounts. */
export function createNotifications(): Notifications {
  const presses = createEmitter<NotificationPress>();

  async function handleEvent({type, detail}: Event): Promise<void> {
    const press = type === EventType.PRESS && convertToPress(detail.notification);
    if (press) {
      presses.emitEvent(press);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    hasExactAlarmPermission,
    addPressListener: presses.addListener,
    cancelNotification: id => notifee.cancelNotification(id),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async showNotification(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async scheduleNotification(notification, delayMs) {
      // Android 14 withholds the permission by default, and notifee then drops an exact alarm
      // without an error.
      const alarmType = (await hasExactAlarmPermission())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        // notifee rejects a timestamp that is not in the future.
        timestamp: Date.now() + Math.max(delayMs, SECOND_MS),
        alarmManager: {type: alarmType},
      });
    },
    async listNotificationIds() {
      // Scheduled ones are read first, so that one which fires between the two calls is not missed.
      const scheduledIds = await notifee.getTriggerNotificationIds();
      const displayed = await notifee.getDisplayedNotifications();
      return [...scheduledIds, ...displayed.flatMap(({id}) => id ?? [])];
    },
    async getLaunchPress() {
      return convertToPress((await notifee.getInitialNotification())?.notification);
    },
  };
}
