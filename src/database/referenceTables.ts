import type {ReferenceListName, ReferenceLists} from '@curbmark/domain/referencePage';
import {sql, type GeneratedAlways} from 'kysely';
import {parseDataColumn, type Json} from './json';
import type {Database} from './schema';

export type ReferenceRecord<Name extends ReferenceListName> = ReferenceLists[Name][number];

type ReferenceTable<
  Name extends ReferenceListName,
  IndexedField extends keyof ReferenceRecord<Name> = never,
> = {
  id: string;
  data: Json<ReferenceRecord<Name>>;
  /** The full download that last wrote the row. */
  generation: number;
} & {[Field in IndexedField]: GeneratedAlways<ReferenceRecord<Name>[Field]>};

/**
 * Exact copies of the server's lists. Only a download writes them, and it writes nothing else, so
 * it cannot overwrite a local change. Queries merge them with the local tables.
 */
export interface ReferenceTables {
  violationCodes: ReferenceTable<'violationCodes'>;
  zones: ReferenceTable<'zones'>;
  permits: ReferenceTable<'permits', 'plate'>;
  scofflawEntries: ReferenceTable<'scofflawEntries', 'plate'>;
  events: ReferenceTable<'events'>;
  passes: ReferenceTable<'passes'>;
  gateCounts: ReferenceTable<'gateCounts', 'eventId'>;
  sessions: ReferenceTable<'sessions', 'plate' | 'spaceNumber' | 'endAt'>;
  chalkMarks: ReferenceTable<'chalkMarks', 'plate' | 'zoneId' | 'markedAt'>;
  tickets: ReferenceTable<'tickets', 'plate' | 'issuedAt'>;
  reports: ReferenceTable<'reports', 'plate' | 'reportedAt'>;
}

type DataRow<Name extends ReferenceListName> = {data: Json<ReferenceRecord<Name>>};

export async function listReferenceRecords<Name extends ReferenceListName>(
  database: Database,
  name: Name,
): Promise<ReferenceRecord<Name>[]> {
  const {rows} = await sql<DataRow<Name>>`select data from ${sql.table(name)}`.execute(database);
  return rows.map(parseDataColumn);
}

/** Returns the records whose indexed `column` has one of `values`. */
export async function findReferenceRecords<Name extends ReferenceListName>(
  database: Database,
  name: Name,
  column: keyof ReferenceTables[Name] & string,
  values: string[],
): Promise<ReferenceRecord<Name>[]> {
  const {rows} = await sql<DataRow<Name>>`
    select data from ${sql.table(name)}
    where ${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))
  `.execute(database);
  return rows.map(parseDataColumn);
}

export async function upsertReferenceRecords(
  database: Database,
  name: ReferenceListName,
  records: {id: string}[],
  generation: number,
): Promise<void> {
  // One JSON parameter lets SQLite split the rows, which is much faster than binding each in Hermes.
  await sql`
    insert or replace into ${sql.table(name)} (id, data, generation)
    select value ->> 'id', value, ${generation} from json_each(${JSON.stringify(records)})
  `.execute(database);
}

export async function deleteReferenceRecords(
  database: Database,
  name: ReferenceListName,
  ids: string[],
): Promise<void> {
  await database.deleteFrom(name).where('id', 'in', ids).execute();
}

export async function deleteOlderGenerations(
  database: Database,
  name: ReferenceListName,
  generation: number,
): Promise<void> {
  await database.deleteFrom(name).where('generation', '<', generation).execute();
}
