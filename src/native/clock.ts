import type {Clock} from '../capabilities/Clock';

export const clock: Clock = {
  getCurrentTime: () => new Date(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
