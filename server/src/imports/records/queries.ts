import type {ImportResource, ImportRow} from '@curbmark/domain/imports';
import {REFERENCE_RESOURCES} from '@curbmark/domain/reference';
import {sql, type RawBuilder} from 'kysely';
import mapKeys from 'lodash/mapKeys';
import memoize from 'lodash/memoize';
import snakeCase from 'lodash/snakeCase';
import uniqBy from 'lodash/uniqBy';
import type {Database} from '../../database/schema';
import {RESOURCE_RULES} from '../resources';
import type {StoredRecord} from './matchRecords';

const getColumnName = memoize(snakeCase);

/** Each condition has an index. */
const LOOKUP_CONDITIONS: Record<ImportResource, RawBuilder<boolean>> = {
  'violation-codes': sql`lower(code) = lower(lookup_value)`,
  permits: sql`plate = lookup_value`,
  'scofflaw-entries': sql`plate = lookup_value`,
  // Includes both spellings of a UPC-A code, with and without the leading zero.
  passes: sql`code in (lookup_value, '0' || lookup_value, substr(lookup_value, 2))`,
};

/** Returns the records that have the plate or the code of one of `rows`. */
export async function findStoredRecords(
  database: Database,
  resource: ImportResource,
  rows: ImportRow[],
): Promise<StoredRecord[]> {
  const lookupValues = [...new Set(rows.map(row => row.plate ?? row.code))];
  // The ordered subquery forces one index lookup per value. For `= any(…)`, a table that has grown
  // since its last analysis is scanned whole, which makes an import quadratic.
  const {rows: records} = await sql<StoredRecord>`
    select record.* from unnest(${lookupValues}::text[]) as lookup_value, lateral (
      select * from ${sql.table(REFERENCE_RESOURCES[resource])}
      where ${LOOKUP_CONDITIONS[resource]} order by id
    ) as record`.execute(database);
  return uniqBy(records, 'id');
}

export async function upsertRecords(
  database: Database,
  resource: ImportResource,
  records: StoredRecord[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const table = sql.table(REFERENCE_RESOURCES[resource]);
  const columns = Object.keys(RESOURCE_RULES[resource].schema.shape).map(field => sql.ref(field));
  const json = JSON.stringify(
    records.map(record => mapKeys(record, (_value, field) => getColumnName(field))),
  );
  await sql`
    insert into ${table} (id, ${sql.join(columns)})
    select id, ${sql.join(columns)} from json_populate_recordset(null::${table}, ${json})
    on conflict (id) do update
    set ${sql.join(columns.map(column => sql`${column} = excluded.${column}`))}`.execute(database);
}
