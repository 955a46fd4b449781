import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` until it stops throwing, and returns its result. */
export async function waitUntil(assertion, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  return assertion();
}
