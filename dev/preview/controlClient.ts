import axios from 'axios';
import {createObservable, type ReadonlyObservable} from '../../src/services/observableValue';
import type {ControlState} from '../backend/controlServer';
import {createAdjustableClock, type AdjustableClock} from '../standIns/clock';

const POLL_INTERVAL_MS = 1000;

export const controlApi = axios.create({baseURL: '/control'});

export interface ControlClient {
  state: ReadonlyObservable<ControlState>;
  /** Follows the server's clock, so every open device advances together. */
  clock: AdjustableClock;
  advanceClocks(durationMs: number): Promise<void>;
}

async function fetchState(): Promise<ControlState> {
  return (await controlApi.get<ControlState>('/state')).data;
}

export async function connectControlClient(): Promise<ControlClient> {
  const state = createObservable(await fetchState());
  const clock = createAdjustableClock(new Date(state.getValue().serverTime));

  async function refreshState(): Promise<void> {
    state.setValue(await fetchState());
    const lagMs = Date.parse(state.getValue().serverTime) - clock.getCurrentTime().getTime();
    clock.advanceTime(Math.max(0, lagMs));
  }

  setInterval(refreshState, POLL_INTERVAL_MS);
  return {
    state,
    clock,
    async advanceClocks(durationMs) {
      await controlApi.post('/clock', {durationMs});
      await refreshState();
    },
  };
}
