import {screen} from '@testing-library/react-native';
import {buildScofflawEntry} from '../support/builders';
import {buildReportDraft} from '../support/evidence';
import {renderApp} from '../support/renderApp';
import {checkPlate, fillField, pressButton, selectOption} from '../support/screenActions';

/** Launches the app with XYZ789 eligible for a boot, and with `reports` already made. */
function renderWithScofflaw(reports = []) {
  return renderApp({
    syncMode: 'returnToBase',
    async prepare({backend, reportService, syncService}) {
      await backend.database.insertInto('scofflawEntries').values(buildScofflawEntry()).execute();
      await Promise.all(reports.map(reportService.submitReport));
      await syncService.syncNow();
    },
  });
}

async function fillReportForm(buttonName = 'Report Boot') {
  await checkPlate('XYZ789');
  await pressButton(buttonName);
  await fillField('Location', '118 Main St');
}

it('saves a confirmed boot without a question, and counts it', async () => {
  await renderWithScofflaw();
  await fillReportForm();

  await pressButton('Save');

  await screen.findByText('Booted');
  await pressButton('Back');
  await fillField('Plate', '');
  expect(await screen.findByLabelText('Boot/Tow: 1')).toBeOnTheScreen();
});

it('asks before a boot when the driver paid while the form was open', async () => {
  const {backend, database} = await renderWithScofflaw();
  await fillReportForm();
  await screen.findByText('Balance confirmed · boot eligible');
  await backend.database.deleteFrom('scofflawEntries').execute();

  await pressButton('Save');

  expect(await screen.findByText('Report this boot anyway?')).toBeOnTheScreen();
  expect(await database.selectFrom('localReports').select('id').execute()).toEqual([]);
});

it('queues a boot offline once the officer confirms it', async () => {
  const {device} = await renderWithScofflaw();
  device.network.networkType.setValue('offline');
  await fillReportForm();

  await pressButton('Save');
  await pressButton('Report boot anyway');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('requires a company for a tow', async () => {
  await renderWithScofflaw();
  await fillReportForm('Boot/Tow');
  await selectOption(/Tow/);

  await pressButton('Save');

  expect(await screen.findByText('Enter the company that tows the vehicle.')).toBeOnTheScreen();
});

it('fills in a recent tow company', async () => {
  await renderWithScofflaw([buildReportDraft({plate: 'ABC123', towCompany: 'Ace Recovery'})]);
  await fillReportForm('Boot/Tow');

  await pressButton('Ace Recovery');

  expect(screen.getByLabelText('Tow company')).toHaveDisplayValue('Ace Recovery');
});

it('does not offer Report Boot for a vehicle that has one', async () => {
  await renderWithScofflaw([buildReportDraft()]);

  await checkPlate('XYZ789');

  await screen.findByText(/^Booted /);
  expect(screen.queryByText('Report Boot')).toBeNull();
});

it("records a release from the plate's card", async () => {
  await renderWithScofflaw([buildReportDraft()]);
  await checkPlate('XYZ789');
  await pressButton(/Booted /);

  await pressButton('Record release');
  await pressButton('Boot is off');

  expect(await screen.findByText('Release recorded')).toBeOnTheScreen();
});

it('reopens an unfinished report', async () => {
  const values = buildReportDraft({notes: 'Boot 14'});
  await renderApp({prepare: ({draftService}) => draftService.saveDraft({kind: 'report', values})});

  await pressButton('Continue');

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Boot 14');
});
