import {MINUTE_MS} from '@curbmark/domain/time';
import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {buildChalkDraft, MARKED_POSITIONS, MOVED_POSITIONS} from '../support/chalk';
import {comparePositions, openChalkScreen, selectPositions} from '../support/chalkActions';
import {renderApp} from '../support/renderApp';
import {fillField, issueTicket, pressButton, selectOption} from '../support/screenActions';
import {waitUntil} from '../support/waitUntil';

let backend;

beforeEach(async () => {
  ({backend} = await renderApp({
    async prepare({chalkService, device, syncService}) {
      await chalkService.saveMark(buildChalkDraft());
      await syncService.syncNow();
      device.clock.advanceTime(70 * MINUTE_MS);
    },
  }));
});

it('hides the earlier positions until the officer has confirmed the current ones', async () => {
  await pressButton(/7KLM402/);
  await selectPositions(MOVED_POSITIONS);
  expect(screen.queryByText(/^Was /)).not.toBeOnTheScreen();

  await pressButton('Compare');

  expect(await screen.findByText('Was 9')).toBeOnTheScreen();
});

it('scrolls to the rear dial once the front position is entered', async () => {
  await pressButton(/7KLM402/);
  ScrollView.prototype.scrollToEnd.mockClear();

  await selectOption('Front, 3 o’clock');

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

it('locks the dials once the earlier positions show', async () => {
  await pressButton(/7KLM402/);
  await comparePositions(MOVED_POSITIONS);
  await screen.findByText('Was 9');

  await selectOption('Rear, 9 o’clock');

  expect(screen.getByRole('radio', {name: 'Rear, 10 o’clock'})).toBeChecked();
});

it('offers a new mark with the current positions after a move', async () => {
  await pressButton(/7KLM402/);
  await comparePositions(MOVED_POSITIONS);

  await pressButton('New mark');
  await pressButton('Save mark');

  const marksQuery = backend.database.selectFrom('chalkMarks').selectAll().orderBy('markedAt');
  await waitUntil(async () =>
    expect(await marksQuery.execute()).toMatchObject([
      {...MARKED_POSITIONS, clearedAt: expect.any(String)},
      {...MOVED_POSITIONS, clearedAt: null},
    ]),
  );
});

async function fillChalkTicket() {
  await pressButton(/7KLM402/);
  await comparePositions(MARKED_POSITIONS);
  await pressButton('Issue Ticket');
  await pressButton('Violation');
  await selectOption(/P04/);
}

it('shows both observations on the ticket', async () => {
  await fillChalkTicket();

  await pressButton('Save');

  await screen.findByText('Issued');
  expect(
    screen.getByText('1:30 PM · front 3 · rear 9 2:40 PM · front 3 · rear 9'),
  ).toBeOnTheScreen();
});

it('does not offer the violation of a meter ticket for a chalk ticket', async () => {
  await issueTicket('3RTB516');
  await pressButton('Next plate');
  await pressButton(/7KLM402/);
  await comparePositions(MARKED_POSITIONS);
  await pressButton('Issue Ticket');

  await pressButton('Save');

  expect(await screen.findByText('Choose a violation.')).toBeOnTheScreen();
});

it('detaches the evidence from a ticket whose plate is changed', async () => {
  await fillChalkTicket();
  await fillField('Plate', '8TRW115');

  await pressButton('Save');

  await waitUntil(async () =>
    expect(await backend.database.selectFrom('tickets').selectAll().execute()).toMatchObject([
      {plate: '8TRW115', chalkMarkId: null, chalkEvidence: null},
    ]),
  );
});

it('clears the timer of a vehicle that has gone', async () => {
  await pressButton('See all');
  await pressButton(/Chalked 1:30 PM/);

  await pressButton('Vehicle gone');
  await pressButton('Clear mark');

  expect(await screen.findByText('No timers in Downtown')).toBeOnTheScreen();
});

it('starts the next mark with the last location', async () => {
  await openChalkScreen('8TRW115');

  expect(await screen.findByLabelText('Location')).toHaveDisplayValue('118 Main St');
});
