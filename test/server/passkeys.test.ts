import {randomUUID} from 'node:crypto';
import {createHttpClient, createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {
  CHALLENGE_LIFETIME_MS,
  MAX_OPEN_CHALLENGES_PER_IP,
} from '../../server/src/passkeys/challenges';
import {createSoftwareAuthenticator} from '../support/softwareAuthenticator';
import {startTestBackend} from '../support/testBackend';

const FINGERPRINT = Array(32).fill('FB').join(':');
const APP_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

let backend;
let officer;
let supervisor;
let authenticator;

async function registerPasskey({createCredential}) {
  const {data: options} = await officer.post('/auth/passkey/register/options', {});
  return officer.post('/auth/passkey/register', {credential: createCredential(options)});
}

function requestAssertionOptions() {
  return createHttpClient(backend).post('/auth/passkey/assert/options', {});
}

async function createAssertion({getCredential} = authenticator) {
  return getCredential((await requestAssertionOptions()).data);
}

function signIn(credential) {
  const device = {installationId: randomUUID(), model: 'Pixel 8', hasBuiltInPrinter: false};
  return createHttpClient(backend).post('/auth/passkey/assert', {credential, device});
}

beforeEach(async () => {
  backend = await startTestBackend({environment: {ANDROID_CERT_FINGERPRINTS: FINGERPRINT}});
  officer = await createUserClient(backend, OFFICER);
  supervisor = await createUserClient(backend, SUPERVISOR);
  authenticator = createSoftwareAuthenticator(APP_ORIGIN);
  await registerPasskey(authenticator);
});

it("signs in from the Android app's origin", async () => {
  expect((await signIn(await createAssertion())).data.officer).toEqual(OFFICER);
});

it('refuses an app that is signed with another certificate', async () => {
  const response = await registerPasskey(createSoftwareAuthenticator('android:apk-key-hash:other'));

  expect(response.status).toBe(422);
});

it("publishes the app's fingerprint in assetlinks.json", async () => {
  const {data} = await createHttpClient(backend).get('/.well-known/assetlinks.json');

  expect(data).toMatchObject([
    {target: {package_name: 'com.curbmark', sha256_cert_fingerprints: [FINGERPRINT]}},
  ]);
});

it('refuses a replayed assertion', async () => {
  const assertion = await createAssertion();
  await signIn(assertion);

  expect((await signIn(assertion)).status).toBe(401);
});

it('refuses an expired challenge', async () => {
  const assertion = await createAssertion();

  backend.clock.advanceTime(CHALLENGE_LIFETIME_MS);

  expect((await signIn(assertion)).status).toBe(401);
});

it('refuses a signature by another key', async () => {
  const {response} = await createAssertion(createSoftwareAuthenticator(APP_ORIGIN));

  expect((await signIn({...(await createAssertion()), response})).status).toBe(401);
});

it('refuses a deactivated officer', async () => {
  await supervisor.put(`/officers/${OFFICER.id}`, {...OFFICER, active: false});

  expect((await signIn(await createAssertion())).status).toBe(401);
});

it('refuses a passkey from a device that a supervisor signed out', async () => {
  await supervisor.post(`/devices/${officer.deviceId}/sign-out`, {});

  expect((await signIn(await createAssertion())).status).toBe(401);
});

it("does not let a user remove another's passkey", async () => {
  const {passkeys} = (await officer.get('/auth/passkeys')).data;

  await supervisor.delete(`/auth/passkeys/${passkeys[0].id}`);

  expect((await officer.get('/auth/passkeys')).data).toEqual({passkeys});
});

it('limits the unanswered challenges of an IP address', async () => {
  for (let index = 0; index < MAX_OPEN_CHALLENGES_PER_IP; index++) {
    await requestAssertionOptions();
  }

  expect((await requestAssertionOptions()).status).toBe(429);
});
