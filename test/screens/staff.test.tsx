import {screen} from '@testing-library/react-native';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SUPERVISOR} from '../../dev/seed/testLogins';
import {renderApp} from '../support/renderApp';
import {fillField, pressButton, selectOption, toggleSwitch} from '../support/screenActions';

let backend;

beforeEach(async () => {
  ({backend} = await renderApp({officer: SUPERVISOR, syncMode: null}));
  await pressButton('More');
  await pressButton('Staff');
});

it('lists a person after they are added', async () => {
  await pressButton('Add person');
  await fillField('Name', 'Sam Idris');
  await fillField('Badge', 'G14');
  await fillField('E-mail', 'sam@example.org');
  await selectOption(/Gate attendant/);

  await pressButton('Save');

  expect(await screen.findByText('Gate attendant · Badge G14')).toBeOnTheScreen();
});

it('says why the last supervisor cannot be deactivated', async () => {
  await pressButton(/Helen Cho/);
  await toggleSwitch('Active');

  await pressButton('Save');

  expect(await screen.findByText('At least one supervisor must stay active.')).toBeOnTheScreen();
});

it('signs out a lost device', async () => {
  const {deviceId} = await createUserClient(backend, OFFICER);
  await selectOption('Devices');

  await pressButton(`Sign out ${deviceId}`);
  await pressButton('Sign out device');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});
