import type {PassVerdict, ScanResult} from '@curbmark/domain/passScan';
import {sql, type Generated} from 'kysely';
import {parseJson, serializeJson, type Json} from './json';
import type {Database} from './schema';

/** A scan on this phone, with the verdict that it showed. */
export interface LocalScan {
  id: string;
  eventId: string;
  /** The matching pass's own spelling of the code, or else the scanned one. */
  code: string;
  usedAt: string;
  verdict: PassVerdict;
  /** Null until the server has the scan. A downloaded row with a higher version includes it. */
  version: number | null;
}

export interface LocalScanTable extends Omit<LocalScan, 'verdict'> {
  sequence: Generated<number>;
  result: ScanResult;
  verdict: Json<PassVerdict>;
}

export type LocalAdmission = Pick<LocalScan, 'eventId' | 'code' | 'usedAt' | 'version'>;

interface LocalScanCount {
  result: ScanResult;
  totalCount: number;
  todayCount: number;
}

export async function insertLocalScan(database: Database, scan: LocalScan): Promise<void> {
  await database
    .insertInto('localScans')
    .values({...scan, result: scan.verdict.result, verdict: serializeJson(scan.verdict)})
    .execute();
}

export async function setScanVersion(
  database: Database,
  id: string,
  version: number,
): Promise<void> {
  await database.updateTable('localScans').set({version}).where('id', '=', id).execute();
}

/** Returns the admissions whose code is one of `lookupKeys` in any case, newest first. */
export function findLocalAdmissions(
  database: Database,
  lookupKeys: string[],
): Promise<LocalAdmission[]> {
  return database
    .selectFrom('localScans')
    .select(['eventId', 'code', 'usedAt', 'version'])
    .where('code', 'in', lookupKeys)
    .where('result', '=', 'admit')
    .orderBy('sequence', 'desc')
    .execute();
}

export async function listRecentScans(
  database: Database,
  eventId: string,
  limit: number,
): Promise<LocalScan[]> {
  const rows = await database
    .selectFrom('localScans')
    .select(['id', 'eventId', 'code', 'usedAt', 'verdict', 'version'])
    .where('eventId', '=', eventId)
    .orderBy('sequence', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => ({...row, verdict: parseJson(row.verdict)}));
}

/** Counts the event's scans that rows downloaded up to `downloadedVersion` do not include. */
export async function countScansAfter(
  database: Database,
  eventId: string,
  downloadedVersion: number,
  dayStart: string,
): Promise<LocalScanCount[]> {
  // Each half of the union reads one range of the index; an `or` would read all the event's rows.
  const {rows} = await sql<LocalScanCount>`
    select result, count(*) as totalCount, sum(usedAt >= ${dayStart}) as todayCount
    from (
      select result, usedAt from localScans where eventId = ${eventId} and version is null
      union all
      select result, usedAt from localScans
      where eventId = ${eventId} and version > ${downloadedVersion}
    )
    group by result
  `.execute(database);
  return rows;
}
