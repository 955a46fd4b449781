import {getAlertCauseKey, listAlertCauses} from '@curbmark/domain/alert';
import type {Vehicle} from '@curbmark/domain/plate';
import {evaluatePlateStatus} from '@curbmark/domain/plateStatus';
import {SECOND_MS} from '@curbmark/domain/time';
import {Mutex} from 'async-mutex';
import {
  countUnreadAlerts,
  deleteAlertsOfEndedShifts,
  listActiveAlerts,
  listStoredAlerts,
  markAlertsRead,
  saveAlert,
  type Alert,
  type AlertFilter,
} from '../../database/alerts';
import {listRecentPlateChecks, type PlateCheckRecord} from '../../database/plateChecks';
import type {CoreServices} from '../CoreServices';
import {findPatrolShift} from '../notifications/findPatrolShift';
import {createNotificationId, type NotificationService} from '../notifications/notificationService';
import {runInBackground} from '../runInBackground';
import type {PlateCheckService} from '../plateCheck/plateCheckService';
import {compareAlerts} from './compareAlerts';
import {notifyOfAlerts} from './notifyOfAlerts';
import {readCheckedRecords, type CheckedRecords} from './readCheckedRecords';
import {createThrottle} from './throttle';

/** In live mode a download can complete every second. */
export const EVALUATION_INTERVAL_MS = 5 * SECOND_MS;

/** In SQLite, a negative limit means no limit. */
const NO_LIMIT = -1;

export interface AlertService {
  listAlerts(shiftId: string): Promise<Alert[]>;
  countUnreadAlerts(shiftId: string): Promise<number>;
  /** Without `vehicle`, marks every alert of the shift. */
  markAlertsRead(vehicle?: Vehicle): Promise<void>;
  /** Raises and withdraws alerts for the plates checked this shift, on the downloaded lists. */
  evaluateCheckedPlates(): Promise<void>;
  /** Evaluates after each check and download. Returns a function that removes the listeners. */
  startListening(): () => void;
}

export function createAlertService(
  core: CoreServices,
  plateCheckService: PlateCheckService,
  notificationService: NotificationService,
): AlertService {
  const {capabilities, changes, clock, database, referenceService, shiftStore} = core;
  const mutex = new Mutex();

  function createAlerts({check, records}: CheckedRecords, cachedAt: string, now: Date): Alert[] {
    const {shiftId, plate, state, zoneId} = check;
    const {timeZone} = referenceService.requireSettings();
    const status = evaluatePlateStatus({...records, zoneId, timeZone, now});
    return listAlertCauses(status, records.scofflawEntry).map(cause => ({
      id: createNotificationId(shiftId, `alert/${state}/${plate}/${getAlertCauseKey(cause)}`),
      shiftId,
      plate,
      state,
      cause,
      createdAt: now.toISOString(),
      cachedAt,
      read: false,
      isWithdrawn: false,
    }));
  }

  /** `checkedRecords` must cover every vehicle that `filter` selects. */
  async function updateAlerts(
    filter: AlertFilter,
    checkedRecords: CheckedRecords[],
    cachedAt: string,
  ): Promise<void> {
    const now = clock.getCurrentTime();
    const currentAlerts = checkedRecords.flatMap(entry => createAlerts(entry, cachedAt, now));
    const storedAlerts = await listStoredAlerts(database, filter);
    const alertChanges = compareAlerts(storedAlerts, currentAlerts, cachedAt);
    const unsavedAlerts = [...alertChanges.changedAlerts, ...alertChanges.newAlerts];
    if (unsavedAlerts.length === 0) {
      return;
    }
    await database.transaction().execute(async transaction => {
      await deleteAlertsOfEndedShifts(transaction);
      for (const alert of unsavedAlerts) {
        await saveAlert(transaction, alert);
      }
    });
    changes.emitEvent(['alerts']);
    await notifyOfAlerts(capabilities, notificationService, alertChanges);
  }

  function evaluateCheck(check: PlateCheckRecord): Promise<void> {
    const {shiftId, plate, state, zoneId, spaceNumber} = check;
    return mutex.runExclusive(async () => {
      const records = await plateCheckService.getCachedRecords({plate, state, zoneId, spaceNumber});
      if (records) {
        await updateAlerts({shiftId, plate, state}, [{check, records}], records.cachedAt);
      }
    });
  }

  function evaluateCheckedPlates(): Promise<void> {
    return mutex.runExclusive(async () => {
      const shift = findPatrolShift(core);
      const {cachedAt} = referenceService.downloadState.getValue();
      if (shift && cachedAt) {
        const checks = await listRecentPlateChecks(database, shift.id, NO_LIMIT);
        const checkedRecords = await readCheckedRecords(database, checks, clock.getCurrentTime());
        await updateAlerts({shiftId: shift.id}, checkedRecords, cachedAt);
      }
    });
  }

  return {
    evaluateCheckedPlates,
    listAlerts: shiftId => listActiveAlerts(database, shiftId),
    countUnreadAlerts: shiftId => countUnreadAlerts(database, shiftId),
    async markAlertsRead(vehicle) {
      const filter = {shiftId: shiftStore.requireOpenShift().id, ...vehicle};
      const alertIds = await markAlertsRead(database, filter);
      changes.emitEvent(['alerts']);
      for (const id of alertIds) {
        await capabilities.notifications.cancelNotification(id);
      }
    },
    startListening() {
      const throttle = createThrottle(clock, EVALUATION_INTERVAL_MS, () =>
        runInBackground(evaluateCheckedPlates()),
      );
      let lastCachedAt = referenceService.downloadState.getValue().cachedAt;
      const stopFunctions = [
        throttle.cancelCall,
        plateCheckService.checks.addListener(check => runInBackground(evaluateCheck(check))),
        // `cachedAt` changes only with a download's last page, when the lists are consistent.
        referenceService.downloadState.addListener(({cachedAt}) => {
          if (cachedAt !== lastCachedAt) {
            lastCachedAt = cachedAt;
            throttle.requestCall();
          }
        }),
      ];
      return () => stopFunctions.forEach(stopFunction => stopFunction());
    },
  };
}
