import {MAX_IMPORT_BYTES} from '@curbmark/domain/imports';
import {screen} from '@testing-library/react-native';
import {createApiKeyClient} from '../../dev/backend/clients';
import {postImport} from '../../dev/backend/postImport';
import {createDocumentPickerStandIn} from '../../dev/standIns/documentPicker';
import {createNetworkError} from '../../dev/standIns/network';
import {pickValue, renderAdmin} from '../support/renderAdmin';
import {pressButton} from '../support/screenActions';

const PERMIT_FILE = 'Plate,Zone,From,To\nABC123,Downtown,2027-01-01,2027-12-31';

async function openImport(tileName, content, fileName = 'list.csv') {
  const prepare = ({device}) => {
    device.documentPicker = createDocumentPickerStandIn(async () => new File([content], fileName));
  };
  const app = await renderAdmin(tileName, {prepare});
  await pressButton('Import');
  return app;
}

async function chooseFile(tileName, content, fileName) {
  const app = await openImport(tileName, content, fileName);
  await pressButton('Choose file');
  return app;
}

it('shows imported rows in the list', async () => {
  await chooseFile('Permits', PERMIT_FILE);
  await pressButton('Show preview');

  await pressButton('Import 1 row');
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: /ABC123/})).toBeOnTheScreen();
});

it('writes nothing up to the preview', async () => {
  const {listRecords} = await chooseFile('Permits', PERMIT_FILE);

  await pressButton('Show preview');

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
  expect(await listRecords('permits')).toEqual([]);
});

it('lets the supervisor choose between two fine columns', async () => {
  await chooseFile('Violations', 'Code,Description,Midtown,Elsewhere\n10,No stopping,115,95');
  await screen.findByText(/This could be "Midtown", "Elsewhere"/);

  await pickValue('Fine', 'Elsewhere');
  await screen.findByText('95');
  await pressButton('Show preview');

  expect(await screen.findByText('$95.00')).toBeOnTheScreen();
});

it('says why there is no preview while a column is missing', async () => {
  await chooseFile('Permits', PERMIT_FILE.replace('Zone', 'Parks in'));

  await pressButton('Show preview');

  expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
});

it('lets the supervisor choose the order of ambiguous dates', async () => {
  await chooseFile('Permits', 'Plate,Zone,From,To\nABC123,Downtown,01/01/2027,01/06/2027');

  await pickValue('Dates are written', 'dayFirst');
  await pressButton('Show preview');

  expect(await screen.findByText(/Through Jun 1, 2027/)).toBeOnTheScreen();
});

it('lets the supervisor keep a permit for a zone that the file does not name', async () => {
  const {backend} = await openImport('Permits', PERMIT_FILE.replace('Downtown', 'Riverside'));
  await postImport(await createApiKeyClient(backend, 'backOffice'), 'permits', PERMIT_FILE);
  await pressButton('Choose file');
  await screen.findByText(/ABC123 already has a permit for Downtown/);

  await pickValue('Permits for other zones', 'keep');
  await pressButton('Show preview');

  expect(await screen.findByLabelText('New: 1')).toBeOnTheScreen();
});

it('lists an error by row and column, and offers no import', async () => {
  await chooseFile('Permits', PERMIT_FILE.replace('Downtown', 'Uptown'));

  await pressButton('Show preview');

  expect(await screen.findByText('Row 2 · Zone')).toBeOnTheScreen();
  expect(screen.getByText(/No zone is named “Uptown”/)).toBeOnTheScreen();
  expect(screen.queryByText('Import 1 row')).toBeNull();
});

it('names the formats for a file of another kind', async () => {
  await chooseFile('Permits', PERMIT_FILE, 'list.pdf');

  expect(await screen.findByText(/Only .csv, .tsv, .txt and .xlsx files/)).toBeOnTheScreen();
});

it('refuses a file over the size limit', async () => {
  await chooseFile('Permits', 'x'.repeat(MAX_IMPORT_BYTES + 1));

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
});

it('reports an interrupted import, whose repeat makes no duplicates', async () => {
  const {device, listRecords} = await chooseFile('Permits', PERMIT_FILE);
  await pressButton('Show preview');
  device.network.setInterceptor(async (request, sendRequest) => {
    await sendRequest(request);
    throw createNetworkError(request);
  });
  await pressButton('Import 1 row');
  await screen.findByText(/The import was interrupted/);

  device.network.setInterceptor(null);
  await pressButton('Import 1 row');

  await screen.findByText('Import complete');
  expect(await listRecords('permits')).toHaveLength(1);
});
