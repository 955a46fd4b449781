import {
  countOutboxRows,
  listOutboxItems,
  resetFailures,
  type OutboxCounts,
  type OutboxItem,
} from '../../database/outbox';
import type {Database} from '../../database/schema';
import {convertToFailure, ServiceError, type Failure} from '../errors';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import type {ReferenceService} from '../reference/referenceService';
import type {ChangeTopic, ServiceContext} from '../ServiceContext';
import type {ShiftStore} from '../shifts/shiftStore';
import {coalesceCalls} from '../coalesceCalls';
import {startLiveUpdates} from './liveUpdates';
import {createOutboxUploader} from './outboxUploader';
import {getSyncPolicy, type SyncPolicy} from './syncPolicy';
import {UPLOAD_QUEUES, type UploadQueue} from './uploadHandlers';

export interface SyncStatus extends SyncPolicy {
  isSocketConnected: boolean;
  /** Why the last download failed. */
  downloadFailure: Failure | null;
  /** Why the outbox could not be read or updated. Each row keeps its own upload error. */
  outboxFailure: Failure | null;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  uploadBlocker: 'signedOut',
  isAutomatic: false,
  isSocketConnected: false,
  downloadFailure: null,
  outboxFailure: null,
};

export interface SyncService {
  status: ReadonlyObservable<SyncStatus>;
  startSync(): void;
  stopSync(): void;
  /** Retries everything in the background, if sync is automatic. For app foreground and the like. */
  resumeSync(): void;
  /** Retries everything, then downloads. Throws when the sync mode or the network forbids it. */
  syncNow(): Promise<void>;
  /** Downloads in either sync mode. A failure is reported in `status`, not thrown. */
  downloadChanges(): Promise<void>;
  /** Runs a transaction that queues records, then notifies screens of `topics` and uploads. */
  commitRecords<Result>(
    topics: ChangeTopic[],
    callback: (transaction: Database) => Promise<Result>,
  ): Promise<Result>;
  listOutboxItems(): Promise<OutboxItem[]>;
  getOutboxCounts(): Promise<OutboxCounts>;
}

export function createSyncService(
  context: ServiceContext & {referenceService: ReferenceService; shiftStore: ShiftStore},
): SyncService {
  const {changes, database, networkType, referenceService, sessionStore, shiftStore} = context;
  const status = createObservable(INITIAL_SYNC_STATUS);
  let removeListeners: (() => void)[] = [];
  let liveUpdates: {token: string; stopUpdates(): void} | null = null;

  function updateStatus(update: Partial<SyncStatus>): void {
    status.setValue({...status.getValue(), ...update});
  }

  function canDownload(): boolean {
    const {uploadBlocker} = status.getValue();
    return uploadBlocker === null || uploadBlocker === 'wifiRequired';
  }

  const downloadChanges = coalesceCalls(async () => {
    try {
      let hasMore = true;
      while (hasMore && canDownload()) {
        hasMore = await referenceService.downloadNextPage();
      }
      updateStatus({downloadFailure: null});
    } catch (error) {
      updateStatus({downloadFailure: convertToFailure(error)});
    }
  });

  const uploaders = UPLOAD_QUEUES.map(queue => ({
    priority: queue.priority,
    ...createOutboxUploader(context, queue, {
      canUpload: () => status.getValue().uploadBlocker === null,
      onRetryDue: () => runSync({retryFailures: false}),
    }),
  }));

  async function uploadQueues(priority: UploadQueue['priority']): Promise<void> {
    const selectedUploaders = uploaders.filter(uploader => uploader.priority === priority);
    await Promise.all(selectedUploaders.map(uploader => uploader.uploadDueRows()));
  }

  async function runSync({retryFailures}: {retryFailures: boolean}): Promise<void> {
    try {
      if (retryFailures) {
        await resetFailures(database);
        changes.emitEvent(['outbox']);
      }
      await uploadQueues('high');
      await Promise.all([downloadChanges(), uploadQueues('low')]);
      updateStatus({outboxFailure: null});
    } catch (error) {
      updateStatus({outboxFailure: convertToFailure(error)});
      await downloadChanges();
    }
  }

  function runAutomaticSync(options: {retryFailures: boolean}): void {
    if (status.getValue().isAutomatic) {
      runSync(options);
    }
  }

  function applyPolicy(policy: SyncPolicy): void {
    updateStatus(policy);
    const token = policy.isAutomatic ? sessionStore.getToken() : null;
    if (liveUpdates && liveUpdates.token !== token) {
      liveUpdates.stopUpdates();
      liveUpdates = null;
    }
    if (token && !liveUpdates) {
      const stopUpdates = startLiveUpdates(context, {
        token,
        onChange: downloadChanges,
        onConnectionChange: isSocketConnected => updateStatus({isSocketConnected}),
      });
      liveUpdates = {token, stopUpdates};
    }
  }

  function refreshPolicy(): void {
    applyPolicy(
      getSyncPolicy({
        role: sessionStore.session.getValue()?.officer.role,
        latestShift: shiftStore.latestShift.getValue(),
        networkType: networkType.getValue(),
      }),
    );
  }

  function resumeSync(): void {
    refreshPolicy();
    runAutomaticSync({retryFailures: true});
  }

  return {
    status,
    downloadChanges,
    resumeSync,
    startSync() {
      removeListeners = [
        sessionStore.session.addListener(resumeSync),
        networkType.addListener(resumeSync),
        shiftStore.latestShift.addListener(refreshPolicy),
      ];
      resumeSync();
    },
    stopSync() {
      removeListeners.forEach(removeListener => removeListener());
      applyPolicy(INITIAL_SYNC_STATUS);
      uploaders.forEach(uploader => uploader.cancelRetry());
    },
    async syncNow() {
      const {uploadBlocker} = status.getValue();
      if (uploadBlocker) {
        throw new ServiceError(uploadBlocker, `Upload is blocked: ${uploadBlocker}`);
      }
      await runSync({retryFailures: true});
    },
    async commitRecords(topics, callback) {
      const result = await database.transaction().execute(callback);
      changes.emitEvent([...topics, 'outbox']);
      runAutomaticSync({retryFailures: false});
      return result;
    },
    listOutboxItems: () => listOutboxItems(database),
    getOutboxCounts: () => countOutboxRows(database),
  };
}
