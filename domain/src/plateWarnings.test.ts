import {DOWNTOWN, RIVERSIDE, SETTINGS} from '../../dev/seed/town';
import {buildTicket} from '../../test/support/builders';
import {buildSession, METER_FIELDS} from '../../test/support/sessionBuilders';
import {classifySessions} from './plateRecords';
import {evaluatePlateStatus} from './plateStatus';
import {listPlateWarnings} from './plateWarnings';

const LOOKUP = {plate: 'ABC123', state: 'CA', zoneId: DOWNTOWN.id, spaceNumber: '12'};
const STALE_FEED = {name: 'Pay stations', lastActiveAt: '2027-01-08T18:00:00.000Z'};

/** Returns the verdict at 1:30 PM, followed by the kinds of its warnings. */
function checkVehicle({sessions = [], ...otherRecords}) {
  const context = {
    ...LOOKUP,
    zone: DOWNTOWN,
    timeZone: SETTINGS.timeZone,
    now: new Date('2027-01-08T21:30:00Z'),
  };
  const records = {
    permits: [],
    tickets: [],
    staleFeeds: [],
    ...otherRecords,
    ...classifySessions(sessions.map(buildSession), LOOKUP, context.now),
  };
  const status = evaluatePlateStatus({...records, ...context});
  return [
    status.verdict,
    ...listPlateWarnings({...context, records, status}).map(({kind}) => kind),
  ];
}

it.each([
  ['in this zone', ['legal'], {}],
  ['in another zone', ['legal', 'otherZone'], {zoneId: RIVERSIDE.id}],
  ['in an unmapped zone', ['legal', 'unmappedZone'], {zoneId: null}],
  [
    'that ended within the grace period',
    ['expired', 'gracePeriod'],
    {endAt: '2027-01-08T21:27:00.001Z'},
  ],
  ['whose grace period is over', ['expired'], {endAt: '2027-01-08T21:27:00.000Z'}],
  ['for a confusable plate', ['unpaid', 'similarPlate'], {plate: 'A8C123'}],
  ['for the same plate under another state', ['unpaid', 'similarPlate'], {state: 'NV'}],
  ['for a confusable plate under another state', ['unpaid'], {plate: 'A8C123', state: 'NV'}],
  [
    'for a confusable plate that has ended',
    ['unpaid'],
    {plate: 'A8C123', endAt: '2027-01-08T21:00:00.000Z'},
  ],
  [
    'for the same plate under another, assumed state',
    ['unpaid', 'assumedState'],
    {state: 'NV', isStateAssumed: true},
  ],
  ['for the space', ['legal'], METER_FIELDS],
  ['for the space number in another zone', ['unpaid'], {...METER_FIELDS, zoneId: RIVERSIDE.id}],
  [
    'for the space number in an unmapped zone',
    ['unpaid', 'unmappedSpace'],
    {...METER_FIELDS, zoneId: null},
  ],
  ['for another plate in the space', ['unpaid'], {plate: 'XYZ789', spaceNumber: '12'}],
])('a session %s gives %j', (_, expected, session) => {
  expect(checkVehicle({sessions: [session]})).toEqual(expected);
});

it('warns of a stale feed when the vehicle has not paid', () => {
  expect(checkVehicle({staleFeeds: [STALE_FEED]})).toEqual(['unpaid', 'staleFeed']);
});

it('does not warn of payments that may be missing when the vehicle is legal', () => {
  expect(checkVehicle({sessions: [{}, {plate: 'A8C123'}], staleFeeds: [STALE_FEED]})).toEqual([
    'legal',
  ]);
});

it.each([
  ['from local midnight', ['unpaid', 'ticketedToday'], {issuedAt: '2027-01-08T08:00:00.000Z'}],
  ['from just before local midnight', ['unpaid'], {issuedAt: '2027-01-08T07:59:59.999Z'}],
  ['that was voided', ['unpaid'], {status: 'voided'}],
])('a ticket %s gives %j', (_, expected, ticket) => {
  expect(checkVehicle({tickets: [buildTicket(ticket)]})).toEqual(expected);
});
