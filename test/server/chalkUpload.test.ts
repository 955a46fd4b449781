import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SECOND_OFFICER} from '../../dev/seed/testLogins';
import {buildChalkMark} from '../support/chalk';
import {startTestBackend} from '../support/testBackend';

const CLEARED_AT = '2027-01-08T21:20:00.000Z';

let backend;
let client;

beforeEach(async () => {
  backend = await startTestBackend();
  client = await createUserClient(backend, OFFICER);
});

function listStoredMarks() {
  return backend.database.selectFrom('chalkMarks').selectAll().execute();
}

it('accepts a mark without state and location', async () => {
  const {state, locationText, ...mark} = buildChalkMark();

  const {data} = await client.post('/chalks', mark);

  expect(data).toMatchObject({...mark, state: null, locationText: null, clearedAt: null});
});

it('stores concurrent uploads of one mark once', async () => {
  const mark = buildChalkMark();

  const responses = await Promise.all([1, 2, 3].map(() => client.post('/chalks', mark)));

  expect(responses.map(({status}) => status)).toEqual([200, 200, 200]);
  expect(await listStoredMarks()).toHaveLength(1);
});

it('keeps the content of the first upload', async () => {
  const mark = buildChalkMark();
  await client.post('/chalks', mark);

  const {data} = await client.post('/chalks', {...mark, frontPos: 1, markedAt: CLEARED_AT});

  expect(data).toMatchObject(mark);
});

it('lets an officer on another device clear a mark', async () => {
  const mark = buildChalkMark();
  await client.post('/chalks', mark);
  const otherClient = await createUserClient(backend, SECOND_OFFICER);

  const {data} = await otherClient.post('/chalks', {...mark, clearedAt: CLEARED_AT});

  expect(data).toMatchObject({officerId: OFFICER.id, clearedAt: CLEARED_AT});
});

it.each([null, '2027-01-08T21:25:00.000Z'])(
  'keeps clearedAt when a repeat has %s',
  async clearedAt => {
    const mark = buildChalkMark({clearedAt: CLEARED_AT});
    await client.post('/chalks', mark);

    const {data} = await client.post('/chalks', {...mark, clearedAt});

    expect(data.clearedAt).toBe(CLEARED_AT);
  },
);

it('refuses a new mark whose author never signed in on the device', async () => {
  const {status} = await client.post('/chalks', buildChalkMark({officerId: SECOND_OFFICER.id}));

  expect(status).toBe(403);
  expect(await listStoredMarks()).toEqual([]);
});

it.each([
  ['frontPos', 0],
  ['rearPos', 13],
  ['locationText', 'Main\0St'],
])('answers 422 and names %s when it is %j', async (fieldName, value) => {
  const {status, data} = await client.post('/chalks', buildChalkMark({[fieldName]: value}));

  expect(status).toBe(422);
  expect(data.message).toContain(fieldName);
});
