import {
  chalkDraftSchema,
  createChalkEvidence,
  evaluateChalkRecheck,
  hasStemMoved,
  type ChalkDraft,
  type ChalkMark,
  type ChalkObservation,
  type ChalkResult,
  type StemPositions,
} from '@curbmark/domain/chalk';
import type {Vehicle} from '@curbmark/domain/plate';
import type {TicketDraft} from '@curbmark/domain/ticket';
import {addDuration, DAY_MS} from '@curbmark/domain/time';
import {
  deleteSyncedChalkMarks,
  findLastChalkMark,
  findLastChalkViolationCodeId,
  saveLocalChalkMark,
} from '../../database/chalkMarks';
import {enqueueRecord} from '../../database/outbox';
import type {Database} from '../../database/schema';
import type {CoreServices} from '../CoreServices';
import {generateId} from '../generateId';
import {runInBackground} from '../runInBackground';
import type {PlateCheckService} from '../plateCheck/plateCheckService';
import type {ChangeTopic} from '../ServiceContext';
import {listChalkTimers, type ChalkTimer} from './chalkTimers';

/** Longer than any mark lasts: the highest zone limit plus 12 hours. */
const LOCAL_MARK_RETENTION_MS = 2 * DAY_MS;

/** A timer is derived from these tables. */
export const CHALK_TIMER_TOPICS: ChangeTopic[] = [
  'chalkMarks',
  'localChalkMarks',
  'localTickets',
  'tickets',
  'zones',
];

export interface CompletedRecheck {
  timer: ChalkTimer;
  observation: ChalkObservation;
  result: ChalkResult;
}

export interface ChalkService {
  /** Starts a timer in the current zone, and clears the vehicle's marks with other positions. */
  saveMark(draft: ChalkDraft): Promise<ChalkMark>;
  /** A moved stem clears the mark. Resolves to null when the vehicle no longer has a timer. */
  recheckVehicle(vehicle: Vehicle, positions: StemPositions): Promise<CompletedRecheck | null>;
  /** For a vehicle that has left. */
  clearTimer(timer: ChalkTimer): Promise<void>;
  /** The values with which the ticket form opens after a violation. */
  getTicketValues(recheck: CompletedRecheck): Promise<Partial<TicketDraft>>;
  /** The timers in `zoneId` that have not led to a ticket. */
  listZoneTimers(zoneId: string): Promise<ChalkTimer[]>;
  /** The vehicle's timers in every zone. */
  listVehicleTimers(vehicle: Vehicle): Promise<ChalkTimer[]>;
  /** The vehicle's timer in the current zone. */
  findTimer(vehicle: Vehicle): Promise<ChalkTimer | null>;
  /** The location of this shift's last mark if that is in the current zone; otherwise empty. */
  getLastLocationText(): Promise<string>;
}

export function createChalkService(
  core: CoreServices,
  plateCheckService: PlateCheckService,
): ChalkService {
  const {changes, clock, database, sessionStore, shiftStore, syncService} = core;

  async function listVehicleTimers({plate, state}: Vehicle): Promise<ChalkTimer[]> {
    const timers = await listChalkTimers(core, {plates: [plate]});
    return timers.filter(({vehicle}) => vehicle.state === state);
  }

  async function findTimer(vehicle: Vehicle): Promise<ChalkTimer | null> {
    const {currentZone} = shiftStore.requireOpenShift();
    const timers = await listVehicleTimers(vehicle);
    return timers.find(({zone}) => zone.id === currentZone.id) ?? null;
  }

  async function saveAndQueueMark(
    transaction: Database,
    mark: ChalkMark,
    shiftId?: string,
  ): Promise<void> {
    await saveLocalChalkMark(transaction, mark, shiftId);
    await enqueueRecord(transaction, {
      kind: 'chalkMark',
      recordId: mark.id,
      authorId: sessionStore.requireSession().officer.id,
      label: mark.plate,
      payload: mark,
      createdAt: mark.clearedAt ?? mark.markedAt,
    });
  }

  async function clearMarks(transaction: Database, marks: ChalkMark[]): Promise<void> {
    const clearedAt = clock.getCurrentTime().toISOString();
    for (const mark of marks) {
      await saveAndQueueMark(transaction, {...mark, clearedAt});
    }
  }

  function clearTimer({allMarks}: ChalkTimer): Promise<void> {
    return syncService.commitRecords(['localChalkMarks'], transaction =>
      clearMarks(transaction, allMarks),
    );
  }

  async function storeServerMarks(marks: ChalkMark[]): Promise<void> {
    for (const mark of marks) {
      await saveLocalChalkMark(database, mark);
      changes.emitEvent(['localChalkMarks']);
    }
  }

  // In return-to-base mode, a plate lookup finds marks that the last download did not hold.
  plateCheckService.serverSnapshots.addListener(({chalkMarks}) =>
    runInBackground(storeServerMarks(chalkMarks)),
  );

  return {
    clearTimer,
    findTimer,
    listVehicleTimers,
    async saveMark(draft) {
      const fields = chalkDraftSchema.parse(draft);
      const shift = shiftStore.requireOpenShift();
      const now = clock.getCurrentTime();
      const mark: ChalkMark = {
        ...fields,
        id: generateId(),
        zoneId: shift.currentZone.id,
        markedAt: now.toISOString(),
        officerId: shift.officerId,
        clearedAt: null,
      };
      const outdatedMarks = (await listVehicleTimers(fields))
        .filter(timer => hasStemMoved(timer.mark, mark))
        .flatMap(timer => timer.allMarks);
      await syncService.commitRecords(['localChalkMarks'], async transaction => {
        await clearMarks(transaction, outdatedMarks);
        await saveAndQueueMark(transaction, mark, shift.id);
        await deleteSyncedChalkMarks(transaction, addDuration(now, -LOCAL_MARK_RETENTION_MS));
      });
      return mark;
    },
    async recheckVehicle(vehicle, {frontPos, rearPos}) {
      const timer = await findTimer(vehicle);
      if (!timer) {
        return null;
      }
      const observation = {frontPos, rearPos, observedAt: clock.getCurrentTime().toISOString()};
      const {mark, zone} = timer;
      const result = evaluateChalkRecheck({mark, observation, timeLimitMin: zone.timeLimitMin});
      if (result.kind === 'moved') {
        await clearTimer(timer);
      }
      return {timer, observation, result};
    },
    async getTicketValues({timer: {mark, vehicle}, observation}) {
      return {
        ...vehicle,
        violationCodeId: await findLastChalkViolationCodeId(database),
        locationText: mark.locationText ?? '',
        chalkMarkId: mark.id,
        chalkEvidence: createChalkEvidence(mark, observation),
      };
    },
    async listZoneTimers(zoneId) {
      const timers = await listChalkTimers(core, {zoneId});
      return timers.filter(({ticketNumber}) => ticketNumber === null);
    },
    async getLastLocationText() {
      const shift = shiftStore.requireOpenShift();
      const lastMark = await findLastChalkMark(database, shift.id);
      return lastMark?.zoneId === shift.currentZone.id ? (lastMark.locationText ?? '') : '';
    },
  };
}
