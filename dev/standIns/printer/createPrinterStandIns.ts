import type {Clock} from '../../../src/capabilities/Clock';
import type {BluetoothSerial, SunmiPrinter} from '../../../src/capabilities/Printing';
import {createObservable, type ReadonlyObservable} from '../../../src/services/observableValue';
import type {PermissionsStandIn} from '../permissions';
import {createBluetoothSerialStandIn} from './bluetoothSerial';
import type {HardwareSettings, Printout} from './Firmware';
import {createSunmiPrinterStandIn} from './sunmiPrinter';

/** The controls of every stand-in printer, for tests and the dev panel. */
export interface PrinterHardware {
  settings: ReadonlyObservable<HardwareSettings>;
  /** Oldest first. */
  printouts: ReadonlyObservable<Printout[]>;
  updateSettings(changes: Partial<HardwareSettings>): void;
}

interface PrinterStandIns {
  bluetoothSerial: BluetoothSerial;
  printerHardware: PrinterHardware;
  sunmiPrinter: SunmiPrinter;
}

export function createPrinterStandIns(
  clock: Clock,
  permissions: PermissionsStandIn,
): PrinterStandIns {
  const settings = createObservable<HardwareSettings>({
    deviceType: 'sunmi',
    isBluetoothEnabled: true,
    fault: 'none',
    statusSupport: 'full',
  });
  const printouts = createObservable<Printout[]>([]);
  const environment = {
    clock,
    settings,
    ejectPaper: (printout: Printout) => printouts.setValue([...printouts.getValue(), printout]),
  };
  return {
    bluetoothSerial: createBluetoothSerialStandIn(environment, permissions),
    sunmiPrinter: createSunmiPrinterStandIn(environment),
    printerHardware: {
      settings,
      printouts,
      updateSettings: changes => settings.setValue({...settings.getValue(), ...changes}),
    },
  };
}
