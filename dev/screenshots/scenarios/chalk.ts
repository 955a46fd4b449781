import type {AppPage} from '../../browser/appPage';
import {checkPlate, openPatrol} from '../../browser/officerActions';
import {seedDatabase} from '../../seed/seedDatabase';
import type {Scenario} from '../captureVariants';

async function selectPositions(app: AppPage, frontPos: number, rearPos: number): Promise<void> {
  await app.pressControl(`Front, ${frontPos} o’clock`);
  await app.pressControl(`Rear, ${rearPos} o’clock`);
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session);
  await app.waitForText('Due now');
  await captureState(app, 'patrol-timers');
  await app.pressControl('See all');
  await captureState(app, 'timers');

  await app.pressControl(/^8TRW115/);
  await app.waitForText('Compare');
  await captureState(app, 'recheck');
  await selectPositions(app, 12, 5);
  await app.pressControl('Compare');
  await captureState(app, 'recheck-early');
  await app.pressControl('Done');

  await app.pressControl(/^In \d+ min/);
  await app.pressControl('Vehicle gone');
  await captureState(app, 'vehicle-gone');
  await app.pressControl('Cancel');
  await selectPositions(app, 12, 7);
  await app.pressControl('Compare');
  await captureState(app, 'recheck-moved');
  await app.pressControl('Done');
  await app.pressControl('My marks');
  await captureState(app, 'timers-empty');
  await app.pressControl('Back');

  await checkPlate(app, '7KLM402');
  await captureState(app, 'result-card');
  await app.pressControl('Chalk');
  await selectPositions(app, 3, 9);
  await app.pressControl('Compare');
  await captureState(app, 'recheck-violation');
  await app.pressControl('Issue Ticket');
  await app.pressControl('Violation');
  await app.page.getByRole('radio', {name: 'P04'}).click();
  await captureState(app, 'ticket-form');
  await app.pressControl('Save');
  await app.waitForText('Issued');
  await captureState(app, 'ticket-detail');
  await app.pressControl('Back');

  await checkPlate(app, '3RTB516');
  await app.pressControl('Chalk');
  await app.waitForText('Save mark');
  await captureState(app, 'new-mark');
  await selectPositions(app, 2, 7);
  await app.pressControl('Save mark');
  await captureState(app, 'new-mark-error');
  await app.fillField('Location', '130 Main St');
  await app.pressControl('Save mark');
  await app.waitForText('In 60 min');
  await captureState(app, 'new-mark-saved');
};
