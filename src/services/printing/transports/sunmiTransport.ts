import type {DeviceCapabilities} from '../../../capabilities/DeviceCapabilities';
import {applyTimeout} from '../../applyTimeout';
import {DEFAULT_PRINT_FORMAT} from '../printerConfig';
import type {PrinterStatus} from '../printerStatus';
import {applyNativeCallTimeout, NATIVE_CALL_TIMEOUT_MS, pollForResult} from '../timing';
import type {PrinterTransport} from './PrinterTransport';

/** The service may answer a write only after it has printed the data. */
const WRITE_TIMEOUT_MS = 20_000;
const PREPARING_POLLING = {intervalMs: 250, timeoutMs: NATIVE_CALL_TIMEOUT_MS};

const PREPARING_STATE = 2;
/** Sunmi devices that have no printer run the service too. */
const NO_PRINTER_STATE = 505;

const STATUSES_BY_STATE: Record<number, PrinterStatus> = {
  1: 'ready',
  3: 'unreachable',
  4: 'paperOut',
  5: 'overheated',
  6: 'coverOpen',
  8: 'ready', // The cutter has recovered.
  [NO_PRINTER_STATE]: 'unreachable',
};

export function createSunmiTransport({
  clock,
  sunmiPrinter,
}: Pick<DeviceCapabilities, 'clock' | 'sunmiPrinter'>): PrinterTransport {
  /** Binds the service on first use, and again after Android has restarted it. */
  async function readStateCode(): Promise<number> {
    try {
      return await applyNativeCallTimeout(clock, sunmiPrinter.getStateCode());
    } catch {
      // A printer fault can fail this call too, so only the next read shows whether it bound.
      await applyNativeCallTimeout(clock, sunmiPrinter.bindService()).catch(() => {});
      return applyNativeCallTimeout(clock, sunmiPrinter.getStateCode());
    }
  }

  /** Returns null while the printer is preparing. */
  async function readSettledStatus(): Promise<PrinterStatus | null> {
    const stateCode = await readStateCode();
    return stateCode === PREPARING_STATE ? null : (STATUSES_BY_STATE[stateCode] ?? 'hardwareError');
  }

  return {
    async listPrinters() {
      const stateCode = await readStateCode().catch(() => NO_PRINTER_STATE);
      if (stateCode === NO_PRINTER_STATE) {
        return [];
      }
      // Older versions of the service cannot report the width.
      const widthDots = await applyNativeCallTimeout(clock, sunmiPrinter.getPaperWidthDots()).catch(
        () => null,
      );
      return [
        {
          ...DEFAULT_PRINT_FORMAT,
          transport: 'sunmi',
          id: 'sunmi',
          name: 'Sunmi',
          isBuiltIn: true,
          widthDots: widthDots === 576 ? 576 : 384,
          answersStatus: true,
        },
      ];
    },
    openConnection: async () => ({
      readStatus: async () =>
        (await readSettledStatus()) ??
        (await pollForResult(clock, PREPARING_POLLING, readSettledStatus)) ??
        'unreachable',
      prepareJob: async () => null,
      // The service queues the whole job and paces the printer itself.
      writeBytes: bytes => applyTimeout(clock, sunmiPrinter.writeBytes(bytes), WRITE_TIMEOUT_MS),
      // The binding lasts as long as the process, and blocks no other app.
      closeConnection: async () => {},
    }),
  };
}
