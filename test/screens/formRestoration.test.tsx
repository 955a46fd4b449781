import {HOUR_MS} from '@curbmark/domain/time';
import {screen} from '@testing-library/react-native';
import {createUserClient} from '../../dev/backend/clients';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {createNetworkError} from '../../dev/standIns/network';
import {renderAdmin, saveForm} from '../support/renderAdmin';
import {restartApp} from '../support/renderApp';
import {fillField, pressButton} from '../support/screenActions';

async function renderNewZone() {
  const app = await renderAdmin('Zones');
  await pressButton('Add zone');
  await fillField('Name', 'Harbor');
  return app;
}

const findFirstScreen = () => screen.findByRole('button', {name: /Open Admin/});

describe('after a restart', () => {
  it('shows the typed values again', async () => {
    const {device} = await renderNewZone();
    await fillField('Feed codes', '4190\n4191');

    restartApp(device);

    expect(await screen.findByDisplayValue('Harbor')).toBeOnTheScreen();
    expect(screen.getByLabelText('Feed codes')).toHaveDisplayValue('4190\n4191');
  });

  it('returns to the list when the form is saved', async () => {
    const {device} = await renderNewZone();
    restartApp(device);
    await screen.findByDisplayValue('Harbor');

    await saveForm();

    expect(await screen.findByRole('button', {name: /Harbor/})).toBeOnTheScreen();
  });

  it('asks before Back discards the restored values', async () => {
    const {device} = await renderNewZone();
    restartApp(device);
    await screen.findByDisplayValue('Harbor');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('creates one record when an interrupted Save is repeated', async () => {
    const {device, listRecords} = await renderAdmin('Permits');
    await pressButton('Add permit');
    await fillField('Plate', 'ABC123');
    await fillField('Type', 'Resident');
    await pressButton('Riverside');
    device.network.setInterceptor(async (request, sendRequest) => {
      await sendRequest(request);
      throw createNetworkError(request);
    });
    await pressButton('Save');
    await screen.findAllByText(/The server cannot be reached/);
    device.network.setInterceptor(null);
    restartApp(device);
    await screen.findByDisplayValue('ABC123');

    await saveForm();

    expect(await listRecords('permits')).toHaveLength(1);
  });

  it('keeps a setting that another supervisor changed meanwhile', async () => {
    const {backend, device} = await renderAdmin('Operator settings');
    const client = await createUserClient(backend, SUPERVISOR);
    await fillField('Notice', 'Pay at the harbor office.');
    await client.patch('/settings', {paymentDueDays: 45});
    restartApp(device);
    await screen.findByDisplayValue('Pay at the harbor office.');

    await saveForm();

    expect((await client.get('/settings')).data).toMatchObject({
      paymentDueDays: 45,
      noticeText: 'Pay at the harbor office.',
    });
  });

  it('does not reopen a saved form', async () => {
    const {device} = await renderNewZone();
    await saveForm();

    restartApp(device);

    expect(await findFirstScreen()).toBeOnTheScreen();
  });

  it('does not reopen a discarded form', async () => {
    const {device} = await renderNewZone();
    await pressButton('Back');
    await pressButton('Discard');

    restartApp(device);

    expect(await findFirstScreen()).toBeOnTheScreen();
  });

  it('does not reopen a form that is 13 hours old', async () => {
    const {backend, device} = await renderNewZone();
    backend.clock.advanceTime(13 * HOUR_MS);

    restartApp(device);

    expect(await findFirstScreen()).toBeOnTheScreen();
  });
});
