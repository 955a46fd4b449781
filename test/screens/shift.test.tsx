import {DAY_MS} from '@curbmark/domain/time';
import {fireEvent, screen} from '@testing-library/react-native';
import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {OFFICER} from '../../dev/seed/testLogins';
import {RIVERSIDE} from '../../dev/seed/town';
import {launchApp, renderApp, restartApp} from '../support/renderApp';
import {
  fillField,
  openTab,
  pressButton,
  pressHardwareBack,
  selectOption,
} from '../support/screenActions';
import {startTestBackend} from '../support/testBackend';
import {waitUntil} from '../support/waitUntil';

async function requestCode() {
  const backend = await startTestBackend();
  launchApp(await createHeadlessStandIns(backend));
  const mail = backend.mailCatcher.waitForMail(OFFICER.email);
  await fillField('E-mail', OFFICER.email);
  await pressButton('Send code');
  return (await mail).signInCode;
}

function restartOffline(device) {
  screen.unmount();
  device.network.networkType.setValue('offline');
  launchApp(device);
}

it('opens Shift Start after the mailed code is entered', async () => {
  await fillField('Sign-in code', await requestCode());

  expect(await screen.findByText('Dana Ortiz · Badge 214')).toBeOnTheScreen();
});

it('says when the code is wrong', async () => {
  const code = await requestCode();

  await fillField('Sign-in code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
});

it('returns from the code to the e-mail address on the Back button', async () => {
  await requestCode();
  await screen.findByLabelText('Sign-in code');

  pressHardwareBack();

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(OFFICER.email);
});

it('accepts the mailed code after Android has ended the app', async () => {
  const backend = await startTestBackend();
  const device = await createHeadlessStandIns(backend);
  launchApp(device);
  const mail = backend.mailCatcher.waitForMail(OFFICER.email);
  await fillField('E-mail', OFFICER.email);
  await pressButton('Send code');
  await screen.findByLabelText('Sign-in code');

  restartApp(device);
  await fillField('Sign-in code', (await mail).signInCode);

  expect(await screen.findByText('Dana Ortiz · Badge 214')).toBeOnTheScreen();
});

it('says why sign-in is needed when the server rejects the token', async () => {
  const {backend} = await renderApp({syncMode: 'returnToBase'});
  await pressButton(/^Sync Status/);
  await backend.database.deleteFrom('authSessions').execute();

  await pressButton('Sync Now');

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

it('opens in offline mode on a valid cached session', async () => {
  const {device} = await renderApp({syncMode: null});

  restartOffline(device);

  expect(await screen.findByText('Offline mode')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Start', disabled: false})).toBeOnTheScreen();
});

it('asks for sign-in when the cached session has expired', async () => {
  const {device} = await renderApp({syncMode: 'returnToBase'});
  device.clock.advanceTime(30 * DAY_MS);

  restartOffline(device);

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

it('starts no shift until the time zone is set', async () => {
  const backend = await startTestBackend();
  await backend.database.updateTable('settings').set({timeZone: null}).execute();

  await renderApp({backend, syncMode: null});

  expect(await screen.findByText('Not set up yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});

it('names no time of day in the greeting until the time zone is known', async () => {
  const backend = await startTestBackend();
  await backend.database.updateTable('settings').set({timeZone: null}).execute();

  await renderApp({backend, syncMode: null});

  expect(await screen.findByRole('heading', {name: 'Hello'})).toBeOnTheScreen();
});

it('starts the shift in the chosen zone', async () => {
  await renderApp({syncMode: null});

  fireEvent(await screen.findByLabelText('Zone'), 'valueChange', RIVERSIDE.id);
  await pressButton('Start');

  expect(await screen.findByRole('heading', {name: 'Riverside'})).toBeOnTheScreen();
});

it('restores an open shift and its changed zone after a restart', async () => {
  const {device} = await renderApp();
  await openTab('More');
  await pressButton(/Change zone/);
  await selectOption(/Riverside/);
  await screen.findByRole('button', {name: /Riverside/});

  restartOffline(device);

  expect(await screen.findByRole('heading', {name: 'Riverside'})).toBeOnTheScreen();
});

it('uploads the end of the shift', async () => {
  const {backend} = await renderApp();
  await openTab('More');

  fireEvent(await screen.findByLabelText('End Shift'), 'accessibilityAction');

  expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await backend.database.selectFrom('shifts').select('endedAt').execute()).toEqual([
      {endedAt: expect.any(String)},
    ]),
  );
});

it('deletes the token on sign-out', async () => {
  const {device} = await renderApp();
  await openTab('More');

  await pressButton(/Sign out/);
  await pressButton('Sign out now');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  expect(await device.keychain.getToken()).toBeNull();
});
