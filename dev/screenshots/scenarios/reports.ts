import {checkPlate, openPatrol} from '../../browser/officerActions';
import {seedOperator} from '../../seed/seedDatabase';
import {seedVehicles} from '../../seed/seedVehicles';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedOperator(session.backend);
  await seedVehicles(session.backend);
  const app = await openPatrol(session);

  await checkPlate(app, '4WXE268');
  await app.pressControl('Boot/Tow');
  await app.fillField('Location', '40 Harbor Way');
  await app.pressControl('Save');
  await app.waitForText('Report boot anyway');
  await captureState(app, 'not-eligible');
  await app.pressControl('Cancel');
  await app.pressControl('Tow');
  await app.pressControl('Save');
  await captureState(app, 'tow-errors');
  await app.fillField('Tow company', 'Bayview Towing');
  await app.pressControl('Save');
  await app.waitForText('Towed');
  await app.pressControl('Back');

  await checkPlate(app, 'XYZ789');
  await app.waitForText('Report Boot');
  await captureState(app, 'boot-offered');
  await app.pressControl('Report Boot');
  await app.fillField('Location', '118 Main St');
  await app.fillField('Notes', 'Boot 14, front left wheel');
  await app.pressControl('Take photo');
  await app.waitForText('Photo 1 of 1');
  await captureState(app, 'boot-form');
  await app.setNetworkType('offline');
  await app.pressControl('Save');
  await app.waitForText('Report boot anyway');
  await captureState(app, 'boot-offline');
  await app.pressControl('Report boot anyway');
  await app.waitForText('Record release');
  await captureState(app, 'detail');
  await app.setNetworkType('wifi');

  const otherApp = await openPatrol(session, SUPERVISOR);
  await checkPlate(otherApp, 'XYZ789');
  await otherApp.waitForText(/^Booted /);
  await captureState(otherApp, 'plate-card');
  await otherApp.setNetworkType('offline');
  await otherApp.pressControl(/^Booted /);
  await otherApp.pressControl('Record release');
  await captureState(otherApp, 'release');
  await otherApp.pressControl('Boot is off');
  await otherApp.waitForText('Release recorded');
  await captureState(otherApp, 'detail-released');
  await otherApp.pressControl('Photo 1 of 1');
  await otherApp.waitForText('Try again');
  await captureState(otherApp, 'photo-offline');
};
