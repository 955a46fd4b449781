import {sql, type RawBuilder} from 'kysely';
import type {Database, Tables} from './schema';

export const DELETION_BATCH_SIZE = 1000;

/**
 * `skip locked` lets several instances delete at once. On a versioned table the statement trigger
 * takes the reference lock before the subquery locks a row, which is the order that writers use.
 */
export function createBatchDeletion(
  table: keyof Tables,
  condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`delete from ${sql.table(table)} where ctid = any(array(
    select ctid from ${sql.table(table)} where ${condition}
    limit ${DELETION_BATCH_SIZE} for update skip locked))`;
}

/** Repeats `deletion` until it affects no row or `signal` is aborted. Each batch commits by itself. */
export async function repeatDeletion(
  database: Database,
  deletion: RawBuilder<unknown>,
  signal?: AbortSignal,
): Promise<void> {
  let hasMore = true;
  while (hasMore && !signal?.aborted) {
    const {numAffectedRows} = await deletion.execute(database);
    hasMore = Boolean(numAffectedRows);
  }
}
