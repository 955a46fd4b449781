import {randomUUID} from 'node:crypto';
import {DOWNTOWN} from '../../dev/seed/town';

/** ABC123 CA in Downtown, from noon to 2:00 PM operator time. */
const SESSION_FIELDS = {
  plate: 'ABC123',
  state: 'CA',
  zoneCode: '4101',
  source: 'payByCell',
  startAt: '2027-01-08T20:00:00.000Z',
  endAt: '2027-01-08T22:00:00.000Z',
};

/** Overrides that make a session a smart meter's, for space 12. */
export const METER_FIELDS = {plate: null, state: null, spaceNumber: '12', source: 'smartMeter'};

/** A row as a vendor posts it. */
export function buildFeedSession(overrides = {}) {
  return {
    ...SESSION_FIELDS,
    externalId: 'session-1',
    updatedAt: '2027-01-08T20:00:00Z',
    ...overrides,
  };
}

/** A session as the server stores it. */
export function buildSession(overrides = {}) {
  return {
    ...SESSION_FIELDS,
    id: randomUUID(),
    isStateAssumed: false,
    spaceNumber: null,
    zoneId: DOWNTOWN.id,
    cancelled: false,
    ...overrides,
  };
}
