import {randomUUID} from 'node:crypto';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {startTestBackend} from '../support/testBackend';

const PLATE_READ = {
  id: randomUUID(),
  rawText: 'A8C123',
  confidence: 0.62,
  confirmedPlate: 'ABC123',
  readAt: '2027-01-08T21:30:00.000Z',
};

async function createOfficerClient() {
  return createUserClient(await startTestBackend(), OFFICER);
}

it('stores a read without an officerId under its uploader', async () => {
  const client = await createOfficerClient();

  const {data} = await client.post('/plate-reads', PLATE_READ);

  expect(data).toEqual({...PLATE_READ, state: null, officerId: OFFICER.id});
});

it('answers a repeated id with the first upload', async () => {
  const client = await createOfficerClient();
  await client.post('/plate-reads', PLATE_READ);

  const {data} = await client.post('/plate-reads', {...PLATE_READ, confirmedPlate: 'XYZ789'});

  expect(data.confirmedPlate).toBe('ABC123');
});

it('refuses a read whose author never signed in on the device', async () => {
  const client = await createOfficerClient();

  const {status} = await client.post('/plate-reads', {...PLATE_READ, officerId: SUPERVISOR.id});

  expect(status).toBe(403);
});

it.each([{confidence: 1.01}, {rawText: 'A\0'}, {confirmedPlate: 'A'}])(
  'answers 422 to %j',
  async invalidFields => {
    const client = await createOfficerClient();

    const {status} = await client.post('/plate-reads', {...PLATE_READ, ...invalidFields});

    expect(status).toBe(422);
  },
);
