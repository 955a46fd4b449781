import {DAY_MS} from '@curbmark/domain/time';
import {DOWNTOWN} from '../../dev/seed/town';
import {createNetworkError} from '../../dev/standIns/network';
import {buildTicketDraft} from '../support/builders';
import {buildReportDraft, issueTicketWithPhoto} from '../support/evidence';
import {createTestServices, startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

let services;

beforeEach(async () => {
  services = await createTestServices({syncMode: 'returnToBase'});
});

async function pruneAfterDays(dayCount) {
  services.device.network.networkType.setValue('offline');
  services.device.clock.advanceTime(dayCount * DAY_MS);
  await services.retentionService.pruneStorage();
}

async function countRows(table) {
  return (await services.database.selectFrom(table).select('id').execute()).length;
}

async function countFiles() {
  return (await services.device.fileStore.listFileNames()).length;
}

async function submitReportWithPhoto() {
  const photoIds = await services.photoService.pickPhotos(1);
  await services.reportService.submitReport(buildReportDraft({photoIds}));
}

describe.each([
  ['localTickets', () => issueTicketWithPhoto(services)],
  ['localReports', submitReportWithPhoto],
])('a record in %s with a photo', (table, createRecord) => {
  beforeEach(async () => {
    await createRecord();
  });

  it('is deleted with its file after 31 days when synced', async () => {
    await services.syncService.syncNow();

    await pruneAfterDays(31);

    expect([await countRows(table), await countFiles()]).toEqual([0, 0]);
  });

  it('stays after 29 days', async () => {
    await services.syncService.syncNow();

    await pruneAfterDays(29);

    expect([await countRows(table), await countFiles()]).toEqual([1, 1]);
  });

  it.each([
    ['the photo', url => url === '/photos'],
    ['the record', url => url !== '/photos'],
  ])('stays while %s is unsent', async (description, shouldDrop) => {
    services.device.network.setInterceptor((request, sendRequest) =>
      shouldDrop(request.url) ? Promise.reject(createNetworkError(request)) : sendRequest(request),
    );
    await services.syncService.syncNow();

    await pruneAfterDays(400);

    expect([await countRows(table), await countFiles()]).toEqual([1, 1]);
  });
});

it('keeps a synced ticket whose void request is unsent', async () => {
  const {id} = await services.ticketService.issueTicket(buildTicketDraft());
  await services.syncService.syncNow();
  await services.ticketService.voidTicket(id, 'Wrong plate');

  await pruneAfterDays(31);

  expect(await countRows('localTickets')).toBe(1);
});

it('still shows an unreleased boot after its local copy is deleted', async () => {
  const boot = buildReportDraft();
  await services.reportService.submitReport(boot);
  await services.syncService.syncNow();

  await pruneAfterDays(31);

  expect(await services.reportService.listVehicleReports(boot)).toHaveLength(1);
});

it('deletes old plate checks', async () => {
  await services.plateCheckService.checkPlate({plate: 'ABC123', state: 'CA'});

  await pruneAfterDays(31);

  expect(await countRows('plateChecks')).toBe(0);
});

describe('two ended shifts', () => {
  async function endTwoShifts() {
    await services.shiftService.endShift();
    await services.shiftService.startShift(DOWNTOWN, 'returnToBase');
    await services.shiftService.endShift();
  }

  it('are reduced to the latest when synced', async () => {
    await endTwoShifts();
    await services.syncService.syncNow();

    await pruneAfterDays(31);

    expect(await services.database.selectFrom('shifts').select('id').execute()).toEqual([
      {id: services.shiftStore.latestShift.getValue().id},
    ]);
  });

  it('stay while unsent', async () => {
    services.device.network.networkType.setValue('offline');
    await endTwoShifts();

    await pruneAfterDays(31);

    expect(await countRows('shifts')).toBe(2);
  });
});

describe('a photo without a record', () => {
  it('stays while a draft refers to it', async () => {
    const photoIds = await services.photoService.pickPhotos(1);
    await services.draftService.saveDraft({kind: 'ticket', values: buildTicketDraft({photoIds})});

    await pruneAfterDays(31);

    expect(await countFiles()).toBe(1);
  });

  it('is deleted at start-up', async () => {
    await services.photoService.pickPhotos(1);

    services.stopServices();
    await startServices(services.device);

    await waitUntil(async () => expect(await countFiles()).toBe(0));
  });

  it('is deleted when the shift ends', async () => {
    await services.photoService.pickPhotos(1);

    await services.shiftService.endShift();

    await waitUntil(async () => expect(await countFiles()).toBe(0));
  });
});
