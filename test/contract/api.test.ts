import {randomUUID} from 'node:crypto';
import {referencePageSchema} from '@curbmark/domain/referencePage';
import {storedTicketSchema} from '@curbmark/domain/ticket';
import {createHttpClient} from '../../dev/backend/clients';
import {ATTENDANT, OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {SETTINGS, ZONES} from '../../dev/seed/town';
import {SAMPLE_PHOTO_URI} from '../../dev/standIns/photoPicker';
import {startFakeServer} from '../fakeServer/startFakeServer';
import {buildPermit, buildShift, buildTicket} from '../support/builders';
import {buildChalkMark} from '../support/chalk';
import {buildReport} from '../support/evidence';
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

  it('acknowledges a plate read', async () => {
    const plateRead = {
      id: randomUUID(),
      rawText: 'A8C123',
      confidence: 0.5,
      confirmedPlate: 'ABC123',
      readAt: '2027-01-08T21:30:00.000Z',
    };

    expect((await officer.post('/plate-reads', plateRead)).data).toMatchObject(plateRead);
  });

  it('acknowledges a photo', async () => {
    const id = randomUUID();
    const form = new FormData();
    form.append('id', id);
    form.append('file', await (await fetch(SAMPLE_PHOTO_URI)).blob(), 'photo.jpg');

    expect((await officer.post('/photos', form)).data).toEqual({id});
  });

  describe('after a pass was admitted', () => {
    const admission = {code: 'CODE1', deviceId: 'GATE1', usedAt: '2027-01-08T21:20:00.000Z'};

    beforeEach(async () => {
      const supervisor = await signIn(SUPERVISOR);
      const eventId = randomUUID();
      await supervisor.put(`/reference/events/${eventId}`, {
        name: 'Fair',
        startsAt: '2027-01-08T00:00:00.000Z',
        endsAt: '2027-01-10T00:00:00.000Z',
      });
      await supervisor.put(`/reference/passes/${randomUUID()}`, {code: 'CODE1', eventId});
      await officer.post('/passes/use', admission);
    });

    it('answers another scan with status 409 and the first use', async () => {
      const response = await officer.post('/passes/use', {...admission, deviceId: 'GATE2'});

      expect(response).toMatchObject({
        status: 409,
        data: {result: 'alreadyUsed', usedAt: admission.usedAt, usedByDeviceId: 'GATE1'},
      });
    });

    it('lets an earlier offline admission win', async () => {
      await officer.post('/passes/use', {
        code: 'CODE1',
        deviceId: 'GATE2',
        usedAt: '2027-01-08T21:10:00.000Z',
        localResult: 'admit',
      });

      expect((await officer.post('/passes/use', admission)).data.usedByDeviceId).toBe('GATE2');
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

  it.each([
    ['/shifts', 'endedAt', buildShift],
    ['/chalks', 'clearedAt', buildChalkMark],
    ['/reports', 'releasedAt', buildReport],
  ])('lets %s set %s once', async (url, fieldName, buildRecord) => {
    const record = buildRecord();
    await officer.post(url, record);
    await officer.post(url, {...record, [fieldName]: '2027-01-09T00:00:00.000Z'});

    const {data} = await officer.post(url, {...record, [fieldName]: '2027-01-09T05:00:00.000Z'});

    expect(data[fieldName]).toBe('2027-01-09T00:00:00.000Z');
  });
});
