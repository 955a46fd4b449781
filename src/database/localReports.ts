import {getDownloadCutoffs} from '@curbmark/domain/referencePage';
import type {TowBootReport} from '@curbmark/domain/report';
import {sql, type GeneratedAlways} from 'kysely';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import {parseJson, serializeJson, type Json} from './json';
import type {SyncState} from './outbox';
import {findReferenceRecords} from './referenceTables';
import type {Database} from './schema';

/** Reports made or released on this device. */
export interface LocalReportTable {
  id: string;
  data: Json<TowBootReport>;
  /** Null for another device's report that was released here. */
  shiftId: string | null;
  plate: GeneratedAlways<string>;
}

/** A report from any device, with this device's queued changes. */
export interface MergedReport extends TowBootReport {
  syncState: SyncState;
}

export const REPORT_CHANGED_AT = sql<string>`coalesce(data ->> 'releasedAt', data ->> 'reportedAt')`;

/** An existing row keeps its `shiftId`. */
export async function upsertLocalReport(
  database: Database,
  report: TowBootReport,
  shiftId: string | null,
): Promise<void> {
  const data = serializeJson(report);
  await database
    .insertInto('localReports')
    .values({id: report.id, data, shiftId})
    .onConflict(conflict => conflict.column('id').doUpdateSet({data}))
    .execute();
}

/** Returns the local and the downloaded reports whose `column` is `value`, newest first. */
export async function listMergedReports(
  database: Database,
  column: 'id' | 'plate',
  value: string,
  now: Date,
): Promise<MergedReport[]> {
  const downloadedReports = await findReferenceRecords(database, 'reports', column, [value]);
  const localRows = await database
    .selectFrom('localReports as local')
    .leftJoin('outbox', join =>
      join.onRef('outbox.recordId', '=', 'local.id').on('outbox.kind', '=', 'report'),
    )
    .select(['local.id', 'local.data', 'outbox.state'])
    .where(`local.${column}`, '=', value)
    // The download drops an old report once it is released, which must not uncover a stale copy.
    .where(eb =>
      eb('outbox.id', 'is not', null).or(
        REPORT_CHANGED_AT,
        '>=',
        getDownloadCutoffs(now).recordCreatedAt,
      ),
    )
    .execute();

  const localReports = localRows.map((row): MergedReport => {
    // The server keeps the first release, so a downloaded one replaces this device's.
    const releasedReport = downloadedReports.find(
      ({id, releasedAt}) => id === row.id && releasedAt,
    );
    return {...(releasedReport ?? parseJson(row.data)), syncState: row.state ?? 'synced'};
  });
  const syncedReports = downloadedReports.map((report): MergedReport => ({
    ...report,
    syncState: 'synced',
  }));
  return orderBy(unionBy(localReports, syncedReports, 'id'), 'reportedAt', 'desc');
}

export async function countShiftReports(database: Database, shiftId: string): Promise<number> {
  const {reportCount} = await database
    .selectFrom('localReports')
    .select(eb => eb.fn.countAll<number>().as('reportCount'))
    .where('shiftId', '=', shiftId)
    .executeTakeFirstOrThrow();
  return reportCount;
}

/** Every officer's tow companies, most recently used first, each in its latest spelling. */
export async function listRecentTowCompanies(database: Database, limit: number): Promise<string[]> {
  const {rows} = await sql<{towCompany: string}>`
    select data ->> 'towCompany' as towCompany, max(data ->> 'reportedAt') as lastUsedAt
    from (select data from localReports union all select data from reports)
    where towCompany <> ''
    group by lower(towCompany)
    order by lastUsedAt desc
    limit ${limit}
  `.execute(database);
  return rows.map(row => row.towCompany);
}
