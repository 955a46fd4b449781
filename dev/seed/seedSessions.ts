import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import {startOfMinute} from 'date-fns/startOfMinute';
import {hashToken} from '../../server/src/auth/tokens';
import type {Backend} from '../backend/startBackend';
import {
  PAY_BY_CELL_FEED,
  PAY_STATION_FEED,
  postSessions,
  SAMPLE_FEEDS,
  SMART_METER_FEED,
} from '../feeds/sampleFeeds';

/** `startMin` and `endMin` are relative to the time of posting. */
const SAMPLE_SESSIONS = [
  {feed: PAY_BY_CELL_FEED, plate: 'ABC123', startMin: -90, endMin: 30},
  {feed: PAY_STATION_FEED, plate: 'XYZ789', startMin: -85, endMin: -25},
  {feed: PAY_BY_CELL_FEED, plate: '5D0G210', startMin: -15, endMin: 75},
  {feed: PAY_BY_CELL_FEED, plate: '4RVR118', zoneCode: '4102', startMin: -20, endMin: null},
  {feed: PAY_STATION_FEED, plate: '3MKT550', zoneCode: '4190', startMin: -10, endMin: 110},
  {feed: PAY_STATION_FEED, plate: '771WCX', state: null, startMin: -30, endMin: 90},
  {feed: SMART_METER_FEED, spaceNumber: '12', startMin: -12, endMin: 48},
];

/** Posts the sample sessions, or moves them to the current time. */
export async function postSampleSessions(backend: Backend): Promise<void> {
  const now = startOfMinute(backend.clock.getCurrentTime());
  for (const [index, {feed, startMin, endMin, ...fields}] of SAMPLE_SESSIONS.entries()) {
    await postSessions(backend, feed, [
      {
        externalId: `sample-${index}`,
        state: 'CA',
        zoneCode: '4101',
        startAt: addDuration(now, startMin * MINUTE_MS),
        endAt: endMin === null ? null : addDuration(now, endMin * MINUTE_MS),
        ...fields,
      },
    ]);
  }
}

export async function seedFeedKeys({database, clock}: Backend): Promise<void> {
  const apiKeys = SAMPLE_FEEDS.map(({id, name, key}) => ({
    id,
    name,
    scope: 'feed' as const,
    keyHash: hashToken(key),
    staleAfterMin: 180,
    createdAt: clock.getCurrentTime().toISOString(),
  }));
  await database.insertInto('apiKeys').values(apiKeys).execute();
}

export async function seedSessions(backend: Backend): Promise<void> {
  await seedFeedKeys(backend);
  await postSampleSessions(backend);
}
