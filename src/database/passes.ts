import type {Event, Pass} from '@curbmark/domain/event';
import {sql} from 'kysely';
import {parseJson} from './json';
import {selectScansAfter} from './localScans';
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

/** Counts the passes that are not revoked, not used and not admitted here since the download. */
export async function countRemainingPasses(
  database: Database,
  eventId: string,
  downloadedVersion: number,
): Promise<number> {
  const {passCount} = await database
    .selectFrom('passes')
    .select(eb => eb.fn.countAll<number>().as('passCount'))
    .where(PASS_EVENT_ID, '=', eventId)
    .where(IS_REMAINING)
    .executeTakeFirstOrThrow();
  const {admitCount} = await selectScansAfter(database, eventId, downloadedVersion)
    .select(eb => eb.fn.countAll<number>().as('admitCount'))
    .where('result', '=', 'admit')
    .where(
      // The unary plus drops the column's text affinity, which would rule out the index.
      sql<boolean>`exists (select 1 from passes indexed by passes_code
        where ${PASS_CODE} = +localScans.code and ${PASS_EVENT_ID} = ${eventId} and ${IS_REMAINING})`,
    )
    .executeTakeFirstOrThrow();
  return passCount - admitCount;
}
