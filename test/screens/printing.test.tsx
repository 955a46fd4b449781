import {fireEvent, screen} from '@testing-library/react-native';
import {ATTENDANT} from '../../dev/seed/testLogins';
import {buildTicketDraft} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {issueTicket, openTab, pressButton, selectOption} from '../support/screenActions';
import {waitUntil} from '../support/waitUntil';

function renderWithHardware(changes, options = {}) {
  return renderApp({
    ...options,
    prepare: ({device}) => device.printerHardware.updateSettings(changes),
  });
}

function renderWithUnprintedTicket() {
  return renderApp({prepare: ({ticketService}) => ticketService.issueTicket(buildTicketDraft())});
}

async function requestEndShift() {
  await openTab('More');
  fireEvent(await screen.findByLabelText('End Shift'), 'accessibilityAction');
}

it('shows the built-in printer and its status on Shift Start', async () => {
  await renderWithHardware({fault: 'coverOpen'}, {syncMode: null});

  expect(await screen.findByText('Cover open')).toBeOnTheScreen();
  expect(screen.getByText('Built-in printer')).toBeOnTheScreen();
});

it('shows the printer status in the Home header', async () => {
  await renderWithHardware({fault: 'overheated'});

  expect(await screen.findByLabelText('Printer: Overheated')).toBeOnTheScreen();
});

it('shows no printer to an attendant', async () => {
  await renderApp({officer: ATTENDANT});

  await openTab('More');

  await screen.findByText('Sync Status');
  expect(screen.queryAllByRole('button', {name: /Printer/})).toHaveLength(0);
});

it('says why a ticket did not print', async () => {
  await renderWithHardware({fault: 'paperOut'});

  await issueTicket('ABC123');

  expect(screen.getByText(/The printer is out of paper/)).toBeOnTheScreen();
});

it('reports a failure that occurs after the officer has left the ticket', async () => {
  const {device} = await renderWithUnprintedTicket();
  let rejectWrite;
  device.sunmiPrinter.writeBytes = () => new Promise((_resolve, reject) => (rejectWrite = reject));
  await openTab('Tickets');
  await pressButton(/ABC123/);
  await pressButton('Reprint');
  await pressButton('Back');

  await waitUntil(() => rejectWrite(new Error('sendRAWData failed')));

  expect(await screen.findByText(/^Ticket \w+-1 did not print/)).toBeOnTheScreen();
});

it('marks an unprinted ticket in the list', async () => {
  await renderWithUnprintedTicket();

  await openTab('Tickets');

  expect(await screen.findByText('Not printed')).toBeOnTheScreen();
});

it('names unprinted tickets at End Shift', async () => {
  await renderWithUnprintedTicket();

  await requestEndShift();

  expect(await screen.findByText('1 ticket was not printed')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /ABC123/})).toBeOnTheScreen();
});

it('ends the shift despite an unprinted ticket when the officer confirms', async () => {
  await renderWithUnprintedTicket();
  await requestEndShift();

  await pressButton('End shift anyway');

  expect(await screen.findByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

describe('Printer Setup', () => {
  it('sends a test print in the language and the width that it suggests', async () => {
    const {device} = await renderWithHardware({deviceType: 'phone'});
    await pressButton('Printer: Not set up');
    await selectOption(/Zebra ZQ520/);

    await pressButton('Test print');

    await screen.findByText('Test page printed.');
    expect(device.printerHardware.printouts.getValue()).toMatchObject([
      {error: null, source: expect.stringContaining('^PW832')},
    ]);
  });

  it('prints the next ticket with the saved default', async () => {
    const {device} = await renderWithHardware({deviceType: 'phone'});
    await pressButton('Printer: Not set up');
    await selectOption(/Zebra ZQ520/);
    await selectOption('3 in');
    await selectOption('Black mark');
    await pressButton('Save default');
    await screen.findByLabelText('Printer: Ready');

    await issueTicket('ABC123');

    expect(device.printerHardware.printouts.getValue()).toMatchObject([
      {error: null, source: expect.stringContaining('^MNM^PW576')},
    ]);
  });

  it('links to the app settings when the Bluetooth permission is denied', async () => {
    const {device} = await renderApp();
    device.permissions.setPermission('bluetooth', false);
    await pressButton('Printer: Ready');

    await pressButton('Open settings');

    expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  it('lists paired printers once the user grants the permission at the prompt', async () => {
    const {permissions} = (await renderApp()).device;
    permissions.setPermission('bluetooth', false);
    permissions.requestPermission = async name => {
      permissions.setPermission(name, true);
      return true;
    };

    await pressButton('Printer: Ready');

    expect(await screen.findByText('Zebra ZQ520')).toBeOnTheScreen();
  });
});
