import {findCurrentChalkMark, getChalkDueTime, type ChalkMark} from '@curbmark/domain/chalk';
import type {Vehicle} from '@curbmark/domain/plate';
import type {Zone} from '@curbmark/domain/reference';
import {getDownloadCutoffs} from '@curbmark/domain/referencePage';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import {
  getChalkTicketNumbers,
  listUnclearedChalkMarks,
  type ChalkMarkFilter,
} from '../../database/chalkMarks';
import {listReferenceRecords} from '../../database/referenceTables';
import type {CoreServices} from '../CoreServices';

/** The time that one vehicle has stood in one zone. */
export interface ChalkTimer {
  /** The ID of `mark`. */
  id: string;
  /** The mark from which the timer runs. */
  mark: ChalkMark;
  /** Every unexpired mark of the vehicle in the zone, `mark` included. */
  allMarks: ChalkMark[];
  vehicle: Vehicle;
  zone: Zone;
  dueAt: string;
  /** A ticket that already cites one of the marks. */
  ticketNumber: string | null;
}

/** Returns the timers of the marks that are neither cleared nor expired, earliest `dueAt` first. */
export async function listChalkTimers(
  {clock, database, referenceService, shiftStore}: CoreServices,
  filter: ChalkMarkFilter,
): Promise<ChalkTimer[]> {
  const {currentZone} = shiftStore.requireOpenShift();
  const {defaultState} = referenceService.requireSettings();
  const {chalkDueAt} = getDownloadCutoffs(clock.getCurrentTime());
  const zonesById = keyBy([currentZone, ...(await listReferenceRecords(database, 'zones'))], 'id');
  const marks = (await listUnclearedChalkMarks(database, filter)).filter(mark => {
    const zone = zonesById[mark.zoneId];
    return zone && getChalkDueTime(mark, zone.timeLimitMin) >= chalkDueAt;
  });
  const ticketNumbers = await getChalkTicketNumbers(database, marks);

  const markGroups = groupBy(marks, mark =>
    [mark.zoneId, mark.plate, mark.state ?? defaultState].join(),
  );
  const timers = Object.values(markGroups).flatMap(allMarks => {
    const mark = findCurrentChalkMark(allMarks);
    const zone = mark && zonesById[mark.zoneId];
    if (!mark || !zone) {
      return [];
    }
    const ticketNumber = allMarks
      .filter(({markedAt}) => markedAt >= mark.markedAt)
      .map(({id}) => ticketNumbers.get(id))
      .find(Boolean);
    return {
      id: mark.id,
      mark,
      allMarks,
      vehicle: {plate: mark.plate, state: mark.state ?? defaultState},
      zone,
      dueAt: getChalkDueTime(mark, zone.timeLimitMin),
      ticketNumber: ticketNumber ?? null,
    };
  });
  return sortBy(timers, 'dueAt');
}
