import type {Clock} from '../../src/capabilities/Clock';
import type {
  AppNotification,
  NotificationPress,
  Notifications,
} from '../../src/capabilities/Notifications';
import {
  createEmitter,
  createObservable,
  type Observable,
  type ReadonlyObservable,
} from '../../src/services/observableValue';

interface PostedNotification extends AppNotification {
  showTime: Date;
}

export interface NotificationsStandIn extends Notifications {
  /** The shown and the scheduled notifications. */
  postedNotifications: ReadonlyObservable<PostedNotification[]>;
  isExactAlarmAllowed: Observable<boolean>;
  listShownNotifications(): PostedNotification[];
  /** As on Android, the press also becomes the launch press. */
  pressNotification(notification: AppNotification): void;
}

export function createNotificationsStandIn(clock: Clock): NotificationsStandIn {
  const postedNotifications = createObservable<PostedNotification[]>([]);
  const isExactAlarmAllowed = createObservable(true);
  const presses = createEmitter<NotificationPress>();
  let launchPress: NotificationPress | null = null;

  function removeNotification(id: string): void {
    postedNotifications.setValue(postedNotifications.getValue().filter(posted => posted.id !== id));
  }

  async function scheduleNotification(
    notification: AppNotification,
    delayMs: number,
  ): Promise<void> {
    const showTime = new Date(clock.getCurrentTime().getTime() + delayMs);
    removeNotification(notification.id);
    postedNotifications.setValue([...postedNotifications.getValue(), {...notification, showTime}]);
  }

  return {
    postedNotifications,
    isExactAlarmAllowed,
    scheduleNotification,
    showNotification: notification => scheduleNotification(notification, 0),
    listNotificationIds: async () => postedNotifications.getValue().map(({id}) => id),
    cancelNotification: async id => removeNotification(id),
    hasExactAlarmPermission: async () => isExactAlarmAllowed.getValue(),
    openExactAlarmSettings: async () => isExactAlarmAllowed.setValue(true),
    getLaunchPress: async () => launchPress,
    addPressListener: presses.addListener,
    listShownNotifications: () =>
      postedNotifications.getValue().filter(({showTime}) => showTime <= clock.getCurrentTime()),
    pressNotification({id, data}) {
      removeNotification(id);
      launchPress = {id, data};
      presses.emitEvent(launchPress);
    },
  };
}
