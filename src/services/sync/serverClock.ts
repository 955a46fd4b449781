import type {Clock} from '../../capabilities/Clock';
import {defineStoredValue} from '../../database/appState';
import type {Database} from '../../database/schema';

const storedOffsetMs = defineStoredValue('clockOffsetMs', 0);

/** The device's clock plus the last measured offset from the server's. */
export interface ServerClock extends Clock {
  /** Call this as soon as a response arrives. `sentAt` is by the device's clock. */
  recordServerTime(serverTime: string, sentAt: Date): Promise<void>;
}

export async function loadServerClock(
  database: Database,
  deviceClock: Clock,
): Promise<ServerClock> {
  let offsetMs = await storedOffsetMs.readValue(database);
  return {
    getCurrentTime: () => new Date(deviceClock.getCurrentTime().getTime() + offsetMs),
    startTimer: deviceClock.startTimer,
    async recordServerTime(serverTime, sentAt) {
      // The server read its clock between the request and the response, which bounds the offset.
      // The offset moves only into those bounds, so a slow response cannot spoil a good measurement.
      const minOffsetMs = Date.parse(serverTime) - deviceClock.getCurrentTime().getTime();
      const maxOffsetMs = Date.parse(serverTime) - sentAt.getTime();
      if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
        offsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
        await storedOffsetMs.writeValue(database, offsetMs);
      }
    },
  };
}
