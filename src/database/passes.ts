import type {Event, Pass} from '@curbmark/domain/event';
import {sql} from 'kysely';
import {parseJson} from './json';
import type {Database} from './schema';

// These expressions repeat those of the indexes on `passes`, or SQLite would not use them.
const PASS_CODE = sql<string>`(passes.data ->> 'code') collate nocase`;
const PASS_EVENT_ID = sql<string>`passes.data ->> 'eventId'`;
const IS_REMAINING = sql<boolean>`
  passes.data ->> 'usedAt' is null and passes.data ->> 'revokedAt' is null`;

/** Returns the downloaded passes whose code is one of `lookupKeys` in any case. */
export async function findPasses(
  database: Database,
  lookupKeys: string[],
): Promise<(Pass & {event: Event})[]> {
  const rows = await database
    .selectFrom('passes')
    .innerJoin('events', join => join.on('events.id', '=', PASS_EVENT_ID))
    .select(['passes.data as pass', 'events.data as event'])
    .where(PASS_CODE, 'in', lookupKeys)
    .execute();
  return rows.map(({pass, event}) => ({...parseJson(pass), event: parseJson(event)}));
}

/** Counts the event's downloaded passes that are neither used nor revoked. */
export async function countRemainingPasses(database: Database, eventId: string): Promise<number> {
  const {passCount} = await database
    .selectFrom('passes')
    .select(eb => eb.fn.countAll<number>().as('passCount'))
    .where(PASS_EVENT_ID, '=', eventId)
    .where(IS_REMAINING)
    .executeTakeFirstOrThrow();
  return passCount;
}
