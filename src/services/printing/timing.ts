import type {Clock} from '../../capabilities/Clock';
import {applyTimeout} from '../applyTimeout';

/** For a native call that does not wait for the printer to connect or to print. */
export const NATIVE_CALL_TIMEOUT_MS = 5000;

export function waitForDuration(clock: Clock, durationMs: number): Promise<void> {
  return new Promise(resolve => clock.startTimer(resolve, durationMs));
}

export function applyNativeCallTimeout<Result>(
  clock: Clock,
  call: Promise<Result>,
): Promise<Result> {
  return applyTimeout(clock, call, NATIVE_CALL_TIMEOUT_MS);
}

/**
 * Calls `readResult` after each interval until it returns a result, or returns null on timeout.
 * It counts intervals rather than elapsed time, because Android suspends timers in the background.
 */
export async function pollForResult<Result>(
  clock: Clock,
  {intervalMs, timeoutMs}: {intervalMs: number; timeoutMs: number},
  readResult: () => Promise<Result | null>,
): Promise<Result | null> {
  for (let waitedMs = 0; waitedMs < timeoutMs; waitedMs += intervalMs) {
    await waitForDuration(clock, intervalMs);
    const result = await readResult();
    if (result !== null) {
      return result;
    }
  }
  return null;
}
