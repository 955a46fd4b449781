import {HOUR_MS, MINUTE_MS} from '@curbmark/domain/time';
import {createUserClient} from '../../dev/backend/clients';
import {createHeadlessStandIns, signInDevice} from '../../dev/backend/headlessDevice';
import {ATTENDANT, OFFICER, SECOND_OFFICER} from '../../dev/seed/testLogins';
import {DOWNTOWN} from '../../dev/seed/town';
import {createAdjustableClock} from '../../dev/standIns/clock';
import {buildTicketDraft} from '../support/builders';
import {buildChalkDraft, buildChalkMark, CHALKED_VEHICLE} from '../support/chalk';
import {createTestServices, startServices} from '../support/testServices';
import {waitUntil} from '../support/waitUntil';

let services;
let notifications;
let mark;

function waitForReminders(expectedReminders) {
  return waitUntil(() =>
    expect(notifications.postedNotifications.getValue()).toMatchObject(expectedReminders),
  );
}

function getRemainingMin(device) {
  const [{showTime}] = device.notifications.postedNotifications.getValue();
  return Math.round((showTime - device.clock.getCurrentTime()) / MINUTE_MS);
}

beforeEach(async () => {
  services = await createTestServices();
  notifications = services.device.notifications;
  mark = await services.chalkService.saveMark(buildChalkDraft());
  await services.syncService.syncNow();
  await waitForReminders([{data: CHALKED_VEHICLE}]);
});

it('shows a reminder when the mark is due and not before, with the app closed', () => {
  services.stopServices();

  services.device.clock.advanceTime(58 * MINUTE_MS);
  expect(notifications.listShownNotifications()).toEqual([]);

  services.device.clock.advanceTime(3 * MINUTE_MS);
  expect(notifications.listShownNotifications()).toMatchObject([
    {title: '7KLM402 is due for a recheck', body: '118 Main St · Downtown · Chalked 1:30\u00a0PM'},
  ]);
});

it('schedules by the server’s time on a phone whose clock is 10 minutes fast', async () => {
  const {backend} = services;
  await backend.database.deleteFrom('chalkMarks').execute();
  const clock = createAdjustableClock(backend.clock.getCurrentTime());
  clock.advanceTime(10 * MINUTE_MS);
  const device = await createHeadlessStandIns({...backend, clock});
  const fastPhone = await startServices(device);
  await signInDevice(backend, fastPhone, OFFICER);
  await fastPhone.shiftService.startShift(DOWNTOWN, 'returnToBase');

  await fastPhone.chalkService.saveMark(buildChalkDraft());

  await waitUntil(() => expect(getRemainingMin(device)).toBe(60));
});

it('schedules nothing for another officer’s mark', async () => {
  const client = await createUserClient(services.backend, SECOND_OFFICER);
  await client.post('/chalks', buildChalkMark({plate: 'OTHER1', officerId: SECOND_OFFICER.id}));
  await services.syncService.syncNow();

  await services.chalkReminders.updateReminders();

  expect(notifications.postedNotifications.getValue()).toHaveLength(1);
});

it('cancels the reminder when another officer clears the mark', async () => {
  const client = await createUserClient(services.backend, SECOND_OFFICER);

  await client.post('/chalks', {...mark, clearedAt: mark.markedAt});
  await services.syncService.syncNow();

  await waitForReminders([]);
});

it('removes a shown reminder when the vehicle is ticketed', async () => {
  services.device.clock.advanceTime(HOUR_MS);

  await services.ticketService.issueTicket(
    buildTicketDraft({...CHALKED_VEHICLE, chalkMarkId: mark.id}),
  );

  await waitForReminders([]);
});

it('moves the reminder when a supervisor changes the zone limit', async () => {
  await services.backend.database.updateTable('zones').set({timeLimitMin: 90}).execute();

  await services.syncService.syncNow();

  await waitUntil(() => expect(getRemainingMin(services.device)).toBe(90));
});

it('translates the reminder after a change of language', async () => {
  await services.preferenceService.updatePreferences({language: 'es'});

  await waitForReminders([{title: 'Es hora de revisar 7KLM402'}]);
});

it('does not show a dismissed reminder again after a restart', async () => {
  services.device.clock.advanceTime(61 * MINUTE_MS);
  await notifications.cancelNotification(notifications.listShownNotifications()[0].id);
  services.stopServices();

  const {chalkReminders} = await startServices(services.device);
  await chalkReminders.updateReminders();

  expect(notifications.postedNotifications.getValue()).toEqual([]);
});

it('cancels the reminder at the end of the shift', async () => {
  await services.shiftService.endShift();

  await waitForReminders([]);
});

it('cancels the reminder when an attendant signs in', async () => {
  await signInDevice(services.backend, services, ATTENDANT);

  await waitForReminders([]);
});

it('restores the reminder when the officer signs in again', async () => {
  await services.authService.signOut();
  await waitForReminders([]);

  await signInDevice(services.backend, services, OFFICER);

  await waitForReminders([{data: CHALKED_VEHICLE}]);
});
