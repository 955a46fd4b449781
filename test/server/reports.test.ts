import {randomUUID} from 'node:crypto';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {buildReport} from '../support/evidence';
import {startTestBackend} from '../support/testBackend';

const releasedAt = '2027-01-08T21:20:00.000Z';
const report = buildReport();
let backend;
let author;
let otherUser;

beforeEach(async () => {
  backend = await startTestBackend();
  author = await createUserClient(backend, OFFICER);
  otherUser = await createUserClient(backend, SUPERVISOR);
});

it('stores a report with only the required fields', async () => {
  const response = await author.post('/reports', report);

  expect(response).toMatchObject({status: 200, data: {...report, releasedAt: null}});
});

it('keeps the first content when a report is repeated', async () => {
  await author.post('/reports', report);

  const {data} = await author.post('/reports', {...report, plate: 'OTHER1'});

  expect(data.plate).toBe(report.plate);
});

it('does not make phones download a repeated report again', async () => {
  await author.post('/reports', report);
  const {data: firstPage} = await otherUser.get('/reference');

  await author.post('/reports', report);

  const {data: nextPage} = await otherUser.get('/reference', {params: {since: firstPage.cursor}});
  expect([firstPage.reports.length, nextPage.reports.length]).toEqual([1, 0]);
});

it('records a release from a device on which the author never signed in', async () => {
  await author.post('/reports', report);

  const {data} = await otherUser.post('/reports', {...report, releasedAt});

  expect(data).toMatchObject({officerId: OFFICER.id, releasedAt, releasedById: SUPERVISOR.id});
});

it.each([null, '2027-01-08T21:25:00.000Z'])(
  'keeps the first release when a later upload has releasedAt %s',
  async laterValue => {
    await author.post('/reports', {...report, releasedAt});

    const {data} = await otherUser.post('/reports', {...report, releasedAt: laterValue});

    expect(data).toMatchObject({releasedAt, releasedById: OFFICER.id});
  },
);

it('keeps the releasing officer when the next user of the device uploads the release', async () => {
  const installationId = randomUUID();
  await createUserClient(backend, OFFICER, installationId);
  const nextUser = await createUserClient(backend, SUPERVISOR, installationId);

  const {data} = await nextUser.post('/reports', {...report, releasedAt, releasedById: OFFICER.id});

  expect(data.releasedById).toBe(OFFICER.id);
});

it('refuses a new report by an author who never signed in on the device', async () => {
  const response = await otherUser.post('/reports', {...report, releasedAt});

  expect(response).toMatchObject({status: 403, data: {code: 'unknownAuthor'}});
});

it('refuses a release in the name of an officer who never signed in on the device', async () => {
  await author.post('/reports', report);

  const response = await otherUser.post('/reports', {
    ...report,
    releasedAt,
    releasedById: OFFICER.id,
  });

  expect(response.status).toBe(403);
});

it.each([{action: 'crush'}, {plate: 'A'}, {notes: 'a\0b'}, {lat: 91}])(
  'answers 422 to %j',
  async overrides => {
    expect((await author.post('/reports', {...report, ...overrides})).status).toBe(422);
  },
);
