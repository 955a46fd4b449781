import {render, screen} from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {createSqlJsExecutor} from '../../dev/standIns/sqlExecutor';
import {App} from '../../src/App';
import {renderAdmin} from '../support/renderAdmin';
import {launchApp, renderApp} from '../support/renderApp';
import {checkPlate, fillField, pressButton} from '../support/screenActions';
import {startTestBackend} from '../support/testBackend';

it('explains a damaged database', async () => {
  const damagedFile = new Uint8Array(8192).fill(7);
  const database = new (await initSqlJs()).Database(damagedFile);
  const device = await createHeadlessStandIns(await startTestBackend());

  launchApp({...device, sql: createSqlJsExecutor(database)});

  expect(await screen.findByText(/The data on this device is damaged/)).toBeOnTheScreen();
});

it('starts on Try again once a full device has space', async () => {
  const device = await createHeadlessStandIns(await startTestBackend());
  await device.sql.executeSql('pragma max_page_count = 2', []);
  launchApp(device);
  await screen.findByText(/This device is full/);

  await device.sql.executeSql('pragma max_page_count = 100000', []);
  await pressButton('Try again');

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});

function FailingInput() {
  throw new Error('Render failure');
}

function restartWithFailingSheets(device) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  screen.unmount();
  render(<App capabilities={{...device, SheetTextInput: FailingInput}} />);
}

it('does not reopen the form that had a render error', async () => {
  const {device} = await renderAdmin('Operator settings');
  await fillField('Notice', 'Pay at the harbor office.');
  restartWithFailingSheets(device);
  await pressButton(/Time zone/);
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByRole('button', {name: /Open Admin/})).toBeOnTheScreen();
});

it('recovers from a render error with the shift intact', async () => {
  const {device} = await renderApp();
  restartWithFailingSheets(device);
  await checkPlate('3RTB516');
  await pressButton('Issue Ticket');
  await pressButton('Violation');
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Checks: 1')).toBeOnTheScreen();
});
