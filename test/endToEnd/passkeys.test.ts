import {startBrowserSession} from '../../dev/browser/startBrowserSession';
import {addVirtualAuthenticator} from '../../dev/browser/virtualAuthenticator';
import {seedOperator} from '../../dev/seed/seedDatabase';
import {OFFICER} from '../../dev/seed/testLogins';
import {addCleanup} from '../support/cleanup';

jest.setTimeout(300_000);

async function openDeviceWithPasskey() {
  const session = await startBrowserSession();
  addCleanup(session.stopSession);
  await seedOperator(session.backend);
  const app = await session.openDevice();
  await addVirtualAuthenticator(app);
  await app.signIn(OFFICER);
  await app.pressControl('More');
  await app.pressControl('Passkeys');
  await app.pressControl('Add a passkey');
  await app.waitForText('Added Jan 8');
  return app;
}

async function signInAgainWithPasskey(app) {
  await app.pressControl('Back');
  await app.pressControl('Sign out');
  await app.pressControl('Sign out now');
  await app.pressControl('Use a passkey');
}

it('signs in with a passkey that was added after a code sign-in', async () => {
  const app = await openDeviceWithPasskey();

  await signInAgainWithPasskey(app);

  expect(await app.findElement(/Badge 214/).textContent()).toContain(OFFICER.name);
});

it('refuses a removed passkey', async () => {
  const app = await openDeviceWithPasskey();
  await app.pressControl('Remove');
  await app.pressControl('Remove passkey');
  await app.waitForText('No passkeys yet');

  await signInAgainWithPasskey(app);

  expect(await app.page.getByRole('alert').textContent()).toContain('That passkey no longer works');
});
