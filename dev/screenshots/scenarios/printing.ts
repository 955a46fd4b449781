import type {AppPage} from '../../browser/appPage';
import {issueTicket} from '../../browser/officerActions';
import {seedDatabase} from '../../seed/seedDatabase';
import {OFFICER} from '../../seed/testLogins';
import type {HardwareSettings} from '../../standIns/printer/Firmware';
import type {Scenario} from '../captureVariants';

async function updateHardware(
  app: AppPage,
  changes: Partial<HardwareSettings>,
  hasPermission = true,
): Promise<void> {
  await app.page.evaluate(
    input => {
      window.previewDevice.printerHardware.updateSettings(input.changes);
      window.previewDevice.permissions.setPermission('bluetooth', input.hasPermission);
      document.dispatchEvent(new Event('visibilitychange'));
    },
    {changes, hasPermission},
  );
}

export const runScenario: Scenario = async (session, captureState) => {
  await seedDatabase(session.backend);
  const app = await session.openDevice();
  await app.signIn(OFFICER);
  await app.waitForText('Ready');
  await captureState(app, 'shift-start-built-in');
  await app.pressControl('Built-in printer');
  await app.waitForText('Zebra ZQ520');
  await captureState(app, 'setup-built-in');
  await app.pressControl('Back');

  await updateHardware(app, {deviceType: 'phone'}, false);
  await app.waitForText('No permission');
  await captureState(app, 'shift-start-no-permission');
  await app.pressControl('No printer');
  await app.waitForText('Open settings');
  await captureState(app, 'setup-no-permission');
  await updateHardware(app, {statusSupport: 'none'});
  await app.pressControl('POS-80');
  await app.pressControl('Test print');
  await app.waitForText('This printer does not report its status');
  await captureState(app, 'setup-no-status');
  await updateHardware(app, {statusSupport: 'full'});
  await app.pressControl('Zebra ZQ520');
  await app.pressControl('Save default');
  await app.pressControl('Start');
  await app.pressControl('Printer: Ready');
  await app.findElement(/is now the default/).waitFor({state: 'hidden'});
  await captureState(app, 'setup-zebra');
  await updateHardware(app, {fault: 'paperOut'});
  await app.waitForText('Check again');
  await captureState(app, 'setup-paper-out');
  await app.pressControl('Back');

  await issueTicket(app, '3RTB516');
  await captureState(app, 'detail-print-failed');
  await updateHardware(app, {fault: 'none', isBluetoothEnabled: false});
  await app.waitForText('Open Bluetooth settings');
  await captureState(app, 'detail-bluetooth-off');
  await app.pressControl('Back');
  await app.pressControl('Tickets');
  await app.waitForText('Not printed');
  await captureState(app, 'list-not-printed');

  await updateHardware(app, {fault: 'paperLow', isBluetoothEnabled: true});
  await app.pressControl('More');
  await app.waitForText('Zebra ZQ520 · Paper low');
  await captureState(app, 'more-paper-low');
  await app.slideToConfirm('End Shift');
  await app.waitForText('1 ticket was not printed');
  await captureState(app, 'end-shift-not-printed');
  await app.pressControl('Not printed');
  await app.waitForText(/The printer is ready now/);
  await captureState(app, 'detail-ready-again');
  await app.pressControl('Reprint');
  await app.waitForText('Printed');
  await captureState(app, 'detail-printed');
};
