import {issueTicket, openPatrol} from '../../dev/browser/officerActions';
import {startBrowserSession} from '../../dev/browser/startBrowserSession';
import {seedOperator} from '../../dev/seed/seedDatabase';
import {OFFICER} from '../../dev/seed/testLogins';
import {addCleanup} from '../support/cleanup';
import {readQrCodes} from '../support/printouts';
import {waitUntil} from '../support/waitUntil';

// Vite bundles the app's dependencies on the first page load.
jest.setTimeout(360_000);

it('prints and stores a ticket that an officer issues after signing in by mail', async () => {
  const session = await startBrowserSession();
  addCleanup(session.stopSession);
  await seedOperator(session.backend);
  const app = await openPatrol(session);

  await issueTicket(app, 'ABC123');

  const row = await waitUntil(() =>
    session.backend.database
      .selectFrom('tickets')
      .selectAll()
      .where('printCount', '=', 1)
      .executeTakeFirstOrThrow(),
  );
  expect(row).toMatchObject({plate: 'ABC123', fineAmount: '35.00', officerId: OFFICER.id});
  const printouts = await app.page.evaluate('previewDevice.printerHardware.printouts.getValue()');
  const paperText = new RegExp(`${row.number}.*ABC123 CA.*118 Main St.*FINE \\$35\\.00`, 's');
  expect(printouts).toMatchObject([{error: null, text: expect.stringMatching(paperText)}]);
  expect(await readQrCodes(printouts[0])).toEqual([
    `https://parking.example.org/pay/${row.number}`,
  ]);
});
