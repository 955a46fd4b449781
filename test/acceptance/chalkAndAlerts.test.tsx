import {MINUTE_MS} from '@curbmark/domain/time';
import {screen} from '@testing-library/react-native';
import {buildScofflawEntry} from '../support/builders';
import {comparePositions, openChalkScreen, selectPositions} from '../support/chalkActions';
import {renderApp} from '../support/renderApp';
import {checkPlate, fillField, openTab, pressButton} from '../support/screenActions';
import {startTestBackend} from '../support/testBackend';

async function chalkAndRecheckAfter(elapsedMin) {
  const {device} = await renderApp();
  await openChalkScreen('7KLM402');
  await fillField('Location', '118 Main St');
  await selectPositions({frontPos: 3, rearPos: 9});
  await pressButton('Save mark');
  await screen.findByText('In 60 min');

  device.clock.advanceTime(elapsedMin * MINUTE_MS);
  await pressButton('Chalk');
  await screen.findByText('Compare');
  await comparePositions({frontPos: 3, rearPos: 9});
}

it('check 5: the same positions at 61 minutes offer Issue Ticket', async () => {
  await chalkAndRecheckAfter(61);

  expect(await screen.findByText('Not moved for 61 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Issue Ticket'})).toBeOnTheScreen();
});

it('check 5: the same positions at 40 minutes do not offer Issue Ticket', async () => {
  await chalkAndRecheckAfter(40);

  expect(await screen.findByText('Within the limit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Issue Ticket'})).not.toBeOnTheScreen();
});

it('check 7: the scofflaw plate XYZ789 raises an alert and offers Report Boot', async () => {
  const backend = await startTestBackend();
  await backend.database.insertInto('scofflawEntries').values(buildScofflawEntry()).execute();
  await renderApp({backend});

  await checkPlate('XYZ789');

  expect(await screen.findByRole('button', {name: 'Report Boot'})).toBeOnTheScreen();
  await openTab('Alerts, 1 unread');
  expect(await screen.findByRole('button', {name: /XYZ789/})).toHaveTextContent(/Scofflaw/);
});
