import {HOUR_MS} from '@curbmark/domain/time';
import {waitForToast} from '../../browser/supervisorActions';
import {seedOperator} from '../../seed/seedDatabase';
import {seedSessions} from '../../seed/seedSessions';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedOperator(session.backend);
  const app = await session.openDevice();
  await app.signIn(SUPERVISOR);
  await app.pressControl('More');
  await app.pressControl('Connect');
  await app.waitForText('Nothing is connected yet');
  await captureState(app, 'empty');

  await seedSessions(session.backend);
  await app.pressControl('Add API key');
  await app.fillField('Name', 'Town finance system');
  await captureState(app, 'new-key');
  await app.pressControl('Management system');
  await app.pressControl('Save');
  await waitForToast(app, 'Saved.');
  await captureState(app, 'secret');
  await app.pressControl('Done');
  await app.waitForText('4190');
  await captureState(app, 'list');

  await app.pressControl('4190');
  await captureState(app, 'map-zone-code');
  await app.pressControl('Cancel');

  await app.pressControl('Town finance system');
  await captureState(app, 'edit-key');
  await app.pressControl('Rotate key');
  await captureState(app, 'rotate-key');
  await app.pressControl('Cancel');
  await app.advanceClocks(4 * HOUR_MS);
  await app.pressControl('Revoke key');
  await app.pressControl('Revoke now');
  await app.waitForText('Revoked keys');
  await captureState(app, 'list-stale-and-revoked');
};
