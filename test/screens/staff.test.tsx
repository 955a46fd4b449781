import {screen, within} from '@testing-library/react-native';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton, selectOption, toggleSwitch} from '../support/screenActions';

let backend;
let device;

beforeEach(async () => {
  ({backend, device} = await renderApp({officer: SUPERVISOR, syncMode: null}));
  await pressButton('More');
  await pressButton('Staff');
});

function getParentView({parent}) {
  return parent.type === 'View' ? parent : getParentView(parent);
}

it('lists a person after they are added', async () => {
  await pressButton('Add person');
  await fillField('Name', 'Sam Idris');
  await fillField('Badge', 'G14');
  await fillField('E-mail', 'sam@example.org');
  await selectOption(/Gate attendant/);

  await pressButton('Save');

  expect(await screen.findByText('Gate attendant · Badge G14')).toBeOnTheScreen();
});

it('shows a duplicate e-mail under its field', async () => {
  await pressButton(/Helen Cho/);
  await fillField('E-mail', OFFICER.email);

  await pressButton('Save');

  const error = await screen.findByText('Someone else already has that e-mail address.');

  expect(within(getParentView(error)).getByLabelText('E-mail')).toBeOnTheScreen();
});

it('says why the last supervisor cannot be deactivated', async () => {
  await pressButton(/Helen Cho/);
  await toggleSwitch('Active');

  await pressButton('Save');

  expect(await screen.findByText('At least one supervisor must stay active.')).toBeOnTheScreen();
});

it('does not offer to add a person while offline', async () => {
  await screen.findByText('Helen Cho');

  device.network.networkType.setValue('offline');

  await screen.findByText('Admin needs a connection');
  expect(screen.queryByRole('button', {name: 'Add person'})).toBeNull();
});

it('signs out a lost device', async () => {
  const {deviceId} = await createUserClient(backend, OFFICER);
  await selectOption('Devices');

  await pressButton(`Sign out ${deviceId}`);
  await pressButton('Sign out device');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});
