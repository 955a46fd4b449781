import {HOUR_MS} from '@curbmark/domain/time';
import type {AppPage} from '../../browser/appPage';
import {checkPlate, fillTicketForm, issueTicket, openPatrol} from '../../browser/officerActions';
import {applyDriverAction} from '../../feeds/driverActions';
import {seedDatabase} from '../../seed/seedDatabase';
import type {Scenario} from '../captureVariants';

const LATE_PAYER = {plate: '2GHT645', state: 'CA', zoneCode: '4101'};

const SAMPLE_PLATES = {
  legal: 'ABC123',
  'longest-plate': 'WMWM8888',
  'similar-plate': '5DOG210',
  permit: '6HJP930',
  'permit-expired': '8CFA054',
  'other-zone': '4RVR118',
  'unmapped-zone': '3MKT550',
};

async function checkPlateLive(app: AppPage, plate: string): Promise<void> {
  await checkPlate(app, plate);
  await app.waitForText('Live');
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await openPatrol(session);
  for (const [stateName, plate] of Object.entries(SAMPLE_PLATES)) {
    await checkPlateLive(app, plate);
    await captureState(app, stateName);
  }

  await app.setNetworkType('offline');
  await checkPlate(app, 'XYZ789');
  await app.waitForText(/^Offline · cached/);
  await captureState(app, 'expired-offline');
  await app.setNetworkType('wifi');
  await issueTicket(app, 'XYZ789');
  await captureState(app, 'ticket-evidence');
  await app.pressControl('Back');
  await app.waitForText('Already ticketed today');
  await captureState(app, 'ticketed-today');
  await app.pressControl(/\d+ prior ticket/);
  await captureState(app, 'prior-tickets');
  await app.pressControl('Close');

  await checkPlateLive(app, '6KWP372');
  await app.pressControl('Add space');
  await app.fillField('Space number', '12');
  await captureState(app, 'space-entry');
  await app.pressControl('Check space');
  await app.waitForText('Legal');
  await captureState(app, 'space-paid');

  await checkPlateLive(app, LATE_PAYER.plate);
  await app.pressControl('Issue Ticket');
  await app.fillField('Location', '124 Main St');
  await applyDriverAction(session.backend, {...LATE_PAYER, action: 'pay'});
  await app.pressControl('Save');
  await app.waitForText('Issue anyway');
  await captureState(app, 'recheck-legal');
  await app.pressControl('Do not issue');
  await app.pressControl('Back');
  await app.pressControl('Discard');
  await applyDriverAction(session.backend, {...LATE_PAYER, action: 'stop'});
  await app.waitForText('Within the grace period');
  await captureState(app, 'grace-period');

  await app.findElement('State').selectOption('NV');
  await checkPlateLive(app, '771WCX');
  await app.pressControl('Issue Ticket');
  await fillTicketForm(app);
  await app.pressControl('Save');
  await app.waitForText('Issue anyway');
  await captureState(app, 'recheck-no-state');
  await app.pressControl('Issue anyway');
  await app.waitForText('Issued');
  await app.pressControl('Back');

  await app.advanceClocks(4 * HOUR_MS);
  await checkPlateLive(app, '3RTB516');
  await captureState(app, 'stale-feed');
};
