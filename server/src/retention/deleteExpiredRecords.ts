import {RUNNING_SESSION_LIMIT_MS} from '@curbmark/domain/plateStatus';
import type {Settings} from '@curbmark/domain/settings';
import {addDuration, DAY_MS, HOUR_MS} from '@curbmark/domain/time';
import {sql, type RawBuilder} from 'kysely';
import type {Database, Tables} from '../database/schema';
import {getSettings} from '../settings/queries';

export const RETENTION_BATCH_SIZE = 1000;
const TOMBSTONE_RETENTION_DAYS = 90;

/**
 * `skip locked` lets several instances delete at once. On a versioned table the statement trigger
 * takes the reference lock before the subquery locks a row, which is the order that writers use.
 */
function createBatchDeletion(
  table: keyof Tables,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`delete from ${sql.table(table)} where ctid = any(array(
    select ctid from ${sql.table(table)} where ${condition}
    limit ${RETENTION_BATCH_SIZE} for update skip locked))`;
}

/** One statement, so that no download sees the deletion without the new `pruned_version`. */
function createTombstoneDeletion(cutoff: string): RawBuilder<unknown> {
  return sql`
    with pruned as (
      ${createBatchDeletion('tombstones', sql`deleted_at < ${cutoff}`)} returning version
    )
    update tombstone_retention
    set pruned_version = greatest(pruned_version, (select max(version) from pruned))
    where exists (select from pruned)`;
}

function listDeletions(settings: Settings, now: Date): RawBuilder<unknown>[] {
  const plateReadCutoff = addDuration(now, -settings.plateReadRetentionDays * DAY_MS);
  const sessionCutoff = addDuration(now, -settings.sessionRetentionDays * DAY_MS);
  const runningSessionCutoff = addDuration(sessionCutoff, -RUNNING_SESSION_LIMIT_MS);
  return [
    createBatchDeletion('plateReads', sql`read_at < ${plateReadCutoff}`),
    createBatchDeletion(
      'sessions',
      sql`end_at < ${sessionCutoff} or (end_at is null and start_at < ${runningSessionCutoff})`,
    ),
    createBatchDeletion('authSessions', sql`expires_at < ${now.toISOString()}`),
    // A code's row also holds its address's request count, whose window outlasts the code.
    createBatchDeletion('signInCodes', sql`expires_at < ${addDuration(now, -HOUR_MS)}`),
    createTombstoneDeletion(addDuration(now, -TOMBSTONE_RETENTION_DAYS * DAY_MS)),
  ];
}

/** Each batch commits by itself. An aborted `signal` stops the run after the current batch. */
export async function deleteExpiredRecords(
  database: Database,
  now: Date,
  signal?: AbortSignal,
): Promise<void> {
  for (const deletion of listDeletions(await getSettings(database), now)) {
    let hasMore = true;
    while (hasMore && !signal?.aborted) {
      const {numAffectedRows} = await deletion.execute(database);
      hasMore = Boolean(numAffectedRows);
    }
  }
}
