import writeExcelFile from 'write-excel-file/node';
import {chooseFile, waitForToast} from '../../browser/supervisorActions';
import {seedDatabase} from '../../seed/seedDatabase';
import {SUPERVISOR} from '../../seed/testLogins';
import type {Scenario} from '../captureVariants';

const HEADER = ['License Plate', 'State', 'Parks in', 'Start Date', 'Expires', 'Permit Type'];

const FILE_WITH_ERRORS = `Plate,State,Zone,From,To
7KLM402,CA,Uptown,2027-01-01,2027-12-31
8TRW115,Calif,Downtown,2027-01-01,2027-02-30
?,NV,Riverside,2027-06-01,2027-05-31`;

const FILE_FOR_ONE_ZONE = `Plate,State,Zone,From,To
6RES000,CA,Riverside,2027-01-01,2027-06-01`;

function createPermitRows(rowCount: number): string[][] {
  return Array.from({length: rowCount}, (_value, index) => [
    `6RES${String(index).padStart(3, '0')}`,
    index % 3 === 2 ? 'Nevada' : 'California',
    index % 2 === 0 ? 'Downtown' : 'Downtown, Riverside',
    '01/01/2027',
    '06/01/2027',
    'Resident',
  ]);
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await session.openDevice();
  const chooseOption = (name: string, value: string): Promise<unknown> =>
    app.page.getByRole('combobox', {name, exact: true}).selectOption(value);
  await app.signIn(SUPERVISOR);
  await app.pressControl('Open Admin');
  await app.pressControl('Permits');
  await app.pressControl('Import');
  await captureState(app, 'file');

  await chooseFile(app, 'Choose file', {name: 'permits.csv', content: FILE_WITH_ERRORS});
  await app.pressControl('Show preview');
  await captureState(app, 'errors');

  const content = await writeExcelFile([
    {sheet: 'Residents', data: [['Resident permits, 2027'], [], HEADER, ...createPermitRows(5000)]},
    {sheet: 'Last year', data: [HEADER, ...createPermitRows(1)]},
  ]).toBuffer();
  await chooseFile(app, 'Change', {name: 'Permits 2027.xlsx', content});
  await app.waitForText('Sheet');
  await captureState(app, 'sheet');
  await chooseOption('Sheet', 'Residents');
  await app.waitForText('5,000 rows');
  await captureState(app, 'columns');
  await chooseOption('Zones', 'Parks in');
  await app.pressControl('Show preview');
  await waitForToast(app, 'Check the fields marked in red.');
  await captureState(app, 'date-order');
  await chooseOption('Dates are written', 'monthFirst');
  await app.pressControl('Show preview');
  await app.waitForText('Ready to import');
  await captureState(app, 'preview');

  await app.page.route('**/api/imports/*', route => route.abort(), {times: 1});
  await app.pressControl('Import 5,000 rows');
  await app.waitForText(/was interrupted/);
  await captureState(app, 'interrupted');
  await app.pressControl('Import 5,000 rows');
  await app.waitForText('Import complete');
  await captureState(app, 'done');

  await app.pressControl('Done');
  await app.pressControl('Import');
  await chooseFile(app, 'Choose file', {name: 'Riverside.csv', content: FILE_FOR_ONE_ZONE});
  await app.waitForText('Permits for other zones');
  await captureState(app, 'unlisted-zone');
};
