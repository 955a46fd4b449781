import type {Event, EventSummary} from '@curbmark/domain/event';
import type {Conflict} from '@curbmark/domain/passScan';
import {sql} from 'kysely';
import type {Database} from '../database/schema';
import {createNotFoundError} from '../http/errors';

export function getEvent(database: Database, id: string): Promise<Event> {
  return database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('event', id));
}

export async function getEventSummary(database: Database, eventId: string): Promise<EventSummary> {
  const event = await getEvent(database, eventId);
  const passCounts = await database
    .selectFrom('passes')
    .select(({fn}) => [
      fn.countAll<number>().as('passCount'),
      fn.count<number>('usedAt').as('usedCount'),
      fn
        .countAll<number>()
        .filterWhere('usedAt', 'is', null)
        .filterWhere('revokedAt', 'is', null)
        .as('remainingCount'),
    ])
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  const gates = await database
    .selectFrom('gateCounts')
    .select(({fn}) => [
      'deviceId',
      fn.sum<number>('admitCount').as('admitCount'),
      fn.sum<number>('alreadyUsedCount').as('alreadyUsedCount'),
      fn.sum<number>('invalidCount').as('invalidCount'),
    ])
    .where('eventId', '=', eventId)
    .groupBy('deviceId')
    .orderBy('admitCount', 'desc')
    .orderBy('deviceId')
    .execute();
  return {event, ...passCounts, gates};
}

/**
 * Lists, newest first, every admission of a pass after its first, and every admission of an invalid
 * code. An undo closes one group of admissions, so the next one conflicts with none of them.
 */
export async function listConflicts(database: Database, eventId: string): Promise<Conflict[]> {
  await getEvent(database, eventId);
  const {rows} = await sql<Conflict>`
    with admissions as (
      select id, code, device_id, used_at,
        row_number() over pass_uses as use_number,
        first_value(device_id) over pass_uses as first_device_id,
        first_value(used_at) over pass_uses as first_used_at
      from pass_scans
      where event_id = ${eventId} and admitted_pass_id is not null
      window pass_uses as (partition by admitted_pass_id, undone_at order by used_at, device_id)
    )
    select id, code, 'alreadyUsed' as reason, device_id, used_at, first_device_id, first_used_at
    from admissions
    where use_number > 1
    union all
    select id, code, response ->> 'reason', device_id, used_at, null, null
    from pass_scans
    where event_id = ${eventId} and result = 'admit' and admitted_pass_id is null
    order by used_at desc, id
  `.execute(database);
  return rows;
}
