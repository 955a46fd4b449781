import {fireEvent, screen} from '@testing-library/react-native';
import {REVOKED_CODE, SPRING_FAIR_CODE, USED_CODE} from '../../dev/seed/samplePasses';
import {seedGateActivity} from '../../dev/seed/seedEvents';
import {ADMIT_DISPLAY_MS} from '../../src/screens/Entry/components/useGateScanner';
import {renderGate} from '../support/renderGate';
import {
  fillField,
  openTab,
  pressButton,
  pressHardwareBack,
  selectOption,
} from '../support/screenActions';
import {startTestBackend} from '../support/testBackend';
import {waitUntil} from '../support/waitUntil';

function findResult(name) {
  return screen.findByRole('heading', {name});
}

async function sendWedgeKeys(text) {
  const input = await screen.findByLabelText('Barcode scanner input');
  if (text) {
    fireEvent.changeText(input, text);
  }
  fireEvent(input, 'submitEditing');
}

function denyCamera({device}) {
  device.permissions.setPermission('camera', false);
}

it('gives an attendant only Entry and More', async () => {
  await renderGate();
  await screen.findByText('Winter Concert');

  expect(screen.getAllByRole('tab')).toEqual([
    screen.getByRole('tab', {name: 'Entry'}),
    screen.getByRole('tab', {name: 'More'}),
  ]);
});

it('says so when there is no event', async () => {
  await renderGate({backend: await startTestBackend()});

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

it('clears Admit without a tap', async () => {
  const {backend, showPass} = await renderGate();
  await showPass('CODE1');
  await findResult('Admit');

  backend.clock.advanceTime(ADMIT_DISPLAY_MS);

  await waitUntil(() => expect(screen.queryByText('Scan next')).not.toBeOnTheScreen());
});

it('closes a refusal on the Back button', async () => {
  const {showPass} = await renderGate();
  await showPass('UNKNOWN');
  await findResult('Invalid');

  pressHardwareBack();

  await waitUntil(() => expect(screen.queryByText('Scan next')).not.toBeOnTheScreen());
});

it('says so when an offline scan cannot be stored', async () => {
  const {device} = await renderGate();
  await screen.findByText('No scans yet');
  device.network.networkType.setValue('offline');
  const {executeSql} = device.sql;
  device.sql.executeSql = (statement, parameters) =>
    /^insert into "localScans"/.test(statement)
      ? Promise.reject(new Error('database or disk is full'))
      : executeSql(statement, parameters);

  await sendWedgeKeys('CODE1');

  expect(await screen.findByText(/This device is full/)).toBeOnTheScreen();
});

it('admits a valid pass after an invalid one without a tap', async () => {
  const {showPass} = await renderGate();
  await showPass('UNKNOWN');
  await findResult('Invalid');

  await showPass('CODE1');

  expect(await findResult('Admit')).toBeOnTheScreen();
});

it.each([
  [USED_CODE, 'Admitted 1:19 PM, 11 min ago on device M3XD'],
  [SPRING_FAIR_CODE, 'This pass is for another event: Spring Fair, Apr 17'],
  [REVOKED_CODE, 'This pass was revoked'],
  ['UNKNOWN', 'This code is not on the pass list'],
])('explains the refusal of %s', async (code, expectedText) => {
  const {backend, showPass} = await renderGate();
  await seedGateActivity(backend);

  await showPass(code);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('lists and counts a scan', async () => {
  const {showPass} = await renderGate();

  await showPass('CODE1');
  await pressButton('Scan next');

  expect(await screen.findByText('Admit · 1:30 PM')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Admitted: 1')).toBeOnTheScreen();
});

it('plays the sound and the vibration of each result', async () => {
  const {device} = await renderGate();
  const expectedResults = ['admit', 'alreadyUsed', 'invalid'];

  for (const code of ['CODE1', 'CODE1', 'UNKNOWN']) {
    await sendWedgeKeys(code);
  }
  await findResult('Invalid');

  expect(device.scanFeedback).toMatchObject({
    playedSounds: expectedResults,
    playedVibrations: expectedResults,
  });
});

it('only vibrates when sound is off', async () => {
  const {device, showPass} = await renderGate({
    prepare: ({preferenceService}) => preferenceService.updatePreferences({isSoundEnabled: false}),
  });

  await showPass('CODE1');
  await findResult('Admit');

  expect(device.scanFeedback).toMatchObject({playedSounds: [], playedVibrations: ['admit']});
});

it('ignores a bare Enter from a wedge scanner', async () => {
  const {device} = await renderGate();

  for (const keys of ['', 'CODE1', '', REVOKED_CODE]) {
    await sendWedgeKeys(keys);
  }
  await screen.findByText('This pass was revoked');

  expect(device.scanFeedback.playedSounds).toEqual(['admit', 'invalid']);
});

it('scans for the event chosen in the picker', async () => {
  const {showPass} = await renderGate();
  await pressButton(/Winter Concert/);
  await screen.findByText('Pass list downloaded');
  await selectOption(/Spring Fair/);
  await screen.findByText('1 pass left');

  await showPass(SPRING_FAIR_CODE);

  expect(await findResult('Admit')).toBeOnTheScreen();
});

describe('the camera', () => {
  it('stops, and lets the screen sleep, when the tab loses focus', async () => {
    const {device} = await renderGate();
    await waitUntil(() => expect(device.keepAwake.isEnabled()).toBe(true));

    await openTab('More');

    await waitUntil(() => expect(device.keepAwake.isEnabled()).toBe(false));
    expect(device.barcodeFeed.getActiveCamera()).toBeUndefined();
  });

  it('turns its torch on', async () => {
    const {device} = await renderGate();

    await pressButton('Turn the flashlight on');

    await waitUntil(() => expect(device.barcodeFeed.getActiveCamera().isTorchOn).toBe(true));
  });

  it('restarts after a failure', async () => {
    const {device, showPass} = await renderGate();
    await waitUntil(() => device.barcodeFeed.getActiveCamera().onError());

    await pressButton('Try again');
    await showPass('CODE1');

    expect(await findResult('Admit')).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  it('links to the settings', async () => {
    const {device} = await renderGate({prepare: denyCamera});

    await pressButton('Open settings');

    expect(device.permissions.settingsOpenCount.getValue()).toBe(1);
  });

  it('admits a typed code', async () => {
    await renderGate({prepare: denyCamera});

    await pressButton('Type a code');
    await fillField('Pass code', 'code1');
    await pressButton('Check pass');

    expect(await findResult('Admit')).toBeOnTheScreen();
  });

  it('admits a code from a wedge scanner', async () => {
    await renderGate({prepare: denyCamera});

    await sendWedgeKeys('CODE1');

    expect(await findResult('Admit')).toBeOnTheScreen();
  });
});

it('shows Live while the gate is connected to the other gates', async () => {
  await renderGate();

  expect(await screen.findByLabelText('Sync Status: Live')).toBeOnTheScreen();
});
