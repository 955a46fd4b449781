import {screen} from '@testing-library/react-native';
import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {ATTENDANT} from '../../dev/seed/testLogins';
import {launchApp, renderApp} from '../support/renderApp';
import {fillField, issueTicket, pressButton} from '../support/screenActions';
import {startTestBackend} from '../support/testBackend';

it('says Syncing until the first download completes', async () => {
  const backend = await startTestBackend();
  const device = await createHeadlessStandIns(backend);
  device.network.setInterceptor((request, sendRequest) =>
    request.url === '/reference' ? new Promise(() => {}) : sendRequest(request),
  );
  launchApp(device);
  const mail = backend.mailCatcher.waitForMail(ATTENDANT.email);

  await fillField('E-mail', ATTENDANT.email);
  await pressButton('Send code');
  await fillField('Sign-in code', (await mail).signInCode);

  expect(await screen.findByLabelText('Sync Status: Syncing')).toBeOnTheScreen();
});

it('says what to do about a record that the server rejects', async () => {
  const {device} = await renderApp();
  device.network.setInterceptor((request, sendRequest) =>
    sendRequest(request.url === '/tickets' ? {...request, data: '{}'} : request),
  );
  await issueTicket('3RTB516');
  await pressButton('Next plate');

  await pressButton('Sync Status: 1 pending');

  expect(await screen.findByText('1 record could not be sent')).toBeOnTheScreen();
  expect(screen.getByText(/Tap Sync Now/)).toBeOnTheScreen();
});
