import {openPatrol} from '../../browser/officerActions';
import {USED_CODE} from '../../seed/samplePasses';
import {seedDatabase} from '../../seed/seedDatabase';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session, SUPERVISOR);
  await app.pressControl('More');
  await app.pressControl('Events');
  await app.waitForText('Spring Fair');
  await captureState(app, 'list');
  await app.pressControl('Add event');
  await captureState(app, 'form');
  await app.pressControl('Back');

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
  await app.pressControl('Add passes');
  await captureState(app, 'add-passes');
  await app.pressControl('Generate passes');
  await captureState(app, 'batch');
  await app.pressControl('Back');

  await app.pressControl(USED_CODE);
  await app.waitForText('Undo admission');
  await captureState(app, 'pass-used');
  await app.pressControl('Undo admission');
  await captureState(app, 'undo');
  await app.pressControl('Make unused');
  await app.findElement('Undo admission').waitFor({state: 'hidden'});
  await captureState(app, 'pass');
  await app.pressControl('Edit');
  await captureState(app, 'pass-form');
};
