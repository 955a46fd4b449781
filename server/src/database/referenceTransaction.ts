import {sql} from 'kysely';
import type {Database} from './schema';

/**
 * Runs `callback` in a transaction that holds the reference lock from its start. Use it whenever a
 * transaction reads and then writes a versioned table: taking a row lock first would deadlock.
 * Every other writer waits meanwhile, so keep `callback` short.
 */
export function runReferenceTransaction<Result>(
  database: Database,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await sql`select acquire_reference_lock()`.execute(transaction);
    return callback(transaction);
  });
}
