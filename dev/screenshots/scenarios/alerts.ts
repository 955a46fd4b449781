import {checkPlate, openPatrol} from '../../browser/officerActions';
import {seedDatabase} from '../../seed/seedDatabase';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session);
  await app.pressControl('Alerts');
  await app.waitForText('No alerts this shift');
  await captureState(app, 'empty');

  for (const plate of ['4WXE268', '8CFA054', 'XYZ789']) {
    await checkPlate(app, plate);
  }
  await app.pressControl('Alerts');
  await app.pressControl(/^4WXE268/);
  await app.pressControl('Alerts');
  await captureState(app, 'list');

  await app.pressControl('Search permits and scofflaws');
  await captureState(app, 'search-start');
  await app.setNetworkType('offline');
  await app.fillField('Part of a plate', '8');
  await captureState(app, 'search-results-offline');
  await app.fillField('Part of a plate', 'QQQ');
  await captureState(app, 'search-no-matches');
  await app.pressControl('Back');

  await app.page.evaluate(() => {
    window.previewDevice.notifications.isExactAlarmAllowed.setValue(false);
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureState(app, 'exact-alarms-off');
  await app.page.evaluate(() => {
    window.previewDevice.permissions.setPermission('notifications', false);
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureState(app, 'notifications-off');
};
