import {randomInt, randomUUID} from 'node:crypto';
import {addDuration, HOUR_MS, MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import sampleSize from 'lodash/sampleSize';
import type {Backend} from '../backend/startBackend';
import {postSampleSessions} from '../seed/seedSessions';
import {ZONES} from '../seed/town';
import {postSessions, SAMPLE_FEEDS, type SampleFeed, type SampleSession} from './sampleFeeds';

const POST_INTERVAL_MS = 30 * SECOND_MS;
/** Long enough to watch a sample session expire before it is moved to the current time. */
const SAMPLE_RENEWAL_INTERVAL_MS = 6 * HOUR_MS;

function createRandomPlate(): string {
  const letters = sampleSize('ABCDEFGHJKLMNPRSTUVWXYZ', 3).join('');
  return `${randomInt(2, 10)}${letters}${randomInt(100, 1000)}`;
}

function createRandomSessions({source}: SampleFeed, now: Date): SampleSession[] {
  const zoneCodes = ZONES.flatMap(zone => zone.feedCodes);
  return sampleSize(zoneCodes, randomInt(2)).map(zoneCode => ({
    ...(source === 'smartMeter'
      ? {spaceNumber: String(randomInt(100, 400))}
      : {plate: createRandomPlate(), state: 'CA'}),
    externalId: randomUUID(),
    zoneCode,
    startAt: now.toISOString(),
    endAt: addDuration(now, randomInt(1, 9) * 15 * MINUTE_MS),
  }));
}

/** Acts as the town's payment vendors until the process ends. */
export async function startFeedSimulator(backend: Backend): Promise<void> {
  let sampleRenewalTime = 0;

  async function postPayments(): Promise<void> {
    const now = backend.clock.getCurrentTime();
    const requests = SAMPLE_FEEDS.map(feed =>
      postSessions(backend, feed, createRandomSessions(feed, now)),
    );
    if (now.getTime() >= sampleRenewalTime) {
      sampleRenewalTime = now.getTime() + SAMPLE_RENEWAL_INTERVAL_MS;
      requests.push(postSampleSessions(backend));
    }
    // A supervisor may have revoked a key; the other feeds continue.
    await Promise.all(requests).catch(error => console.warn(`Feed simulator: ${error.message}`));
    backend.clock.startTimer(postPayments, POST_INTERVAL_MS);
  }

  await postPayments();
}
