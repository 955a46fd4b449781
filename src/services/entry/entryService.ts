import type {ScanResult} from '@curbmark/domain/passScan';
import {getLocalDate} from '@curbmark/domain/time';
import {listRecentScans, type LocalScan} from '../../database/localScans';
import type {CoreServices} from '../CoreServices';
import {resolveEventSelection, storedEventChoice, type EventSelection} from './eventSelection';
import {getDayCounts, type DayCounts} from './getDayCounts';
import {createPassScanner, type PassScanner} from './passScanner';

const RECENT_SCAN_COUNT = 20;

export interface EntryService extends PassScanner {
  /** Plays the vibration of `result`, and its sound unless the user turned sounds off. */
  playFeedback(result: ScanResult): void;
  getEventSelection(): Promise<EventSelection>;
  selectEvent(eventId: string): Promise<void>;
  getDayCounts(eventId: string): Promise<DayCounts>;
  /** This phone's scans, newest first. */
  listRecentScans(eventId: string): Promise<LocalScan[]>;
}

export function createEntryService(core: CoreServices): EntryService {
  const {capabilities, changes, clock, database, preferenceService, referenceService} = core;

  function getTimeZone(): string {
    return referenceService.downloadState.getValue().settings?.timeZone ?? 'UTC';
  }

  return {
    ...createPassScanner(core),
    playFeedback(result) {
      capabilities.scanFeedback.playVibration(result);
      if (preferenceService.preferences.getValue().isSoundEnabled) {
        capabilities.scanFeedback.playSound(result);
      }
    },
    getEventSelection: () =>
      database
        .transaction()
        .execute(transaction =>
          resolveEventSelection(transaction, clock.getCurrentTime(), getTimeZone()),
        ),
    async selectEvent(eventId) {
      const date = getLocalDate(clock.getCurrentTime(), getTimeZone());
      await storedEventChoice.writeValue(database, {eventId, date});
      changes.emitEvent(['events']);
    },
    getDayCounts: eventId =>
      database
        .transaction()
        .execute(transaction =>
          getDayCounts(transaction, eventId, clock.getCurrentTime(), getTimeZone()),
        ),
    listRecentScans: eventId => listRecentScans(database, eventId, RECENT_SCAN_COUNT),
  };
}
