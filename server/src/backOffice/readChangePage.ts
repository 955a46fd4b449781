import {paymentSchema} from '@curbmark/domain/payment';
import {reportSchema} from '@curbmark/domain/report';
import {storedTicketSchema} from '@curbmark/domain/ticket';
import {z} from 'zod';
import {readInSnapshot} from '../database/readInSnapshot';
import type {Database} from '../database/schema';
import {
  findPageEndVersion,
  getNewestVersions,
  listChangedRows,
  type VersionedTable,
} from '../reference/changeQueries';
import {getDatabaseHistory} from '../reference/cursor';

export const CHANGE_PAGE_SIZE = 500;

const TABLES: VersionedTable[] = ['tickets', 'payments', 'reports'];

/** `historyId.version`. These tables have no tombstones, so a cursor never expires. */
export const changeCursorSchema = z
  .string()
  .regex(/^[0-9a-f]{16}\.\d{1,15}$/, 'expected the cursor of an earlier response')
  .transform(cursor => {
    const [historyId, version] = cursor.split('.');
    return {historyId, version: Number(version)};
  });
type ChangeCursor = z.infer<typeof changeCursorSchema>;

export const changePageSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  /** True when `since` came from another database history. This page then starts from the beginning. */
  resetRequired: z.boolean(),
  tickets: z.array(storedTicketSchema),
  payments: z.array(paymentSchema),
  reports: z.array(reportSchema),
});
type ChangePage = z.infer<typeof changePageSchema>;

async function readSnapshot(
  snapshot: Database,
  since: ChangeCursor | undefined,
  now: Date,
): Promise<ChangePage> {
  const {historyId, lastAssignedVersion} = await getDatabaseHistory(snapshot);
  const isUsable = since?.historyId === historyId && since.version <= lastAssignedVersion;
  const startVersion = isUsable ? since.version : 0;
  // A `baseVersion` of 0 turns off the age filter that phones get.
  const query = {cursor: {version: startVersion, baseVersion: 0}, now};

  const tableVersions = await getNewestVersions(snapshot, TABLES);
  const newestVersion = Math.max(startVersion, ...tableVersions.map(({version}) => version));
  const endVersion =
    (await findPageEndVersion(snapshot, TABLES, query, CHANGE_PAGE_SIZE)) ?? newestVersion;
  return {
    cursor: `${historyId}.${endVersion}`,
    hasMore: endVersion < newestVersion,
    resetRequired: since !== undefined && !isUsable,
    tickets: await listChangedRows(snapshot, 'tickets', query, endVersion),
    payments: await listChangedRows(snapshot, 'payments', query, endVersion),
    reports: await listChangedRows(snapshot, 'reports', query, endVersion),
  };
}

/** Returns the records committed after `since`, read in one snapshot. */
export function readChangePage(
  database: Database,
  since: ChangeCursor | undefined,
  now: Date,
): Promise<ChangePage> {
  return readInSnapshot(database, snapshot => readSnapshot(snapshot, since, now));
}
