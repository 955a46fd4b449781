import type {AppPage} from '../../browser/appPage';
import {seedDatabase} from '../../seed/seedDatabase';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

function scrollToText(app: AppPage, text: string): Promise<void> {
  return app.findElement(text).evaluate(element => element.scrollIntoView({block: 'center'}));
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await session.openDevice();
  await app.signIn(SUPERVISOR);
  await app.pressControl('More');
  await app.pressControl('Review');
  await app.waitForText('Had session');
  await captureState(app, 'queue');

  await app.pressControl('Had session');
  await app.waitForText('Uphold');
  await captureState(app, 'ticket-paid-at-issue-time');
  await app.pressControl('Void');
  await app.pressControl('Driver had paid');
  await app.pressControl('Void ticket');
  await app.waitForText('This ticket is void');
  await captureState(app, 'ticket-voided');
  await app.pressControl('Back');

  await app.pressControl('Duplicate no.');
  await app.waitForText('Uphold');
  await captureState(app, 'ticket-duplicate-number');
  await app.pressControl('Uphold');
  await app.pressControl('Uphold ticket');
  await app.waitForText('Record payment');
  await app.pressControl('Back');

  await app.pressControl('Void request');
  await app.waitForText('Uphold');
  await captureState(app, 'ticket-void-requested');
  await app.pressControl('Uphold');
  await captureState(app, 'uphold');
  await app.pressControl('Uphold ticket');
  await app.waitForText('Record payment');
  await app.pressControl('Back');
  await app.waitForText('Nothing to review');
  await captureState(app, 'queue-empty');

  await app.pressControl('All tickets');
  await app.pressControl('Filters');
  await app.pressControl('Dates');
  await app.pressControl('Issued');
  await captureState(app, 'filters');
  await app.pressControl('Show tickets');
  await captureState(app, 'search');
  await app.pressControl(/ – /);
  await app.fillField('Plate or ticket number', '7VSC640');
  await app.pressControl(/^7VSC640/);
  await scrollToText(app, 'History');
  await captureState(app, 'ticket-payments');
  await app.pressControl('Reverse');
  await captureState(app, 'reverse-payment');
  await app.pressControl('Cancel');
  await app.pressControl('Record payment');
  await captureState(app, 'payment-form');
  await app.pressControl('Save');
  await app.waitForText('Payment of $25.00');
  await app.findElement('Date paid').waitFor({state: 'hidden'});
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl('Boots and tows');
  await app.waitForText(/^82K4D1/);
  await captureState(app, 'reports');
  await app.pressControl(/^6MZR781/);
  await captureState(app, 'report');
  await app.pressControl('Back');
  await app.pressControl('Back');

  await app.pressControl('Summary');
  await app.waitForText('By day');
  await captureState(app, 'summary');
  await app.pressControl('30 days');
  await scrollToText(app, 'By violation');
  await captureState(app, 'summary-breakdowns');
  await app.setNetworkType('offline');
  await captureState(app, 'offline');
};
