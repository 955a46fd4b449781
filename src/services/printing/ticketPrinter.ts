import {Mutex} from 'async-mutex';
import sortBy from 'lodash/sortBy';
import type {DeviceCapabilities} from '../../capabilities/DeviceCapabilities';
import {encodeJob, type PrintJob} from './encoders/encodeJob';
import type {PaperBlock} from './paper/paperLayout';
import {isSameEndpoint, type PrinterConfig, type PrinterLanguage} from './printerConfig';
import {
  convertToPrinterError,
  isFault,
  PrinterError,
  type BluetoothFault,
  type PrinterStatus,
} from './printerStatus';
import {waitForDuration} from './timing';
import {createBluetoothTransport} from './transports/bluetoothTransport';
import type {PrinterConnection} from './transports/PrinterTransport';
import {createSunmiTransport} from './transports/sunmiTransport';

/** 50 mm/s, the speed of a slow mobile printer. */
const PRINT_MS_PER_DOT = 2.5;
const CONFIRMATION_MARGIN_MS = 10_000;

export interface PrinterList {
  /** The built-in printer, if any, comes first. */
  printers: PrinterConfig[];
  /** Why paired printers could not be listed. */
  bluetoothFault: BluetoothFault | null;
}

/** Calls that reach a printer run one at a time, in order, and reject with a PrinterError. */
export interface TicketPrinter {
  listPrinters(): Promise<PrinterList>;
  /** Opens a new connection, and reports whether the printer answers status queries. */
  connectPrinter(config: PrinterConfig): Promise<{answersStatus: boolean}>;
  /** Frees the printer for other phones. */
  disconnectPrinter(): Promise<void>;
  /** Asks the printer. Resolves to `config.language` when it does not answer. */
  detectLanguage(config: PrinterConfig): Promise<PrinterLanguage>;
  /** Connects if needed. Never rejects. */
  getStatus(config: PrinterConfig): Promise<PrinterStatus>;
  /** Resolves only when the printer took the whole job. It never sends a job twice. */
  printTicket(config: PrinterConfig, blocks: PaperBlock[]): Promise<PrinterStatus>;
}

interface OpenPrinter {
  config: PrinterConfig;
  connection: PrinterConnection;
  /** Null when the printer does not answer. */
  status: PrinterStatus | null;
}

export function createTicketPrinter(
  capabilities: Pick<
    DeviceCapabilities,
    'bluetoothSerial' | 'clock' | 'permissions' | 'sunmiPrinter'
  >,
): TicketPrinter {
  const transports = {
    bluetooth: createBluetoothTransport(capabilities),
    sunmi: createSunmiTransport(capabilities),
  };
  const mutex = new Mutex();
  let currentPrinter: OpenPrinter | null = null;

  async function closePrinter(): Promise<void> {
    await currentPrinter?.connection.closeConnection();
    currentPrinter = null;
  }

  async function reopenPrinter(config: PrinterConfig): Promise<OpenPrinter> {
    await closePrinter();
    const connection = await transports[config.transport].openConnection(config);
    currentPrinter = {config, connection, status: null};
    currentPrinter.status = await connection.readStatus();
    if (currentPrinter.status === null && config.answersStatus) {
      throw new PrinterError('unreachable', `Printer ${config.id} did not answer a status query`);
    }
    return currentPrinter;
  }

  /**
   * After a power cycle the old socket still accepts writes, so a connection is reused only if the
   * printer answers on it. A printer that never answers gets a new connection each time.
   */
  async function openPrinter(config: PrinterConfig): Promise<OpenPrinter> {
    if (currentPrinter?.status && isSameEndpoint(currentPrinter.config, config)) {
      const status = await currentPrinter.connection.readStatus().catch(() => null);
      if (status) {
        return {...currentPrinter, status};
      }
    }
    return reopenPrinter(config);
  }

  /** Returns the status at the end of the job. */
  async function sendJob({connection, status}: OpenPrinter, job: PrintJob): Promise<PrinterStatus> {
    const printDurationMs = job.lengthDots * PRINT_MS_PER_DOT;
    const confirmJob = status && (await connection.prepareJob());
    await connection.writeBytes(job.bytes);
    if (confirmJob) {
      return (await confirmJob(printDurationMs + CONFIRMATION_MARGIN_MS)) ?? 'interrupted';
    }
    // This wait also keeps the next call from closing the socket before its buffer has drained.
    await waitForDuration(capabilities.clock, printDurationMs);
    return (await connection.readStatus()) ?? (status === null ? 'ready' : 'interrupted');
  }

  /** A write also fails when the printer stops taking data, so the printer is asked for a cause. */
  async function abortJob({connection}: OpenPrinter): Promise<PrinterStatus> {
    const status = await connection.readStatus().catch(() => null);
    await closePrinter();
    return isFault(status) ? status : 'interrupted';
  }

  function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(operation).catch(error => {
      throw convertToPrinterError(error, 'unreachable');
    });
  }

  return {
    async listPrinters() {
      const printers = [
        ...(await transports.sunmi.listPrinters()),
        ...(await transports.bluetooth.listPrinters()),
      ];
      // A Sunmi also lists its printer as a Bluetooth device, which reports less than the service.
      const builtInPrinters = printers.filter(printer => printer.isBuiltIn).slice(0, 1);
      const pairedPrinters = printers.filter(printer => !printer.isBuiltIn);
      return {
        printers: [...builtInPrinters, ...sortBy(pairedPrinters, 'name')],
        bluetoothFault: await transports.bluetooth.findFault(),
      };
    },
    connectPrinter: config =>
      runExclusively(async () => {
        const {status} = await reopenPrinter({...config, answersStatus: null});
        return {answersStatus: status !== null};
      }),
    disconnectPrinter: () => runExclusively(closePrinter),
    detectLanguage: config =>
      runExclusively(async () => {
        if (config.isBuiltIn) {
          return config.language;
        }
        await closePrinter();
        return (await transports.bluetooth.detectLanguage(config.id)) ?? config.language;
      }),
    getStatus: config =>
      runExclusively(() => openPrinter(config)).then(
        ({status}) => status ?? 'ready',
        (error: PrinterError) => error.fault,
      ),
    async printTicket(config, blocks) {
      const job = encodeJob(blocks, config);
      return runExclusively(async () => {
        const printer = await openPrinter(config);
        const status = isFault(printer.status)
          ? printer.status
          : await sendJob(printer, job).catch(() => abortJob(printer));
        if (isFault(status)) {
          throw new PrinterError(status);
        }
        return status;
      });
    },
  };
}
