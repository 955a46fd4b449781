import type {Clock} from '../../src/capabilities/Clock';

export interface AdjustableClock extends Clock {
  /** Moves the time, backwards too, and fires the timers that become due. */
  advanceTime(durationMs: number): void;
}

interface Timer {
  dueTime: number;
  callback(): void;
  handle?: ReturnType<typeof setTimeout>;
}

/** A clock that runs in real time from `startTime`. */
export function createAdjustableClock(startTime: Date): AdjustableClock {
  const timers = new Set<Timer>();
  let offsetMs = startTime.getTime() - Date.now();

  function cancelTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    timers.delete(timer);
  }

  function scheduleTimer(timer: Timer): void {
    clearTimeout(timer.handle);
    timer.handle = setTimeout(
      () => {
        cancelTimer(timer);
        timer.callback();
      },
      Math.max(0, timer.dueTime - Date.now() - offsetMs),
    );
  }

  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    startTimer(callback, delayMs) {
      const timer = {callback, dueTime: Date.now() + offsetMs + delayMs};
      timers.add(timer);
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
      [...timers].sort((a, b) => a.dueTime - b.dueTime).forEach(scheduleTimer);
    },
  };
}
