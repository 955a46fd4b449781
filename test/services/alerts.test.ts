import {addDuration, HOUR_MS, MINUTE_MS} from '@curbmark/domain/time';
import {createApiKeyClient} from '../../dev/backend/clients';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {ATTENDANT, SECOND_OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN, RIVERSIDE} from '../../dev/seed/town';
import {EVALUATION_INTERVAL_MS} from '../../src/services/alerts/alertService';
import {MAX_EXPIRY_NOTIFICATIONS} from '../../src/services/alerts/notifyOfAlerts';
import {buildPermit, buildScofflawEntry} from '../support/builders';
import {createTestServices, startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

let services;
let notifications;
let feed;

beforeEach(async () => {
  // In this mode the phone downloads only when a test asks it to.
  services = await createTestServices({syncMode: 'returnToBase'});
  notifications = services.device.notifications;
  feed = await createApiKeyClient(services.backend, 'feed');
});

function insertRecord(table, record) {
  return services.backend.database.insertInto(table).values(record).execute();
}

async function postSession(remainingMin, vehicle = {plate: 'ABC123', state: 'CA'}) {
  const now = services.backend.clock.getCurrentTime();
  const session = {
    ...vehicle,
    externalId: JSON.stringify(vehicle),
    zoneCode: DOWNTOWN.feedCodes[0],
    source: 'payByCell',
    startAt: addDuration(now, -HOUR_MS),
    endAt: addDuration(now, remainingMin * MINUTE_MS),
    updatedAt: now.toISOString(),
  };
  await feed.post('/feeds/sessions', {sessions: [session]});
}

async function syncAndEvaluate() {
  await services.syncService.syncNow();
  await services.alertService.evaluateCheckedPlates();
}

/** Evaluations run in order, so awaiting a later one also awaits the check's own. */
async function checkAndEvaluate(plate, state = 'CA') {
  const check = await services.plateCheckService.checkPlate({plate, state});
  await services.alertService.evaluateCheckedPlates();
  return check;
}

function listAlerts() {
  return services.alertService.listAlerts(services.shiftStore.requireOpenShift().id);
}

function countUnreadAlerts() {
  return services.alertService.countUnreadAlerts(services.shiftStore.requireOpenShift().id);
}

describe('with a downloaded scofflaw entry', () => {
  beforeEach(async () => {
    await insertRecord('scofflawEntries', buildScofflawEntry());
    await syncAndEvaluate();
  });

  it('raises nothing for a plate that was not checked', async () => {
    expect(await listAlerts()).toEqual([]);
  });

  it('raises nothing for the same plate from another state', async () => {
    await checkAndEvaluate('XYZ789', 'NV');

    expect(await listAlerts()).toEqual([]);
  });

  it('notifies on the scofflaw channel after an offline check', async () => {
    services.device.network.networkType.setValue('offline');

    await services.plateCheckService.checkPlate({plate: 'XYZ789', state: 'CA'});

    await waitUntil(() =>
      expect(notifications.listShownNotifications()).toMatchObject([
        {
          channel: {id: 'scofflaw'},
          title: 'XYZ789 CA · Scofflaw · boot eligible',
          body: '6 unpaid tickets · $485.00 due',
        },
      ]),
    );
  });

  it('vibrates through haptics when notifications are blocked', async () => {
    services.device.permissions.setPermission('notifications', false);

    await checkAndEvaluate('XYZ789');

    expect(services.device.haptics.triggeredPatterns).toEqual(['error']);
  });

  it('leaves a read alert read when the plate is checked again', async () => {
    await checkAndEvaluate('XYZ789');
    await services.alertService.markAlertsRead();

    await checkAndEvaluate('XYZ789');

    expect(await listAlerts()).toMatchObject([{read: true}]);
    expect(notifications.listShownNotifications()).toEqual([]);
  });

  it('updates the one alert when the balance changes', async () => {
    await checkAndEvaluate('XYZ789');
    await services.backend.database
      .updateTable('scofflawEntries')
      .set({amountDue: '520.00'})
      .execute();

    await syncAndEvaluate();

    expect(await listAlerts()).toMatchObject([{cause: {amountDue: '520.00'}}]);
  });

  it('raises the alert again in the next shift', async () => {
    await checkAndEvaluate('XYZ789');
    await services.alertService.markAlertsRead();
    await services.shiftService.endShift();
    await services.shiftService.startShift(DOWNTOWN, 'returnToBase');

    await checkAndEvaluate('XYZ789');

    expect(await countUnreadAlerts()).toBe(1);
  });

  it.each([ATTENDANT, SECOND_OFFICER])(
    'removes the notification when $email signs in',
    async user => {
      await checkAndEvaluate('XYZ789');

      await signInDevice(services.backend, services, user);

      await waitUntil(() => expect(notifications.listShownNotifications()).toEqual([]));
    },
  );

  it('ignores a launch press that it handled before a restart', async () => {
    await insertRecord('scofflawEntries', buildScofflawEntry({plate: 'OTHER1'}));
    await checkAndEvaluate('XYZ789');
    await syncAndEvaluate();
    notifications.pressNotification(notifications.listShownNotifications()[0]);
    await checkAndEvaluate('OTHER1');
    services.stopServices();

    const {notificationService} = await startServices(services.device);
    const pressedPlates = [];
    notificationService.pressedVehicle.addListener(({plate}) => pressedPlates.push(plate));
    notifications.pressNotification(notifications.listShownNotifications()[0]);

    await waitUntil(() => expect(pressedPlates).toEqual(['OTHER1']));
  });
});

it('raises an alert when a download lists a plate that was checked this shift', async () => {
  await checkAndEvaluate('XYZ789');
  await insertRecord('scofflawEntries', buildScofflawEntry());

  await services.syncService.syncNow();
  services.device.clock.advanceTime(EVALUATION_INTERVAL_MS);

  await waitUntil(async () => expect(await listAlerts()).toMatchObject([{plate: 'XYZ789'}]));
});

it('keeps an alert from a live lookup although the older download lacks the entry', async () => {
  const check = await checkAndEvaluate('XYZ789');
  await insertRecord('scofflawEntries', buildScofflawEntry());
  await services.plateCheckService.recheckPlate(check);

  await services.plateCheckService.reviseCheck({...check, isScofflaw: true});
  await services.alertService.evaluateCheckedPlates();

  expect(await listAlerts()).toMatchObject([{cause: {kind: 'scofflaw'}}]);
});

describe('with a permit that ended yesterday', () => {
  beforeEach(async () => {
    await insertRecord('permits', buildPermit({validTo: '2027-01-07'}));
    await syncAndEvaluate();
  });

  it('raises a permit-expired alert on a check', async () => {
    await checkAndEvaluate('ABC123');

    expect(await listAlerts()).toMatchObject([
      {cause: {kind: 'permitExpired', validTo: '2027-01-07'}},
    ]);
  });

  it('raises nothing while a session keeps the vehicle legal', async () => {
    await postSession(30);
    await syncAndEvaluate();

    await checkAndEvaluate('ABC123');

    expect(await listAlerts()).toEqual([]);
  });

  it('judges the vehicle in the zone of its check after the officer changes zone', async () => {
    await checkAndEvaluate('ABC123');
    await services.shiftService.changeZone(RIVERSIDE);

    await syncAndEvaluate();

    expect(await listAlerts()).toHaveLength(1);
  });

  it('withdraws the alert when the officer adds a paid space to the check', async () => {
    await postSession(30, {spaceNumber: '14'});
    const check = await checkAndEvaluate('ABC123');

    await services.plateCheckService.reviseCheck({...check, spaceNumber: '14', verdict: 'legal'});
    await syncAndEvaluate();

    expect(await listAlerts()).toEqual([]);
  });
});

describe('with a session that ended after its check', () => {
  beforeEach(async () => {
    await postSession(10);
    await syncAndEvaluate();
    await checkAndEvaluate('ABC123');
    services.device.clock.advanceTime(11 * MINUTE_MS);
    await syncAndEvaluate();
  });

  it('raises one session-expired alert however many downloads follow', async () => {
    await syncAndEvaluate();

    expect(await listAlerts()).toMatchObject([{cause: {kind: 'sessionExpired'}}]);
  });

  it('withdraws the alert and its notification when the driver pays again', async () => {
    await postSession(30);

    await syncAndEvaluate();

    expect(await countUnreadAlerts()).toBe(0);
    expect(notifications.listShownNotifications()).toEqual([]);
  });

  it('raises a new alert when the extension ends too', async () => {
    await services.alertService.markAlertsRead();
    await postSession(30);
    services.device.clock.advanceTime(31 * MINUTE_MS);

    await syncAndEvaluate();

    expect(await listAlerts()).toMatchObject([{read: false}]);
  });
});

it('limits the notifications of a download that raises many expiry alerts', async () => {
  const plates = ['AAA1', 'AAA2', 'AAA3', 'AAA4', 'AAA5'];
  for (const plate of plates) {
    await checkAndEvaluate(plate);
    await postSession(-5, {plate, state: 'CA'});
  }

  await syncAndEvaluate();

  expect(await countUnreadAlerts()).toBe(plates.length);
  expect(notifications.listShownNotifications()).toHaveLength(MAX_EXPIRY_NOTIFICATIONS);
});
