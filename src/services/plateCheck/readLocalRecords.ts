import {
  classifySessions,
  MAX_PRIOR_TICKETS,
  type PlateLookup,
  type PlateRecords,
} from '@curbmark/domain/plateRecords';
import type {ScofflawEntry} from '@curbmark/domain/reference';
import {listSimilarPlates} from '@curbmark/domain/similarPlates';
import uniqBy from 'lodash/uniqBy';
import {listLocalTickets} from '../../database/localTickets';
import {findReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';
import {mergeTickets} from './plateSnapshot';

/** Of one plate's `entries`, returns the most serious one for `state`. */
export function selectScofflawEntry(entries: ScofflawEntry[], state: string): ScofflawEntry | null {
  const matchingEntries = entries.filter(entry => entry.state === state);
  return matchingEntries.find(entry => entry.bootEligible) ?? matchingEntries[0] ?? null;
}

/** Reads the downloaded lists, and the tickets issued on this device. */
export async function readLocalRecords(
  database: Database,
  lookup: PlateLookup,
  now: Date,
): Promise<Omit<PlateRecords, 'staleFeeds'>> {
  const {plate, state, spaceNumber} = lookup;
  const plates = [plate, ...listSimilarPlates(plate)];
  const plateSessions = await findReferenceRecords(database, 'sessions', 'plate', plates);
  const spaceSessions = spaceNumber
    ? await findReferenceRecords(database, 'sessions', 'spaceNumber', [spaceNumber])
    : [];
  const permits = await findReferenceRecords(database, 'permits', 'plate', [plate]);
  const scofflawEntries = await findReferenceRecords(database, 'scofflawEntries', 'plate', [plate]);
  const chalkMarks = await findReferenceRecords(database, 'chalkMarks', 'plate', [plate]);
  const downloadedTickets = await findReferenceRecords(database, 'tickets', 'plate', [plate]);
  const localTickets = await listLocalTickets(database, {vehicle: lookup}, MAX_PRIOR_TICKETS);

  return {
    ...classifySessions(uniqBy([...plateSessions, ...spaceSessions], 'id'), lookup, now),
    permits: permits.filter(permit => permit.state === state),
    scofflawEntry: selectScofflawEntry(scofflawEntries, state),
    chalkMarks: chalkMarks.filter(mark => !mark.clearedAt && (mark.state ?? state) === state),
    tickets: mergeTickets([
      ...downloadedTickets.filter(ticket => ticket.state === state),
      ...localTickets.map(ticket => ({...ticket, reviewFlags: []})),
    ]),
  };
}
