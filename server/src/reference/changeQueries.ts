import {getDownloadCutoffs, type ReferenceListName} from '@curbmark/domain/referencePage';
import {sql, type RawBuilder} from 'kysely';
import {PREPARED} from '../database/preparedStatements';
import type {Database} from '../database/schema';
import type {Cursor} from './cursor';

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
function createChangeFilter(
  table: VersionedTable,
  {cursor, now}: ChangeQuery,
): RawBuilder<boolean> {
  if (cursor.version >= cursor.baseVersion) {
    return sql`version > ${cursor.version}`;
  }
  return sql`version > ${cursor.version}
    and (version > ${cursor.baseVersion} or ${createAgeFilter(table, now)})`;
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

/** Returns the version of change number `pageSize`, or undefined when fewer changes remain. */
export async function findPageEndVersion(
  snapshot: Database,
  tables: VersionedTable[],
  query: ChangeQuery,
  pageSize: number,
): Promise<number | undefined> {
  const selects = tables.map(
    table => sql`(select version from ${sql.table(table)}
      where ${createChangeFilter(table, query)} order by version limit ${pageSize})`,
  );
  const {rows} = await sql<{version: number}>`
    select version from (${sql.join(selects, sql` union all `)}) as changes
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
    where ${createChangeFilter(table, query)} and version <= ${endVersion}
    order by version`.execute(snapshot);
  return rows;
}
