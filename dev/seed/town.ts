import type {ViolationCode, Zone} from '@curbmark/domain/reference';
import type {CompleteSettings} from '@curbmark/domain/settings';
import {createSeedId} from './seedIds';

export const SETTINGS: CompleteSettings = {
  operatorName: 'Town of Alder Bay Parking',
  timeZone: 'America/Los_Angeles',
  currency: 'USD',
  defaultState: 'CA',
  paymentDueDays: 21,
  paymentUrlTemplate: 'https://parking.example.org/pay/{number}',
  noticeText:
    'Pay online or at Town Hall, 1 Civic Plaza. To contest this ticket, request a review before the due date.',
  plateReadRetentionDays: 30,
  sessionRetentionDays: 30,
};

function createZone(index: number, name: string, timeLimitMin: number, feedCode: string): Zone {
  return {id: createSeedId(2, index), name, timeLimitMin, feedCodes: [feedCode], gracePeriodMin: 3};
}

export const DOWNTOWN = createZone(1, 'Downtown', 60, '4101');
export const RIVERSIDE = createZone(2, 'Riverside', 120, '4102');
export const STATION_LOT = createZone(3, 'Station Lot', 600, '4103');
export const ZONES = [DOWNTOWN, RIVERSIDE, STATION_LOT];

function createViolationCode(
  index: number,
  description: string,
  fineAmount: string,
): ViolationCode {
  return {id: createSeedId(3, index), code: `P0${index}`, description, fineAmount, active: true};
}

export const EXPIRED_METER = createViolationCode(1, 'Expired meter', '35.00');
export const OVER_TIME_LIMIT = createViolationCode(4, 'Over the time limit', '45.00');
export const VIOLATION_CODES = [
  EXPIRED_METER,
  createViolationCode(2, 'No valid permit', '60.00'),
  createViolationCode(3, 'Loading zone', '65.00'),
  OVER_TIME_LIMIT,
  createViolationCode(5, 'Street sweeping', '55.00'),
  createViolationCode(6, 'Blocking a driveway', '90.00'),
  createViolationCode(7, 'Bus stop', '250.00'),
  createViolationCode(8, 'Accessible space without a placard', '450.00'),
  createViolationCode(9, 'Within 15 ft of a fire hydrant', '110.00'),
];
