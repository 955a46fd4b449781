import {seedDatabase} from '../../seed/seedDatabase';
import {OFFICER} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await session.openDevice();
  await app.fillField('E-mail', OFFICER.email);
  await captureState(app, 'sign-in');
  await app.pressControl('Send code');
  await app.fillField('Sign-in code', '407');
  await captureState(app, 'sign-in-code');
  await app.fillField('Sign-in code', '407000');
  await app.waitForText(/That code is wrong/);
  await app.setNetworkType('offline');
  await captureState(app, 'sign-in-errors');

  await app.setNetworkType('wifi');
  await app.pressControl('Change e-mail');
  await app.signIn(OFFICER);
  await app.waitForText(/Data updated/);
  await captureState(app, 'shift-start');
  await app.pressControl('Start');
  await app.waitForText('Check your first plate');
  await captureState(app, 'patrol-empty');

  await app.pressControl('More');
  await captureState(app, 'more');
  await app.pressControl('Change zone');
  await captureState(app, 'change-zone');
  await app.pressControl('Riverside');
  await app.pressControl('Settings');
  await captureState(app, 'settings');
  await app.pressControl('Back');

  await app.setNetworkType('offline');
  await app.slideToConfirm('End Shift');
  await app.waitForText('Offline mode');
  await captureState(app, 'shift-start-offline');
  await app.pressControl('More');
  await app.pressControl('Sign out');
  await captureState(app, 'sign-out');
};
