import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '@curbmark/domain/time';
import times from 'lodash/times';
import {createHttpClient, createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {startTestBackend} from '../support/testBackend';

let backend;
let client;

beforeEach(async () => {
  backend = await startTestBackend();
  client = createHttpClient(backend);
});

async function requestCode(email = OFFICER.email) {
  const mail = backend.mailCatcher.waitForMail(email);
  await client.post('/auth/code/request', {email});
  return (await mail).signInCode;
}

function verifyCode(code, {email = OFFICER.email, installationId = randomUUID()} = {}) {
  return client.post('/auth/code/verify', {
    email,
    code,
    device: {installationId, model: 'Pixel 8', hasBuiltInPrinter: false},
  });
}

function sendWrongCodes(code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(times(attemptCount, () => verifyCode(wrongCode)));
}

describe('a sign-in code', () => {
  it('ignores the case and surrounding spaces of the address', async () => {
    const response = await verifyCode(await requestCode(), {email: ' Officer@Example.ORG '});

    expect(response.data.officer).toEqual(OFFICER);
  });

  it('is stored only as a hash', async () => {
    const code = await requestCode();

    const row = await backend.database.selectFrom('signInCodes').selectAll().executeTakeFirst();

    expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(row)).not.toContain(code);
  });

  it('works once among concurrent attempts', async () => {
    const code = await requestCode();

    const responses = await Promise.all(times(8, () => verifyCode(code)));

    expect(responses.filter(({status}) => status === 200)).toHaveLength(1);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('is answered after %d minutes with %d', async (elapsedMin, expectedStatus) => {
    const code = await requestCode();

    backend.clock.advanceTime(elapsedMin * MINUTE_MS);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'is answered after %d concurrent wrong attempts with %d',
    async (attemptCount, expectedStatus) => {
      const code = await requestCode();

      await sendWrongCodes(code, attemptCount);

      expect((await verifyCode(code)).status).toBe(expectedStatus);
    },
  );

  it('is compared with only 5 of 20 concurrent wrong attempts', async () => {
    await sendWrongCodes(await requestCode(), 20);

    const row = await backend.database.selectFrom('signInCodes').selectAll().executeTakeFirst();

    expect(row.failedAttemptCount).toBe(5);
  });

  it('is not mailed to an unknown address', async () => {
    const response = await client.post('/auth/code/request', {email: 'unknown@example.org'});
    await requestCode();

    expect(response.status).toBe(204);
    expect(backend.mailCatcher.messages.map(({to}) => to)).toEqual([OFFICER.email]);
  });
});

describe('the request limit', () => {
  async function sendRequests(email, requestCount) {
    const responses = await Promise.all(
      times(requestCount, () => client.post('/auth/code/request', {email})),
    );
    return responses.map(({status}) => status).sort();
  }

  it.each([OFFICER.email, 'unknown@example.org'])(
    'refuses the sixth request for %s',
    async email => {
      expect(await sendRequests(email, 6)).toEqual([204, 204, 204, 204, 204, 429]);
    },
  );

  it('ends after 15 minutes', async () => {
    await sendRequests(OFFICER.email, 6);

    backend.clock.advanceTime(15 * MINUTE_MS);

    expect(await sendRequests(OFFICER.email, 1)).toEqual([204]);
  });

  it('lets 30 officers behind one IP address sign in', async () => {
    const team = times(30, index => ({
      ...OFFICER,
      id: randomUUID(),
      email: `team${index}@example.org`,
    }));
    await backend.database.insertInto('officers').values(team).execute();

    const responses = await Promise.all(
      team.map(async ({email}) => verifyCode(await requestCode(email), {email})),
    );

    expect(responses.map(({status}) => status)).toEqual(team.map(() => 200));
  });
});

describe('a session token', () => {
  let officer;

  beforeEach(async () => {
    officer = await createUserClient(backend, OFFICER);
  });

  it('is stored only as a hash', async () => {
    const rows = await backend.database.selectFrom('authSessions').selectAll().execute();

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(officer.token);
  });

  it('expires after 30 days', async () => {
    backend.clock.advanceTime(30 * DAY_MS);

    expect((await officer.get('/reference')).status).toBe(401);
  });

  it('stops working on sign-out', async () => {
    await officer.post('/auth/sign-out', {});

    expect((await officer.get('/reference')).status).toBe(401);
  });

  it.each([{active: false}, {role: 'attendant'}])(
    'stays revoked after the change %j is reverted',
    async change => {
      const supervisor = await createUserClient(backend, SUPERVISOR);

      await supervisor.put(`/officers/${OFFICER.id}`, {...OFFICER, ...change});
      await supervisor.put(`/officers/${OFFICER.id}`, OFFICER);

      expect((await officer.get('/reference')).status).toBe(401);
    },
  );
});

describe('a device ID', () => {
  it('is the same for every user of an installation', async () => {
    const installationId = randomUUID();

    const officer = await createUserClient(backend, OFFICER, installationId);
    const supervisor = await createUserClient(backend, SUPERVISOR, installationId);

    expect(supervisor.deviceId).toBe(officer.deviceId);
  });

  it('changes with a reinstall', async () => {
    const first = await createUserClient(backend, OFFICER);
    const second = await createUserClient(backend, OFFICER);

    expect(second.deviceId).not.toBe(first.deviceId);
  });
});
