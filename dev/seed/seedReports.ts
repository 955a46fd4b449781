import {addDuration, HOUR_MS} from '@curbmark/domain/time';
import type {Backend} from '../backend/startBackend';
import {createSeedId} from './seedIds';
import {getPastInstant} from './seedTimes';
import {SECOND_OFFICER} from './testLogins';

const TOW = {action: 'tow', towCompany: 'Bayside Towing', releaseDelayMs: null} as const;
const BOOT = {action: 'boot', towCompany: null, releaseDelayMs: null} as const;

const REPORTS = [
  {
    ...BOOT,
    plate: '82K4D1',
    state: 'NV',
    locationText: '64 Harbor Ave',
    notes: 'Boot 3, front left wheel.',
    ageDays: 1,
    hour: 16.2,
  },
  {
    ...TOW,
    plate: '6MZR781',
    state: 'CA',
    locationText: '20 Depot Way',
    notes: 'Blocking the fire lane.',
    ageDays: 3,
    hour: 8.6,
  },
  {
    ...BOOT,
    plate: '2JXF395',
    state: 'CA',
    locationText: '211 Main St',
    notes: null,
    ageDays: 9,
    hour: 10.9,
    releaseDelayMs: 5 * HOUR_MS,
  },
  {
    ...TOW,
    plate: '714KBT',
    state: 'OR',
    locationText: '95 River Rd',
    notes: 'Abandoned, two flat tires.',
    ageDays: 16,
    hour: 13.4,
  },
  {
    ...BOOT,
    plate: '8LCW063',
    state: 'CA',
    locationText: '37 Second St',
    notes: null,
    ageDays: 23,
    hour: 14.1,
    releaseDelayMs: 20 * HOUR_MS,
  },
];

/** Needs the seeded devices. */
export async function seedReports({database, clock}: Backend): Promise<void> {
  const reports = REPORTS.map(({ageDays, hour, releaseDelayMs, ...report}, index) => {
    const reportedAt = getPastInstant(clock.getCurrentTime(), ageDays, hour);
    return {
      ...report,
      id: createSeedId(73, index),
      reportedAt,
      releasedAt: releaseDelayMs ? addDuration(reportedAt, releaseDelayMs) : null,
      officerId: SECOND_OFFICER.id,
      deviceId: 'M4TX',
      uploadedById: SECOND_OFFICER.id,
      receivedAt: reportedAt,
    };
  });
  await database.insertInto('reports').values(reports).execute();
}
