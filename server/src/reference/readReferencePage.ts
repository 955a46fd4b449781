import type {Role} from '@curbmark/domain/officer';
import {REFERENCE_RESOURCES} from '@curbmark/domain/reference';
import {getVisibleLists, type ReferencePage} from '@curbmark/domain/referencePage';
import {readInSnapshot} from '../database/readInSnapshot';
import type {Database} from '../database/schema';
import {listStaleFeeds} from '../feeds/staleFeeds';
import {getSettings} from '../settings/queries';
import {
  findPageEndVersion,
  getNewestVersions,
  listChangedRows,
  type VersionedTable,
} from './changeQueries';
import {formatCursor, getDatabaseHistory, parseUsableCursor} from './cursor';

export const REFERENCE_PAGE_SIZE = 2000;

interface PageRequest {
  since: string | undefined;
  role: Role;
  now: Date;
}

async function readSnapshot(
  snapshot: Database,
  {since, role, now}: PageRequest,
): Promise<ReferencePage> {
  const visibleLists = getVisibleLists(role);
  const history = await getDatabaseHistory(snapshot);
  const tableVersions = await getNewestVersions(snapshot, [...visibleLists, 'tombstones']);
  const usableCursor = since ? parseUsableCursor(since, role, history) : undefined;
  const newestVersion = Math.max(
    usableCursor?.version ?? 0,
    history.prunedVersion,
    ...tableVersions.map(({version}) => version),
  );
  const cursor = usableCursor ?? {
    historyId: history.historyId,
    role,
    version: 0,
    baseVersion: newestVersion,
  };

  const query = {cursor, now};
  const changedTables = tableVersions
    .filter(({version}) => version > cursor.version)
    .map(({tableName}) => tableName);
  const fitsOnePage =
    changedTables.length === 0 || newestVersion - cursor.version <= REFERENCE_PAGE_SIZE;
  const pageEndVersion = fitsOnePage
    ? undefined
    : await findPageEndVersion(snapshot, changedTables, query, REFERENCE_PAGE_SIZE);
  const endVersion = pageEndVersion ?? newestVersion;

  async function listRows<Row>(table: VersionedTable): Promise<Row[]> {
    return changedTables.includes(table) ? listChangedRows(snapshot, table, query, endVersion) : [];
  }

  const tombstones: ReferencePage['deletedRecords'] = await listRows('tombstones');
  return {
    cursor: formatCursor({...cursor, version: endVersion}),
    hasMore: endVersion < newestVersion,
    resetRequired: Boolean(since) && !usableCursor,
    serverTime: now.toISOString(),
    settings: await getSettings(snapshot),
    staleFeeds: visibleLists.includes('sessions') ? await listStaleFeeds(snapshot, now) : [],
    violationCodes: await listRows('violationCodes'),
    zones: await listRows('zones'),
    permits: await listRows('permits'),
    scofflawEntries: await listRows('scofflawEntries'),
    events: await listRows('events'),
    passes: await listRows('passes'),
    gateCounts: await listRows('gateCounts'),
    sessions: await listRows('sessions'),
    chalkMarks: await listRows('chalkMarks'),
    tickets: await listRows('tickets'),
    reports: await listRows('reports'),
    deletedRecords: tombstones.filter(({resource}) =>
      visibleLists.includes(REFERENCE_RESOURCES[resource]),
    ),
  };
}

/** Reads every table in one snapshot; otherwise a commit between two reads could be skipped. */
export function readReferencePage(
  database: Database,
  request: PageRequest,
): Promise<ReferencePage> {
  return readInSnapshot(database, snapshot => readSnapshot(snapshot, request));
}
