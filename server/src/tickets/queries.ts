import type {ReviewFlag, StoredTicket} from '@curbmark/domain/ticket';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import {createNotFoundError} from '../http/errors';
import type {TicketHistoryEntry} from './tables';

export function getTicket(database: Database, id: string): Promise<StoredTicket> {
  return database
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('ticket', id));
}

export async function addReviewFlag(
  database: Database,
  id: string,
  flag: ReviewFlag,
): Promise<void> {
  await database
    .updateTable('tickets')
    .set({reviewFlags: sql`array_append(review_flags, ${flag})`})
    .where('id', '=', id)
    .where(sql<boolean>`${flag} <> all(review_flags)`)
    .execute();
}

/** Returns false when an entry with `entry.id` already exists. */
export async function addHistoryEntry(
  database: Database,
  entry: TicketHistoryEntry,
): Promise<boolean> {
  const insertedRow = await database
    .insertInto('ticketHistory')
    .values(entry)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
