import {ApiError} from '../../api/apiClient';
import type {CancelTimer} from '../../capabilities/Clock';
import {
  deleteSentRow,
  findNextRetryTime,
  listDueRows,
  recordFailure,
  type OutboxRow,
} from '../../database/outbox';
import type {ServiceContext} from '../ServiceContext';
import {coalesceCalls} from '../coalesceCalls';
import {evaluateFailure} from './retryPolicy';
import {UPLOAD_HANDLERS, type UploadQueue} from './uploadHandlers';

interface UploaderOptions {
  canUpload(): boolean;
  onRetryDue(): void;
}

export interface OutboxUploader {
  uploadDueRows(): Promise<void>;
  cancelRetry(): void;
}

function hasNoResponse(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function createOutboxUploader(
  context: ServiceContext,
  queue: UploadQueue,
  {canUpload, onRetryDue}: UploaderOptions,
): OutboxUploader {
  const {changes, clock, database} = context;
  let cancelRetryTimer: CancelTimer | undefined;

  async function recordFailures(rows: OutboxRow[], error: unknown): Promise<void> {
    // A request that failed because the phone went offline or was signed out uses no attempt.
    if (!canUpload()) {
      return;
    }
    const now = clock.getCurrentTime();
    await database.transaction().execute(async transaction => {
      for (const row of rows) {
        await recordFailure(transaction, row, evaluateFailure(error, row.attemptCount, now));
      }
    });
  }

  /** Resolves to the error, or to undefined on success. */
  async function uploadRow(row: OutboxRow): Promise<unknown> {
    try {
      const applyAcknowledgement = await UPLOAD_HANDLERS[row.kind](context, row);
      await database.transaction().execute(async transaction => {
        const isLatestRevision = await deleteSentRow(transaction, row);
        await applyAcknowledgement?.(transaction, isLatestRevision);
      });
      return undefined;
    } catch (error) {
      await recordFailures([row], error);
      return error;
    }
  }

  async function scheduleRetry(): Promise<void> {
    const retryAt = await findNextRetryTime(database, queue.kinds);
    cancelRetryTimer?.();
    if (retryAt && canUpload()) {
      const delayMs = Date.parse(retryAt) - clock.getCurrentTime().getTime();
      cancelRetryTimer = clock.startTimer(onRetryDue, delayMs);
    }
  }

  async function uploadDueRows(): Promise<void> {
    // Each batch is read just before it is sent, so a ticket voided meanwhile goes out as voided.
    while (canUpload()) {
      const rows = await listDueRows(
        database,
        queue.kinds,
        clock.getCurrentTime(),
        queue.concurrency,
      );
      if (rows.length === 0) {
        break;
      }
      const errors = await Promise.all(rows.map(uploadRow));
      if (rows.length > 1 && errors.every(hasNoResponse)) {
        // The server is unreachable. The other rows share the attempt instead of timing out in turn.
        await recordFailures(
          await listDueRows(database, queue.kinds, clock.getCurrentTime()),
          errors[0],
        );
      }
      changes.emitEvent(['outbox']);
    }
    await scheduleRetry();
  }

  return {uploadDueRows: coalesceCalls(uploadDueRows), cancelRetry: () => cancelRetryTimer?.()};
}
