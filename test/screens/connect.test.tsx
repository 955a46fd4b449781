import {screen} from '@testing-library/react-native';
import {createHttpClient} from '../../dev/backend/clients';
import {RIVERSIDE} from '../../dev/seed/town';
import {pickValue, renderAdmin} from '../support/renderAdmin';
import {fillField, pressButton} from '../support/screenActions';
import {createFeed} from '../support/sessions';
import {startTestBackend} from '../support/testBackend';

let backend;
let feed;

beforeEach(async () => {
  backend = await startTestBackend();
  feed = await createFeed(backend);
});

async function getHeartbeatStatus(key) {
  return (await createHttpClient(backend, key).post('/feeds/sessions', {sessions: []})).status;
}

async function findShownKey() {
  return (await screen.findByText(/^cmk_/)).props.children;
}

it('shows a new key with which a feed can post', async () => {
  await renderAdmin('Connect', {backend});

  await pressButton('Add API key');
  await fillField('Name', 'Harbor Mobile Pay');
  await pressButton('Save');

  expect(await getHeartbeatStatus(await findShownKey())).toBe(200);
});

it('replaces a key on rotation', async () => {
  await renderAdmin('Connect', {backend});

  await pressButton(/Development feed key/);
  await pressButton(/Rotate key/);
  await pressButton('Rotate now');

  expect(await getHeartbeatStatus(await findShownKey())).toBe(200);
  expect(await getHeartbeatStatus(feed.key)).toBe(401);
});

it('revokes a key', async () => {
  await renderAdmin('Connect', {backend});

  await pressButton(/Development feed key/);
  await pressButton(/Revoke key/);
  await pressButton('Revoke now');

  await screen.findByText('Revoked keys');
  expect(await getHeartbeatStatus(feed.key)).toBe(401);
});

it('maps an unmapped zone code, for stored sessions too', async () => {
  await feed.postSessions({zoneCode: '4190'});
  const {listRecords} = await renderAdmin('Connect', {backend});

  await pressButton(/4190/);
  await pickValue('Zone', RIVERSIDE.id);
  await pressButton('Map to zone');

  await screen.findByText('4190 now belongs to Riverside.');
  expect(await listRecords('sessions')).toMatchObject([{zoneId: RIVERSIDE.id}]);
});
