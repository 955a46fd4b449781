import {randomUUID} from 'node:crypto';
import {OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN, EXPIRED_METER} from '../../dev/seed/town';

export function buildTicketDraft(overrides = {}) {
  return {
    id: randomUUID(),
    plate: 'ABC123',
    state: 'CA',
    violationCodeId: EXPIRED_METER.id,
    locationText: '118 Main St',
    ...overrides,
  };
}

/** An upload with only the required fields. */
export function buildTicket(overrides = {}) {
  return {
    ...buildTicketDraft(),
    number: 'K7Q2-148',
    violationCode: 'P01',
    violationDescription: 'Expired meter',
    fineAmount: '35.00',
    zoneId: DOWNTOWN.id,
    officerId: OFFICER.id,
    shiftId: randomUUID(),
    issuedAt: '2027-01-08T21:30:00.000Z',
    status: 'issued',
    printCount: 0,
    ...overrides,
  };
}

export function buildShift(overrides = {}) {
  return {
    id: randomUUID(),
    officerId: OFFICER.id,
    deviceId: 'K7Q2',
    zoneId: DOWNTOWN.id,
    syncMode: 'live',
    startedAt: '2027-01-08T16:00:00.000Z',
    ...overrides,
  };
}

export function buildPermit(overrides = {}) {
  return {
    id: randomUUID(),
    plate: 'ABC123',
    state: 'CA',
    zoneIds: [DOWNTOWN.id],
    validFrom: '2027-01-01',
    validTo: '2027-12-31',
    type: 'Resident',
    ...overrides,
  };
}

export function buildScofflawEntry(overrides = {}) {
  return {
    id: randomUUID(),
    plate: 'XYZ789',
    state: 'CA',
    unpaidCount: 6,
    amountDue: '485.00',
    bootEligible: true,
    ...overrides,
  };
}
