import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@curbmark/domain/time';
import {createHttpClient} from '../../dev/backend/clients';
import {RIVERSIDE} from '../../dev/seed/town';
import {startBackOffice} from '../support/backOffice';

const SESSION = {
  externalId: '1',
  plate: 'ABC123',
  zoneCode: '4101',
  source: 'payByCell',
  startAt: '2027-01-08T21:00:00Z',
  updatedAt: '2027-01-08T21:00:00Z',
};

async function startWithFeed() {
  const {backend, supervisor} = await startBackOffice();
  const input = {name: 'ParkPhone', scope: 'feed', staleAfterMin: 30};
  const {data: createdKey} = await supervisor.post('/api-keys', input);
  return {
    backend,
    supervisor,
    createdKey,
    keyUrl: `/api-keys/${createdKey.id}`,
    getListedKey: async () => (await supervisor.get('/api-keys')).data.apiKeys[0],
    sendSession: (overrides = {}, key = createdKey.key) =>
      createHttpClient(backend, key).post('/feeds/sessions', {
        sessions: [{...SESSION, ...overrides}],
      }),
  };
}

it('lists a key without its secret', async () => {
  const {createdKey, getListedKey} = await startWithFeed();

  expect(await getListedKey()).toEqual({
    id: createdKey.id,
    name: 'ParkPhone',
    scope: 'feed',
    staleAfterMin: 30,
    createdAt: expect.any(String),
    lastRequestAt: null,
    revokedAt: null,
    isStale: false,
    unmappedZoneCodes: [],
  });
});

it("lists the time of a key's last request", async () => {
  const {getListedKey, sendSession} = await startWithFeed();

  await sendSession();

  expect((await getListedKey()).lastRequestAt).toMatch(/^2027-01-08T21:3/);
});

it('marks a feed as stale after its interval without a request', async () => {
  const {backend, getListedKey, sendSession} = await startWithFeed();
  await sendSession();

  backend.clock.advanceTime(31 * MINUTE_MS);

  expect((await getListedKey()).isStale).toBe(true);
});

it.each([[{name: 'ParkPhone East'}], [{staleAfterMin: null}], [{}]])(
  'changes only the fields of the patch %j',
  async patch => {
    const {supervisor, keyUrl, getListedKey} = await startWithFeed();

    const {status} = await supervisor.patch(keyUrl, patch);

    expect(status).toBe(204);
    expect(await getListedKey()).toMatchObject({name: 'ParkPhone', staleAfterMin: 30, ...patch});
  },
);

describe('rotation', () => {
  it('rejects the old secret at once', async () => {
    const {supervisor, keyUrl, sendSession} = await startWithFeed();

    await supervisor.post(`${keyUrl}/rotate`, {});

    expect((await sendSession()).status).toBe(401);
  });

  it('lets the new secret update a session that the old one sent', async () => {
    const {backend, supervisor, keyUrl, sendSession} = await startWithFeed();
    await sendSession();
    const {data: rotatedKey} = await supervisor.post(`${keyUrl}/rotate`, {});

    await sendSession({cancelled: true, updatedAt: '2027-01-08T21:10:00Z'}, rotatedKey.key);

    const sessions = await backend.database.selectFrom('sessions').select('cancelled').execute();
    expect(sessions).toEqual([{cancelled: true}]);
  });

  it('does not restore a revoked key', async () => {
    const {supervisor, keyUrl} = await startWithFeed();
    await supervisor.delete(keyUrl);

    expect((await supervisor.post(`${keyUrl}/rotate`, {})).status).toBe(404);
  });
});

it('rejects a revoked key', async () => {
  const {supervisor, keyUrl, sendSession} = await startWithFeed();

  await supervisor.delete(keyUrl);

  expect((await sendSession()).status).toBe(401);
});

describe('an unmapped zone code', () => {
  it('is listed under its feed with its session count', async () => {
    const {getListedKey, sendSession} = await startWithFeed();
    await sendSession({externalId: '1', zoneCode: '4101'});
    await sendSession({externalId: '2', zoneCode: '9900'});
    await sendSession({externalId: '3', zoneCode: '9900'});

    expect((await getListedKey()).unmappedZoneCodes).toEqual([{zoneCode: '9900', sessionCount: 2}]);
  });

  it('leaves the list once it is mapped', async () => {
    const {supervisor, getListedKey, sendSession} = await startWithFeed();
    await sendSession({zoneCode: '9900'});

    await supervisor.post(`/reference/zones/${RIVERSIDE.id}/feed-codes`, {zoneCode: '9900'});

    expect((await getListedKey()).unmappedZoneCodes).toEqual([]);
  });

  it("is added once beside the zone's other codes", async () => {
    const {supervisor} = await startBackOffice();
    const url = `/reference/zones/${RIVERSIDE.id}/feed-codes`;

    await supervisor.post(url, {zoneCode: '9900'});
    await supervisor.post(url, {zoneCode: '9900'});

    const {data} = await supervisor.get('/reference');
    expect(data.zones).toContainEqual({...RIVERSIDE, feedCodes: ['4102', '9900']});
  });

  it('cannot be mapped to an unknown zone', async () => {
    const {supervisor} = await startBackOffice();

    const {status} = await supervisor.post(`/reference/zones/${randomUUID()}/feed-codes`, {
      zoneCode: '9900',
    });

    expect(status).toBe(404);
  });
});
