import {randomUUID} from 'node:crypto';
import {OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';

export const CHALKED_VEHICLE = {plate: '7KLM402', state: 'CA'};
export const MARKED_POSITIONS = {frontPos: 3, rearPos: 9};
export const MOVED_POSITIONS = {frontPos: 3, rearPos: 10};

export function buildChalkDraft(overrides = {}) {
  return {...CHALKED_VEHICLE, ...MARKED_POSITIONS, locationText: '118 Main St', ...overrides};
}

export function buildChalkMark(overrides = {}) {
  return {
    ...buildChalkDraft(),
    id: randomUUID(),
    zoneId: DOWNTOWN.id,
    markedAt: '2027-01-08T21:00:00.000Z',
    officerId: OFFICER.id,
    ...overrides,
  };
}
