import {normalizeSpaceNumber} from '@curbmark/domain/parkingSession';
import type {Vehicle} from '@curbmark/domain/plate';
import {
  plateStatusResponseSchema,
  type PlateLookup,
  type PlateQuery,
} from '@curbmark/domain/plateRecords';
import {evaluatePlateStatus, type PlateStatus} from '@curbmark/domain/plateStatus';
import {SECOND_MS} from '@curbmark/domain/time';
import isEqual from 'lodash/isEqual';
import {
  insertPlateCheck,
  listRecentPlateChecks,
  updatePlateCheck,
  type PlateCheckRecord,
} from '../../database/plateChecks';
import {applyTimeout} from '../applyTimeout';
import type {CoreServices} from '../CoreServices';
import {ServiceError} from '../errors';
import {createEmitter, type Emitter} from '../observableValue';
import {mergeSnapshots, type PlateSnapshot} from './plateSnapshot';
import {readLocalRecords} from './readLocalRecords';
import {createRecheck, type PlateRecheck} from './recheck';

const RECENT_CHECK_LIMIT = 5;
const PLATE_STATUS_TIMEOUT_MS = 3 * SECOND_MS;
/** Leaves time to read the downloaded lists within the 1 s by which Save may be delayed. */
const RECHECK_TIMEOUT_MS = 900;

export type ParkedVehicle = Omit<PlateQuery, 'zoneId'>;

export interface PlateCheckService {
  /** Emits each check that the officer makes, and emits it again when its result changes. */
  checks: Emitter<PlateCheckRecord>;
  /** Emits each response of the server. */
  serverSnapshots: Emitter<PlateSnapshot>;
  /** Reads downloaded data. Throws until a download has completed. */
  getLocalRecords(lookup: PlateLookup): Promise<PlateSnapshot>;
  fetchServerRecords(query: PlateQuery): Promise<PlateSnapshot>;
  /** The newest records that the phone has, without a request. */
  getCachedRecords(query: PlateQuery): Promise<PlateSnapshot | undefined>;
  /** Evaluates `vehicle` on downloaded data and adds the check to the shift. */
  checkPlate(vehicle: Vehicle): Promise<PlateCheckRecord>;
  /** Stores a result that changed while the officer was looking at it. */
  reviseCheck(check: PlateCheckRecord): Promise<void>;
  /** The check before a ticket is issued. Null when neither the server nor the phone has data. */
  recheckPlate(vehicle: ParkedVehicle): Promise<PlateRecheck | null>;
  listRecentChecks(shiftId: string): Promise<PlateCheckRecord[]>;
}

export function createPlateCheckService(core: CoreServices): PlateCheckService {
  const {api, capabilities, changes, clock, database, referenceService, shiftStore} = core;
  const checks = createEmitter<PlateCheckRecord>();
  const serverSnapshots = createEmitter<PlateSnapshot>();
  let lastResponse: {query: PlateQuery; snapshot: PlateSnapshot} | undefined;

  function isOnline(): boolean {
    return core.networkType.getValue() !== 'offline';
  }

  function hasLocalRecords(): boolean {
    return referenceService.downloadState.getValue().cachedAt !== null;
  }

  function createQuery({plate, state, spaceNumber}: ParkedVehicle): PlateQuery {
    const zoneId = shiftStore.requireOpenShift().currentZone.id;
    return {plate, state, zoneId, spaceNumber: normalizeSpaceNumber(spaceNumber ?? '') || null};
  }

  function evaluateSnapshot(snapshot: PlateSnapshot, {zoneId}: PlateQuery, now: Date): PlateStatus {
    const {timeZone} = referenceService.requireSettings();
    return evaluatePlateStatus({...snapshot, zoneId, timeZone, now});
  }

  function emitCheck(check: PlateCheckRecord): void {
    changes.emitEvent(['plateChecks']);
    checks.emitEvent(check);
  }

  async function getLocalRecords(lookup: PlateLookup): Promise<PlateSnapshot> {
    const {cachedAt, staleFeeds} = referenceService.downloadState.getValue();
    if (!cachedAt) {
      throw new ServiceError('downloadIncomplete', 'No reference download has completed');
    }
    const records = await readLocalRecords(database, lookup, clock.getCurrentTime());
    return {...records, staleFeeds, cachedAt};
  }

  async function fetchServerRecords(query: PlateQuery): Promise<PlateSnapshot> {
    const sentAt = capabilities.clock.getCurrentTime();
    const {data} = await api.get('/plate-status', {
      params: query,
      timeout: PLATE_STATUS_TIMEOUT_MS,
    });
    const {serverTime, ...records} = plateStatusResponseSchema.parse(data);
    await clock.recordServerTime(serverTime, sentAt);
    lastResponse = {query, snapshot: {...records, cachedAt: serverTime}};
    serverSnapshots.emitEvent(lastResponse.snapshot);
    return lastResponse.snapshot;
  }

  /** Resolves to undefined on a failure, and after RECHECK_TIMEOUT_MS. */
  function fetchRecheckRecords(query: PlateQuery): Promise<PlateSnapshot | undefined> {
    return applyTimeout(clock, fetchServerRecords(query), RECHECK_TIMEOUT_MS).catch(
      () => undefined,
    );
  }

  /** In return-to-base mode, the response to the officer's check is hours newer than the lists. */
  async function getCachedRecords(query: PlateQuery): Promise<PlateSnapshot | undefined> {
    return mergeSnapshots(
      hasLocalRecords() ? await getLocalRecords(query) : undefined,
      isEqual(lastResponse?.query, query) ? lastResponse?.snapshot : undefined,
    );
  }

  return {
    checks,
    serverSnapshots,
    getLocalRecords,
    fetchServerRecords,
    getCachedRecords,
    async checkPlate({plate, state}) {
      const query = createQuery({plate, state, spaceNumber: null});
      const needsServer = !hasLocalRecords() && isOnline();
      const snapshot = await (needsServer ? fetchServerRecords(query) : getLocalRecords(query));
      const now = clock.getCurrentTime();
      const check = {
        ...query,
        shiftId: shiftStore.requireOpenShift().id,
        verdict: evaluateSnapshot(snapshot, query, now).verdict,
        isScofflaw: snapshot.scofflawEntry !== null,
        checkedAt: now.toISOString(),
      };
      await insertPlateCheck(database, check);
      emitCheck(check);
      return check;
    },
    async reviseCheck(check) {
      await updatePlateCheck(database, check);
      emitCheck(check);
    },
    async recheckPlate(vehicle) {
      const query = createQuery(vehicle);
      const liveSnapshot = isOnline() ? await fetchRecheckRecords(query) : undefined;
      const snapshot = liveSnapshot ?? (await getCachedRecords(query));
      if (!snapshot) {
        return null;
      }
      const now = clock.getCurrentTime();
      const status = evaluateSnapshot(snapshot, query, now);
      return createRecheck({
        plate: query.plate,
        snapshot,
        status,
        isLive: snapshot === liveSnapshot,
        now,
      });
    },
    listRecentChecks: shiftId => listRecentPlateChecks(database, shiftId, RECENT_CHECK_LIMIT),
  };
}
