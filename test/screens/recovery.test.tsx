import {render, screen} from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {createSqlJsExecutor} from '../../dev/standIns/sqlExecutor';
import {App} from '../../src/App';
import {launchApp, renderApp} from '../support/renderApp';
import {checkPlate, pressButton} from '../support/screenActions';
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

it('recovers from a render error with the shift intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const {device} = await renderApp();
  screen.unmount();
  const FailingInput = () => {
    throw new Error('Render failure');
  };
  render(<App capabilities={{...device, SheetTextInput: FailingInput}} />);
  await checkPlate('3RTB516');
  await pressButton('Issue Ticket');
  await pressButton('Violation');
  await screen.findByText('Something went wrong');

  await pressButton('Try again');

  expect(await screen.findByLabelText('Checks: 1')).toBeOnTheScreen();
});
