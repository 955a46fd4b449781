import {randomUUID} from 'node:crypto';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {startTestBackend} from '../support/testBackend';

let backend;
let supervisor;

beforeEach(async () => {
  backend = await startTestBackend();
  supervisor = await createUserClient(backend, SUPERVISOR);
});

function saveOfficer(officer, client = supervisor) {
  return client.put(`/officers/${officer.id}`, officer);
}

it('refuses a second account for an address in another case', async () => {
  const response = await saveOfficer({...OFFICER, id: randomUUID(), email: 'OFFICER@example.org'});

  expect(response).toMatchObject({status: 409, data: {code: 'emailInUse'}});
});

it.each([{active: false}, {role: 'officer'}])(
  'refuses %j for the last supervisor',
  async change => {
    expect(await saveOfficer({...SUPERVISOR, ...change})).toMatchObject({
      status: 409,
      data: {code: 'lastSupervisor'},
    });
  },
);

it('keeps one of two supervisors who deactivate each other', async () => {
  const promoted = {...OFFICER, role: 'supervisor'};
  await saveOfficer(promoted);
  const secondSupervisor = await createUserClient(backend, promoted);

  const responses = await Promise.all([
    saveOfficer({...promoted, active: false}),
    saveOfficer({...SUPERVISOR, active: false}, secondSupervisor),
  ]);

  expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
});

it('lists a device with its user and last sync', async () => {
  const officer = await createUserClient(backend, OFFICER);
  await officer.get('/reference');

  const {devices} = (await supervisor.get('/devices')).data;

  expect(devices[0]).toMatchObject({
    id: officer.deviceId,
    officerName: OFFICER.name,
    isSignedIn: true,
    lastSyncAt: expect.stringContaining('2027-01-08'),
  });
});

it('signs out only the lost device', async () => {
  const lostPhone = await createUserClient(backend, OFFICER);
  const sparePhone = await createUserClient(backend, OFFICER);

  await supervisor.post(`/devices/${lostPhone.deviceId}/sign-out`, {});

  expect((await lostPhone.get('/reference')).status).toBe(401);
  expect((await sparePhone.get('/reference')).status).toBe(200);
});
