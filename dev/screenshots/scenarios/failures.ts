import type {AppPage} from '../../browser/appPage';
import {checkPlate, issueTicket} from '../../browser/officerActions';
import {seedDatabase} from '../../seed/seedDatabase';
import {OFFICER} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

/** Restarts the app on a database that answers every statement with SQLite's `errorMessage`. */
function restartWithStorageError({page}: AppPage, errorMessage: string): Promise<void> {
  return page.evaluate(message => {
    window.previewDevice.sql.executeSql = () => Promise.reject(new Error(message));
    window.restartApp();
  }, errorMessage);
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await session.openDevice();
  const {page} = app;

  await page.route('**/api/reference*', () => {});
  await app.signIn(OFFICER);
  await app.waitForText('Downloading data');
  await captureState(app, 'first-download');
  await page.route('**/api/reference*', route => route.abort());
  await page.reload();
  await app.waitForText('Data could not be updated');
  await captureState(app, 'first-download-failed');
  await page.unrouteAll();
  await page.reload();
  await app.pressControl('Start');

  await page.route('**/api/plate-status*', route => route.abort());
  await checkPlate(app, 'ABC123');
  await app.waitForText(/^No answer/);
  await captureState(app, 'check-unconfirmed');

  await page.route('**/api/tickets', route =>
    route.fulfill({status: 403, json: {code: 'unknownAuthor'}}),
  );
  await issueTicket(app, '3RTB516');
  await app.waitForText('Sync error');
  await captureState(app, 'ticket-rejected');
  await app.pressControl('Next plate');
  await page.route('**/api/tickets', route => route.fulfill({status: 503}));
  await issueTicket(app, 'WMWM8888');
  await app.pressControl('Next plate');
  await app.pressControl('2 pending');
  await captureState(app, 'sync-errors');

  await page.route('**/api/tickets', route =>
    route.fulfill({status: 401, json: {code: 'unauthorized'}}),
  );
  await page.reload();
  await app.waitForText('Send code');
  await captureState(app, 'session-ended');
  await page.unrouteAll();
  await app.signIn(OFFICER);

  await checkPlate(app, '2PLK884');
  await page.evaluate(() => {
    window.previewDevice.SnapshotCamera = () => {
      throw new Error('Simulated render failure');
    };
  });
  await app.pressControl('Camera');
  await app.waitForText('Something went wrong');
  await captureState(app, 'render-error');

  await restartWithStorageError(app, 'database or disk is full');
  await app.waitForText(/This device is full/);
  await captureState(app, 'storage-full');
  await restartWithStorageError(app, 'database disk image is malformed');
  await app.waitForText(/is damaged/);
  await captureState(app, 'storage-damaged');
};
