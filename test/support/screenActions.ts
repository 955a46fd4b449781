import {fireEvent, screen} from '@testing-library/react-native';

/** Presses the last match, because a sheet comes after the screen that it covers. */
export async function pressButton(name) {
  fireEvent.press(
    (await screen.findAllByRole('button', {name, disabled: false, busy: false})).at(-1),
  );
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
