import type {ParkingSession} from '@curbmark/domain/parkingSession';
import {sql} from 'kysely';
import {runReferenceTransaction} from '../database/referenceTransaction';
import type {Database} from '../database/schema';

/** The whole state of one session, in either feed format. */
export interface SessionUpdate extends Omit<ParkingSession, 'id' | 'isStateAssumed' | 'zoneId'> {
  externalId: string;
  /** Orders the updates of one session: `updatedAt` in milliseconds, or the APDS `version`. */
  revision: number;
}

/**
 * Between equal revisions, the state that a session reaches later wins: an end over none, a later
 * end, then a cancellation. The result therefore never depends on the order of arrival.
 */
function selectPrecedence(tableName: string) {
  const table = sql.table(tableName);
  return sql`(${table}.revision, ${table}.cancelled, coalesce(${table}.end_at, '-infinity'))`;
}

async function updatePaidFlags(transaction: Database, sessions: {id: string}[]): Promise<void> {
  await sql`call update_paid_flags(${sessions.map(({id}) => id)})`.execute(transaction);
}

/** Stores the newest update of each session, and flags the tickets that those sessions cover. */
export async function storeSessions(
  database: Database,
  feedId: string,
  updates: SessionUpdate[],
): Promise<void> {
  if (updates.length === 0) {
    return;
  }
  const upsert = sql<{id: string}>`
    insert into sessions (feed_id, external_id, revision, plate, state, is_state_assumed,
      space_number, zone_id, zone_code, source, start_at, end_at, cancelled)
    with updates (external_id, revision, plate, state, space_number, zone_code, source, start_at,
      end_at, cancelled) as (
      select * from json_to_recordset(${JSON.stringify(updates)}) as fields ("externalId" text,
        revision bigint, plate text, state text, "spaceNumber" text, "zoneCode" text, source text,
        "startAt" timestamptz, "endAt" timestamptz, cancelled boolean)
    ), codes as materialized (
      select zone_code, find_zone_id(zone_code) as zone_id from updates group by zone_code
    )
    select distinct on (external_id) ${feedId}::uuid, external_id, revision, plate,
      case when plate is not null then coalesce(state, (select default_state from settings)) end,
      plate is not null and state is null,
      space_number, zone_id, zone_code, source, start_at, end_at, cancelled
    from updates join codes using (zone_code)
    order by external_id, ${selectPrecedence('updates')} desc
    on conflict (feed_id, external_id) do update set
      revision = excluded.revision, plate = excluded.plate, state = excluded.state,
      is_state_assumed = excluded.is_state_assumed, space_number = excluded.space_number,
      zone_id = excluded.zone_id, zone_code = excluded.zone_code, source = excluded.source,
      start_at = excluded.start_at, end_at = excluded.end_at, cancelled = excluded.cancelled
    where ${selectPrecedence('excluded')} > ${selectPrecedence('sessions')}
    returning id`;
  await runReferenceTransaction(database, async transaction => {
    await updatePaidFlags(transaction, (await upsert.execute(transaction)).rows);
  });
}

/**
 * Cancels a session whatever its revision, now and later. An unknown `externalId` gets an empty,
 * cancelled row, because the request that creates the session may still be on its way.
 */
export async function deleteSession(
  database: Database,
  key: {feedId: string; externalId: string},
  now: Date,
): Promise<void> {
  const cancellation = {cancelled: true, revision: Number.MAX_SAFE_INTEGER};
  await runReferenceTransaction(database, async transaction => {
    const sessions = await transaction
      .insertInto('sessions')
      .values({
        ...key,
        ...cancellation,
        isStateAssumed: false,
        zoneCode: '',
        source: 'payByCell',
        startAt: now.toISOString(),
        endAt: now.toISOString(),
      })
      .onConflict(conflict => conflict.columns(['feedId', 'externalId']).doUpdateSet(cancellation))
      .returning('id')
      .execute();
    await updatePaidFlags(transaction, sessions);
  });
}

/** Sets `paidAtIssueTime` on a new ticket that a stored session covers. */
export async function flagPaidTicket(transaction: Database, ticketId: string): Promise<void> {
  await sql`call update_paid_flag(${ticketId})`.execute(transaction);
}
