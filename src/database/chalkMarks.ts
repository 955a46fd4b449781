import type {ChalkMark} from '@curbmark/domain/chalk';
import {sql, type GeneratedAlways, type RawBuilder} from 'kysely';
import {parseDataColumn, serializeJson, type Json} from './json';
import type {Database} from './schema';

/** Marks that this device made, cleared, or received in a live plate lookup. */
export interface LocalChalkMarkTable {
  id: string;
  data: Json<ChalkMark>;
  /** Null for a mark that another device made. */
  shiftId: string | null;
  plate: GeneratedAlways<string>;
  zoneId: GeneratedAlways<string>;
  markedAt: GeneratedAlways<string>;
}

export type ChalkMarkFilter = {zoneId: string} | {plates: string[]};

/** A mark that is already stored can only become cleared. */
export async function saveLocalChalkMark(
  database: Database,
  mark: ChalkMark,
  shiftId: string | null = null,
): Promise<void> {
  const data = serializeJson(mark);
  await database
    .insertInto('localChalkMarks')
    .values({id: mark.id, data, shiftId})
    .onConflict(conflict =>
      mark.clearedAt ? conflict.column('id').doUpdateSet({data}) : conflict.doNothing(),
    )
    .execute();
}

function selectValues(values: string[]): RawBuilder<string> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** Merges the local and the downloaded marks. A mark is cleared if either copy says so. */
export async function listUnclearedChalkMarks(
  database: Database,
  filter: ChalkMarkFilter,
): Promise<ChalkMark[]> {
  const condition =
    'zoneId' in filter
      ? sql`zoneId = ${filter.zoneId}`
      : sql`plate in ${selectValues(filter.plates)}`;
  const {rows} = await sql<{data: Json<ChalkMark>}>`
    select data from (
      select id, data from localChalkMarks where ${condition}
      union all
      select id, data from chalkMarks where ${condition}
    )
    group by id having count(data ->> 'clearedAt') = 0
  `.execute(database);
  return rows.map(parseDataColumn);
}

export async function listPlatesChalkedBy(
  database: Database,
  officerId: string,
): Promise<string[]> {
  const {rows} = await sql<{plate: string}>`
    select plate from localChalkMarks where data ->> 'officerId' = ${officerId}
    union
    select plate from chalkMarks where data ->> 'officerId' = ${officerId}
  `.execute(database);
  return rows.map(({plate}) => plate);
}

/** Maps a mark's ID to the number of a ticket, from any device, that cites it and is not void. */
export async function getChalkTicketNumbers(
  database: Database,
  marks: ChalkMark[],
): Promise<Map<string, string>> {
  const plates = selectValues(marks.map(({plate}) => plate));
  const {rows} = await sql<{chalkMarkId: string; number: string}>`
    select data ->> 'chalkMarkId' as chalkMarkId, data ->> 'number' as number from (
      select id, data from localTickets where plate in ${plates}
      union all
      select id, data from tickets where plate in ${plates}
    )
    where chalkMarkId is not null
    group by id having sum(data ->> 'status' = 'voided') = 0
  `.execute(database);
  return new Map(rows.map(row => [row.chalkMarkId, row.number]));
}

export async function findLastChalkViolationCodeId(
  database: Database,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('localTickets')
    .select('data')
    .where(sql`data ->> 'chalkMarkId'`, 'is not', null)
    .orderBy('issuedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && parseDataColumn(row).violationCodeId;
}

export async function findLastChalkMark(
  database: Database,
  shiftId: string,
): Promise<ChalkMark | undefined> {
  const row = await database
    .selectFrom('localChalkMarks')
    .select('data')
    .where('shiftId', '=', shiftId)
    .orderBy('markedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && parseDataColumn(row);
}

export async function countChalkMarks(database: Database, shiftId: string): Promise<number> {
  const {markCount} = await database
    .selectFrom('localChalkMarks')
    .select(eb => eb.fn.countAll<number>().as('markCount'))
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  return markCount;
}

export async function deleteSyncedChalkMarks(
  database: Database,
  markedBefore: string,
): Promise<void> {
  await database
    .deleteFrom('localChalkMarks')
    .where('markedAt', '<', markedBefore)
    .where('id', 'not in', database.selectFrom('outbox').select('recordId'))
    .execute();
}
