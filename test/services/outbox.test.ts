import {DAY_MS, MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {OFFICER, SECOND_OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {startFakeServer} from '../fakeServer/startFakeServer';
import {buildTicketDraft} from '../support/builders';
import {startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

let server;
let device;
let services;

async function signIn({email}) {
  await services.authService.requestCode(email);
  await services.authService.signInWithCode(email, server.signInCodes.get(email));
}

async function startShift(syncMode) {
  server = await startFakeServer();
  device = await createHeadlessStandIns(server);
  services = await startServices(device);
  await signIn(OFFICER);
  await services.syncService.downloadChanges();
  await services.shiftService.startShift(DOWNTOWN, syncMode);
  await services.syncService.syncNow();
}

function issueTicket(overrides) {
  return services.ticketService.issueTicket(buildTicketDraft(overrides));
}

function expectOutbox(expectedItems) {
  return waitUntil(async () =>
    expect(await services.syncService.listOutboxItems()).toMatchObject(expectedItems),
  );
}

function setNetworkType(networkType) {
  device.network.networkType.setValue(networkType);
}

describe('in live mode', () => {
  beforeEach(() => startShift('live'));

  async function queueRefusedTicket() {
    server.refuseRequests('/tickets', 422);
    await issueTicket();
    await expectOutbox([{state: 'error'}]);
    server.clearFaults();
  }

  it('uploads a ticket after its commit', async () => {
    const {id, number} = await issueTicket();

    await expectOutbox([]);
    expect(server.records.get(id).number).toBe(number);
  });

  it('gives each upload a timeout of 15 s', async () => {
    const interceptor = jest.fn((request, sendRequest) => sendRequest(request));
    device.network.setInterceptor(interceptor);

    await issueTicket();

    await waitUntil(() =>
      expect(interceptor).toHaveBeenCalledWith(
        expect.objectContaining({url: '/tickets', timeout: 15_000}),
        expect.anything(),
      ),
    );
  });

  it('sets error after retries at 5 s, 30 s and 2 min', async () => {
    server.dropRequests('/tickets');
    await issueTicket();

    for (const [index, delayMs] of [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS].entries()) {
      await expectOutbox([{state: 'pending', attemptCount: index + 1}]);
      server.clock.advanceTime(delayMs);
    }

    await expectOutbox([{state: 'error', attemptCount: 4, errorCode: 'unreachable'}]);
  });

  it.each([429, 500, 503])('retries after status %d', async status => {
    server.refuseRequests('/tickets', status);
    await issueTicket();
    await expectOutbox([{state: 'pending', attemptCount: 1}]);

    server.clearFaults();
    server.clock.advanceTime(5 * SECOND_MS);

    await expectOutbox([]);
  });

  it.each([403, 413, 422])('sets error on only the record refused with status %d', async status => {
    server.refuseRequests('/tickets', status, ticket => ticket.plate === 'BAD1');

    const {id} = await issueTicket({plate: 'BAD1'});
    await issueTicket({plate: 'GOOD1'});

    await expectOutbox([{recordId: id, state: 'error', errorMessage: `Refused with ${status}`}]);
  });

  it("does not take a captive portal's page for an acknowledgement", async () => {
    device.network.setInterceptor(async request => ({
      status: 200,
      headers: {'content-type': 'text/html'},
      data: '<p>Accept the terms</p>',
      config: request,
    }));

    await issueTicket();

    await expectOutbox([{state: 'pending', errorCode: 'unreachable'}]);
  });

  it('uses no attempts while offline', async () => {
    setNetworkType('offline');
    await issueTicket();

    server.clock.advanceTime(DAY_MS);

    await expectOutbox([{state: 'pending', attemptCount: 0}]);
  });

  it('retries a record in error on reconnect', async () => {
    await queueRefusedTicket();

    setNetworkType('offline');
    setNetworkType('mobile');

    await expectOutbox([]);
  });

  it('retries a record in error on app start', async () => {
    await queueRefusedTicket();

    services.stopServices();
    services = await startServices(device);

    await expectOutbox([]);
  });

  it('retries a record in error on Sync Now', async () => {
    await queueRefusedTicket();

    await services.syncService.syncNow();

    await expectOutbox([]);
  });

  it('signs out on status 401 and keeps the record', async () => {
    server.refuseRequests('/tickets', 401);

    await issueTicket();

    await waitUntil(() => expect(services.sessionStore.session.getValue()).toBeNull());
    await expectOutbox([{state: 'pending', attemptCount: 0}]);
  });

  it("uploads an earlier user's record under its author", async () => {
    setNetworkType('offline');
    const {id} = await issueTicket();
    await services.authService.signOut();

    setNetworkType('wifi');
    await signIn(SECOND_OFFICER);

    await expectOutbox([]);
    expect(server.records.get(id)).toMatchObject({
      officerId: OFFICER.id,
      uploadedById: SECOND_OFFICER.id,
    });
  });

  it('turns a void that raced its upload into a request', async () => {
    const releaseRequests = server.delayRequests('/tickets');
    const {id} = await issueTicket();
    await waitUntil(() => expect(server.countRequests('/tickets')).toBe(1));

    await services.ticketService.voidTicket(id, 'Wrong plate');
    releaseRequests();

    await expectOutbox([]);
    expect(await services.ticketService.getTicket(id)).toMatchObject({
      status: 'issued',
      isVoidRequested: true,
    });
  });
});

describe('in return-to-base mode', () => {
  beforeEach(() => startShift('returnToBase'));

  it('uploads nothing by itself, even on Wi-Fi', async () => {
    await issueTicket();

    services.syncService.resumeSync();
    await services.syncService.downloadChanges();

    expect(server.countRequests('/tickets')).toBe(0);
  });

  it('refuses Sync Now on mobile data', async () => {
    setNetworkType('mobile');

    await expect(services.syncService.syncNow()).rejects.toMatchObject({code: 'wifiRequired'});
  });

  it('uploads at End Shift on Wi-Fi', async () => {
    await issueTicket();

    await services.shiftService.endShift();

    await expectOutbox([]);
  });

  it('uploads a shift that ended on mobile data when Wi-Fi returns', async () => {
    setNetworkType('mobile');
    await issueTicket();
    await services.shiftService.endShift();
    await services.syncService.downloadChanges();
    expect(server.countRequests('/tickets')).toBe(0);

    setNetworkType('wifi');

    await expectOutbox([]);
  });
});
