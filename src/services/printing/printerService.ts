import {SECOND_MS} from '@curbmark/domain/time';
import type {CancelTimer} from '../../capabilities/Clock';
import {defineStoredValue} from '../../database/appState';
import type {Language} from '../../i18n/createI18n';
import {createObservable, type ReadonlyObservable} from '../observableValue';
import type {ServiceContext} from '../ServiceContext';
import {coalesceCalls} from '../coalesceCalls';
import {composeTestPage} from './paper/composeTestPage';
import type {PaperBlock} from './paper/paperLayout';
import {isSameEndpoint, type PrinterConfig} from './printerConfig';
import {isFault, PrinterError, type PrinterStatus} from './printerStatus';
import {createTicketPrinter, type TicketPrinter} from './ticketPrinter';

const STATUS_INTERVAL_MS = 30 * SECOND_MS;

const storedDefaultPrinter = defineStoredValue<PrinterConfig | null>('defaultPrinter', null);

export interface PrinterState {
  /** The saved default or, without one, the built-in printer. */
  config: PrinterConfig | null;
  /** Null until the first check of this printer ends. */
  status: PrinterStatus | null;
}

/** Owns the default printer and its status. */
export interface PrinterService extends Pick<TicketPrinter, 'detectLanguage' | 'listPrinters'> {
  state: ReadonlyObservable<PrinterState>;
  /** Checks the status periodically. Returns a function that stops the checks. */
  startMonitoring(): () => void;
  /** Never shows a permission prompt, and never rejects. */
  refreshStatus(): Promise<void>;
  hasBuiltInPrinter(): Promise<boolean>;
  saveDefaultPrinter(config: PrinterConfig): Promise<void>;
  printTestPage(config: PrinterConfig): Promise<{answersStatus: boolean}>;
  /** Prints on the default printer. Rejects with a PrinterError unless the printer took the job. */
  printPaper(composePaper: (textLanguage: Language) => PaperBlock[]): Promise<void>;
}

export async function loadPrinterService(context: ServiceContext): Promise<PrinterService> {
  const {capabilities, clock, database, sessionStore} = context;
  const ticketPrinter = createTicketPrinter(capabilities);
  let savedConfig = await storedDefaultPrinter.readValue(database);
  const state = createObservable<PrinterState>({config: savedConfig, status: null});

  /** Ignores the status of a printer that is not the default. */
  function reportStatus(config: PrinterConfig, status: PrinterStatus): void {
    const current = state.getValue();
    if (current.config && isSameEndpoint(current.config, config) && current.status !== status) {
      state.setValue({...current, status});
    }
  }

  /** Without a saved default, selects the built-in printer or reports why there is none. */
  async function selectBuiltInPrinter(): Promise<void> {
    const {printers, bluetoothFault} = await ticketPrinter.listPrinters();
    if (savedConfig) {
      return;
    }
    const config = printers.find(printer => printer.isBuiltIn);
    if (!config) {
      state.setValue({config: null, status: bluetoothFault ?? 'notSetUp'});
    } else if (config.id !== state.getValue().config?.id) {
      state.setValue({config, status: null});
    }
  }

  async function resolvePrinter(): Promise<PrinterState> {
    if (!savedConfig) {
      await selectBuiltInPrinter().catch(() =>
        state.setValue({...state.getValue(), status: 'unreachable'}),
      );
    }
    return state.getValue();
  }

  const refreshStatus = coalesceCalls(async () => {
    const role = sessionStore.session.getValue()?.officer.role;
    if (role === undefined || role === 'attendant') {
      await ticketPrinter.disconnectPrinter();
      return;
    }
    const {config} = await resolvePrinter();
    if (config) {
      reportStatus(config, await ticketPrinter.getStatus(config));
    }
  });

  async function printBlocks(config: PrinterConfig, blocks: PaperBlock[]): Promise<void> {
    try {
      reportStatus(config, await ticketPrinter.printTicket(config, blocks));
    } catch (error) {
      if (error instanceof PrinterError) {
        reportStatus(config, error.fault);
      }
      throw error;
    }
  }

  async function saveDefaultPrinter(config: PrinterConfig): Promise<void> {
    await storedDefaultPrinter.writeValue(database, config);
    savedConfig = config;
    state.setValue({config, status: null});
    refreshStatus();
  }

  return {
    state,
    refreshStatus,
    saveDefaultPrinter,
    detectLanguage: ticketPrinter.detectLanguage,
    listPrinters: ticketPrinter.listPrinters,
    startMonitoring() {
      let cancelTimer: CancelTimer;
      function checkStatus(): void {
        refreshStatus();
        cancelTimer = clock.startTimer(checkStatus, STATUS_INTERVAL_MS);
      }
      const removeSessionListener = sessionStore.session.addListener(refreshStatus);
      checkStatus();
      return () => {
        cancelTimer();
        removeSessionListener();
      };
    },
    hasBuiltInPrinter: () =>
      ticketPrinter.listPrinters().then(
        ({printers}) => printers.some(printer => printer.isBuiltIn),
        // A Bluetooth failure must not prevent sign-in.
        () => false,
      ),
    async printTestPage(config) {
      const {answersStatus} = await ticketPrinter.connectPrinter(config);
      await printBlocks({...config, answersStatus}, composeTestPage(config.textLanguage));
      const defaultConfig = state.getValue().config;
      if (defaultConfig && isSameEndpoint(defaultConfig, config)) {
        await saveDefaultPrinter({...defaultConfig, answersStatus});
      }
      return {answersStatus};
    },
    async printPaper(composePaper) {
      if (state.getValue().status === 'permissionDenied') {
        await capabilities.permissions.requestPermission('bluetooth');
      }
      const {config, status} = await resolvePrinter();
      if (!config) {
        throw new PrinterError(isFault(status) ? status : 'notSetUp');
      }
      await printBlocks(config, composePaper(config.textLanguage));
    },
  };
}
