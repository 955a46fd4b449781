import {createUserClient} from '../../dev/backend/clients';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {buildTicket} from '../support/builders';
import {METER_FIELDS} from '../support/sessionBuilders';
import {startFeedBackend} from '../support/sessions';

const FLAGGED = ['paidAtIssueTime'];
const ISSUED_AT = buildTicket().issuedAt;
const LATER = '2027-01-08T21:45:00Z';

async function startTicketBackend(ticketFields) {
  const {backend, feed, officer} = await startFeedBackend();
  const ticket = buildTicket(ticketFields);
  return {
    feed,
    ticket,
    supervisor: await createUserClient(backend, SUPERVISOR),
    uploadTicket: () => officer.post('/tickets', ticket),
    getFlags: async () => (await officer.get(`/tickets/${ticket.id}`)).data.reviewFlags,
  };
}

describe.each([
  ['starts at issuedAt', FLAGGED, {startAt: ISSUED_AT}, {}],
  ['starts after issuedAt', [], {startAt: '2027-01-08T21:30:00.001Z'}, {}],
  ['ends at issuedAt', [], {endAt: ISSUED_AT}, {}],
  ['has run for less than 24 hours', FLAGGED, {startAt: '2027-01-07T21:30:01Z', endAt: null}, {}],
  ['has run for 24 hours', [], {startAt: '2027-01-07T21:30:00Z', endAt: null}, {}],
  ['is cancelled', [], {cancelled: true}, {}],
  ['is in an unmapped zone', FLAGGED, {zoneCode: '4190'}, {}],
  ['names another state', [], {state: 'NV'}, {}],
  ['names no state, for a visitor', FLAGGED, {state: null}, {state: 'NV'}],
  ['is for the space', FLAGGED, METER_FIELDS, {spaceNumber: '012'}],
  [
    'is for the space number in another zone',
    [],
    {...METER_FIELDS, zoneCode: '4102'},
    {spaceNumber: '12'},
  ],
  ['the officer saw', [], {}, {plateCheck: {verdict: 'legal', checkedAt: ISSUED_AT}}],
  ['the officer did not see', FLAGGED, {}, {plateCheck: {verdict: 'unpaid', checkedAt: ISSUED_AT}}],
  ['covers a voided ticket', [], {}, {status: 'voided', voidReason: 'Wrong plate'}],
])('a session that %s gives the flags %j', (_, expectedFlags, session, ticketFields) => {
  it('when the session arrives first', async () => {
    const {feed, uploadTicket} = await startTicketBackend(ticketFields);
    await feed.postSessions(session);

    expect((await uploadTicket()).data.reviewFlags).toEqual(expectedFlags);
  });

  it('when the ticket arrives first', async () => {
    const {feed, uploadTicket, getFlags} = await startTicketBackend(ticketFields);
    await uploadTicket();

    await feed.postSessions(session);

    expect(await getFlags()).toEqual(expectedFlags);
  });
});

it('flags a ticket that arrives at the same time as its session', async () => {
  const {feed, uploadTicket, getFlags} = await startTicketBackend();

  await Promise.all([uploadTicket(), feed.postSessions({})]);

  expect(await getFlags()).toEqual(FLAGGED);
});

it('flags a ticket for a space once a zone lists the code of its session', async () => {
  const {feed, supervisor, uploadTicket, getFlags} = await startTicketBackend({spaceNumber: '12'});
  await feed.postSessions({...METER_FIELDS, zoneCode: '4190'});
  await uploadTicket();

  await supervisor.put(`/reference/zones/${DOWNTOWN.id}`, {...DOWNTOWN, feedCodes: ['4190']});

  expect(await getFlags()).toEqual(FLAGGED);
});

it('withdraws the flag when a late stop ends the session before issuedAt', async () => {
  const {feed, uploadTicket, getFlags} = await startTicketBackend();
  await feed.postSessions({});
  await uploadTicket();

  await feed.postSessions({endAt: '2027-01-08T21:00:00Z', updatedAt: LATER});

  expect(await getFlags()).toEqual([]);
});

it('keeps the flag while another session covers the ticket', async () => {
  const {feed, uploadTicket, getFlags} = await startTicketBackend();
  await feed.postSessions({}, {externalId: 'session-2'});
  await uploadTicket();

  await feed.postSessions({cancelled: true, updatedAt: LATER});

  expect(await getFlags()).toEqual(FLAGGED);
});

describe('after a supervisor upholds the ticket', () => {
  it.each([
    ['a repeated row', [], {}],
    ['an extension', [], {endAt: '2027-01-08T23:00:00Z', updatedAt: LATER}],
    ['another session', FLAGGED, {externalId: 'session-2'}],
  ])('%s gives the flags %j', async (_, expectedFlags, session) => {
    const {feed, supervisor, ticket, uploadTicket, getFlags} = await startTicketBackend();
    await feed.postSessions({});
    await uploadTicket();
    await supervisor.post(`/tickets/${ticket.id}/uphold`, {});

    await feed.postSessions(session);

    expect(await getFlags()).toEqual(expectedFlags);
  });
});
