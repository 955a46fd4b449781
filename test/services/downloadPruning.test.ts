import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@curbmark/domain/time';
import {createUserClient} from '../../dev/backend/clients';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {buildTicket, buildTicketDraft} from '../support/builders';
import {createFeedServices} from '../support/sessions';
import {createTestServices} from '../support/testServices';

const CREATED_AT = '2027-01-08T21:30:00Z';

/** A phone that has downloaded one record of each kind, which the record's plate names. */
async function createPhoneWithRecords() {
  const services = await createFeedServices({
    sessions: [
      {externalId: 'ended', plate: 'ENDED', endAt: CREATED_AT},
      {externalId: 'running', plate: 'RUNNING', startAt: CREATED_AT, endAt: null},
    ],
  });
  const officer = await createUserClient(services.backend, OFFICER);
  const uploads = [
    [
      '/chalks',
      {plate: 'CHALK', zoneId: DOWNTOWN.id, frontPos: 3, rearPos: 9, markedAt: CREATED_AT},
    ],
    ['/tickets', buildTicket({plate: 'TICKET', issuedAt: CREATED_AT})],
    ['/reports', {plate: 'TOW', action: 'tow', towCompany: 'Bay Towing', reportedAt: CREATED_AT}],
    ['/reports', {plate: 'BOOT', action: 'boot', reportedAt: CREATED_AT}],
  ];
  for (const [url, fields] of uploads) {
    await officer.post(url, {id: randomUUID(), state: 'CA', officerId: OFFICER.id, ...fields});
  }
  await services.syncService.downloadChanges();
  return services;
}

/** Signs in again, because the token may have expired, and downloads. */
async function downloadAfter(services, elapsedMs) {
  services.device.network.networkType.setValue('offline');
  await services.syncService.downloadChanges();
  services.backend.clock.advanceTime(elapsedMs);
  await signInDevice(services.backend, services, OFFICER);
  services.device.network.networkType.setValue('wifi');
  await services.syncService.downloadChanges();
}

async function listDownloadedPlates({database}) {
  const lists = await Promise.all(
    ['sessions', 'chalkMarks', 'tickets', 'reports'].map(name =>
      database.selectFrom(name).select('plate').orderBy('plate').execute(),
    ),
  );
  return lists
    .flat()
    .map(({plate}) => plate)
    .join(' ');
}

it.each([
  ['12 hours', 12 * HOUR_MS, 'ENDED RUNNING CHALK TICKET BOOT TOW'],
  ['13 hours', 13 * HOUR_MS, 'RUNNING CHALK TICKET BOOT TOW'],
  ['over 13 hours', 13 * HOUR_MS + 1, 'RUNNING TICKET BOOT TOW'],
  ['over 36 hours', 36 * HOUR_MS + 1, 'TICKET BOOT TOW'],
  ['over 30 days', 30 * DAY_MS + 1, 'BOOT'],
])('keeps what a full download holds after %s', async (_, elapsedMs, expectedPlates) => {
  const services = await createPhoneWithRecords();

  await downloadAfter(services, elapsedMs);

  const newPhone = await createTestServices({backend: services.backend});
  expect(await listDownloadedPlates(services)).toBe(expectedPlates);
  expect(await listDownloadedPlates(newPhone)).toBe(expectedPlates);
});

it("downloads a pruned chalk mark again when its zone's limit is raised", async () => {
  const services = await createPhoneWithRecords();
  await downloadAfter(services, 14 * HOUR_MS);
  const supervisor = await createUserClient(services.backend, SUPERVISOR);

  await supervisor.put(`/reference/zones/${DOWNTOWN.id}`, {...DOWNTOWN, timeLimitMin: 600});
  await services.syncService.downloadChanges();

  expect(await listDownloadedPlates(services)).toContain('CHALK');
});

it("keeps a supervisor's void on the phone's own ticket after its summary is pruned", async () => {
  const services = await createFeedServices();
  const {id} = await services.ticketService.issueTicket(buildTicketDraft());
  await services.syncService.syncNow();
  const supervisor = await createUserClient(services.backend, SUPERVISOR);
  await supervisor.post(`/tickets/${id}/void`, {reason: 'Paid'});
  await services.syncService.downloadChanges();

  await downloadAfter(services, 31 * DAY_MS);

  expect(await services.ticketService.getTicket(id)).toMatchObject({
    status: 'voided',
    voidReason: 'Paid',
  });
});
