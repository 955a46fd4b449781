import {createHeadlessStandIns} from '../../dev/backend/headlessDevice';
import {buildPermit, buildScofflawEntry} from '../support/builders';
import {createTestServices, startServices} from '../support/testServices';

let services;

async function searchPlates(text, overrides = {}) {
  const search = {text, lists: ['scofflawEntries', 'permits'], limit: 50, ...overrides};
  const matches = await services.plateSearchService.searchPlates(search);
  return matches.map(({plate}) => plate);
}

beforeEach(async () => {
  services = await createTestServices();
  const {database} = services.backend;
  const permits = ['1ABC12', 'ABC123', 'ABC1', 'XYZ789'].map(plate => buildPermit({plate}));
  await database.insertInto('permits').values(permits).execute();
  await database
    .insertInto('scofflawEntries')
    .values(buildScofflawEntry({plate: 'ABC199'}))
    .execute();
  await services.syncService.syncNow();
  services.device.network.networkType.setValue('offline');
});

it('lists the exact match, then prefixes, then inner matches from both lists', async () => {
  expect(await searchPlates('ABC1')).toEqual(['ABC1', 'ABC123', 'ABC199', '1ABC12']);
});

it('ignores case, spaces and hyphens', async () => {
  expect(await searchPlates(' z-78 ')).toEqual(['XYZ789']);
});

it('searches only the chosen list', async () => {
  expect(await searchPlates('ABC', {lists: ['scofflawEntries']})).toEqual(['ABC199']);
});

it('keeps the best matches under a limit', async () => {
  expect(await searchPlates('ABC1', {limit: 2})).toEqual(['ABC1', 'ABC123']);
});

it('reads SQL wildcards as text', async () => {
  expect(await searchPlates('A_C%')).toEqual([]);
});

it('reports an incomplete download instead of no matches', async () => {
  services = await startServices(await createHeadlessStandIns(services.backend));

  await expect(searchPlates('ABC')).rejects.toMatchObject({code: 'downloadIncomplete'});
});
