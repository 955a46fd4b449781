import {getDownloadCutoffs} from '@curbmark/domain/referencePage';
import difference from 'lodash/difference';
import {deleteSyncedRecords, listReferencedPhotoIds} from '../../database/retention';
import type {CoreServices} from '../CoreServices';
import {getPhotoFileName} from '../photos/getPhotoFileName';
import {runInBackground} from '../runInBackground';
import {coalesceCalls} from '../coalesceCalls';

export interface RetentionService {
  /**
   * Deletes synced records older than 30 days, then the photo files that nothing refers to. No form
   * may be open: while its plate is invalid, it has no draft to refer to its photos.
   */
  pruneStorage(): Promise<void>;
}

/** Prunes at start-up and between shifts, the two times at which no form is open. */
export function startRetentionService(core: CoreServices): RetentionService {
  const {capabilities, changes, clock, database, shiftStore} = core;
  const {fileStore} = capabilities;

  const pruneStorage = coalesceCalls(async () => {
    // Listed first, so that a photo taken during this run is never a candidate.
    const fileNames = await fileStore.listFileNames();
    const {recordCreatedAt} = getDownloadCutoffs(clock.getCurrentTime());
    await deleteSyncedRecords(database, recordCreatedAt);
    changes.emitEvent(['localReports', 'localTickets']);

    const referencedFileNames = (await listReferencedPhotoIds(database)).map(getPhotoFileName);
    for (const fileName of difference(fileNames, referencedFileNames)) {
      await fileStore.deleteFile(fileName);
    }
  });

  shiftStore.latestShift.addListener(shift => {
    if (shift?.endedAt) {
      runInBackground(pruneStorage());
    }
  });
  runInBackground(pruneStorage());
  return {pruneStorage};
}
