import {SCRATCH_START_TIME} from '../../dev/backend/startBackend';

/** A clock that moves only on `advanceTime`, so a slow machine cannot trigger a short timeout. */
export function createManualClock() {
  const timers = new Set();
  let currentTime = SCRATCH_START_TIME.getTime();

  function runDueTimers() {
    for (const timer of [...timers].sort((a, b) => a.dueTime - b.dueTime)) {
      if (timer.dueTime <= currentTime && timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  return {
    getCurrentTime: () => new Date(currentTime),
    startTimer(callback, delayMs) {
      const timer = {callback, dueTime: currentTime + delayMs};
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      currentTime += durationMs;
      runDueTimers();
    },
  };
}
