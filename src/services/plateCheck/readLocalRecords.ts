import {
  classifySessions,
  MAX_PRIOR_TICKETS,
  type PlateLookup,
  type PlateRecords,
} from '@curbmark/domain/plateRecords';
import {listSimilarPlates} from '@curbmark/domain/similarPlates';
import uniqBy from 'lodash/uniqBy';
import {listLocalTickets} from '../../database/localTickets';
import {findReferenceRecords} from '../../database/referenceTables';
import type {Database} from '../../database/schema';
import {mergeTickets} from './plateSnapshot';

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

  const matchingEntries = scofflawEntries.filter(entry => entry.state === state);
  return {
    ...classifySessions(uniqBy([...plateSessions, ...spaceSessions], 'id'), lookup, now),
    permits: permits.filter(permit => permit.state === state),
    scofflawEntry: matchingEntries.find(entry => entry.bootEligible) ?? matchingEntries[0] ?? null,
    chalkMarks: chalkMarks.filter(mark => !mark.clearedAt && (mark.state ?? state) === state),
    tickets: mergeTickets([
      ...downloadedTickets.filter(ticket => ticket.state === state),
      ...localTickets.map(ticket => ({...ticket, reviewFlags: []})),
    ]),
  };
}
