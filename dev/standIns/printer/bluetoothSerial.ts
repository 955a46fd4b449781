import {Buffer} from 'buffer';
import type {BluetoothSerial} from '../../../src/capabilities/Printing';
import type {PermissionsStandIn} from '../permissions';
import {createVirtualPrinter, type PrinterEnvironment, type VirtualPrinter} from './virtualPrinter';

export const RECEIPT_PRINTER = {address: '66:22:B3:10:4C:01', name: 'POS-80'};
export const ZEBRA_PRINTER = {address: 'AC:3F:A4:5E:21:07', name: 'Zebra ZQ520'};

const BUILT_IN_ADDRESS = '00:11:22:33:44:55';
const BUILT_IN_DEVICES = {
  sunmi: [{address: BUILT_IN_ADDRESS, name: 'InnerPrinter'}],
  handheld: [{address: BUILT_IN_ADDRESS, name: 'IposPrinter'}],
  phone: [],
};

interface Socket {
  printer: VirtualPrinter;
  /** The printer lost power. Android still accepts writes, which go nowhere. */
  isStale: boolean;
}

/** Follows the behaviour and the error codes of react-native-bluetooth-classic on Android. */
export function createBluetoothSerialStandIn(
  environment: PrinterEnvironment,
  permissions: PermissionsStandIn,
): BluetoothSerial {
  const {settings} = environment;
  const printers = new Map([
    [BUILT_IN_ADDRESS, createVirtualPrinter(environment, 'escpos', 384)],
    [RECEIPT_PRINTER.address, createVirtualPrinter(environment, 'escpos', 576)],
    [ZEBRA_PRINTER.address, createVirtualPrinter(environment, 'zpl', 832)],
  ]);
  const sockets = new Map<string, Socket>();
  const connectingAddresses = new Set<string>();

  settings.addListener(({fault, isBluetoothEnabled}) => {
    if (!isBluetoothEnabled) {
      sockets.clear();
    } else if (fault === 'poweredOff') {
      sockets.forEach(socket => (socket.isStale = true));
    }
  });

  function requireAdapter(): void {
    if (!permissions.grants.getValue().bluetooth) {
      throw new Error('SecurityException: BLUETOOTH_CONNECT is not granted');
    }
    if (!settings.getValue().isBluetoothEnabled) {
      throw new Error('BLUETOOTH_NOT_ENABLED');
    }
  }

  function requireSocket(address: string): Socket {
    requireAdapter();
    const socket = sockets.get(address);
    if (!socket) {
      throw new Error(`NOT_CURRENTLY_CONNECTED: ${address}`);
    }
    return socket;
  }

  function waitForSettingsChange(): Promise<void> {
    return new Promise(resolve => {
      const removeListener = settings.addListener(() => {
        removeListener();
        resolve();
      });
    });
  }

  return {
    isEnabled: async () => settings.getValue().isBluetoothEnabled,
    async listPairedDevices() {
      requireAdapter();
      return [ZEBRA_PRINTER, RECEIPT_PRINTER, ...BUILT_IN_DEVICES[settings.getValue().deviceType]];
    },
    async connectDevice(address) {
      requireAdapter();
      if (connectingAddresses.has(address)) {
        throw new Error(`ALREADY_CONNECTING: ${address}`);
      }
      if (sockets.has(address)) {
        return;
      }
      connectingAddresses.add(address);
      while (settings.getValue().fault === 'connectStalled') {
        await waitForSettingsChange();
      }
      connectingAddresses.delete(address);
      const printer = printers.get(address);
      if (!printer || settings.getValue().fault === 'poweredOff') {
        throw new Error(`Connection to ${address} failed`);
      }
      sockets.set(address, {printer, isStale: false});
    },
    async disconnectDevice(address) {
      requireSocket(address).printer.discardData('The socket closed before the buffer drained');
      sockets.delete(address);
    },
    async writeBytes(address, bytes) {
      const {printer, isStale} = requireSocket(address);
      const {fault} = settings.getValue();
      if (fault === 'writeStalled') {
        await waitForSettingsChange();
      }
      if (fault === 'writeRejected' || fault === 'writeStalled') {
        throw new Error('WRITE_FAILED: Broken pipe');
      }
      if (!isStale) {
        printer.receiveData(Buffer.from(bytes).toString('latin1'));
      }
    },
    async readBytes(address) {
      return Buffer.from(requireSocket(address).printer.takeReplies(), 'latin1');
    },
    // Stands for a user who turns Bluetooth on there.
    openSettings: async () => settings.setValue({...settings.getValue(), isBluetoothEnabled: true}),
  };
}
