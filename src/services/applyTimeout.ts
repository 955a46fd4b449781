import type {Clock} from '../capabilities/Clock';

/** Rejects if `promise` has not settled after `timeoutMs`. The operation itself continues. */
export function applyTimeout<Result>(
  clock: Clock,
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`The operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
