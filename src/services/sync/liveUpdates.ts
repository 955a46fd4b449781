import {SECOND_MS} from '@curbmark/domain/time';
import {openChangeSocket} from '../../api/changeSocket';
import type {CancelTimer} from '../../capabilities/Clock';
import type {ServiceContext} from '../ServiceContext';

export const POLL_INTERVAL_MS = 30 * SECOND_MS;

interface LiveUpdateOptions {
  token: string;
  onChange(): void;
  onConnectionChange(isConnected: boolean): void;
}

/**
 * Calls `onChange` on each socket event, and at an interval that covers a blocked socket and a
 * failed download. Returns a function that stops both.
 */
export function startLiveUpdates(
  {capabilities, clock}: ServiceContext,
  options: LiveUpdateOptions,
): () => void {
  const socket = openChangeSocket({...options, apiUrl: capabilities.http.apiUrl});
  let cancelPollTimer: CancelTimer;

  function schedulePoll(): void {
    cancelPollTimer = clock.startTimer(() => {
      schedulePoll();
      socket.ensureConnection();
      options.onChange();
    }, POLL_INTERVAL_MS);
  }

  schedulePoll();
  return () => {
    cancelPollTimer();
    socket.closeSocket();
  };
}
