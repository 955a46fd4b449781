import {randomUUID} from 'node:crypto';
import {addDuration, HOUR_MS, MINUTE_MS} from '@curbmark/domain/time';
import {createUserClient} from '../../dev/backend/clients';
import {SCRATCH_START_TIME, startBackend} from '../../dev/backend/startBackend';
import {REVOKED_CODE, SPRING_FAIR_ID, WINTER_CONCERT_ID} from '../../dev/seed/samplePasses';
import {ATTENDANT} from '../../dev/seed/testLogins';
import {addCleanup} from '../support/cleanup';
import {startEntryBackend} from '../support/entry';

const NOW = SCRATCH_START_TIME.toISOString();
const EARLIER = addDuration(NOW, -10 * MINUTE_MS);

let backend;
let gateA;
let gateB;

async function createGateClient(server) {
  const client = await createUserClient(server, ATTENDANT);
  const {deviceId} = client;
  return {
    deviceId,
    postScan: fields =>
      client.post('/passes/use', {code: 'CODE1', deviceId, usedAt: NOW, ...fields}),
  };
}

beforeEach(async () => {
  backend = await startEntryBackend();
  gateA = await createGateClient(backend);
  gateB = await createGateClient(backend);
});

describe('an online scan', () => {
  it('admits an unused pass with only the required fields', async () => {
    expect(await gateA.postScan()).toMatchObject({status: 200, data: {result: 'admit'}});
  });

  it('answers 409 with the time and device of the first use', async () => {
    await gateA.postScan();

    expect(await gateB.postScan()).toMatchObject({
      status: 409,
      data: {result: 'alreadyUsed', usedAt: NOW, usedByDeviceId: gateA.deviceId},
    });
  });

  it('refuses a used pass when usedAt precedes the first use', async () => {
    await gateA.postScan();

    const {status} = await gateB.postScan({usedAt: EARLIER});

    expect(status).toBe(409);
    expect(await backend.getPass('CODE1')).toMatchObject({usedByDeviceId: gateA.deviceId});
  });

  it('logs no conflict for a refusal', async () => {
    await gateA.postScan();
    await gateB.postScan();

    expect(await backend.listConflicts()).toEqual([]);
  });

  it('judges the end of the event by the server clock', async () => {
    backend.clock.advanceTime(10 * HOUR_MS);

    expect((await gateA.postScan()).data).toMatchObject({reason: 'eventEnded'});
  });

  it('answers and counts a repeated id once', async () => {
    const id = randomUUID();
    await gateA.postScan({id});

    const {data} = await gateA.postScan({id});

    expect(data.result).toBe('admit');
    expect((await backend.getSummary()).gates).toMatchObject([{admitCount: 1}]);
  });

  it('rejects the id of a scan of another code', async () => {
    const id = randomUUID();
    await gateA.postScan({id});

    expect((await gateA.postScan({id, code: 'WC-48213'})).status).toBe(422);
  });

  it('applies to the earliest open event when eventId is absent', async () => {
    await backend.addPass('CODE1', {eventId: SPRING_FAIR_ID});

    await gateA.postScan();

    expect((await backend.getSummary()).usedCount).toBe(1);
  });

  it('skips an ended event when eventId is absent', async () => {
    await backend.addPass('CODE1', {eventId: SPRING_FAIR_ID});
    backend.clock.advanceTime(10 * HOUR_MS);

    const {data} = await gateA.postScan();

    expect(data.result).toBe('admit');
    expect((await backend.getSummary()).usedCount).toBe(0);
  });

  it('admits exactly one of 50 concurrent scans through two server instances', async () => {
    const secondInstance = await startBackend(backend.config.DATABASE_URL, {clock: backend.clock});
    addCleanup(secondInstance.stopBackend);
    const gates = [gateA, await createGateClient(secondInstance)];

    const responses = await Promise.all(
      Array.from({length: 50}, (_, index) => gates[index % 2].postScan({id: randomUUID()})),
    );

    expect(responses.map(({data}) => data.result).sort()).toEqual([
      'admit',
      ...Array(49).fill('alreadyUsed'),
    ]);
  });

  it.each([
    ['an empty code', {code: ' '}],
    ['a NUL character', {code: 'A\0B'}],
    ['a code of 513 characters', {code: 'A'.repeat(513)}],
    ['a usedAt without an offset', {usedAt: '2027-01-08T13:30:00'}],
    ['an unknown localResult', {localResult: 'maybe'}],
  ])('answers 422 to %s', async (_name, fields) => {
    expect((await gateA.postScan(fields)).status).toBe(422);
  });
});

describe('an uploaded local result', () => {
  it.each(['first', 'last'])('lets the first usedAt win when it arrives %s', async order => {
    const uploads = [
      () => gateA.postScan({usedAt: EARLIER, localResult: 'admit'}),
      () => gateB.postScan({usedAt: NOW, localResult: 'admit'}),
    ];

    for (const uploadScan of order === 'first' ? uploads : uploads.reverse()) {
      await uploadScan();
    }

    expect(await backend.getPass('CODE1')).toMatchObject({
      usedAt: EARLIER,
      usedByDeviceId: gateA.deviceId,
    });
    expect(await backend.listConflicts()).toMatchObject([
      {
        code: 'CODE1',
        firstDeviceId: gateA.deviceId,
        firstUsedAt: EARLIER,
        deviceId: gateB.deviceId,
        usedAt: NOW,
      },
    ]);
  });

  it('logs one conflict however often the upload repeats', async () => {
    await gateA.postScan({usedAt: EARLIER});
    const upload = {id: randomUUID(), localResult: 'admit'};

    await gateB.postScan(upload);
    await gateB.postScan(upload);

    expect(await backend.listConflicts()).toHaveLength(1);
  });

  it('does not conflict with the online request of the same id', async () => {
    const id = randomUUID();
    await gateA.postScan({id});

    await gateA.postScan({id, localResult: 'admit'});

    expect(await backend.listConflicts()).toEqual([]);
  });

  it('is a conflict when the server had refused that id', async () => {
    await gateA.postScan({usedAt: EARLIER});
    const id = randomUUID();
    await gateB.postScan({id});

    await gateB.postScan({id, localResult: 'admit'});

    expect(await backend.listConflicts()).toMatchObject([{id, reason: 'alreadyUsed'}]);
  });

  it('is a conflict when the admitted pass had been revoked', async () => {
    await gateA.postScan({code: REVOKED_CODE, localResult: 'admit'});

    expect(await backend.listConflicts()).toMatchObject([{reason: 'revoked', firstUsedAt: null}]);
  });

  it('consumes a pass that was revoked after usedAt', async () => {
    await backend.addPass('REFUNDED', {revokedAt: NOW});

    await gateA.postScan({code: 'REFUNDED', usedAt: EARLIER, localResult: 'admit'});

    expect(await backend.getPass('REFUNDED')).toMatchObject({status: 'used'});
  });

  it('consumes a pass when the upload arrives after the event', async () => {
    backend.clock.advanceTime(10 * HOUR_MS);

    await gateA.postScan({localResult: 'admit'});

    expect(await backend.getPass('CODE1')).toMatchObject({status: 'used', usedAt: NOW});
  });

  it('only counts a refusal', async () => {
    await gateA.postScan({localResult: 'invalid'});

    expect(await backend.getSummary()).toMatchObject({
      usedCount: 0,
      gates: [{admitCount: 0, invalidCount: 1}],
    });
  });

  it('releases the pass when the gate refused a scan that the server had admitted', async () => {
    const id = randomUUID();
    await gateA.postScan({id});

    await gateA.postScan({id, localResult: 'invalid'});

    expect(await backend.getSummary()).toMatchObject({
      usedCount: 0,
      gates: [{admitCount: 0, invalidCount: 1}],
    });
  });

  it('keeps a delayed online request from consuming a pass that the gate refused', async () => {
    const id = randomUUID();
    await gateA.postScan({id, localResult: 'invalid'});

    await gateA.postScan({id});

    expect(await backend.getPass('CODE1')).toMatchObject({status: 'unused'});
  });

  it('is acknowledged after its event was deleted', async () => {
    await backend.supervisor.delete(`/reference/events/${WINTER_CONCERT_ID}`);

    const {status} = await gateA.postScan({eventId: WINTER_CONCERT_ID, localResult: 'admit'});

    expect(status).toBe(200);
  });
});

describe('an undone admission', () => {
  beforeEach(async () => {
    await gateA.postScan();
    await backend.supervisor.post(
      `/passes/${(await backend.getPass('CODE1')).id}/undo-admission`,
      {},
    );
  });

  it('leaves the counts', async () => {
    expect(await backend.getSummary()).toMatchObject({usedCount: 0, gates: [{admitCount: 0}]});
  });

  it('does not conflict with the next admission', async () => {
    const {data} = await gateB.postScan();

    expect(data.result).toBe('admit');
    expect(await backend.listConflicts()).toEqual([]);
  });
});

describe('a generated batch', () => {
  const url = `/events/${WINTER_CONCERT_ID}/passes`;

  it('has distinct codes of 12 random symbols after the prefix', async () => {
    const {data} = await backend.supervisor.post(url, {count: 1000, prefix: 'VIP-'});

    const codes = data.passes.map(({code}) => code);
    expect(new Set(codes).size).toBe(1000);
    expect(codes.filter(code => !/^VIP-[2-9A-HJ-NP-Z]{12}$/.test(code))).toEqual([]);
  });

  it('is stored once when its request is repeated', async () => {
    const batch = {id: randomUUID(), count: 3};
    const firstResponse = await backend.supervisor.post(url, batch);

    const {data} = await backend.supervisor.post(url, batch);

    expect(data.passes).toMatchObject(firstResponse.data.passes.map(({id, code}) => ({id, code})));
  });

  it('is refused above 1,000 passes', async () => {
    expect((await backend.supervisor.post(url, {count: 1001})).status).toBe(422);
  });

  it('is refused for an unknown event', async () => {
    const {status} = await backend.supervisor.post(`/events/${randomUUID()}/passes`, {count: 1});

    expect(status).toBe(404);
  });
});

it('keeps the use of a pass that is saved again', async () => {
  await gateA.postScan();
  const {id, code, eventId} = await backend.getPass('CODE1');

  const {data} = await backend.supervisor.put(`/reference/passes/${id}`, {code, eventId});

  expect(data.status).toBe('used');
});
