import {REFERENCE_CHANGED_EVENT} from '@curbmark/domain/referencePage';
import {io} from 'socket.io-client';
import {startBackend} from '../../dev/backend/startBackend';
import {POLL_INTERVAL_MS} from '../../src/services/sync/liveUpdates';
import {addCleanup} from '../support/cleanup';
import {createFeed, createFeedServices, startFeedBackend} from '../support/sessions';
import {startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

async function waitForSocket({syncService}) {
  await waitUntil(() => expect(syncService.status.getValue().isSocketConnected).toBe(true));
  await syncService.downloadChanges();
}

async function expectDownloadedSession({plateCheckService}) {
  const {sessions} = await plateCheckService.getLocalRecords({plate: 'ABC123', state: 'CA'});
  expect(sessions).toHaveLength(1);
}

it('downloads a payment that another server instance received', async () => {
  const services = await createFeedServices();
  const otherInstance = await startBackend(services.backend.config.DATABASE_URL);
  addCleanup(otherInstance.stopBackend);
  await waitForSocket(services);

  await (await createFeed(otherInstance)).postSessions({});

  await waitUntil(() => expectDownloadedSession(services));
});

it('downloads a payment that arrives just after a socket event', async () => {
  const services = await createFeedServices();
  await waitForSocket(services);
  await services.feed.postSessions({externalId: 'earlier', plate: 'XYZ789'});
  await services.syncService.downloadChanges();

  await services.feed.postSessions({});

  await waitUntil(() => expectDownloadedSession(services));
});

it('sends at most one socket event a second', async () => {
  const {backend, feed, officer} = await startFeedBackend();
  const socket = io(backend.apiUrl, {transports: ['websocket'], auth: {token: officer.token}});
  addCleanup(() => socket.disconnect());
  const startTime = Date.now();
  const onChange = jest.fn();
  socket.on(REFERENCE_CHANGED_EVENT, onChange);
  await waitUntil(() => expect(socket.connected).toBe(true));

  for (let index = 0; index < 30; index++) {
    await feed.postSessions({externalId: `session-${index}`});
  }

  await waitUntil(() => expect(onChange).toHaveBeenCalled());
  const elapsedSeconds = Math.ceil((Date.now() - startTime) / 1000);
  expect(onChange.mock.calls.length).toBeLessThanOrEqual(elapsedSeconds + 1);
});

it('polls when the network blocks WebSockets', async () => {
  const {backend, device, feed, stopServices} = await createFeedServices();
  stopServices();
  backend.server.server.removeAllListeners('upgrade');
  const services = await startServices(device);
  await services.syncService.syncNow();
  await feed.postSessions({});

  backend.clock.advanceTime(POLL_INTERVAL_MS);

  await waitUntil(() => expectDownloadedSession(services));
});

it('compresses the first download', async () => {
  const {feed, officer} = await startFeedBackend();
  await feed.postSessions({});

  const {headers} = await officer.get('/reference', {decompress: false});

  expect(headers['content-encoding']).toBe('gzip');
});

it('leaves sessions that ended over 12 hours ago out of the first download', async () => {
  const {feed, officer} = await startFeedBackend();
  const startAt = '2027-01-07T08:00:00Z';
  await feed.postSessions(
    {externalId: 'a', plate: 'RECENT', startAt, endAt: '2027-01-08T10:00:00Z'},
    {externalId: 'b', plate: 'OLD', startAt, endAt: '2027-01-08T09:00:00Z'},
    {externalId: 'c', plate: 'NOEND', startAt, endAt: null},
  );

  expect((await officer.get('/reference')).data.sessions).toMatchObject([{plate: 'RECENT'}]);
});
