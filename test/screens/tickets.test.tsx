import {DAY_MS} from '@curbmark/domain/time';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {DOWNTOWN} from '../../dev/seed/town';
import {buildTicketDraft} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {
  checkPlate,
  fillField,
  fillTicketForm,
  issueTicket,
  openTab,
  pressButton,
  pressHardwareBack,
  selectOption,
  waitForSheetsToClose,
} from '../support/screenActions';

async function openTicketForm() {
  await checkPlate('3RTB516');
  await pressButton('Issue Ticket');
}

it('makes one ticket from a double tap on Save', async () => {
  const {database} = await renderApp();
  await openTicketForm();
  await fillTicketForm();
  const saveButton = screen.getByRole('button', {name: 'Save'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Issued');
  expect(await database.selectFrom('localTickets').select('id').execute()).toHaveLength(1);
});

it('issues a repeat ticket in two taps from the verdict', async () => {
  await renderApp({
    prepare: ({ticketService}) =>
      ticketService.issueTicket(buildTicketDraft({locationText: '9 Dock Rd'})),
  });
  await checkPlate('3RTB516');

  await pressButton('Issue Ticket');
  await pressButton('Save');

  await screen.findByText('Issued');
  expect(screen.getByText('9 Dock Rd')).toBeOnTheScreen();
});

it('asks before Back discards a typed ticket', async () => {
  await renderApp();
  await openTicketForm();
  await fillField('Notes', 'Blocking the ramp');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Blocking the ramp');
});

it('closes only the open sheet on the Back button', async () => {
  await renderApp();
  await openTicketForm();
  await pressButton('Violation');
  await screen.findByRole('heading', {name: 'Violation'});

  pressHardwareBack();

  await waitForSheetsToClose();
  expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
});

it('scrolls to a missing violation on Save', async () => {
  await renderApp();
  await openTicketForm();
  await fillField('Location', '118 Main St');
  ScrollView.prototype.scrollTo.mockClear();

  await pressButton('Save');

  await screen.findByText('Choose a violation.');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({y: 0});
});

it('returns to an empty plate field on Next plate', async () => {
  await renderApp();
  await issueTicket('3RTB516');

  await pressButton('Next plate');

  expect(await screen.findByLabelText('Tickets: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('');
});

it('does not offer Next plate for a ticket that failed to print', async () => {
  const {device} = await renderApp();
  device.printerHardware.updateSettings({fault: 'paperOut'});

  await issueTicket('3RTB516');

  expect(screen.queryByRole('button', {name: 'Next plate'})).toBeNull();
});

it('offers Request void once the ticket has synced', async () => {
  await renderApp();
  await issueTicket('3RTB516');

  await pressButton('Request void');
  await pressButton('Wrong plate');
  await pressButton('Send request');

  expect(await screen.findByText('Void requested')).toBeOnTheScreen();
});

describe('the ticket list', () => {
  async function issueTicketsOverTwoShifts({device, shiftService, ticketService}) {
    await ticketService.issueTicket(buildTicketDraft({plate: 'OLD111'}));
    await shiftService.endShift();
    device.clock.advanceTime(2 * DAY_MS);
    await shiftService.startShift(DOWNTOWN, 'live');
    await ticketService.issueTicket(buildTicketDraft({plate: 'AEI222'}));
    await ticketService.issueTicket(buildTicketDraft({plate: 'OUA333'}));
  }

  beforeEach(async () => {
    await renderApp({prepare: issueTicketsOverTwoShifts});
    await openTab('Tickets');
    await screen.findByText('AEI222 CA');
  });

  it('starts with the current shift', () => {
    expect(screen.queryByText('OLD111 CA')).toBeNull();
  });

  it('shows earlier tickets under Dates', async () => {
    await selectOption('Dates');

    expect(await screen.findByText('OLD111 CA')).toBeOnTheScreen();
  });

  it('filters by part of a plate as typed', async () => {
    await fillField('Plate or ticket number', 'oua 3');

    await waitFor(() => expect(screen.queryByText('AEI222 CA')).not.toBeOnTheScreen());
    expect(screen.getByText('OUA333 CA')).toBeOnTheScreen();
  });
});
