import type {Role} from '@curbmark/domain/officer';
import type {ViolationCode, Zone} from '@curbmark/domain/reference';
import {REFERENCE_LIST_NAMES, type ReferencePage} from '@curbmark/domain/referencePage';
import {areSettingsComplete, type CompleteSettings} from '@curbmark/domain/settings';
import sortBy from 'lodash/sortBy';
import {listReferenceRecords} from '../../database/referenceTables';
import {ServiceError} from '../errors';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import type {ServiceContext} from '../ServiceContext';
import type {ShiftStore} from '../shifts/shiftStore';
import {
  applyReferencePage,
  applyRole,
  storedDownloadState,
  type DownloadState,
} from './applyReferencePage';

export interface ReferenceService {
  downloadState: ReadonlyObservable<DownloadState>;
  /** Resolves to `hasMore`. Only the sync service calls it, one call at a time. */
  downloadNextPage(): Promise<boolean>;
  setRole(role: Role): Promise<void>;
  /** Throws until the operator's time zone and default state have been downloaded. */
  requireSettings(): CompleteSettings;
  listZones(): Promise<Zone[]>;
  listActiveViolationCodes(): Promise<ViolationCode[]>;
}

export async function loadReferenceService(
  context: ServiceContext & {shiftStore: ShiftStore},
): Promise<ReferenceService> {
  const {api, capabilities, changes, clock, database, shiftStore} = context;
  const downloadState = createObservable(await storedDownloadState.readValue(database));

  return {
    downloadState,
    async downloadNextPage() {
      const requestState = downloadState.getValue();
      const sentAt = capabilities.clock.getCurrentTime();
      const {data: page} = await api.get<ReferencePage>('/reference', {
        params: {since: requestState.cursor},
      });
      await clock.recordServerTime(page.serverTime, sentAt);

      const {state, changedLists} = await database
        .transaction()
        .execute(transaction => applyReferencePage(transaction, page, requestState));
      downloadState.setValue(state);
      changes.emitEvent(changedLists);
      if (changedLists.includes('zones')) {
        await shiftStore.reloadShift();
      }
      return page.hasMore;
    },
    async setRole(role) {
      downloadState.setValue(
        await database.transaction().execute(transaction => applyRole(transaction, role)),
      );
      changes.emitEvent(REFERENCE_LIST_NAMES);
    },
    requireSettings() {
      const {settings} = downloadState.getValue();
      if (!areSettingsComplete(settings)) {
        throw new ServiceError('settingsIncomplete', 'timeZone and defaultState are not set');
      }
      return settings;
    },
    async listZones() {
      return sortBy(await listReferenceRecords(database, 'zones'), zone => zone.name.toLowerCase());
    },
    async listActiveViolationCodes() {
      const violationCodes = await listReferenceRecords(database, 'violationCodes');
      return sortBy(
        violationCodes.filter(({active}) => active),
        'code',
      );
    },
  };
}
