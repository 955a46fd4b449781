import {sql} from 'kysely';
import {REPORT_CHANGED_AT} from './localReports';
import type {Database} from './schema';

const QUEUED_IDS = sql`(select recordId from outbox)`;

/**
 * Deletes this device's records from before `cutoff`. A record stays while it or one of its photos
 * is in the outbox.
 */
export async function deleteSyncedRecords(database: Database, cutoff: string): Promise<void> {
  await sql`
    delete from localTickets
    where issuedAt < ${cutoff} and id not in ${QUEUED_IDS}
      and not exists (select 1 from json_each(data, '$.photoIds') where value in ${QUEUED_IDS})
  `.execute(database);

  // A boot that is still on the vehicle remains in the downloaded reports.
  await sql`
    delete from localReports
    where ${REPORT_CHANGED_AT} < ${cutoff}
      and id not in ${QUEUED_IDS} and coalesce(data ->> 'photoId', '') not in ${QUEUED_IDS}
  `.execute(database);

  // An officer's latest shift decides the sync mode, so it stays.
  await sql`
    delete from shifts
    where endedAt < ${cutoff} and id not in ${QUEUED_IDS}
      and rowid not in (select max(rowid) from shifts group by officerId)
  `.execute(database);

  await database.deleteFrom('plateChecks').where('checkedAt', '<', cutoff).execute();
}

/** One statement, so that a draft that is being submitted is seen in one table or the other. */
export async function listReferencedPhotoIds(database: Database): Promise<string[]> {
  const {rows} = await sql<{photoId: string | null}>`
    select value as photoId from localTickets, json_each(data, '$.photoIds')
    union select value from drafts, json_each(data, '$.values.photoIds')
    union select data ->> 'photoId' from localReports
  `.execute(database);
  return rows.flatMap(row => row.photoId ?? []);
}
