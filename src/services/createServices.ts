import {createApiClient} from '../api/apiClient';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import {openDatabase} from '../database/openDatabase';
import {createAlertService, type AlertService} from './alerts/alertService';
import {createAuthService, type AuthService} from './auth/authService';
import {createPasskeyService, type PasskeyService} from './auth/passkeyService';
import {loadSessionStore} from './auth/sessionStore';
import {createChalkReminders, type ChalkReminders} from './chalk/chalkReminders';
import {createChalkService, type ChalkService} from './chalk/chalkService';
import {createDraftService, type DraftService} from './drafts/draftService';
import {loadOpenFormStore, type OpenFormStore} from './drafts/openFormStore';
import {createEntryService, type EntryService} from './entry/entryService';
import {
  createNotificationService,
  type NotificationService,
} from './notifications/notificationService';
import {createEmitter, createObservable} from './observableValue';
import {createPhotoService, type PhotoService} from './photos/photoService';
import {createPlateCheckService, type PlateCheckService} from './plateCheck/plateCheckService';
import {createPlateReadService, type PlateReadService} from './plateReading/plateReadService';
import {createPlateSearchService, type PlateSearchService} from './plateSearch/plateSearchService';
import {loadPreferenceService, type PreferenceService} from './preferences/preferenceService';
import {loadPrinterService, type PrinterService} from './printing/printerService';
import {createPrintService, type PrintService} from './printing/printService';
import {loadReferenceService, type ReferenceService} from './reference/referenceService';
import {createReportService, type ReportService} from './reports/reportService';
import {startRetentionService, type RetentionService} from './retention/retentionService';
import type {ServiceContext} from './ServiceContext';
import {createShiftService, type ShiftService} from './shifts/shiftService';
import {loadShiftStore, type ShiftStore} from './shifts/shiftStore';
import {loadServerClock} from './sync/serverClock';
import {createSyncService, type SyncService} from './sync/syncService';
import {createTicketService, type TicketService} from './tickets/ticketService';

export interface Services extends ServiceContext {
  alertService: AlertService;
  authService: AuthService;
  passkeyService: PasskeyService;
  chalkReminders: ChalkReminders;
  chalkService: ChalkService;
  notificationService: NotificationService;
  openFormStore: OpenFormStore;
  photoService: PhotoService;
  draftService: DraftService;
  entryService: EntryService;
  plateCheckService: PlateCheckService;
  plateReadService: PlateReadService;
  plateSearchService: PlateSearchService;
  preferenceService: PreferenceService;
  printerService: PrinterService;
  printService: PrintService;
  referenceService: ReferenceService;
  reportService: ReportService;
  retentionService: RetentionService;
  shiftService: ShiftService;
  shiftStore: ShiftStore;
  syncService: SyncService;
  ticketService: TicketService;
  /** Stops timers, sockets and listeners. */
  stopServices(): void;
}

/** Opens the database, restores the session and the shift, and starts background sync. */
export async function createServices(capabilities: DeviceCapabilities): Promise<Services> {
  const database = await openDatabase(capabilities.sql);
  const clock = await loadServerClock(database, capabilities.clock);
  const sessionStore = await loadSessionStore(database, capabilities.keychain, clock);
  const networkType = createObservable(await capabilities.network.getNetworkType());
  const removeNetworkListener = capabilities.network.addListener(networkType.setValue);
  const api = createApiClient(capabilities.http, {
    getToken: sessionStore.getToken,
    onUnauthorized: () => sessionStore.clearSession('rejectedToken'),
  });
  const context: ServiceContext = {
    api,
    capabilities,
    changes: createEmitter(),
    clock,
    database,
    networkType,
    sessionStore,
  };

  const openFormStore = await loadOpenFormStore(context);
  const preferenceService = await loadPreferenceService(context);
  const shiftStore = await loadShiftStore(context);
  const referenceService = await loadReferenceService({...context, shiftStore});
  const syncService = createSyncService({...context, referenceService, shiftStore});
  const core = {...context, preferenceService, referenceService, shiftStore, syncService};

  const printerService = await loadPrinterService(context);
  const printService = createPrintService(core, printerService);
  const authService = createAuthService(core, printerService);
  const photoService = createPhotoService(core);
  const draftService = createDraftService(core);
  const entryService = createEntryService(core);
  const passkeyService = createPasskeyService(core, authService);
  const plateCheckService = createPlateCheckService(core);
  const plateReadService = createPlateReadService(core);
  const plateSearchService = createPlateSearchService(core);
  const notificationService = createNotificationService(core);
  const alertService = createAlertService(core, plateCheckService, notificationService);
  const chalkService = createChalkService(core, plateCheckService);
  const chalkReminders = createChalkReminders(core, notificationService);
  const reportService = createReportService(core);
  const retentionService = startRetentionService(core);
  const shiftService = createShiftService(core);
  const ticketService = createTicketService(core);

  const stopNotifications = notificationService.startListening();
  const stopAlerts = alertService.startListening();
  const stopChalkReminders = chalkReminders.startListening();
  syncService.startSync();
  const stopPrinterMonitoring = printerService.startMonitoring();
  return {
    ...core,
    alertService,
    authService,
    passkeyService,
    chalkReminders,
    chalkService,
    notificationService,
    openFormStore,
    photoService,
    draftService,
    entryService,
    plateCheckService,
    plateReadService,
    plateSearchService,
    reportService,
    retentionService,
    printerService,
    printService,
    shiftService,
    ticketService,
    stopServices() {
      removeNetworkListener();
      stopAlerts();
      stopChalkReminders();
      stopNotifications();
      stopPrinterMonitoring();
      syncService.stopSync();
    },
  };
}
