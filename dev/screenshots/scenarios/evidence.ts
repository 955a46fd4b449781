import {checkPlate, fillTicketForm, openPatrol} from '../../browser/officerActions';
import {seedDatabase} from '../../seed/seedDatabase';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session);

  function grantPermissions(isGranted: boolean): Promise<void> {
    return app.page.evaluate(value => {
      window.previewDevice.permissions.setPermission('camera', value);
      window.previewDevice.permissions.setPermission('location', value);
    }, isGranted);
  }

  await grantPermissions(false);
  await checkPlate(app, 'XYZ789');
  await app.pressControl('Issue Ticket');
  await app.pressControl('Take photo');
  await app.waitForText('Open settings');
  await captureState(app, 'permissions-denied');

  await grantPermissions(true);
  await app.waitForText('The GPS position will be attached.');
  await fillTicketForm(app);
  await app.fillField('Make', 'Toyota');
  await app.fillField('Colour', 'Silver');
  for (const photoCount of [1, 2, 3]) {
    await app.pressControl('Take photo');
    await app.waitForText(`Photo ${photoCount} of ${photoCount}`);
  }
  await captureState(app, 'ticket-form');
  await app.pressControl('Remove photo 2');
  await captureState(app, 'remove-photo');

  await app.page.reload();
  await app.waitForText('Unfinished ticket');
  await captureState(app, 'draft-offer');
  await app.pressControl('Continue');
  await app.pressControl('Save');
  await app.waitForText('Issued');
  await captureState(app, 'ticket-detail');
  await app.pressControl('Photo 1 of 3');
  await app.waitForText('Next photo');
  await captureState(app, 'viewer');
  await app.page.mouse.dblclick(206, 430, {delay: 50});
  await captureState(app, 'viewer-zoomed');
};
