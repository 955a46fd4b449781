import {HOUR_MS, MINUTE_MS} from '@curbmark/domain/time';
import {createUserClient} from '../../dev/backend/clients';
import {OFFICER, SECOND_OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN, OVER_TIME_LIMIT, RIVERSIDE} from '../../dev/seed/town';
import {buildTicketDraft} from '../support/builders';
import {
  buildChalkDraft,
  buildChalkMark,
  CHALKED_VEHICLE,
  MARKED_POSITIONS,
  MOVED_POSITIONS,
} from '../support/chalk';
import {createTestServices} from '../support/testServices';

function listTimers({chalkService}) {
  return chalkService.listZoneTimers(DOWNTOWN.id);
}

describe('on one device', () => {
  let services;
  let chalkService;
  let mark;

  beforeEach(async () => {
    services = await createTestServices({syncMode: 'returnToBase'});
    chalkService = services.chalkService;
    mark = await chalkService.saveMark(buildChalkDraft());
  });

  it('does not restart the timer on an early recheck', async () => {
    services.device.clock.advanceTime(40 * MINUTE_MS);
    await chalkService.recheckVehicle(CHALKED_VEHICLE, MARKED_POSITIONS);
    services.device.clock.advanceTime(21 * MINUTE_MS);

    const {result} = await chalkService.recheckVehicle(CHALKED_VEHICLE, MARKED_POSITIONS);

    expect(result).toEqual({kind: 'violation', elapsedMin: 61});
  });

  it('lists timers by due time', async () => {
    services.device.clock.advanceTime(MINUTE_MS);
    await chalkService.saveMark(buildChalkDraft({plate: '1AAA111'}));

    const timers = await listTimers(services);

    expect(timers.map(({vehicle}) => vehicle.plate)).toEqual(['7KLM402', '1AAA111']);
  });

  it('expires a mark after the zone limit plus 12 hours', async () => {
    services.device.clock.advanceTime(13 * HOUR_MS - 2 * MINUTE_MS);
    expect(await listTimers(services)).toHaveLength(1);

    services.device.clock.advanceTime(3 * MINUTE_MS);
    expect(await listTimers(services)).toEqual([]);
  });

  it('does not apply a mark to the same plate from another state', async () => {
    expect(await chalkService.findTimer({...CHALKED_VEHICLE, state: 'NV'})).toBeNull();
  });

  it('does not recheck against a mark from another zone', async () => {
    await services.shiftService.changeZone(RIVERSIDE);

    expect(await chalkService.recheckVehicle(CHALKED_VEHICLE, MARKED_POSITIONS)).toBeNull();
  });

  it('clears a mark when the vehicle is marked elsewhere with other positions', async () => {
    await services.shiftService.changeZone(RIVERSIDE);

    await chalkService.saveMark(buildChalkDraft(MOVED_POSITIONS));

    expect(await listTimers(services)).toEqual([]);
  });

  it('uploads a mark that was cleared before its first sync', async () => {
    await chalkService.recheckVehicle(CHALKED_VEHICLE, MOVED_POSITIONS);

    await services.syncService.syncNow();

    expect(
      await services.backend.database.selectFrom('chalkMarks').selectAll().execute(),
    ).toMatchObject([{id: mark.id, clearedAt: expect.any(String)}]);
  });

  it('keeps a cleared mark in the shift counter', async () => {
    await chalkService.recheckVehicle(CHALKED_VEHICLE, MOVED_POSITIONS);

    const counters = await services.shiftService.getShiftCounters(
      services.shiftStore.requireOpenShift().id,
    );

    expect(counters.chalkCount).toBe(1);
  });

  it('gives the ticket both observations', async () => {
    services.device.clock.advanceTime(HOUR_MS);
    const recheck = await chalkService.recheckVehicle(CHALKED_VEHICLE, MARKED_POSITIONS);

    expect(await chalkService.getTicketValues(recheck)).toMatchObject({
      chalkMarkId: mark.id,
      chalkEvidence: {
        mark: {...MARKED_POSITIONS, observedAt: mark.markedAt},
        recheck: recheck.observation,
      },
    });
  });

  it('suggests the violation of the last chalk ticket, not of the last ticket', async () => {
    await services.ticketService.issueTicket(
      buildTicketDraft({chalkMarkId: buildChalkMark().id, violationCodeId: OVER_TIME_LIMIT.id}),
    );
    services.device.clock.advanceTime(HOUR_MS);
    await services.ticketService.issueTicket(buildTicketDraft());
    const recheck = await chalkService.recheckVehicle(CHALKED_VEHICLE, MARKED_POSITIONS);

    const {violationCodeId} = await chalkService.getTicketValues(recheck);

    expect(violationCodeId).toBe(OVER_TIME_LIMIT.id);
  });

  it('lists a timer again when its ticket is voided', async () => {
    const draft = buildTicketDraft({...CHALKED_VEHICLE, chalkMarkId: mark.id});
    await services.ticketService.issueTicket(draft);

    await services.ticketService.voidTicket(draft.id, 'Wrong violation');

    expect(await listTimers(services)).toMatchObject([{id: mark.id}]);
  });

  it('reads a mark without a state as one from the default state', async () => {
    const client = await createUserClient(services.backend, OFFICER);
    await client.post('/chalks', buildChalkMark({plate: 'NOSTATE', state: null}));
    await services.syncService.syncNow();

    expect(await chalkService.findTimer({plate: 'NOSTATE', state: 'CA'})).not.toBeNull();
  });
});

describe('on two devices', () => {
  let first;
  let second;
  let mark;

  async function syncDevices() {
    for (const {syncService} of [first, second, first]) {
      await syncService.syncNow();
    }
  }

  beforeEach(async () => {
    first = await createTestServices({syncMode: 'returnToBase'});
    second = await createTestServices({
      backend: first.backend,
      officer: SECOND_OFFICER,
      syncMode: 'returnToBase',
    });
    mark = await first.chalkService.saveMark(buildChalkDraft());
  });

  it('shares a mark with the other officer in the zone', async () => {
    await syncDevices();

    expect(await listTimers(second)).toMatchObject([{mark}]);
  });

  it('finds a mark that is newer than the last download through a plate lookup', async () => {
    await first.syncService.syncNow();

    await second.plateCheckService.fetchServerRecords({...CHALKED_VEHICLE, zoneId: DOWNTOWN.id});

    expect(await second.chalkService.findTimer(CHALKED_VEHICLE)).toMatchObject({mark});
  });

  it('clears the mark on its author’s device when the other officer sees a moved stem', async () => {
    await syncDevices();

    await second.chalkService.recheckVehicle(CHALKED_VEHICLE, MOVED_POSITIONS);
    await syncDevices();

    expect(await listTimers(first)).toEqual([]);
  });

  it('hides a downloaded mark while its clearing is still queued', async () => {
    await syncDevices();

    await second.chalkService.recheckVehicle(CHALKED_VEHICLE, MOVED_POSITIONS);
    await second.syncService.downloadChanges();

    expect(await listTimers(second)).toEqual([]);
  });

  it('runs one timer from the earlier mark when both officers marked the vehicle', async () => {
    first.device.clock.advanceTime(10 * MINUTE_MS);
    await second.chalkService.saveMark(buildChalkDraft());

    await syncDevices();

    expect(await listTimers(second)).toMatchObject([{mark}]);
  });

  it('clears both officers’ marks on one moved stem', async () => {
    await second.chalkService.saveMark(buildChalkDraft());
    await syncDevices();

    await first.chalkService.recheckVehicle(CHALKED_VEHICLE, MOVED_POSITIONS);
    await syncDevices();

    expect(await listTimers(second)).toEqual([]);
  });

  it('removes a timer once the other officer has ticketed the vehicle for it', async () => {
    await second.ticketService.issueTicket(
      buildTicketDraft({...CHALKED_VEHICLE, chalkMarkId: mark.id}),
    );

    await syncDevices();

    expect(await listTimers(first)).toEqual([]);
  });
});
