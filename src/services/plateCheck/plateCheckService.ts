import type {ParkingSession} from '@curbmark/domain/parkingSession';
import type {Vehicle} from '@curbmark/domain/plate';
import {evaluatePlateStatus} from '@curbmark/domain/plateStatus';
import type {Permit, ScofflawEntry} from '@curbmark/domain/reference';
import {
  insertPlateCheck,
  listRecentPlateChecks,
  type PlateCheckRecord,
} from '../../database/plateChecks';
import {findReferenceRecords} from '../../database/referenceTables';
import type {CoreServices} from '../CoreServices';
import {ServiceError} from '../errors';
import {createEmitter, type Emitter} from '../observableValue';

const RECENT_CHECK_LIMIT = 5;

export interface PlateRecords {
  sessions: ParkingSession[];
  permits: Permit[];
  scofflawEntry: ScofflawEntry | null;
  cachedAt: string;
}

export interface PlateCheckService {
  /** Emits each check that the officer makes. */
  checks: Emitter<PlateCheckRecord>;
  /** Reads downloaded data. Throws until a download has completed. */
  getLocalRecords(vehicle: Vehicle): Promise<PlateRecords>;
  /** Evaluates `vehicle` on downloaded data and adds the check to the shift. */
  checkPlate(vehicle: Vehicle): Promise<PlateCheckRecord>;
  listRecentChecks(shiftId: string): Promise<PlateCheckRecord[]>;
}

export function createPlateCheckService(core: CoreServices): PlateCheckService {
  const {changes, clock, database, referenceService, shiftStore} = core;
  const checks = createEmitter<PlateCheckRecord>();

  async function getLocalRecords({plate, state}: Vehicle): Promise<PlateRecords> {
    const {cachedAt} = referenceService.downloadState.getValue();
    if (!cachedAt) {
      throw new ServiceError('downloadIncomplete', 'No reference download has completed');
    }
    const sessions = await findReferenceRecords(database, 'sessions', 'plate', [plate]);
    const permits = await findReferenceRecords(database, 'permits', 'plate', [plate]);
    const scofflawEntries = await findReferenceRecords(database, 'scofflawEntries', 'plate', [
      plate,
    ]);
    return {
      sessions: sessions.filter(session => session.state === state),
      permits: permits.filter(permit => permit.state === state),
      scofflawEntry: scofflawEntries.find(entry => entry.state === state) ?? null,
      cachedAt,
    };
  }

  return {
    checks,
    getLocalRecords,
    async checkPlate(vehicle) {
      const shift = shiftStore.requireOpenShift();
      const records = await getLocalRecords(vehicle);
      const now = clock.getCurrentTime();
      const {timeZone} = referenceService.requireSettings();
      const {verdict} = evaluatePlateStatus({
        ...records,
        zoneId: shift.currentZone.id,
        timeZone,
        now,
      });
      const check = {
        plate: vehicle.plate,
        state: vehicle.state,
        shiftId: shift.id,
        verdict,
        isScofflaw: records.scofflawEntry !== null,
        checkedAt: now.toISOString(),
      };
      await insertPlateCheck(database, check);
      changes.emitEvent(['plateChecks']);
      checks.emitEvent(check);
      return check;
    },
    listRecentChecks: shiftId => listRecentPlateChecks(database, shiftId, RECENT_CHECK_LIMIT),
  };
}
