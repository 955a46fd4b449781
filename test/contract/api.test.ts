import {randomUUID} from 'node:crypto';
import {referencePageSchema} from '@curbmark/domain/referencePage';
import {storedTicketSchema} from '@curbmark/domain/ticket';
import {createHttpClient} from '../../dev/backend/clients';
import {ATTENDANT, OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {SETTINGS, ZONES} from '../../dev/seed/town';
import {startFakeServer} from '../fakeServer/startFakeServer';
import {buildPermit, buildShift, buildTicket} from '../support/builders';
import {startTestBackend} from '../support/testBackend';

const IMPLEMENTATIONS = [
  {
    name: 'real',
    startServer: startTestBackend,
    async requestCode(server, email) {
      const mail = server.mailCatcher.waitForMail(email);
      await createHttpClient(server).post('/auth/code/request', {email});
      return (await mail).signInCode;
    },
  },
  {
    name: 'fake',
    startServer: startFakeServer,
    async requestCode(server, email) {
      await createHttpClient(server).post('/auth/code/request', {email});
      return server.signInCodes.get(email);
    },
  },
];

describe.each(IMPLEMENTATIONS)('the $name server', ({startServer, requestCode}) => {
  let server;
  let officer;

  function verifyCode(email, code) {
    const device = {installationId: randomUUID(), model: 'Pixel 8', hasBuiltInPrinter: false};
    return createHttpClient(server).post('/auth/code/verify', {email, code, device});
  }

  async function signIn({email}) {
    const {data} = await verifyCode(email, await requestCode(server, email));
    return Object.assign(createHttpClient(server, data.token), data);
  }

  beforeEach(async () => {
    server = await startServer();
    officer = await signIn(OFFICER);
  });

  it('refuses a used sign-in code', async () => {
    const code = await requestCode(server, OFFICER.email);
    await verifyCode(OFFICER.email, code);

    expect(await verifyCode(OFFICER.email, code)).toMatchObject({
      status: 401,
      data: {code: 'invalidCode'},
    });
  });

  it('refuses an unknown token', async () => {
    const response = await createHttpClient(server, 'unknown').get('/reference');

    expect(response).toMatchObject({status: 401, data: {code: 'unauthorized'}});
  });

  it('starts a download from the beginning without a cursor', async () => {
    const {data} = await officer.get('/reference');

    expect(referencePageSchema.parse(data)).toMatchObject({
      hasMore: false,
      resetRequired: false,
      settings: SETTINGS,
      zones: ZONES,
    });
  });

  it('sends only the changes after a cursor', async () => {
    const permit = buildPermit();
    const since = (await officer.get('/reference')).data.cursor;

    await (await signIn(SUPERVISOR)).put(`/reference/permits/${permit.id}`, permit);

    expect((await officer.get('/reference', {params: {since}})).data).toMatchObject({
      permits: [permit],
      zones: [],
    });
  });

  it('sends a deletion as a tombstone', async () => {
    const since = (await officer.get('/reference')).data.cursor;

    await (await signIn(SUPERVISOR)).delete(`/reference/zones/${ZONES[0].id}`);

    const {data} = await officer.get('/reference', {params: {since}});
    expect(data.deletedRecords).toEqual([{resource: 'zones', id: ZONES[0].id}]);
  });

  it('sends an attendant empty patrol lists', async () => {
    const {data} = await (await signIn(ATTENDANT)).get('/reference');

    expect(data).toMatchObject({settings: SETTINGS, zones: [], violationCodes: []});
  });

  it('returns an uploaded ticket as stored', async () => {
    const ticket = buildTicket();

    const {data} = await officer.post('/tickets', ticket);

    expect(storedTicketSchema.parse(data)).toMatchObject({
      ...ticket,
      reviewFlags: [],
      balance: '35.00',
    });
  });

  it('names the invalid field of a ticket', async () => {
    const response = await officer.post('/tickets', buildTicket({plate: 'A'}));

    expect(response).toMatchObject({
      status: 422,
      data: {code: 'invalid', message: expect.stringContaining('plate')},
    });
  });

  it('stores a ticket that first arrives as voided', async () => {
    const ticket = buildTicket({status: 'voided', voidReason: 'Wrong plate'});

    expect((await officer.post('/tickets', ticket)).data).toMatchObject({
      ...ticket,
      reviewFlags: [],
    });
  });

  it.each([
    [{fineAmount: '1.00'}, {fineAmount: '35.00'}],
    [{printCount: 2}, {printCount: 2}],
    [{printCount: 0}, {printCount: 1}],
    [
      {status: 'voided', voidReason: 'Wrong plate'},
      {status: 'issued', reviewFlags: ['voidRequested']},
    ],
  ])('answers a repeated ticket with %j by %j', async (change, expectedFields) => {
    const ticket = buildTicket({printCount: 1});
    await officer.post('/tickets', ticket);

    const {data} = await officer.post('/tickets', {...ticket, ...change});

    expect(data).toMatchObject(expectedFields);
  });

  it.each([['/shifts', 'endedAt', buildShift]])(
    'lets %s set %s once',
    async (url, fieldName, buildRecord) => {
      const record = buildRecord();
      await officer.post(url, record);
      await officer.post(url, {...record, [fieldName]: '2027-01-09T00:00:00.000Z'});

      const {data} = await officer.post(url, {...record, [fieldName]: '2027-01-09T05:00:00.000Z'});

      expect(data[fieldName]).toBe('2027-01-09T00:00:00.000Z');
    },
  );
});
