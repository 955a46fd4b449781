import {createUserClient} from '../../backend/clients';
import {addVirtualAuthenticator} from '../../browser/virtualAuthenticator';
import {seedOperator} from '../../seed/seedDatabase';
import {ATTENDANT, OFFICER, SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

export const runScenario: Scenario = async (session, captureState) => {
  await seedOperator(session.backend);
  const officer = await createUserClient(session.backend, OFFICER);
  await officer.get('/reference');
  await (await createUserClient(session.backend, ATTENDANT)).post('/auth/sign-out', {});
  const app = await session.openDevice();
  await addVirtualAuthenticator(app);
  await app.signIn(SUPERVISOR);
  await app.pressControl('More');

  await app.pressControl('Passkeys');
  await app.waitForText('No passkeys yet');
  await captureState(app, 'passkeys-empty');
  await app.pressControl('Add a passkey');
  await app.pressControl('Remove');
  await captureState(app, 'passkeys-remove');
  await app.pressControl('Cancel');
  await app.pressControl('Back');

  await app.pressControl('Staff');
  await app.waitForText(OFFICER.name);
  await captureState(app, 'staff');
  await app.pressControl(OFFICER.name);
  await captureState(app, 'staff-form');
  await app.pressControl('Back');
  await app.pressControl('Devices');
  await app.waitForText('This device');
  await captureState(app, 'devices');
  await app.pressControl(`Sign out ${officer.deviceId}`);
  await captureState(app, 'devices-sign-out');
};
