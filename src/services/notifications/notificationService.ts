import {vehicleSchema, type Vehicle} from '@curbmark/domain/plate';
import {Mutex} from 'async-mutex';
import type {TFunction} from 'i18next';
import memoize from 'lodash/memoize';
import type {NotificationChannelId, NotificationPress} from '../../capabilities/Notifications';
import {defineStoredValue} from '../../database/appState';
import {createI18n, resolveLanguage} from '../../i18n/createI18n';
import {createFormatter, type Formatter} from '../../i18n/formatter';
import type {CoreServices} from '../CoreServices';
import {createObservable, type Observable} from '../observableValue';
import {findPatrolShift} from './findPatrolShift';
import {runInBackground} from '../runInBackground';

const MAX_HANDLED_PRESS_COUNT = 200;

// Android reports the launch press again whenever it recreates the activity.
const storedHandledPressIds = defineStoredValue<string[]>('handledPressIds', []);

const getI18n = memoize(createI18n);

export interface PlateNotification {
  /** From `createNotificationId`. */
  id: string;
  channelId: NotificationChannelId;
  vehicle: Vehicle;
  /** Without it, the notification shows at once. */
  showAt?: string;
  getText(t: TFunction, formatter: Formatter): {title: string; body: string};
}

export interface NotificationService {
  /** The vehicle of a pressed notification. The screen that opens it sets this back to null. */
  pressedVehicle: Observable<Vehicle | null>;
  /** Does nothing once the notification's shift has ended or its officer has signed out. */
  postNotification(notification: PlateNotification): Promise<void>;
  /** Returns a function that removes the service's listeners. */
  startListening(): () => void;
}

/** The ID names the shift, which is how a notification is kept from the phone's next user. */
export function createNotificationId(shiftId: string, name: string): string {
  return `${shiftId}/${name}`;
}

export function createNotificationService(core: CoreServices): NotificationService {
  const {capabilities, clock, database, preferenceService, referenceService} = core;
  const {notifications, deviceInfo} = capabilities;
  const pressedVehicle = createObservable<Vehicle | null>(null);
  // Without it, a notification that is being posted could outlast the removal at sign-out.
  const mutex = new Mutex();

  function isForCurrentShift(id: string): boolean {
    const shift = findPatrolShift(core);
    return shift !== null && id.startsWith(shift.id);
  }

  async function postNotification(plateNotification: PlateNotification): Promise<void> {
    const {id, channelId, vehicle, showAt, getText} = plateNotification;
    if (!isForCurrentShift(id)) {
      return;
    }
    const preferences = preferenceService.preferences.getValue();
    const language = resolveLanguage(preferences.language, deviceInfo.languageCode);
    const {t} = getI18n(language);
    const notification = {
      ...getText(t, createFormatter({...referenceService.requireSettings(), language})),
      id,
      channel: {id: channelId, name: t(`alerts.channels.${channelId}`)},
      data: {plate: vehicle.plate, state: vehicle.state},
    };
    if (showAt) {
      const delayMs = Date.parse(showAt) - clock.getCurrentTime().getTime();
      await notifications.scheduleNotification(notification, delayMs);
    } else {
      await notifications.showNotification(notification);
    }
  }

  async function cancelNotificationsOfOtherShifts(): Promise<void> {
    for (const id of await notifications.listNotificationIds()) {
      if (!isForCurrentShift(id)) {
        await notifications.cancelNotification(id);
      }
    }
  }

  async function handlePress(press: NotificationPress | null): Promise<void> {
    if (!press || !isForCurrentShift(press.id)) {
      return;
    }
    const handledIds = await storedHandledPressIds.readValue(database);
    if (!handledIds.includes(press.id)) {
      pressedVehicle.setValue(vehicleSchema.parse(press.data));
      const newHandledIds = [...handledIds, press.id].slice(-MAX_HANDLED_PRESS_COUNT);
      await storedHandledPressIds.writeValue(database, newHandledIds);
    }
  }

  function queueTask(task: () => Promise<void>): void {
    runInBackground(mutex.runExclusive(task));
  }

  return {
    pressedVehicle,
    postNotification: notification => mutex.runExclusive(() => postNotification(notification)),
    startListening() {
      const removeListeners = [
        core.sessionStore.session.addListener(() => queueTask(cancelNotificationsOfOtherShifts)),
        core.shiftStore.latestShift.addListener(() => queueTask(cancelNotificationsOfOtherShifts)),
        notifications.addPressListener(press => queueTask(() => handlePress(press))),
      ];
      queueTask(cancelNotificationsOfOtherShifts);
      queueTask(async () => handlePress(await notifications.getLaunchPress()));
      return () => removeListeners.forEach(removeListener => removeListener());
    },
  };
}
