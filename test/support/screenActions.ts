import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {Sheet} from '../../src/components/sheets/Sheet';

/** Presses the last match, because a sheet comes after the screen that it covers. */
export async function pressButton(name) {
  fireEvent.press(
    (await screen.findAllByRole('button', {name, disabled: false, busy: false})).at(-1),
  );
}

export function pressHardwareBack() {
  DeviceEventEmitter.emit('hardwareBackPress');
}

/** A closed sheet's content stays rendered, because its animation never ends in Jest. */
export async function waitForSheetsToClose() {
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Sheet)).toHaveLength(0));
}

export async function selectOption(name) {
  fireEvent.press((await screen.findAllByRole('radio', {name})).at(-1));
}

export async function toggleSwitch(name) {
  fireEvent.press(await screen.findByRole('switch', {name}));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', {name}));
}

export async function checkPlate(plate) {
  await openTab('Patrol');
  await fillField('Plate', plate);
  fireEvent(screen.getByLabelText('Plate'), 'submitEditing');
  await screen.findByRole('button', {name: 'Issue Ticket'});
}

export async function fillTicketForm() {
  await fillField('Location', '118 Main St');
  await pressButton('Violation');
  await selectOption(/P01/);
}

/** Ends on Ticket Detail. */
export async function issueTicket(plate) {
  await checkPlate(plate);
  await pressButton('Issue Ticket');
  await fillTicketForm();
  await pressButton('Save');
  // Printing queues the ticket again, so later steps must not race it.
  await screen.findByText(/^(Printed|Not printed)$/);
}
