import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  checkPlate,
  fillField,
  fillTicketForm,
  issueTicket,
  openTab,
  pressButton,
} from '../support/screenActions';

it('check 3: two tickets issued offline show 2 pending until Sync Now', async () => {
  // In live mode the reconnection alone would upload them.
  const {backend, device} = await renderApp({syncMode: 'returnToBase'});
  device.network.networkType.setValue('offline');
  await issueTicket('ABC123');
  await pressButton('Back');
  await issueTicket('XYZ789');
  await pressButton('Back');

  await pressButton('Sync Status: 2 pending');
  device.network.networkType.setValue('wifi');
  await pressButton('Sync Now');
  await pressButton('Back');

  expect(await screen.findByLabelText('Sync Status: Synced')).toBeOnTheScreen();
  expect(await backend.database.selectFrom('tickets').select('id').execute()).toHaveLength(2);
});

it('check 10: a ticket voided before sync is voided and leaves the counters', async () => {
  const {device} = await renderApp();
  device.network.networkType.setValue('offline');
  await issueTicket('ABC123');

  await pressButton('Void');
  await fillField('Reason', 'Driver showed a receipt');
  await pressButton('Void ticket');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  await pressButton('Back');
  await fillField('Plate', '');
  expect(await screen.findByLabelText('Tickets: 0')).toBeOnTheScreen();
  await openTab('Tickets');
  expect(await screen.findByText('0 issued · $0.00')).toBeOnTheScreen();
});

it('check 11: the plate "A" shows a validation error and stores nothing', async () => {
  const {database} = await renderApp({syncMode: 'returnToBase'});
  await checkPlate('ABC123');
  await pressButton('Issue Ticket');
  await screen.findByLabelText('Location');
  await fillField('Plate', 'A');
  await fillTicketForm();

  await pressButton('Save');

  expect(await screen.findByText('Enter 2 to 8 letters or digits.')).toBeOnTheScreen();
  expect(await database.selectFrom('localTickets').selectAll().execute()).toEqual([]);
  expect(await database.selectFrom('outbox').selectAll().execute()).toEqual([]);
  expect(await database.selectFrom('drafts').selectAll().execute()).toEqual([]);
});
