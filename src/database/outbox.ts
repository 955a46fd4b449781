import {sql, type Generated, type Selectable} from 'kysely';
import type {Database} from './schema';

export type OutboxKind =
  'chalkMark' | 'photo' | 'plateRead' | 'report' | 'scan' | 'shift' | 'ticket' | 'voidRequest';

export type SyncState = 'pending' | 'synced' | 'error';

export interface OutboxTable {
  id: Generated<number>;
  kind: OutboxKind;
  recordId: string;
  authorId: string;
  /** Identifies the record to the user, for example by ticket number. */
  label: string;
  payload: string;
  createdAt: string;
  /** Rises whenever the payload is replaced. */
  revision: Generated<number>;
  state: Generated<Exclude<SyncState, 'synced'>>;
  attemptCount: Generated<number>;
  nextAttemptAt: string | null;
  errorCode: string | null;
  errorMessage: string | null;
}

export type OutboxRow = Selectable<OutboxTable>;
export type OutboxItem = Omit<OutboxRow, 'payload' | 'revision' | 'authorId'>;
export type OutboxFailure = Pick<
  OutboxRow,
  'state' | 'attemptCount' | 'nextAttemptAt' | 'errorCode' | 'errorMessage'
>;

export interface OutboxEntry extends Pick<
  OutboxRow,
  'kind' | 'recordId' | 'authorId' | 'label' | 'createdAt'
> {
  payload: object;
}

export interface OutboxCounts {
  /** Includes the rows in error. */
  pendingCount: number;
  errorCount: number;
}

const NO_FAILURE: OutboxFailure = {
  state: 'pending',
  attemptCount: 0,
  nextAttemptAt: null,
  errorCode: null,
  errorMessage: null,
};

/** Call this in the transaction that writes the record. It replaces an earlier queued version. */
export async function enqueueRecord(transaction: Database, entry: OutboxEntry): Promise<void> {
  const payload = JSON.stringify(entry.payload);
  await transaction
    .insertInto('outbox')
    .values({...entry, payload})
    .onConflict(conflict =>
      conflict
        .columns(['recordId', 'kind'])
        .doUpdateSet({...NO_FAILURE, payload, revision: sql`revision + 1`}),
    )
    .execute();
}

/** In SQLite, a negative limit means no limit. */
export function listDueRows(
  database: Database,
  kinds: OutboxKind[],
  now: Date,
  limit = -1,
): Promise<OutboxRow[]> {
  return database
    .selectFrom('outbox')
    .selectAll()
    .where('kind', 'in', kinds)
    .where('state', '=', 'pending')
    .where(eb => eb('nextAttemptAt', 'is', null).or('nextAttemptAt', '<=', now.toISOString()))
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function findNextRetryTime(
  database: Database,
  kinds: OutboxKind[],
): Promise<string | null> {
  const {retryAt} = await database
    .selectFrom('outbox')
    .select(eb => eb.fn.min('nextAttemptAt').as('retryAt'))
    .where('kind', 'in', kinds)
    .executeTakeFirstOrThrow();
  return retryAt;
}

/** Returns false, and keeps the row, when the record changed after `row` was read. */
export async function deleteSentRow(database: Database, row: OutboxRow): Promise<boolean> {
  const deletedRows = await database
    .deleteFrom('outbox')
    .where('id', '=', row.id)
    .where('revision', '=', row.revision)
    .returning('id')
    .execute();
  return deletedRows.length > 0;
}

export async function recordFailure(
  database: Database,
  row: OutboxRow,
  failure: OutboxFailure,
): Promise<void> {
  await database
    .updateTable('outbox')
    .set(failure)
    .where('id', '=', row.id)
    .where('revision', '=', row.revision)
    .execute();
}

/** Makes every row due at once, with a full set of retries. */
export async function resetFailures(database: Database): Promise<void> {
  await database.updateTable('outbox').set(NO_FAILURE).where('attemptCount', '>', 0).execute();
}

export function listOutboxItems(database: Database): Promise<OutboxItem[]> {
  return database
    .selectFrom('outbox')
    .select([
      'id',
      'kind',
      'recordId',
      'label',
      'createdAt',
      'state',
      'attemptCount',
      'nextAttemptAt',
      'errorCode',
      'errorMessage',
    ])
    .orderBy('state')
    .orderBy('id')
    .execute();
}

export function countOutboxRows(database: Database): Promise<OutboxCounts> {
  return database
    .selectFrom('outbox')
    .select(eb => [
      eb.fn.countAll<number>().as('pendingCount'),
      eb.fn.countAll<number>().filterWhere('state', '=', 'error').as('errorCount'),
    ])
    .executeTakeFirstOrThrow();
}
