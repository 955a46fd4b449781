import {HOUR_MS} from '@curbmark/domain/time';
import {openPatrol} from '../../browser/officerActions';
import {goBack, waitForToast} from '../../browser/supervisorActions';
import {USED_CODE} from '../../seed/samplePasses';
import {seedDatabase} from '../../seed/seedDatabase';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

const LONG_EVENT_NAME = 'Alder Bay Volunteer Fire Department Pancake Breakfast and Boat Parade';

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session, SUPERVISOR);
  await app.pressControl('More');
  await app.pressControl('Events');
  await app.waitForText('Spring Fair');
  await captureState(app, 'list');

  await app.pressControl('Winter Concert');
  await app.waitForText('Device M3XD');
  await captureState(app, 'detail');
  await app.pressControl('Conflicts');
  await app.waitForText(/First used/);
  await captureState(app, 'conflicts');
  await app.pressControl('Back');

  await app.pressControl('Passes');
  await app.waitForText('CODE1');
  await captureState(app, 'passes');

  await app.pressControl(USED_CODE);
  await app.waitForText('Undo admission');
  await captureState(app, 'pass-used');
  await app.pressControl('Undo admission');
  await captureState(app, 'undo');
  await app.pressControl('Make unused');
  await app.findElement('Undo admission').waitFor({state: 'hidden'});
  await captureState(app, 'pass');
  await app.page.evaluate(() =>
    window.previewDevice.printerHardware.updateSettings({fault: 'paperOut'}),
  );
  await app.pressControl('Print');
  await app.waitForText('The pass was not printed');
  await captureState(app, 'pass-print-failed');
  await app.pressControl('Revoke');
  await app.waitForText('Restore pass');
  await captureState(app, 'pass-revoked');
  await app.pressControl('Edit pass');
  await captureState(app, 'pass-form');

  await goBack(app, 4);
  await app.pressControl('Add event');
  await app.fillField('Name', LONG_EVENT_NAME);
  await captureState(app, 'form');
  await app.pressControl('Save');
  await waitForToast(app, 'Saved.');
  await captureState(app, 'detail-new');
  await app.pressControl('Delete');
  await captureState(app, 'delete');
  await app.pressControl('Cancel');
  await app.pressControl('Conflicts');
  await app.waitForText('No conflicts');
  await captureState(app, 'conflicts-empty');
  await goBack(app);
  await app.pressControl('Passes');
  await app.waitForText('No passes yet');
  await captureState(app, 'passes-empty');
  await app.pressControl('Add passes');
  await captureState(app, 'add-passes');
  await app.pressControl('Generate passes');
  await app.fillField('Number of passes', '500');
  await app.fillField('Prefix', 'VIP-');
  await captureState(app, 'batch');
  await app.pressControl('Generate');
  await waitForToast(app, '500 passes generated.');
  await captureState(app, 'passes-generated');

  await goBack(app, 3);
  await app.advanceClocks(10 * HOUR_MS);
  await app.pressControl('Events');
  await app.waitForText(/^Ended /);
  await captureState(app, 'list-ended');
};
