import {
  fillSettingsForm,
  fillViolationCodeForm,
  goBack,
  saveForm,
} from '../../browser/supervisorActions';
import {SUPERVISOR} from '../../seed/testLogins';
import {SETTINGS} from '../../seed/town';
import type {Scenario} from '../captureVariants';

const EMPTY_LISTS = [
  {tile: 'Zones', stateName: 'zones-empty', title: 'No zones yet'},
  {tile: 'Permits', stateName: 'permits-empty', title: 'No permits yet'},
  {tile: 'Scofflaws', stateName: 'scofflaws-empty', title: 'No scofflaws listed'},
  {tile: 'Events', stateName: 'events-empty', title: 'No events yet'},
];

export const runScenario: Scenario = async (session, captureState) => {
  await session.backend.database.insertInto('officers').values(SUPERVISOR).execute();
  const app = await session.openDevice();
  await app.signIn(SUPERVISOR);
  await app.waitForText('0 of 4 done');
  await captureState(app, 'checklist');

  await app.pressControl('Enter your settings');
  await app.pressControl('Time zone');
  await captureState(app, 'time-zones');
  await app.pressControl('Close');
  await fillSettingsForm(app);
  await captureState(app, 'settings');
  await app.fillField('Payment web address', SETTINGS.paymentUrlTemplate ?? '');
  await app.fillField('Notice', SETTINGS.noticeText);
  await app.findElement('Printed ticket').evaluate(element => element.scrollIntoView());
  await captureState(app, 'settings-preview');
  await app.fillField('Days to keep ended parking sessions', '0');
  await app.pressControl('Save');
  await captureState(app, 'settings-retention-error');
  await app.fillField('Days to keep ended parking sessions', '30');
  await saveForm(app);

  await app.pressControl('Add a violation code');
  await app.waitForText('No violation codes yet');
  await captureState(app, 'violation-codes-empty');
  await app.pressControl('Add code');
  await fillViolationCodeForm(app);
  await saveForm(app);
  await app.pressControl('Back');
  await app.waitForText('2 of 4 done');
  await app.findElement('Saved.').waitFor({state: 'hidden'});
  await captureState(app, 'checklist-progress');

  await app.pressControl('Open Admin');
  for (const {tile, stateName, title} of EMPTY_LISTS) {
    await app.pressControl(tile);
    await app.waitForText(title);
    await captureState(app, stateName);
    await goBack(app);
  }
  await app.pressControl('Review');
  await app.pressControl('All tickets');
  await app.waitForText('No tickets yet');
  await captureState(app, 'tickets-empty');
  await goBack(app);
  await app.pressControl('Summary');
  await app.waitForText(/Choose a longer period/);
  await captureState(app, 'summary-empty');
};
