import type {CancelTimer, Clock} from '../../capabilities/Clock';

interface Throttle {
  /** Calls at once, or at the end of the interval if there was already a call in it. */
  requestCall(): void;
  cancelCall(): void;
}

/** lodash's `throttle` cannot use an injected clock. */
export function createThrottle(clock: Clock, intervalMs: number, callback: () => void): Throttle {
  let lastCallTime = -Infinity;
  let cancelTimer: CancelTimer | undefined;

  function runCallback(): void {
    lastCallTime = clock.getCurrentTime().getTime();
    callback();
  }

  return {
    cancelCall: () => cancelTimer?.(),
    requestCall() {
      cancelTimer?.();
      // The absolute value covers a clock that was set back.
      const elapsedMs = Math.abs(clock.getCurrentTime().getTime() - lastCallTime);
      if (elapsedMs >= intervalMs) {
        runCallback();
      } else {
        cancelTimer = clock.startTimer(runCallback, intervalMs - elapsedMs);
      }
    },
  };
}
