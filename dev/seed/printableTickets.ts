import {ticketSchema, type Ticket} from '@curbmark/domain/ticket';
import type {PrintableTicket} from '../../src/services/printing/paper/composeTicket';
import {createSeedId} from './seedIds';
import {OFFICER, TEST_LOGINS} from './testLogins';
import {DOWNTOWN, EXPIRED_METER, SETTINGS, ZONES} from './town';

/** A zone or an officer that the seed does not know becomes Downtown or the first officer. */
export function addSeedContext(ticket: Ticket): PrintableTicket {
  const zone = ZONES.find(({id}) => id === ticket.zoneId) ?? DOWNTOWN;
  const {badgeNo} = TEST_LOGINS.find(({id}) => id === ticket.officerId) ?? OFFICER;
  return {...ticket, issueContext: {settings: SETTINGS, zoneName: zone.name, badgeNo}};
}

export const USUAL_TICKET = addSeedContext(
  ticketSchema.parse({
    id: createSeedId(0, 1),
    number: 'K7Q2-148',
    plate: 'XYZ789',
    state: 'CA',
    make: 'Toyota',
    colour: 'Silver',
    violationCodeId: EXPIRED_METER.id,
    violationCode: EXPIRED_METER.code,
    violationDescription: EXPIRED_METER.description,
    fineAmount: EXPIRED_METER.fineAmount,
    zoneId: DOWNTOWN.id,
    locationText: '118 Main St',
    notes: 'Meter flashing red. No receipt on the dashboard.',
    officerId: OFFICER.id,
    shiftId: createSeedId(0, 2),
    issuedAt: '2027-01-08T21:30:00Z',
    status: 'issued',
    printCount: 0,
  }),
);

/** Numbered words, so that a dropped or repeated line changes the text. */
function createFillerText(word: string, length: number): string {
  const words = Array.from({length}, (_, index) => `${word}${index}`);
  return `${words.join(' ').slice(0, length - 1)}.`;
}

/** Every free-text field is at its limit. */
export const LONGEST_TICKET: PrintableTicket = {
  ...USUAL_TICKET,
  plate: 'WWWWWWWW',
  make: createFillerText('Make', 50),
  colour: createFillerText('Colour', 50),
  bodyType: createFillerText('Body', 50),
  plateType: 'W'.repeat(50),
  registrationExpiry: createFillerText('Expiry', 30),
  vin: '1HGCM82633A004352',
  spaceNumber: createFillerText('Space', 50),
  locationText: createFillerText('Street', 200),
  violationDescription: createFillerText('VIOLATION', 200),
  fineAmount: '999999.99',
  notes: createFillerText('note', 1000),
  chalkEvidence: {
    mark: {frontPos: 3, rearPos: 9, observedAt: '2027-01-08T20:20:00.000Z'},
    recheck: {frontPos: 3, rearPos: 9, observedAt: '2027-01-08T21:29:00.000Z'},
  },
  issueContext: {
    zoneName: createFillerText('Zone', 100),
    badgeNo: OFFICER.badgeNo,
    settings: {
      ...SETTINGS,
      operatorName: createFillerText('Operator', 100),
      noticeText: createFillerText('notice', 1000),
      paymentUrlTemplate: 'https://parking.example.org/pay/{number}?ref='.padEnd(300, '7'),
    },
  },
};
