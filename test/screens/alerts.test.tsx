import {act, screen} from '@testing-library/react-native';
import {signInDevice} from '../../dev/backend/headlessDevice';
import {ATTENDANT} from '../../dev/seed/testLogins';
import {buildScofflawEntry} from '../support/builders';
import {buildChalkDraft} from '../support/chalk';
import {openChalkScreen} from '../support/chalkActions';
import {renderApp} from '../support/renderApp';
import {fillField, openTab, pressButton, waitForSheetsToClose} from '../support/screenActions';

async function raiseScofflawAlert({alertService, backend, plateCheckService, syncService}) {
  await backend.database.insertInto('scofflawEntries').values(buildScofflawEntry()).execute();
  await syncService.syncNow();
  await plateCheckService.checkPlate({plate: 'XYZ789', state: 'CA'});
  await alertService.evaluateCheckedPlates();
}

function pressNotification({notifications}) {
  act(() => notifications.pressNotification(notifications.listShownNotifications()[0]));
}

async function expectPlateCheck() {
  expect(await screen.findByRole('heading', {name: 'Not paid'})).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('XYZ789');
}

it('opens Plate Check from an alert and marks the alert as read', async () => {
  await renderApp({prepare: raiseScofflawAlert});
  await openTab('Alerts, 1 unread');

  await pressButton(/6 unpaid tickets/);

  await expectPlateCheck();
  expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
});

it('clears the badge on Mark all as read', async () => {
  await renderApp({prepare: raiseScofflawAlert});
  await openTab('Alerts, 1 unread');

  await pressButton('Mark all as read');

  expect(await screen.findByLabelText('Alerts')).toBeOnTheScreen();
});

it('opens Plate Check from a notification while another screen is open', async () => {
  const {device} = await renderApp({prepare: raiseScofflawAlert});
  await pressButton(/^Sync Status/);
  await screen.findByText('Sync Now');

  pressNotification(device);

  await expectPlateCheck();
});

it('closes an open sheet when a notification opens Plate Check', async () => {
  const {device} = await renderApp({prepare: raiseScofflawAlert});
  await openTab('More');
  await pressButton(/Change zone/);
  await screen.findByRole('heading', {name: 'Change zone'});

  pressNotification(device);

  await waitForSheetsToClose();
});

it('opens Plate Check from the notification that launched the app', async () => {
  await renderApp({
    async prepare(services) {
      await raiseScofflawAlert(services);
      services.stopServices();
      pressNotification(services.device);
    },
  });

  await expectPlateCheck();
});

it('asks before a notification discards a form', async () => {
  const {device} = await renderApp({prepare: raiseScofflawAlert});
  await openChalkScreen('7KLM402');
  await fillField('Location', '118 Main St');

  pressNotification(device);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it.each(['Patrol', /^Alerts/])(
  'opens Plate Check from a search that starts on %s',
  async tabName => {
    await renderApp({prepare: raiseScofflawAlert});
    await openTab(tabName);
    await pressButton('Search permits and scofflaws');
    await fillField('Part of a plate', 'z78');

    await pressButton(/6 unpaid tickets/);

    await expectPlateCheck();
  },
);

it('shows an attendant no plate of a mark that is still queued', async () => {
  await renderApp({
    async prepare(services) {
      services.device.network.networkType.setValue('offline');
      await services.chalkService.saveMark(buildChalkDraft());
      await signInDevice(services.backend, services, ATTENDANT);
    },
  });

  await pressButton(/^Sync Status/);

  await screen.findByText(/^Chalk mark/);
  expect(screen.queryByText(/7KLM402/)).not.toBeOnTheScreen();
});
