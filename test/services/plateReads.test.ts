import {buildPermit} from '../support/builders';
import {startTestBackend} from '../support/testBackend';
import {createTestServices, startServices} from '../support/testServices';

async function listOfferedPlates(rawText, permitVehicle) {
  const backend = await startTestBackend();
  await backend.database.insertInto('permits').values(buildPermit(permitVehicle)).execute();
  const {plateReadService} = await createTestServices({backend});
  const options = await plateReadService.listOptions([{rawText, confidence: 0.9}], 'CA');
  return options.map(({plate}) => plate);
}

it('offers a known plate that differs by two confusable characters, after the read', async () => {
  expect(await listOfferedPlates('D0N0R', {plate: 'DONOR', state: 'CA'})).toEqual([
    'D0N0R',
    'DONOR',
  ]);
});

it('does not offer a look-alike from another state', async () => {
  expect(await listOfferedPlates('A8C123', {plate: 'ABC123', state: 'NV'})).toEqual(['A8C123']);
});

it('lists a read that is itself a known plate once', async () => {
  expect(await listOfferedPlates('ABC123', {plate: 'ABC123', state: 'CA'})).toEqual(['ABC123']);
});

it('uploads a read that was confirmed offline before a restart', async () => {
  const {backend, device, plateReadService, stopServices} = await createTestServices();
  device.network.networkType.setValue('offline');
  await plateReadService.confirmRead(
    {rawText: 'A8C123', confidence: 0.6},
    {plate: 'ABC123', state: 'CA'},
  );
  stopServices();
  device.network.networkType.setValue('wifi');

  const {syncService} = await startServices(device);
  await syncService.syncNow();

  expect(await backend.database.selectFrom('plateReads').selectAll().execute()).toMatchObject([
    {rawText: 'A8C123', confidence: 0.6, confirmedPlate: 'ABC123', state: 'CA'},
  ]);
});
