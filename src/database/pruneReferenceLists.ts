import {
  getDownloadCutoffs,
  type DownloadCutoffs,
  type ReferenceListName,
} from '@curbmark/domain/referencePage';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from './schema';

/** Each condition starts with an indexed column, because this runs after every download. */
function listExpiryConditions(
  cutoffs: DownloadCutoffs,
): [ReferenceListName, RawBuilder<boolean>][] {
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

/** A ticket of this device can outlast its downloaded summary, which holds a supervisor's void. */
async function copyVoidsToLocalTickets(
  transaction: Database,
  cutoffs: DownloadCutoffs,
): Promise<void> {
  await sql`
    update localTickets set data = json_set(localTickets.data,
      '$.status', 'voided', '$.voidReason', summary.data ->> 'voidReason')
    from tickets as summary
    where summary.id = localTickets.id
      and summary.issuedAt < ${cutoffs.recordCreatedAt} and summary.data ->> 'status' = 'voided'
  `.execute(transaction);
}

/**
 * Deletes the rows that a full download at `serverTime` would leave out. Returns the names of the
 * lists that changed.
 */
export async function pruneReferenceLists(
  transaction: Database,
  serverTime: string,
): Promise<ReferenceListName[]> {
  const cutoffs = getDownloadCutoffs(serverTime);
  await copyVoidsToLocalTickets(transaction, cutoffs);
  const changedLists: ReferenceListName[] = [];
  for (const [name, isExpired] of listExpiryConditions(cutoffs)) {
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
