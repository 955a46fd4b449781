import {RUNNING_SESSION_LIMIT_MS} from '@curbmark/domain/plateStatus';
import type {Settings} from '@curbmark/domain/settings';
import {addDuration, DAY_MS, HOUR_MS} from '@curbmark/domain/time';
import {sql, type RawBuilder} from 'kysely';
import {createBatchDeletion, repeatDeletion} from '../database/batchDeletion';
import type {Database} from '../database/schema';
import {getSettings} from '../settings/queries';

const TOMBSTONE_RETENTION_DAYS = 90;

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
    await repeatDeletion(database, deletion, signal);
  }
}
