import {Mutex} from 'async-mutex';

/**
 * Wraps `task` so that runs never overlap. All calls made during a run share one further run, so
 * each caller's promise settles with a run that began after the call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const mutex = new Mutex();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
