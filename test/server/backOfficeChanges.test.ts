import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {OFFICER} from '../../dev/seed/testLogins';
import {CHANGE_PAGE_SIZE} from '../../server/src/backOffice/readChangePage';
import {buildPayment, startBackOffice} from '../support/backOffice';
import {waitUntil} from '../support/waitUntil';

async function readChanges(client, since) {
  return (await client.get('/back-office/changes', {params: {since}})).data;
}

it('starts with every ticket, payment and report, however old', async () => {
  const {officer, supervisor, uploadTicket} = await startBackOffice();
  const oldInstant = '2020-01-01T00:00:00.000Z';
  const ticket = await uploadTicket({issuedAt: oldInstant});
  const payment = buildPayment();
  const report = {
    id: randomUUID(),
    plate: 'XYZ789',
    state: 'CA',
    action: 'tow',
    reportedAt: oldInstant,
    officerId: OFFICER.id,
  };
  await supervisor.post(`/tickets/${ticket.id}/payments`, payment);
  await officer.post('/reports', report);

  expect(await readChanges(supervisor)).toMatchObject({
    hasMore: false,
    resetRequired: false,
    tickets: [{id: ticket.id, balance: '0.00'}],
    payments: [{...payment, ticketId: ticket.id}],
    reports: [report],
  });
});

it('returns nothing and the same cursor when nothing has changed', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  await uploadTicket();
  const {cursor} = await readChanges(supervisor);

  expect(await readChanges(supervisor, cursor)).toMatchObject({cursor, tickets: []});
});

it('returns a ticket again after it is voided', async () => {
  const {supervisor, uploadTicket} = await startBackOffice();
  const {id} = await uploadTicket();
  await uploadTicket();
  const {cursor} = await readChanges(supervisor);

  await supervisor.post(`/tickets/${id}/void`, {reason: 'Wrong plate'});

  expect((await readChanges(supervisor, cursor)).tickets).toMatchObject([{id, status: 'voided'}]);
});

it('splits a long backlog into pages', async () => {
  const {supervisor, insertTickets} = await startBackOffice();
  const tickets = await insertTickets(Array(CHANGE_PAGE_SIZE + 1).fill({}));

  const firstPage = await readChanges(supervisor);
  const lastPage = await readChanges(supervisor, firstPage.cursor);

  expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
  expect([...firstPage.tickets, ...lastPage.tickets].map(({id}) => id)).toEqual(
    tickets.map(({id}) => id),
  );
});

it('does not skip a change whose transaction was open during the previous read', async () => {
  const {backend, supervisor, uploadTicket} = await startBackOffice();
  const earlierTicket = await uploadTicket();
  const slowTransaction = await backend.database.startTransaction().execute();
  await slowTransaction.updateTable('tickets').set({printCount: 5}).execute();
  const laterUpload = uploadTicket();
  await waitUntil(async () => {
    const {rows} = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`.execute(backend.database);
    expect(rows).toHaveLength(1);
  });
  const {cursor} = await readChanges(supervisor);

  await slowTransaction.commit().execute();
  const laterTicket = await laterUpload;

  expect((await readChanges(supervisor, cursor)).tickets).toMatchObject([
    {id: earlierTicket.id, printCount: 5},
    {id: laterTicket.id},
  ]);
});

it('starts again for the cursor of another database', async () => {
  const otherBackOffice = await startBackOffice();
  await otherBackOffice.uploadTicket();
  const {cursor} = await readChanges(otherBackOffice.supervisor);
  const {supervisor, uploadTicket} = await startBackOffice();
  const {id} = await uploadTicket();

  expect(await readChanges(supervisor, cursor)).toMatchObject({
    resetRequired: true,
    tickets: [{id}],
  });
});

it('refuses a malformed cursor', async () => {
  const {supervisor} = await startBackOffice();

  expect(await readChanges(supervisor, '2027-01-08')).toEqual({
    code: 'invalid',
    message: 'since: expected the cursor of an earlier response',
  });
});
