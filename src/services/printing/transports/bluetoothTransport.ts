import type {DeviceCapabilities} from '../../../capabilities/DeviceCapabilities';
import {applyTimeout} from '../../applyTimeout';
import type {PrinterConfig, PrinterLanguage} from '../printerConfig';
import {PrinterError, type BluetoothFault} from '../printerStatus';
import {applyNativeCallTimeout} from '../timing';
import {createEscPosProtocol} from './escPosStatus';
import type {PrinterTransport, StatusProtocol} from './PrinterTransport';
import {createSerialPort, type SerialPort} from './serialPort';
import {suggestConfig} from './suggestConfig';
import {createZplProtocol, readZebraLanguages} from './zplStatus';

const CONNECT_TIMEOUT_MS = 12_000;

export interface BluetoothTransport extends PrinterTransport {
  findFault(): Promise<BluetoothFault | null>;
  /** Resolves to null when the printer answers in neither language. */
  detectLanguage(address: string): Promise<PrinterLanguage | null>;
}

/** For a printer that is known not to answer. Reading still detects a closed socket. */
function createWriteOnlyProtocol(port: SerialPort): StatusProtocol {
  return {readStatus: () => port.readInput().then(() => null), prepareJob: async () => null};
}

export function createBluetoothTransport(
  capabilities: Pick<DeviceCapabilities, 'bluetoothSerial' | 'clock' | 'permissions'>,
): BluetoothTransport {
  const {bluetoothSerial, clock, permissions} = capabilities;
  // A native connect cannot be cancelled and rejects a second one, so a retry joins the first.
  const pendingConnects = new Map<string, Promise<void>>();

  async function findFault(): Promise<BluetoothFault | null> {
    // Without the permission, Android throws a SecurityException that the library does not catch.
    if (!(await permissions.hasPermission('bluetooth'))) {
      return 'permissionDenied';
    }
    return (await applyNativeCallTimeout(clock, bluetoothSerial.isEnabled()))
      ? null
      : 'bluetoothOff';
  }

  async function openPort(address: string): Promise<SerialPort> {
    const fault = await findFault();
    if (fault) {
      throw new PrinterError(fault);
    }
    const port = createSerialPort(capabilities, address);
    // `connectDevice` would keep a stale socket.
    await port.closePort();
    const pendingConnect =
      pendingConnects.get(address) ??
      bluetoothSerial.connectDevice(address).finally(() => pendingConnects.delete(address));
    pendingConnects.set(address, pendingConnect);
    await applyTimeout(clock, pendingConnect, CONNECT_TIMEOUT_MS);
    return port;
  }

  async function selectProtocol(port: SerialPort, config: PrinterConfig): Promise<StatusProtocol> {
    if (config.answersStatus === false) {
      return createWriteOnlyProtocol(port);
    }
    if (config.language === 'escpos') {
      return createEscPosProtocol(port, clock);
    }
    const languages = await readZebraLanguages(port);
    if (languages !== null && !languages.includes('zpl')) {
      await port.closePort();
      throw new PrinterError('notInZplMode', `device.languages is "${languages}"`);
    }
    return createZplProtocol(port, clock);
  }

  return {
    findFault,
    async listPrinters() {
      if (await findFault()) {
        return [];
      }
      // Printers report unreliable Bluetooth device classes, so every paired device is listed.
      return (await applyNativeCallTimeout(clock, bluetoothSerial.listPairedDevices())).map(
        suggestConfig,
      );
    },
    async openConnection(config) {
      const port = await openPort(config.id);
      const protocol = await selectProtocol(port, config);
      return {...protocol, writeBytes: port.writeBytes, closeConnection: port.closePort};
    },
    async detectLanguage(address) {
      const port = await openPort(address);
      try {
        // ESC/POS comes first, because such a printer would print the Zebra query as text.
        if ((await createEscPosProtocol(port, clock).readStatus()) !== null) {
          return 'escpos';
        }
        // Ends the line that the ESC/POS query started in a Zebra's parser.
        await port.writeCommand('\r\n');
        return (await readZebraLanguages(port)) === null ? null : 'zpl';
      } finally {
        await port.closePort();
      }
    },
  };
}
