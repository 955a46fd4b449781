import {randomUUID} from 'node:crypto';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {buildTicketDraft} from '../support/builders';
import {buildReportDraft} from '../support/evidence';
import {createTestServices, startServices} from '../support/testServices';

const values = buildTicketDraft({notes: 'Blocking the ramp'});
let services;

beforeEach(async () => {
  services = await createTestServices({syncMode: 'returnToBase'});
});

function saveTicketDraft(overrides = {}) {
  return services.draftService.saveDraft({kind: 'ticket', values: {...values, ...overrides}});
}

function findDraft(officer = OFFICER) {
  return services.draftService.findLatestDraft(officer.id);
}

it('keeps a draft across a restart', async () => {
  await saveTicketDraft();

  services.stopServices();
  services = await startServices(services.device);

  expect(await findDraft()).toMatchObject({kind: 'ticket', values});
});

it('does not offer a draft to another officer', async () => {
  await saveTicketDraft();

  expect(await findDraft(SUPERVISOR)).toBeNull();
});

it('neither lists nor queues a draft', async () => {
  await saveTicketDraft();

  expect(await services.ticketService.listTickets({}, 10)).toEqual([]);
  expect(await services.syncService.listOutboxItems()).toEqual([]);
});

it('stores nothing while the plate is invalid', async () => {
  await saveTicketDraft();

  await saveTicketDraft({plate: 'A'});

  expect(await findDraft()).toBeNull();
});

it('keeps an earlier draft when another form is used', async () => {
  const otherId = randomUUID();
  await saveTicketDraft();

  await saveTicketDraft({id: otherId});
  await services.draftService.discardDraft(otherId);

  expect(await findDraft()).toMatchObject({values});
});

it('discards a draft whose last write is still running', async () => {
  await Promise.all([saveTicketDraft(), services.draftService.discardDraft(values.id)]);

  expect(await findDraft()).toBeNull();
});

it('removes the draft when its ticket is issued', async () => {
  await saveTicketDraft();

  await services.ticketService.issueTicket(values);

  expect(await findDraft()).toBeNull();
});

it('keeps the draft when issuing fails', async () => {
  await saveTicketDraft();

  await expect(
    services.ticketService.issueTicket({...values, violationCodeId: randomUUID()}),
  ).rejects.toMatchObject({code: 'violationInactive'});

  expect(await findDraft()).toMatchObject({values});
});

it('ignores a change that arrives after the ticket is issued', async () => {
  await services.ticketService.issueTicket(values);

  await saveTicketDraft();

  expect(await findDraft()).toBeNull();
});

it('removes the draft when its report is submitted', async () => {
  const reportValues = buildReportDraft();
  await services.draftService.saveDraft({kind: 'report', values: reportValues});

  await services.reportService.submitReport(reportValues);

  expect(await findDraft()).toBeNull();
});
