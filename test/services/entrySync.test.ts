import {MINUTE_MS} from '@curbmark/domain/time';
import {createHeadlessStandIns, signInDevice} from '../../dev/backend/headlessDevice';
import {VALID_PASSES, WINTER_CONCERT_ID} from '../../dev/seed/samplePasses';
import {ATTENDANT, OFFICER} from '../../dev/seed/testLogins';
import {createNetworkError} from '../../dev/standIns/network';
import {VERDICT_TIMEOUT_MS} from '../../src/services/entry/verdictRequester';
import {createGate, startEntryBackend} from '../support/entry';
import {startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

const ADMIT = {result: 'admit'};
/** In return-to-base mode, a phone downloads only when it is told to. */
const MANUAL_SYNC = {officer: OFFICER, syncMode: 'returnToBase'};
const CODE1_INPUT = {eventId: WINTER_CONCERT_ID, text: 'CODE1', source: 'camera'};

let backend;

beforeEach(async () => {
  backend = await startEntryBackend();
});

function refuseRequests({device}) {
  device.network.setInterceptor(request => Promise.reject(createNetworkError(request)));
}

/** Scans `code` while the server processes the request but its response never arrives. */
async function scanWithLostResponse(gate, code, beforeTimeout = async () => {}) {
  let scanning;
  await new Promise(resolve => {
    gate.device.network.setInterceptor(async (request, sendRequest) => {
      const response = await sendRequest(request);
      if (request.url !== '/passes/use') {
        return response;
      }
      gate.device.network.setInterceptor(null);
      resolve();
      return new Promise(() => {});
    });
    scanning = gate.scanCode(code);
  });
  await beforeTimeout();
  backend.clock.advanceTime(VERDICT_TIMEOUT_MS);
  return scanning;
}

function failScanInserts({device}) {
  const {executeSql} = device.sql;
  device.sql.executeSql = (statement, parameters) =>
    statement.startsWith('insert into "localScans"')
      ? Promise.reject(new Error('database or disk is full'))
      : executeSql(statement, parameters);
}

describe('online', () => {
  it('admits a pass that the phone has not downloaded', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    await backend.addPass('JUST-SOLD');

    expect(await gate.scanCode('JUST-SOLD')).toEqual(ADMIT);
  });

  it('remembers offline that it admitted a pass that it has not downloaded', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    await backend.addPass('JUST-SOLD');
    await gate.scanCode('JUST-SOLD');
    gate.goOffline();

    expect(await gate.scanCode('JUST-SOLD')).toMatchObject({result: 'alreadyUsed'});
  });

  it('refuses a pass that it knows as used without waiting for the server', async () => {
    const gate = await createGate(backend);
    await gate.scanCode('CODE1');
    gate.device.network.setInterceptor(() => new Promise(() => {}));

    expect(await gate.scanCode('CODE1')).toMatchObject({result: 'alreadyUsed'});
  });

  it("learns of another gate's admission through the socket", async () => {
    const [gateA, gateB] = [await createGate(backend), await createGate(backend)];
    await gateA.scanCode('CODE1');
    await waitUntil(async () => expect((await gateB.getCounts()).admitCount).toBe(1));
    gateB.goOffline();

    expect(await gateB.scanCode('CODE1')).toMatchObject({usedByDeviceId: gateA.deviceId});
  });

  it('admits a pass again after a supervisor undoes its admission', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    await gate.scanCode('CODE1');
    await backend.supervisor.post(
      `/passes/${(await backend.getPass('CODE1')).id}/undo-admission`,
      {},
    );
    await gate.syncService.syncNow();

    expect(await gate.scanCode('CODE1')).toEqual(ADMIT);
  });

  it("gives the server's verdict when the phone's storage is full", async () => {
    const gate = await createGate(backend);
    failScanInserts(gate);

    expect(await gate.scanCode('CODE1')).toEqual(ADMIT);
  });
});

describe('without an answer', () => {
  it('admits on default settings while the server is down', async () => {
    const gate = await createGate(backend);
    await backend.server.close();

    expect(await gate.scanCode('CODE1')).toEqual(ADMIT);
  });

  it('queues the same id after a timeout, so the scan does not conflict with itself', async () => {
    const gate = await createGate(backend);

    await scanWithLostResponse(gate, 'CODE1');
    await gate.reconnectAndSync();

    expect(await backend.listConflicts()).toEqual([]);
    expect(await gate.getCounts()).toMatchObject({admitCount: 1, alreadyUsedCount: 0});
  });

  it('admits when its own admission is downloaded before the timeout', async () => {
    const gate = await createGate(backend);

    const verdict = await scanWithLostResponse(gate, 'CODE1', gate.syncService.downloadChanges);

    expect(verdict).toEqual(ADMIT);
  });

  it('decides later scans without waiting after a timeout', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    await scanWithLostResponse(gate, 'CODE1');
    gate.device.network.setInterceptor(() => new Promise(() => {}));

    expect(await gate.scanCode('WC-48213')).toEqual(ADMIT);
  });

  it('asks the server again once it answers', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    await scanWithLostResponse(gate, 'CODE1');
    await backend.addPass('JUST-SOLD');

    await waitUntil(async () => expect(await gate.scanCode('JUST-SOLD')).toEqual(ADMIT));
  });

  it('leaves a pass unused when the phone refused it after a timeout', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    await backend.addPass('JUST-SOLD');
    await scanWithLostResponse(gate, 'JUST-SOLD');
    await gate.reconnectAndSync();

    expect(await gate.scanCode('JUST-SOLD')).toEqual(ADMIT);
  });
});

describe('before the first download', () => {
  async function signInWithoutDownload() {
    const device = await createHeadlessStandIns(backend);
    const services = await startServices(device);
    refuseRequests({device});
    await signInDevice(backend, services, ATTENDANT);
    return {...services, device};
  }

  it('gives no local verdict', async () => {
    const {entryService} = await signInWithoutDownload();

    await expect(entryService.scanPass(CODE1_INPUT)).rejects.toMatchObject({
      code: 'passListIncomplete',
    });
  });

  it('admits on the retry of a scan whose response was lost', async () => {
    const {device, entryService, syncService} = await signInWithoutDownload();
    device.network.setInterceptor(async (request, sendRequest) => {
      await sendRequest(request);
      throw createNetworkError(request);
    });
    await entryService.scanPass(CODE1_INPUT).catch(() => {});
    device.network.setInterceptor(null);
    await syncService.syncNow();

    expect((await entryService.scanPass(CODE1_INPUT)).verdict).toEqual(ADMIT);
  });
});

describe('offline', () => {
  it('admits every pass after a fresh download', async () => {
    const url = `/events/${WINTER_CONCERT_ID}/passes`;
    const {passes} = (await backend.supervisor.post(url, {count: 200})).data;
    const codes = [...VALID_PASSES.map(({value}) => value), ...passes.map(({code}) => code)];
    const gate = await createGate(backend);
    gate.goOffline();

    const verdicts = await Promise.all(codes.map(code => gate.scanCode(code)));

    expect(verdicts).toEqual(codes.map(() => ADMIT));
  });

  it('admits one of two simultaneous scans of a pass', async () => {
    const gate = await createGate(backend);
    gate.goOffline();

    const verdicts = await Promise.all([
      gate.scanCode('CODE1'),
      gate.scanCode('CODE1', 'keyboard'),
    ]);

    expect(verdicts).toMatchObject([ADMIT, {result: 'alreadyUsed'}]);
  });

  it('gives no verdict that it cannot store', async () => {
    const gate = await createGate(backend);
    gate.goOffline();
    failScanInserts(gate);

    await expect(gate.scanCode('CODE1')).rejects.toMatchObject({code: 'storageFull'});
  });

  it('logs a conflict when two gates admit one pass', async () => {
    const [gateA, gateB] = [await createGate(backend), await createGate(backend)];
    gateA.goOffline();
    await gateA.scanCode('CODE1');
    backend.clock.advanceTime(MINUTE_MS);
    await gateB.scanCode('CODE1');

    await gateA.reconnectAndSync();

    expect(await backend.listConflicts()).toMatchObject([
      {firstDeviceId: gateA.deviceId, deviceId: gateB.deviceId},
    ]);
  });

  it('treats a 409 as an acknowledgement', async () => {
    const [gateA, gateB] = [await createGate(backend), await createGate(backend)];
    gateB.goOffline();
    await gateA.scanCode('CODE1');
    backend.clock.advanceTime(MINUTE_MS);
    await gateB.scanCode('CODE1');

    await gateB.reconnectAndSync();

    expect(await gateB.syncService.listOutboxItems()).toEqual([]);
  });

  it('uploads the refusal of a barcode that no pass could hold', async () => {
    const gate = await createGate(backend);
    gate.goOffline();
    await gate.scanCode(`\0${'😀'.repeat(1000)}`);

    await gate.reconnectAndSync();

    expect((await backend.getSummary()).gates).toMatchObject([{invalidCount: 1}]);
  });

  it('uploads the other scans when the server rejects one', async () => {
    const gate = await createGate(backend);
    gate.goOffline();
    for (const {value} of VALID_PASSES) {
      await gate.scanCode(value);
    }
    await gate.database
      .updateTable('outbox')
      .set({payload: '{}'})
      .where('label', '=', 'CODE1')
      .execute();

    await gate.reconnectAndSync();

    expect(await gate.syncService.listOutboxItems()).toMatchObject([
      {label: 'CODE1', state: 'error'},
    ]);
    expect((await backend.getSummary()).usedCount).toBe(VALID_PASSES.length - 1);
  });

  it('keeps a queued admission when a download brings the pass as unused', async () => {
    const gate = await createGate(backend, MANUAL_SYNC);
    gate.goOffline();
    await gate.scanCode('CODE1');
    const {id, code, eventId} = await backend.getPass('CODE1');
    await backend.supervisor.put(`/reference/passes/${id}`, {code, eventId});
    gate.device.network.networkType.setValue('mobile');
    await gate.syncService.downloadChanges();

    expect(await gate.scanCode('CODE1')).toMatchObject({result: 'alreadyUsed'});
  });
});
