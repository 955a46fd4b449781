import {createUserClient} from '../../dev/backend/clients';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {RIVERSIDE} from '../../dev/seed/town';
import {buildTicketDraft} from '../support/builders';
import {createTestServices, startServices} from '../support/testServices';

it('continues the ticket counter after a restart', async () => {
  const {device, sessionStore, stopServices, ticketService} = await createTestServices();
  await ticketService.issueTicket(buildTicketDraft());
  stopServices();

  const ticket = await (await startServices(device)).ticketService.issueTicket(buildTicketDraft());

  expect(ticket.number).toBe(`${sessionStore.requireSession().deviceId}-2`);
});

it('issues one ticket for a draft that is saved twice', async () => {
  const {ticketService} = await createTestServices();
  const draft = buildTicketDraft();

  await Promise.all([ticketService.issueTicket(draft), ticketService.issueTicket(draft)]);

  expect(await ticketService.listTickets({}, 10)).toHaveLength(1);
});

it('stores no ticket when its outbox row cannot be written', async () => {
  const {device, ticketService} = await createTestServices();
  await device.sql.executeSql(
    `create trigger fail before insert on outbox begin select raise(fail, 'database or disk is full'); end`,
    [],
  );

  await expect(ticketService.issueTicket(buildTicketDraft())).rejects.toMatchObject({
    code: 'storageFull',
  });

  expect(await ticketService.listTickets({}, 10)).toEqual([]);
});

it('keeps the fine as issued when the code changes', async () => {
  const {backend, syncService, ticketService} = await createTestServices();
  const {id} = await ticketService.issueTicket(buildTicketDraft());

  await backend.database.updateTable('violationCodes').set({fineAmount: '99.00'}).execute();
  await syncService.syncNow();

  expect((await ticketService.getTicket(id)).fineAmount).toBe('35.00');
});

it('refuses an inactive violation code', async () => {
  const {backend, syncService, ticketService} = await createTestServices();
  await backend.database.updateTable('violationCodes').set({active: false}).execute();
  await syncService.downloadChanges();

  await expect(ticketService.issueTicket(buildTicketDraft())).rejects.toMatchObject({
    code: 'violationInactive',
  });
});

it('issues in the zone that the officer changed to', async () => {
  const {shiftService, ticketService} = await createTestServices();

  await shiftService.changeZone(RIVERSIDE);

  expect((await ticketService.issueTicket(buildTicketDraft())).zoneId).toBe(RIVERSIDE.id);
});

describe('after a ticket has synced', () => {
  async function issueSyncedTicket(options) {
    const services = await createTestServices(options);
    const {id} = await services.ticketService.issueTicket(buildTicketDraft());
    await services.syncService.syncNow();
    return {...services, id, supervisor: await createUserClient(services.backend, SUPERVISOR)};
  }

  it("sends an officer's void as a request", async () => {
    const {id, supervisor, syncService, ticketService} = await issueSyncedTicket();

    await ticketService.voidTicket(id, 'Wrong plate');
    await syncService.syncNow();

    expect((await supervisor.get(`/tickets/${id}`)).data).toMatchObject({
      status: 'issued',
      reviewFlags: ['voidRequested'],
    });
  });

  it("applies a supervisor's void on the server", async () => {
    const {id, supervisor, ticketService} = await issueSyncedTicket({officer: SUPERVISOR});

    await ticketService.voidTicket(id, 'Wrong plate');

    expect((await supervisor.get(`/tickets/${id}`)).data.status).toBe('voided');
  });

  it('leaves a ticket voided on the server out of the totals', async () => {
    const {id, supervisor, syncService, ticketService} = await issueSyncedTicket();

    await supervisor.post(`/tickets/${id}/void`, {reason: 'Meter was broken'});
    await syncService.downloadChanges();

    expect(await ticketService.getTicketTotals({})).toEqual({issuedCount: 0, totalFines: '0.00'});
  });
});
