import {setTimeout} from 'node:timers/promises';
import {MINUTE_MS} from '@curbmark/domain/time';
import type {Server, ServerDependencies} from '../dependencies';
import {deleteExpiredRecords} from './deleteExpiredRecords';

const RETENTION_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs retention now and then at intervals. Returns a function that stops the job. */
export function startRetentionJob(
  {log}: Server,
  {database, clock}: ServerDependencies,
): () => Promise<void> {
  const controller = new AbortController();
  const {signal} = controller;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      try {
        await deleteExpiredRecords(database, clock.getCurrentTime(), signal);
      } catch (error) {
        log.error({err: error}, 'Retention run failed');
      }
      // The timer rejects only when `signal` is aborted, which ends the loop.
      await setTimeout(RETENTION_INTERVAL_MS, undefined, {signal}).catch(() => {});
    }
  }

  const completion = runUntilStopped();
  return () => {
    controller.abort();
    return completion;
  };
}
