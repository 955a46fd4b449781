import type {Role} from '@curbmark/domain/officer';
import type {StaleFeed} from '@curbmark/domain/parkingSession';
import {REFERENCE_RESOURCES} from '@curbmark/domain/reference';
import {
  getVisibleLists,
  REFERENCE_LIST_NAMES,
  type ReferenceListName,
  type ReferencePage,
} from '@curbmark/domain/referencePage';
import type {Settings} from '@curbmark/domain/settings';
import {defineStoredValue} from '../../database/appState';
import {pruneReferenceLists} from '../../database/pruneReferenceLists';
import {
  deleteOlderGenerations,
  deleteReferenceRecords,
  upsertReferenceRecords,
} from '../../database/referenceTables';
import type {Database} from '../../database/schema';

export interface DownloadState {
  role: Role | null;
  cursor: string | null;
  /** Rises with each full download. Rows of earlier generations serve until it completes. */
  generation: number;
  isFullDownloadPending: boolean;
  /** Rows received so far in the pending full download. */
  receivedRowCount: number;
  /** The server's time on the last page with `hasMore: false`. While null, the lists are incomplete. */
  cachedAt: string | null;
  settings: Settings | null;
  staleFeeds: StaleFeed[];
}

export const INITIAL_DOWNLOAD_STATE: DownloadState = {
  role: null,
  cursor: null,
  generation: 0,
  isFullDownloadPending: true,
  receivedRowCount: 0,
  cachedAt: null,
  settings: null,
  staleFeeds: [],
};

export const storedDownloadState = defineStoredValue('download', INITIAL_DOWNLOAD_STATE);

function restartDownload(state: DownloadState): DownloadState {
  return {
    ...state,
    cursor: null,
    generation: state.generation + 1,
    isFullDownloadPending: true,
    receivedRowCount: 0,
  };
}

/** Restarts the download for another role, and deletes the lists that `role` may not see. */
export async function applyRole(transaction: Database, role: Role): Promise<DownloadState> {
  const previous = await storedDownloadState.readValue(transaction);
  if (previous.role === role) {
    return previous;
  }
  const previousLists = previous.role ? getVisibleLists(previous.role) : [];
  const visibleLists = getVisibleLists(role);
  const hasEveryList = visibleLists.every(name => previousLists.includes(name));
  const state = {
    ...restartDownload(previous),
    role,
    cachedAt: hasEveryList ? previous.cachedAt : null,
  };

  for (const name of REFERENCE_LIST_NAMES.filter(listName => !visibleLists.includes(listName))) {
    await deleteOlderGenerations(transaction, name, state.generation);
  }
  await storedDownloadState.writeValue(transaction, state);
  return state;
}

/** Stores `page` with its cursor. `requestState` is the state in which the page was requested. */
export async function applyReferencePage(
  transaction: Database,
  page: ReferencePage,
  requestState: DownloadState,
): Promise<{state: DownloadState; changedLists: ReferenceListName[]}> {
  const storedState = await storedDownloadState.readValue(transaction);
  if (storedState.generation !== requestState.generation) {
    // Another role signed in during the request.
    return {state: storedState, changedLists: []};
  }

  const previous = page.resetRequired ? restartDownload(storedState) : storedState;
  const completesFullDownload = previous.isFullDownloadPending && !page.hasMore;
  const changedLists: ReferenceListName[] = [];
  let {receivedRowCount} = previous;

  for (const name of REFERENCE_LIST_NAMES) {
    const records = page[name];
    const deletedIds = page.deletedRecords
      .filter(({resource}) => REFERENCE_RESOURCES[resource] === name)
      .map(({id}) => id);
    if (records.length > 0) {
      await upsertReferenceRecords(transaction, name, records, previous.generation);
    }
    if (deletedIds.length > 0) {
      await deleteReferenceRecords(transaction, name, deletedIds);
    }
    if (completesFullDownload) {
      await deleteOlderGenerations(transaction, name, previous.generation);
    }
    if (records.length > 0 || deletedIds.length > 0 || completesFullDownload) {
      changedLists.push(name);
    }
    receivedRowCount += records.length;
  }

  if (!page.hasMore) {
    changedLists.push(...(await pruneReferenceLists(transaction, page.serverTime)));
  }

  const progress = page.hasMore
    ? {receivedRowCount}
    : {receivedRowCount: 0, isFullDownloadPending: false, cachedAt: page.serverTime};
  const {cursor, settings, staleFeeds} = page;
  const state = {...previous, ...progress, cursor, settings, staleFeeds};
  await storedDownloadState.writeValue(transaction, state);
  return {state, changedLists};
}
