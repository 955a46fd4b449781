import type {AppPage} from '../../browser/appPage';
import {checkPlate, openPatrol} from '../../browser/officerActions';
import {seedDatabase} from '../../seed/seedDatabase';
import type {Scenario} from '../captureVariants';

/** The dev panel is outside the viewport at phone width, so a real click cannot reach it. */
function showSample({page}: AppPage, label: string): Promise<void> {
  return page
    .locator('section', {hasText: 'Plates and registrations'})
    .getByText(label, {exact: true})
    .dispatchEvent('click');
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session);
  await app.pressControl('Camera');
  await app.pressControl('Read now');
  await app.waitForText('No plate found');
  await captureState(app, 'no-plate');

  await showSample(app, 'Look-alike of a permit');
  await app.waitForText('Look-alike');
  await captureState(app, 'candidates');
  await app.pressControl('Close');
  await captureState(app, 'aiming');

  await showSample(app, 'Out of state, far');
  await app.page.waitForTimeout(1000);
  await app.pressControl('Read now');
  await app.waitForText('From NV');
  await captureState(app, 'other-state');
  await app.pressControl('Close');

  await showSample(app, 'Out of focus');
  await app.page.waitForTimeout(1000);
  await app.pressControl('Read now');
  await app.waitForText('The camera is not sure');
  await captureState(app, 'low-confidence');
  await app.pressControl('Close');
  await app.pressControl('Back');

  await checkPlate(app, '3RTB516');
  await app.page.evaluate(() => window.previewDevice.cameraScene.clearScene());
  await app.pressControl('Issue Ticket');
  await app.pressControl('Scan Registration');
  await captureState(app, 'registration-aiming');
  await showSample(app, 'Driver licence');
  await app.waitForText('That barcode is not a registration');
  await captureState(app, 'registration-rejected');
  await showSample(app, 'New York registration');
  await app.waitForText('The plates differ');
  await captureState(app, 'registration-mismatch');
  await app.pressControl('Use ABC1234 NY');
  await captureState(app, 'registration-filled');

  await app.page.evaluate(() => window.previewDevice.permissions.setPermission('camera', false));
  await app.pressControl('Back');
  await app.pressControl('Discard');
  await app.pressControl('Camera');
  await captureState(app, 'denied');
  await app.pressControl('Type plate');
  await captureState(app, 'manual-entry');
};
