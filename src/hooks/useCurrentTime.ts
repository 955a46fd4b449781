import {useEffect, useReducer} from 'react';
import {useServices} from '../context/ServicesContext';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): Date {
  const {clock} = useServices();
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  useEffect(() => clock.startTimer(incrementTickCount, intervalMs), [clock, intervalMs, tickCount]);
  return clock.getCurrentTime();
}
