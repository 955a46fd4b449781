import {listPlatesChalkedBy} from '../../database/chalkMarks';
import {joinParts} from '../../i18n/joinParts';
import type {CoreServices} from '../CoreServices';
import {findPatrolShift} from '../notifications/findPatrolShift';
import {
  createNotificationId,
  type NotificationService,
  type PlateNotification,
} from '../notifications/notificationService';
import {runInBackground} from '../runInBackground';
import {coalesceCalls} from '../coalesceCalls';
import {CHALK_TIMER_TOPICS} from './chalkService';
import {listChalkTimers, type ChalkTimer} from './chalkTimers';

/** Android allows an app 500 alarms. Later reminders are scheduled as earlier ones fall due. */
const MAX_SCHEDULED_COUNT = 200;

type Reminder = Required<PlateNotification>;

export interface ChalkReminders {
  /** Makes the system's reminders agree with the officer's own timers. */
  updateReminders(): Promise<void>;
  /** Returns a function that removes the listeners. */
  startListening(): () => void;
}

function createReminder(idPrefix: string, {mark, vehicle, zone, dueAt}: ChalkTimer): Reminder {
  return {
    // With `dueAt` in the ID, a changed zone limit replaces the reminder.
    id: `${idPrefix}/${mark.id}/${dueAt}`,
    channelId: 'chalk',
    vehicle,
    showAt: dueAt,
    getText: (t, {formatTime}) => ({
      title: t('chalk.reminderTitle', {plate: vehicle.plate}),
      body: joinParts([
        mark.locationText,
        zone.name,
        t('chalk.chalkedAt', {time: formatTime(mark.markedAt)}),
      ]),
    }),
  };
}

export function createChalkReminders(
  core: CoreServices,
  notificationService: NotificationService,
): ChalkReminders {
  const {changes, clock, database, preferenceService, sessionStore, shiftStore} = core;
  const {notifications} = core.capabilities;
  // Empty at each start, because a force stop deletes the alarms but leaves their IDs listed.
  let lastUpdate = {options: '', scheduledIds: new Set<string>()};

  async function listOwnTimers(officerId: string): Promise<ChalkTimer[]> {
    const plates = await listPlatesChalkedBy(database, officerId);
    const timers = plates.length > 0 ? await listChalkTimers(core, {plates}) : [];
    return timers.filter(
      timer => !timer.ticketNumber && timer.allMarks.some(mark => mark.officerId === officerId),
    );
  }

  /** A reminder keeps the language and the precision with which it was scheduled. */
  async function getSchedulingOptions(): Promise<string> {
    const {language} = preferenceService.preferences.getValue();
    return JSON.stringify({language, isExact: await notifications.hasExactAlarmPermission()});
  }

  const updateReminders = coalesceCalls(async () => {
    const shift = findPatrolShift(core);
    if (!shift) {
      return;
    }
    const idPrefix = createNotificationId(shift.id, 'chalk');
    const timers = await listOwnTimers(shift.officerId);
    const reminders = timers.map(timer => createReminder(idPrefix, timer));
    const reminderIds = new Set(reminders.map(({id}) => id));
    const postedIds = new Set(await notifications.listNotificationIds());
    for (const id of postedIds) {
      if (id.startsWith(idPrefix) && !reminderIds.has(id)) {
        await notifications.cancelNotification(id);
      }
    }

    const options = await getSchedulingOptions();
    const now = clock.getCurrentTime().toISOString();
    const upcomingReminders = reminders
      .filter(({showAt}) => showAt > now)
      .slice(0, MAX_SCHEDULED_COUNT);
    for (const reminder of upcomingReminders) {
      const isScheduled = lastUpdate.scheduledIds.has(reminder.id) && postedIds.has(reminder.id);
      if (!isScheduled || options !== lastUpdate.options) {
        await notificationService.postNotification(reminder);
      }
    }
    lastUpdate = {options, scheduledIds: new Set(upcomingReminders.map(({id}) => id))};
  });

  function requestUpdate(): void {
    runInBackground(updateReminders());
  }

  return {
    updateReminders,
    startListening() {
      const removeListeners = [
        changes.addListener(topics => {
          if (topics.some(topic => CHALK_TIMER_TOPICS.includes(topic))) {
            requestUpdate();
          }
        }),
        preferenceService.preferences.addListener(requestUpdate),
        sessionStore.session.addListener(requestUpdate),
        shiftStore.latestShift.addListener(requestUpdate),
      ];
      requestUpdate();
      return () => removeListeners.forEach(removeListener => removeListener());
    },
  };
}
