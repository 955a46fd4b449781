import {seedDatabase} from '../../seed/seedDatabase';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

const LISTS = [
  {tile: 'Violations', stateName: 'violation-code', rowText: 'Expired meter'},
  {tile: 'Zones', stateName: 'zone', rowText: 'Riverside'},
  {tile: 'Permits', stateName: 'permit', rowText: 'Valid'},
  {tile: 'Scofflaws', stateName: 'scofflaw', rowText: 'Boot eligible'},
];

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await session.openDevice();
  await app.signIn(SUPERVISOR);
  await app.pressControl('Open Admin');
  await captureState(app, 'grid');

  for (const {tile, stateName, rowText} of LISTS) {
    await app.pressControl(tile);
    await app.waitForText(rowText);
    await captureState(app, `${stateName}-list`);
    await app.pressControl(rowText);
    await captureState(app, `${stateName}-form`);
    await app.pressControl('Back');
    await app.findElement('Save').waitFor({state: 'hidden'});
    await app.pressControl('Back');
  }

  await app.pressControl('Permits');
  await app.pressControl('Valid');
  await app.pressControl('Delete');
  await captureState(app, 'delete');
  await app.pressControl('Cancel');
  await app.setNetworkType('offline');
  await captureState(app, 'form-offline');
  await app.pressControl('Back');
  await captureState(app, 'list-offline');

  await app.setNetworkType('wifi');
  await app.fillField('Search plate or type', 'NOSUCH');
  await app.waitForText('No matches');
  await captureState(app, 'no-matches');
  await app.pressControl('Add permit');
  await app.pressControl('Save');
  await captureState(app, 'form-errors');
  await app.findElement('Check the fields marked in red.').waitFor({state: 'hidden'});
  await app.fillField('Type', 'Resident');
  await app.pressControl('Back');
  await captureState(app, 'discard');
  await app.page.reload();
  await app.waitForText('New permit');
  await captureState(app, 'form-restored');
  await app.pressControl('Back');
  await app.pressControl('Discard');

  await app.page.route('**/api/reference/permits?*', route => route.abort());
  await app.fillField('Search plate or type', 'ABC');
  await app.waitForText('Try again');
  await captureState(app, 'list-error');
};
