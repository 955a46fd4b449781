import {DAY_MS, MINUTE_MS} from '@curbmark/domain/time';
import {SUPERVISOR} from '../../dev/seed/testLogins';
import {checkBoot} from '../../src/services/reports/checkBoot';
import {buildScofflawEntry} from '../support/builders';
import {buildReportDraft} from '../support/evidence';
import {createTestServices} from '../support/testServices';

const VEHICLE = {plate: 'XYZ789', state: 'CA'};
const boot = buildReportDraft();
let author;

beforeEach(async () => {
  author = await createTestServices({syncMode: 'returnToBase'});
});

/** Uploads `boot`, and returns another officer's phone that has downloaded it. */
async function shareBoot() {
  await author.reportService.submitReport(boot);
  await author.syncService.syncNow();
  return createTestServices({
    backend: author.backend,
    officer: SUPERVISOR,
    syncMode: 'returnToBase',
  });
}

async function getReportCount({shiftService, shiftStore}) {
  return (await shiftService.getShiftCounters(shiftStore.requireOpenShift().id)).reportCount;
}

describe('submitReport', () => {
  it('lists a report as pending before it is uploaded', async () => {
    await author.reportService.submitReport(boot);

    expect(await author.reportService.listVehicleReports(VEHICLE)).toMatchObject([
      {id: boot.id, syncState: 'pending'},
    ]);
  });

  it('lists a report once after it has been downloaded again', async () => {
    await shareBoot();

    expect(await author.reportService.listVehicleReports(VEHICLE)).toMatchObject([
      {id: boot.id, syncState: 'synced'},
    ]);
  });

  it('does not list a report under the same plate from another state', async () => {
    await author.reportService.submitReport(boot);

    expect(await author.reportService.listVehicleReports({...VEHICLE, state: 'NV'})).toEqual([]);
  });

  it('counts a form that is saved twice once', async () => {
    await author.reportService.submitReport(boot);
    await author.reportService.submitReport(boot);

    expect(await getReportCount(author)).toBe(1);
  });

  it("uploads the report's photo", async () => {
    const photoIds = await author.photoService.takePhoto(boot.id);
    await author.reportService.submitReport({...boot, photoIds});

    await author.syncService.syncNow();

    const rows = await author.backend.database
      .selectFrom('reports')
      .innerJoin('photos', 'photos.id', 'reports.photoId')
      .select('reports.id')
      .execute();
    expect(rows).toEqual([{id: boot.id}]);
  });
});

describe('releaseBoot', () => {
  it("brings another officer's release back to the author", async () => {
    const colleague = await shareBoot();

    await colleague.reportService.releaseBoot(boot.id);
    await colleague.syncService.syncNow();
    await author.syncService.syncNow();

    expect(await author.reportService.getReport(boot.id)).toMatchObject({
      releasedById: SUPERVISOR.id,
    });
  });

  it('shows a queued release over the downloaded boot', async () => {
    const colleague = await shareBoot();

    await colleague.reportService.releaseBoot(boot.id);

    expect(await colleague.reportService.listVehicleReports(VEHICLE)).toMatchObject([
      {releasedById: SUPERVISOR.id, syncState: 'pending'},
    ]);
  });

  it('shows the release that reached the server first when two devices record one', async () => {
    const colleague = await shareBoot();
    await author.reportService.releaseBoot(boot.id);
    await colleague.reportService.releaseBoot(boot.id);

    await colleague.syncService.syncNow();
    await author.syncService.syncNow();

    expect(await author.reportService.getReport(boot.id)).toMatchObject({
      releasedById: SUPERVISOR.id,
    });
  });

  it('leaves the shift counters unchanged', async () => {
    const colleague = await shareBoot();

    await author.reportService.releaseBoot(boot.id);
    await colleague.reportService.releaseBoot(boot.id);

    expect([await getReportCount(author), await getReportCount(colleague)]).toEqual([1, 0]);
  });

  it("does not show the author's copy of a boot after the download has dropped it", async () => {
    await shareBoot();

    author.device.clock.advanceTime(31 * DAY_MS);
    await author.database.deleteFrom('reports').execute();

    expect(await author.reportService.listVehicleReports(VEHICLE)).toEqual([]);
  });
});

it('offers each tow company once, most recent first', async () => {
  for (const towCompany of ['bayview towing', 'Ace Recovery', '', 'Bayview Towing']) {
    await author.reportService.submitReport(buildReportDraft({towCompany}));
    author.device.clock.advanceTime(MINUTE_MS);
  }

  expect(await author.reportService.listRecentTowCompanies()).toEqual([
    'Bayview Towing',
    'Ace Recovery',
  ]);
});

describe('checkBoot', () => {
  beforeEach(async () => {
    await author.backend.database
      .insertInto('scofflawEntries')
      .values(buildScofflawEntry())
      .execute();
    await author.syncService.syncNow();
  });

  it('finds a payment that the phone has not downloaded', async () => {
    await author.backend.database.deleteFrom('scofflawEntries').execute();

    expect(await checkBoot(author, VEHICLE)).toMatchObject({
      eligibility: 'noBalance',
      isLive: true,
    });
  });

  it('uses the downloaded entry offline', async () => {
    author.device.network.networkType.setValue('offline');

    expect(await checkBoot(author, VEHICLE)).toMatchObject({
      eligibility: 'eligible',
      isLive: false,
    });
  });
});
