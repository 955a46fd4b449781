import {DAY_MS} from '@curbmark/domain/time';
import {removePass, showPass} from '../../browser/gateActions';
import {SPRING_FAIR_CODE, UNKNOWN_CODE, USED_CODE} from '../../seed/samplePasses';
import {seedOperator} from '../../seed/seedDatabase';
import {seedEvents, seedGateActivity} from '../../seed/seedEvents';
import {ATTENDANT} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedOperator(session.backend);
  const app = await session.openDevice();
  const {page} = app;

  await page.route('**/api/reference*', () => {});
  await app.signIn(ATTENDANT);
  await app.waitForText('Downloading the pass list');
  await captureState(app, 'downloading');
  await page.unrouteAll();
  await page.reload();
  await app.waitForText('No events yet');
  await captureState(app, 'no-events');

  await seedEvents(session.backend);
  await seedGateActivity(session.backend);
  await app.waitForText('Already used: 1');
  await captureState(app, 'ready');

  await showPass(app, USED_CODE, 'aztec');
  await app.waitForText('Already Used');
  await captureState(app, 'already-used');
  await showPass(app, SPRING_FAIR_CODE, 'pdf-417');
  await app.waitForText(/for another event/);
  await captureState(app, 'invalid');
  await showPass(app, UNKNOWN_CODE, 'code-128');
  await app.waitForText(/not on the pass list/);
  await removePass(app);
  await app.pressControl('Scan next');

  // Admit would clear before its four variants are captured.
  await page.evaluate(() => {
    const {clock} = window.previewDevice;
    const {startTimer} = clock;
    clock.startTimer = (callback, delayMs) => startTimer(callback, 100 * delayMs);
  });
  await page.keyboard.type('CODE1\n');
  await app.waitForText('Admit');
  await captureState(app, 'admit');
  await app.pressControl('Scan next');
  await captureState(app, 'scanning');

  await app.pressControl('Winter Concert');
  await captureState(app, 'event-picker');
  await app.pressControl('Close');
  await app.pressControl('Type a code');
  await app.fillField('Pass code', USED_CODE);
  await captureState(app, 'typed-entry');
  await app.setNetworkType('offline');
  await app.pressControl('Check pass');
  await app.pressControl('Scan next');

  await page.evaluate(() => window.previewDevice.barcodeFeed.getActiveCamera()?.onError());
  await captureState(app, 'camera-failed');
  await page.evaluate(() => {
    window.previewDevice.permissions.setPermission('camera', false);
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureState(app, 'camera-denied');

  await app.advanceClocks(DAY_MS);
  await app.waitForText('Upcoming');
  await captureState(app, 'choose-event');
};
