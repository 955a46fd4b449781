import {createApiKeyClient, createUserClient} from '../../dev/backend/clients';
import {OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {createNetworkError} from '../../dev/standIns/network';
import {createManualClock} from './manualClock';
import {buildFeedSession} from './sessionBuilders';
import {startTestBackend} from './testBackend';
import {createTestServices} from './testServices';

/** A new feed. `postSessions` sends one batch, with each argument as overrides of a valid row. */
export async function createFeed(backend) {
  const client = await createApiKeyClient(backend, 'feed');
  return Object.assign(client, {
    async postSessions(...rows) {
      const sessions = rows.map(buildFeedSession);
      return (await client.post('/feeds/sessions', {sessions})).data;
    },
  });
}

/** A backend with a feed and an officer. `getPlateStatus` defaults to ABC123 CA in Downtown. */
export async function startFeedBackend(options) {
  const backend = await startTestBackend(options);
  const officer = await createUserClient(backend, OFFICER);
  return {
    backend,
    officer,
    feed: await createFeed(backend),
    async getPlateStatus(overrides) {
      const params = {plate: 'ABC123', state: 'CA', zoneId: DOWNTOWN.id, ...overrides};
      return (await officer.get('/plate-status', {params})).data;
    },
  };
}

export async function setStaleAfterMin(backend, feed, staleAfterMin) {
  await backend.database
    .updateTable('apiKeys')
    .set({staleAfterMin})
    .where('id', '=', feed.id)
    .execute();
}

/**
 * Like `createTestServices`, with a feed whose `sessions` the phone has downloaded. The clock stays
 * at 1:30 PM until a test advances it, and requests have no timeout, so a slow machine gets the
 * same results.
 */
export async function createFeedServices({sessions = [], ...options} = {}) {
  const backend = await startTestBackend({clock: createManualClock()});
  const feed = await createFeed(backend);
  await feed.postSessions(...sessions);
  const services = await createTestServices({...options, backend});
  services.device.network.setInterceptor((request, sendRequest) =>
    sendRequest({...request, timeout: 0}),
  );
  return {...services, feed};
}

export function failRequests({network}) {
  network.setInterceptor(request => Promise.reject(createNetworkError(request)));
}

/** Leaves every further request without an answer. */
export function suspendRequests({network}) {
  network.setInterceptor(() => new Promise(() => {}));
}
