import {createHash} from 'node:crypto';
import {calculateDueDate} from '@curbmark/domain/payment';
import {formatTicketNumber, ticketSchema, type Ticket} from '@curbmark/domain/ticket';
import {addCalendarDays, getLocalDate} from '@curbmark/domain/time';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type {UploadMetadata} from '../../server/src/auth/authorizeUpload';
import {createSeedId} from './seedIds';
import {getPastInstant} from './seedTimes';
import {OFFICER, SECOND_OFFICER, SUPERVISOR} from './testLogins';
import {DOWNTOWN, RIVERSIDE, SETTINGS, STATION_LOT, VIOLATION_CODES} from './town';

const DAY_COUNT = 35;

export const SAMPLE_DEVICES = [
  {id: 'K7Q2', model: 'Pixel 8a', hasBuiltInPrinter: false, officer: OFFICER},
  {id: 'M4TX', model: 'Sunmi V2s', hasBuiltInPrinter: true, officer: SECOND_OFFICER},
  {id: 'H9CD', model: 'Galaxy A35', hasBuiltInPrinter: false, officer: SUPERVISOR},
];

// In these lists, a repeated entry is picked more often.
const DEVICES = SAMPLE_DEVICES.flatMap(device =>
  range(device.officer === SUPERVISOR ? 1 : 6).map(() => device),
);
const CODES = [...'1111111111111144444442222333555679'].map(digit => `P0${digit}`);
const STATES = [...Array(10).fill('CA'), 'NV', 'OR'];
const MAKES = ['Toyota', 'Toyota', 'Honda', 'Honda', 'Ford', 'Subaru', 'Tesla', 'Kia', 'Chevrolet'];
const COLOURS = ['White', 'White', 'Black', 'Black', 'Silver', 'Grey', 'Blue', 'Red'];
const STREETS = [
  {name: 'Main St', zone: DOWNTOWN},
  {name: 'Main St', zone: DOWNTOWN},
  {name: 'Harbor Ave', zone: DOWNTOWN},
  {name: 'Second St', zone: DOWNTOWN},
  {name: 'River Rd', zone: RIVERSIDE},
  {name: 'Willow Ln', zone: RIVERSIDE},
  {name: 'Depot Way', zone: STATION_LOT},
];

/** The fines of XYZ789 add up to the amount due in its scofflaw entry. */
const PRIOR_TICKETS = [
  {plate: 'XYZ789', code: 'P07', ageDays: 33},
  {plate: 'XYZ789', code: 'P01', ageDays: 29},
  {plate: 'XYZ789', code: 'P05', ageDays: 27},
  {plate: 'XYZ789', code: 'P03', ageDays: 24},
  {plate: 'XYZ789', code: 'P04', ageDays: 22},
  {plate: 'XYZ789', code: 'P01', ageDays: 9},
  {plate: 'ABC123', code: 'P04', ageDays: 25},
  {plate: 'ABC123', code: 'P01', ageDays: 4},
];

const KNOWN_VEHICLES: Record<string, Partial<Ticket>> = {
  XYZ789: {state: 'CA', make: 'Toyota', colour: 'Silver'},
  ABC123: {state: 'CA', make: 'Honda', colour: 'Blue'},
};

interface TicketOutline {
  plate: string;
  code: string;
  ageDays: number;
}

/** Returns a number from 0 up to 1 that depends only on `key`, so that every seed is the same. */
export function getRandomFraction(key: string): number {
  return createHash('md5').update(key).digest().readUInt32BE() / 2 ** 32;
}

export function pickItem<Item>(items: readonly Item[], key: string): Item {
  return items[Math.floor(getRandomFraction(key) * items.length)] as Item;
}

function createPlate(key: string): string {
  return '0AAA000'.replace(/./g, (placeholder, index) =>
    pickItem([...(placeholder === 'A' ? 'BCDFGHJKLMNPRSTVWXZ' : '23456789')], `${key} ${index}`),
  );
}

function listRoutineOutlines(ageDays: number, today: string): TicketOutline[] {
  const isWeekend = [0, 6].includes(new Date(addCalendarDays(today, -ageDays)).getUTCDay());
  const ticketCount = pickItem(isWeekend ? range(2, 6) : range(7, 15), `count ${ageDays}`);
  return range(ticketCount).map(index => ({
    plate: createPlate(`plate ${ageDays} ${index}`),
    code: pickItem(CODES, `code ${ageDays} ${index}`),
    ageDays,
  }));
}

/** Five weeks of tickets from 8 AM to 6 PM, oldest first. */
export function createSampleTickets(now: Date): (Ticket & UploadMetadata)[] {
  const today = getLocalDate(now, SETTINGS.timeZone);
  const outlines = [
    ...PRIOR_TICKETS,
    ...range(DAY_COUNT).flatMap(ageDays => listRoutineOutlines(ageDays, today)),
  ].map(outline => {
    const hour = 8 + 10 * getRandomFraction(`hour ${outline.plate} ${outline.ageDays}`);
    return {...outline, issuedAt: getPastInstant(now, outline.ageDays, hour)};
  });

  const ticketCounts = new Map<string, number>();
  return sortBy(outlines, 'issuedAt')
    .filter(({issuedAt}) => issuedAt < now.toISOString())
    .map(({plate, code, issuedAt}, index) => {
      const violation = VIOLATION_CODES.find(candidate => candidate.code === code);
      const {id: deviceId, officer} = pickItem(DEVICES, `device ${index}`);
      const street = pickItem(STREETS, `street ${index}`);
      const sequenceNumber = (ticketCounts.get(deviceId) ?? 0) + 1;
      ticketCounts.set(deviceId, sequenceNumber);
      const ticket = ticketSchema.parse({
        id: createSeedId(70, index),
        number: formatTicketNumber(deviceId, sequenceNumber),
        plate,
        state: pickItem(STATES, `state ${index}`),
        make: pickItem(MAKES, `make ${index}`),
        colour: pickItem(COLOURS, `colour ${index}`),
        ...KNOWN_VEHICLES[plate],
        violationCodeId: violation?.id,
        violationCode: code,
        violationDescription: violation?.description,
        fineAmount: violation?.fineAmount,
        dueDate: calculateDueDate(issuedAt, SETTINGS),
        zoneId: street.zone.id,
        locationText: `${pickItem(range(10, 400), `address ${index}`)} ${street.name}`,
        officerId: officer.id,
        shiftId: createSeedId(71, 0),
        issuedAt,
        status: 'issued',
        printCount: 1,
      });
      return {...ticket, deviceId, uploadedById: officer.id, receivedAt: issuedAt};
    });
}
