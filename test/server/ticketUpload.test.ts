import {randomUUID} from 'node:crypto';
import times from 'lodash/times';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SECOND_OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {buildTicket} from '../support/builders';
import {startTestBackend} from '../support/testBackend';

const installationId = randomUUID();
let backend;
let officer;

beforeEach(async () => {
  backend = await startTestBackend();
  officer = await createUserClient(backend, OFFICER, installationId);
});

it('stores concurrent uploads of one ticket once', async () => {
  const ticket = buildTicket();

  const responses = await Promise.all(times(8, () => officer.post('/tickets', ticket)));

  expect(responses.map(({status}) => status)).toEqual(times(8, () => 200));
  expect(await backend.database.selectFrom('tickets').select('reviewFlags').execute()).toEqual([
    {reviewFlags: []},
  ]);
});

it('accepts a ticket whose code, zone, shift and photos are unknown', async () => {
  const ticket = buildTicket({
    violationCodeId: randomUUID(),
    zoneId: randomUUID(),
    photoIds: [randomUUID()],
  });

  expect((await officer.post('/tickets', ticket)).data).toMatchObject(ticket);
});

it('flags a repeated number under a new id', async () => {
  await officer.post('/tickets', buildTicket());

  const response = await officer.post('/tickets', buildTicket());

  expect(response.data.reviewFlags).toEqual(['duplicateNumber']);
});

it('stores author and uploader on a shared device', async () => {
  const colleague = await createUserClient(backend, SECOND_OFFICER, installationId);

  const response = await colleague.post('/tickets', buildTicket());

  expect(response.data).toMatchObject({officerId: OFFICER.id, uploadedById: SECOND_OFFICER.id});
});

it('refuses a ticket whose author never signed in on the device', async () => {
  const response = await officer.post('/tickets', buildTicket({officerId: SECOND_OFFICER.id}));

  expect(response.status).toBe(403);
});

it("treats an officer's late void as a request when a supervisor uploads it", async () => {
  const ticket = buildTicket();
  await officer.post('/tickets', ticket);
  const supervisor = await createUserClient(backend, SUPERVISOR, installationId);

  const response = await supervisor.post('/tickets', {
    ...ticket,
    status: 'voided',
    voidReason: 'Wrong plate',
  });

  expect(response.data).toMatchObject({status: 'issued', reviewFlags: ['voidRequested']});
});

it("keeps a supervisor's void when a reprint arrives", async () => {
  const ticket = buildTicket();
  await officer.post('/tickets', ticket);
  const supervisor = await createUserClient(backend, SUPERVISOR);
  await supervisor.post(`/tickets/${ticket.id}/void`, {reason: 'Meter was broken'});

  const response = await officer.post('/tickets', {...ticket, printCount: 2});

  expect(response.data).toMatchObject({
    status: 'voided',
    voidReason: 'Meter was broken',
    printCount: 2,
  });
});
