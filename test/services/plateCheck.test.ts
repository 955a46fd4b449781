import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@curbmark/domain/time';
import {DOWNTOWN} from '../../dev/seed/town';
import {buildTicketDraft} from '../support/builders';
import {METER_FIELDS} from '../support/sessionBuilders';
import {
  createFeedServices,
  failRequests,
  setStaleAfterMin,
  suspendRequests,
} from '../support/sessions';

const VEHICLE = {plate: 'ABC123', state: 'CA', spaceNumber: null};
const QUERY = {...VEHICLE, zoneId: DOWNTOWN.id};

it('finds the same records in the downloaded lists as on the server', async () => {
  const sessions = [
    {startAt: '2027-01-08T19:00:00Z'},
    {startAt: '2027-01-08T19:01:00Z', cancelled: true},
    {startAt: '2027-01-08T19:02:00Z', state: 'NV'},
    {startAt: '2027-01-08T19:03:00Z', plate: 'ACB123'},
    {startAt: '2027-01-08T19:04:00Z', ...METER_FIELDS},
    {startAt: '2027-01-08T19:05:00Z', ...METER_FIELDS, zoneCode: '4190'},
    {startAt: '2027-01-08T19:06:00Z', spaceNumber: '12'},
    {startAt: '2027-01-07T19:00:00Z', endAt: '2027-01-07T20:00:00Z'},
  ].map(session => ({...session, externalId: session.startAt}));
  const {plateCheckService} = await createFeedServices({sessions});
  const query = {...QUERY, spaceNumber: '12'};

  const localRecords = await plateCheckService.getLocalRecords(query);

  expect([localRecords.sessions.length, localRecords.similarSessions.length]).toEqual([3, 3]);
  expect(await plateCheckService.fetchServerRecords(query)).toMatchObject(localRecords);
});

it('lists a ticket that has not been uploaded', async () => {
  const {plateCheckService, ticketService} = await createFeedServices({syncMode: 'returnToBase'});

  const {id} = await ticketService.issueTicket(buildTicketDraft());

  expect((await plateCheckService.getLocalRecords(QUERY)).tickets).toMatchObject([{id}]);
});

it('knows offline that a feed was stale at the last download', async () => {
  const {backend, device, feed, plateCheckService, syncService} = await createFeedServices();
  await setStaleAfterMin(backend, feed, 10);
  backend.clock.advanceTime(11 * MINUTE_MS);
  await syncService.downloadChanges();

  device.network.networkType.setValue('offline');

  expect((await plateCheckService.getLocalRecords(QUERY)).staleFeeds).toHaveLength(1);
});

it('gives the server 3 seconds to confirm a check', async () => {
  const {device, plateCheckService} = await createFeedServices({syncMode: 'returnToBase'});
  const interceptor = jest.fn((request, sendRequest) => sendRequest({...request, timeout: 0}));
  device.network.setInterceptor(interceptor);

  await plateCheckService.fetchServerRecords(QUERY);

  expect(interceptor).toHaveBeenCalledWith(
    expect.objectContaining({url: '/plate-status', timeout: 3000}),
    expect.anything(),
  );
});

it('asks the server while the first download is incomplete', async () => {
  const {plateCheckService, referenceService} = await createFeedServices({
    sessions: [{}],
    syncMode: 'returnToBase',
  });
  await referenceService.setRole('attendant');
  await referenceService.setRole('officer');

  expect((await plateCheckService.checkPlate(VEHICLE)).verdict).toBe('legal');
});

describe('the recheck at Save', () => {
  it('records a live verdict with its session', async () => {
    const {feed, plateCheckService} = await createFeedServices({syncMode: 'returnToBase'});
    await feed.postSessions({});

    expect((await plateCheckService.recheckPlate(VEHICLE)).evidence).toEqual({
      verdict: 'legal',
      checkedAt: '2027-01-08T21:30:00.000Z',
      cachedAt: null,
      sessionSource: 'payByCell',
      sessionEndAt: '2027-01-08T22:00:00.000Z',
    });
  });

  it('uses the downloaded lists when the server has not answered within 1 second', async () => {
    const {backend, device, plateCheckService} = await createFeedServices({sessions: [{}]});
    suspendRequests(device);

    const recheck = plateCheckService.recheckPlate(VEHICLE);
    backend.clock.advanceTime(SECOND_MS);

    expect((await recheck).evidence).toMatchObject({
      verdict: 'legal',
      cachedAt: expect.any(String),
    });
  });

  it("prefers the server's last answer to an older download when the request fails", async () => {
    const {backend, device, feed, plateCheckService} = await createFeedServices({
      syncMode: 'returnToBase',
    });
    backend.clock.advanceTime(HOUR_MS);
    await feed.postSessions({endAt: null});
    await plateCheckService.fetchServerRecords(QUERY);
    failRequests(device);

    const {evidence} = await plateCheckService.recheckPlate(VEHICLE);

    expect(evidence).toMatchObject({verdict: 'legal', cachedAt: '2027-01-08T22:30:00.000Z'});
  });

  it('counts a payment for the space offline', async () => {
    const {device, plateCheckService} = await createFeedServices({sessions: [METER_FIELDS]});
    device.network.networkType.setValue('offline');

    const {status} = await plateCheckService.recheckPlate({...VEHICLE, spaceNumber: '12'});

    expect(status.verdict).toBe('legal');
  });
});
