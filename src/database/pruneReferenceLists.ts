import {getDownloadCutoffs, type ReferenceListName} from '@curbmark/domain/referencePage';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from './schema';

/** Each condition starts with an indexed column, because this runs after every download. */
function listExpiryConditions(serverTime: string): [ReferenceListName, RawBuilder<boolean>][] {
  const cutoffs = getDownloadCutoffs(serverTime);
  const timeLimitMin = sql`coalesce(
    (select zones.data ->> 'timeLimitMin' from zones where zones.id = chalkMarks.zoneId), 0)`;
  const chalkDueAt = sql`strftime('%Y-%m-%dT%H:%M:%fZ', markedAt, ${timeLimitMin} || ' minutes')`;
  return [
    [
      'sessions',
      sql`endAt < ${cutoffs.sessionEndAt}
        or (endAt is null and data ->> 'startAt' < ${cutoffs.runningSessionStartAt})`,
    ],
    ['chalkMarks', sql`markedAt < ${cutoffs.chalkDueAt} and ${chalkDueAt} < ${cutoffs.chalkDueAt}`],
    ['tickets', sql`issuedAt < ${cutoffs.recordCreatedAt}`],
    [
      'reports',
      sql`reportedAt < ${cutoffs.recordCreatedAt}
        and (data ->> 'action' <> 'boot' or data ->> 'releasedAt' is not null)`,
    ],
  ];
}

/**
 * Deletes the rows that a full download at `serverTime` would leave out. Returns the names of the
 * lists that changed.
 */
export async function pruneReferenceLists(
  transaction: Database,
  serverTime: string,
): Promise<ReferenceListName[]> {
  const changedLists: ReferenceListName[] = [];
  for (const [name, isExpired] of listExpiryConditions(serverTime)) {
    const deletedRows = await transaction
      .deleteFrom(name)
      .where(isExpired)
      .returning('id')
      .execute();
    if (deletedRows.length > 0) {
      changedLists.push(name);
    }
  }
  return changedLists;
}
