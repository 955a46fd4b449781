import {randomUUID} from 'node:crypto';
import type {Event} from '@curbmark/domain/event';
import {
  addDuration,
  DAY_MS,
  getLocalDate,
  getStartOfDate,
  HOUR_MS,
  MINUTE_MS,
} from '@curbmark/domain/time';
import {generatePasses} from '../../server/src/entry/passQueries';
import {recordScan} from '../../server/src/entry/recordScan';
import type {Backend} from '../backend/startBackend';
import {
  REVOKED_CODE,
  SPRING_FAIR_CODE,
  SPRING_FAIR_ID,
  UNKNOWN_CODE,
  USED_CODE,
  VALID_PASSES,
  WINTER_CONCERT_ID,
} from './samplePasses';
import {ATTENDANT} from './testLogins';
import {SETTINGS} from './town';

/** The concert starts at 6 PM today, and ends at 11 PM or at least three hours from `now`. */
function buildEvents(now: Date): Event[] {
  const midnight = getStartOfDate(getLocalDate(now, SETTINGS.timeZone), SETTINGS.timeZone);
  const nextHour = Math.ceil((now.getTime() - Date.parse(midnight)) / HOUR_MS);
  return [
    {
      id: WINTER_CONCERT_ID,
      name: 'Winter Concert',
      startsAt: addDuration(midnight, 18 * HOUR_MS),
      endsAt: addDuration(midnight, Math.max(23, nextHour + 3) * HOUR_MS),
    },
    {
      id: SPRING_FAIR_ID,
      name: 'Spring Fair',
      startsAt: addDuration(midnight, 99 * DAY_MS + 9 * HOUR_MS),
      endsAt: addDuration(midnight, 99 * DAY_MS + 17 * HOUR_MS),
    },
  ];
}

/** Keeps the concert on today's date in a database that was seeded earlier. */
export async function rescheduleEvents({database, clock}: Backend): Promise<void> {
  for (const {id, startsAt, endsAt} of buildEvents(clock.getCurrentTime())) {
    await database.updateTable('events').set({startsAt, endsAt}).where('id', '=', id).execute();
  }
}

/** Two events with the sample passes, none of them used. */
export async function seedEvents({database, clock}: Backend): Promise<void> {
  const now = clock.getCurrentTime();
  const passes = [
    ...VALID_PASSES.map(({value}) => ({code: value})),
    {code: USED_CODE},
    {code: REVOKED_CODE, revokedAt: addDuration(now, -DAY_MS)},
    {code: SPRING_FAIR_CODE, eventId: SPRING_FAIR_ID},
  ];
  await database.insertInto('events').values(buildEvents(now)).execute();
  await database
    .insertInto('passes')
    .values(passes.map(pass => ({id: randomUUID(), eventId: WINTER_CONCERT_ID, ...pass})))
    .execute();
}

/** Further passes, and the scans of two other gates, which include USED_CODE and one conflict. */
export async function seedGateActivity({database, clock}: Backend): Promise<void> {
  const now = clock.getCurrentTime();
  const passes = await generatePasses(database, WINTER_CONCERT_ID, {count: 240, prefix: 'WCG-'});
  const codes = passes.slice(0, 36).map(({code}) => code);
  const scans = [
    ...codes.slice(0, 22).map(code => ({code, deviceId: 'M3XD', localResult: 'admit' as const})),
    ...codes.slice(21).map(code => ({code, deviceId: 'T8WB', localResult: 'admit' as const})),
    {code: UNKNOWN_CODE, deviceId: 'T8WB', localResult: 'invalid' as const},
    {code: USED_CODE, deviceId: 'M3XD', localResult: 'admit' as const},
    {code: USED_CODE, deviceId: 'T8WB', localResult: 'alreadyUsed' as const},
  ];
  for (const [index, scan] of scans.entries()) {
    await recordScan(database, {
      ...scan,
      eventId: WINTER_CONCERT_ID,
      ignoreCase: false,
      usedAt: addDuration(now, (index - scans.length - 9) * MINUTE_MS),
      uploadedById: ATTENDANT.id,
      receivedAt: now.toISOString(),
    });
  }
}
