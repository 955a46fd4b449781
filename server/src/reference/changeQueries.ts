import {getDownloadCutoffs, type ReferenceListName} from '@curbmark/domain/referencePage';
import {sql, type RawBuilder} from 'kysely';
import {PREPARED} from '../database/preparedStatements';
import type {Database} from '../database/schema';
import type {Cursor} from './cursor';

const SKIPPED_ROWS_PER_PAGE_ROW = 100;

export type VersionedTable = ReferenceListName | 'payments' | 'tombstones';

export interface ChangeQuery {
  cursor: Pick<Cursor, 'version' | 'baseVersion'>;
  now: Date;
}

/** Selects the rows of `table` that belong in a full download. */
export function createAgeFilter(table: VersionedTable, now: Date): RawBuilder<boolean> {
  const cutoffs = getDownloadCutoffs(now);
  switch (table) {
    case 'sessions':
      return sql`end_at >= ${cutoffs.sessionEndAt}
        or (end_at is null and start_at >= ${cutoffs.runningSessionStartAt})`;
    case 'chalkMarks':
      return sql`marked_at + interval '1 minute' * coalesce(
        (select time_limit_min from zones where zones.id = zone_id), 0) >= ${cutoffs.chalkDueAt}`;
    case 'tickets':
      return sql`issued_at >= ${cutoffs.recordCreatedAt}`;
    case 'reports':
      return sql`reported_at >= ${cutoffs.recordCreatedAt}
        or (action = 'boot' and released_at is null)`;
    case 'tombstones':
      return sql`false`;
    default:
      return sql`true`;
  }
}

/** A change after `baseVersion` is sent whatever its age: the client may hold an older copy. */
function createRelevanceFilter(
  table: VersionedTable,
  {cursor, now}: ChangeQuery,
): RawBuilder<boolean> {
  return cursor.version >= cursor.baseVersion
    ? sql`true`
    : sql`(version > ${cursor.baseVersion} or ${createAgeFilter(table, now)})`;
}

export async function getNewestVersions(
  snapshot: Database,
  tables: VersionedTable[],
): Promise<{tableName: VersionedTable; version: number}[]> {
  const selects = tables.map(
    table => sql`select ${sql.lit(table)} as table_name, coalesce(max(version), 0) as version
      from ${sql.table(table)}`,
  );
  const {rows} = await sql<{tableName: VersionedTable; version: number}>`
    ${sql.join(selects, sql` union all `)} ${PREPARED}`.execute(snapshot);
  return rows;
}

/**
 * Returns the version at which a page of at most `pageSize` rows ends, or undefined when the rest
 * fits. Rows that are too old count a little, so that no request has to scan years of history.
 */
export async function findPageEndVersion(
  snapshot: Database,
  tables: VersionedTable[],
  query: ChangeQuery,
  pageSize: number,
): Promise<number | undefined> {
  const selects = tables.map(
    table => sql`(select version, ${createRelevanceFilter(table, query)} as is_relevant
      from ${sql.table(table)} where version > ${query.cursor.version}
      order by version limit ${pageSize * SKIPPED_ROWS_PER_PAGE_ROW})`,
  );
  const {rows} = await sql<{version: number}>`
    select version from (
      select *, row_number() over (order by version rows current row) as scanned_count
      from (${sql.join(selects, sql` union all `)}) as changes
    ) as numbered_changes
    where is_relevant or scanned_count % ${SKIPPED_ROWS_PER_PAGE_ROW} = 0
    order by version offset ${pageSize - 1} limit 1`.execute(snapshot);
  return rows[0]?.version;
}

export async function listChangedRows<Row>(
  snapshot: Database,
  table: VersionedTable,
  query: ChangeQuery,
  endVersion: number,
): Promise<Row[]> {
  const {rows} = await sql<Row>`select * from ${sql.table(table)}
    where version > ${query.cursor.version} and version <= ${endVersion}
      and ${createRelevanceFilter(table, query)}
    order by version`.execute(snapshot);
  return rows;
}
