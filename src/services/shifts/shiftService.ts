import type {Zone} from '@curbmark/domain/reference';
import type {SyncMode} from '@curbmark/domain/shift';
import {countChalkMarks} from '../../database/chalkMarks';
import {countShiftReports} from '../../database/localReports';
import {getTicketTotals} from '../../database/localTickets';
import {enqueueRecord} from '../../database/outbox';
import {countPlateChecks} from '../../database/plateChecks';
import {saveShift, type LocalShift} from '../../database/shifts';
import type {CoreServices} from '../CoreServices';
import {generateId} from '../generateId';

export interface ShiftCounters {
  checkCount: number;
  ticketCount: number;
  chalkCount: number;
  reportCount: number;
}

export interface ShiftService {
  startShift(zone: Zone, syncMode: SyncMode): Promise<void>;
  changeZone(zone: Zone): Promise<void>;
  endShift(): Promise<void>;
  getShiftCounters(shiftId: string): Promise<ShiftCounters>;
}

export function createShiftService(core: CoreServices): ShiftService {
  const {changes, clock, database, referenceService, sessionStore, shiftStore, syncService} = core;

  async function saveAndQueueShift(shift: LocalShift): Promise<void> {
    const {currentZone, ...payload} = shift;
    await database.transaction().execute(async transaction => {
      await saveShift(transaction, shift);
      await enqueueRecord(transaction, {
        kind: 'shift',
        recordId: shift.id,
        authorId: shift.officerId,
        label: currentZone.name,
        payload,
        createdAt: shift.startedAt,
      });
    });
    // The shift decides the sync mode, so it is loaded before sync is triggered.
    await shiftStore.reloadShift();
    changes.emitEvent(['shifts', 'outbox']);
    syncService.resumeSync();
  }

  return {
    async startShift(zone, syncMode) {
      referenceService.requireSettings();
      const {officer, deviceId} = sessionStore.requireSession();
      await saveAndQueueShift({
        id: generateId(),
        officerId: officer.id,
        deviceId,
        zoneId: zone.id,
        syncMode,
        startedAt: clock.getCurrentTime().toISOString(),
        endedAt: null,
        currentZone: zone,
      });
    },
    async changeZone(zone) {
      await saveShift(database, {...shiftStore.requireOpenShift(), currentZone: zone});
      await shiftStore.reloadShift();
      changes.emitEvent(['shifts']);
    },
    async endShift() {
      const endedAt = clock.getCurrentTime().toISOString();
      await saveAndQueueShift({...shiftStore.requireOpenShift(), endedAt});
    },
    async getShiftCounters(shiftId) {
      return {
        checkCount: await countPlateChecks(database, shiftId),
        ticketCount: (await getTicketTotals(database, {shiftId})).issuedCount,
        chalkCount: await countChalkMarks(database, shiftId),
        reportCount: await countShiftReports(database, shiftId),
      };
    },
  };
}
