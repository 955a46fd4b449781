import times from 'lodash/times';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {ATTENDANT, OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN, RIVERSIDE, STATION_LOT} from '../../dev/seed/town';
import {createNetworkError} from '../../dev/standIns/network';
import {REFERENCE_PAGE_SIZE} from '../../server/src/reference/readReferencePage';
import {listReferenceRecords} from '../../src/database/referenceTables';
import {buildPermit} from '../support/builders';
import {createTestServices} from '../support/testServices';

let services;

beforeEach(async () => {
  // This mode downloads only when the test asks.
  services = await createTestServices({syncMode: 'returnToBase'});
});

function insertPermits(permits) {
  return services.backend.database.insertInto('permits').values(permits).execute();
}

/** Sends one request with an unusable cursor, and fails every later one. */
async function downloadFirstPageOfReset() {
  const {network} = services.device;
  network.setInterceptor((request, sendRequest) => {
    network.setInterceptor(nextRequest => Promise.reject(createNetworkError(nextRequest)));
    return sendRequest({...request, params: {since: 'unusable'}});
  });
  await services.syncService.downloadChanges();
  network.setInterceptor(null);
}

it('deletes a record when its tombstone arrives', async () => {
  await services.backend.database.deleteFrom('zones').where('id', '=', RIVERSIDE.id).execute();

  await services.syncService.downloadChanges();

  expect(await services.referenceService.listZones()).toEqual([DOWNTOWN, STATION_LOT]);
});

it('keeps the shift in its zone when the zone is deleted', async () => {
  await services.backend.database.deleteFrom('zones').execute();

  await services.syncService.downloadChanges();

  expect(services.shiftStore.requireOpenShift().currentZone).toEqual(DOWNTOWN);
});

describe('during a reset', () => {
  const oldPermit = buildPermit();

  beforeEach(async () => {
    await insertPermits([oldPermit]);
    await services.syncService.downloadChanges();
    await services.backend.database.deleteFrom('permits').execute();
    await insertPermits(times(REFERENCE_PAGE_SIZE, () => buildPermit()));
    await downloadFirstPageOfReset();
  });

  it('keeps the old rows while the download is incomplete', async () => {
    expect(await listReferenceRecords(services.database, 'permits')).toContainEqual(oldPermit);
  });

  it('deletes the old rows when the download completes', async () => {
    await services.syncService.downloadChanges();

    const permits = await listReferenceRecords(services.database, 'permits');
    expect(permits).toHaveLength(REFERENCE_PAGE_SIZE);
    expect(permits).not.toContainEqual(oldPermit);
  });
});

describe('when another role signs in', () => {
  async function signInWithoutDownload(officer) {
    services.device.network.networkType.setValue('offline');
    await signInDevice(services.backend, services, officer);
  }

  it('deletes plate data for an attendant before any download', async () => {
    await insertPermits([buildPermit()]);
    await services.syncService.downloadChanges();

    await signInWithoutDownload(ATTENDANT);

    expect(await listReferenceRecords(services.database, 'permits')).toEqual([]);
  });

  it("gives an officer no verdict on an attendant's download", async () => {
    await signInDevice(services.backend, services, ATTENDANT);

    await signInWithoutDownload(OFFICER);

    await expect(
      services.plateCheckService.checkPlate({plate: 'ABC123', state: 'CA'}),
    ).rejects.toMatchObject({code: 'downloadIncomplete'});
  });
});
