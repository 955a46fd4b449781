import type {DeviceCapabilities} from '../../src/capabilities/DeviceCapabilities';
import type {SqlExecutor} from '../../src/capabilities/SqlExecutor';
import {createBarcodeCameraStandIn, type BarcodeCameraStandIn} from './barcodeCamera';
import type {AdjustableClock} from './clock';
import {createDocumentPickerStandIn} from './documentPicker';
import {createFileStoreStandIn} from './fileStore';
import {createHapticsStandIn, type HapticsStandIn} from './haptics';
import {createKeepAwakeStandIn, type KeepAwakeStandIn} from './keepAwake';
import {createMemoryKeychain} from './keychain';
import {createLocationStandIn} from './location';
import {createNetworkStandIn, type NetworkStandIn} from './network';
import {createNotificationsStandIn, type NotificationsStandIn} from './notifications';
import {unsupportedPasskeys} from './passkeys';
import {createPermissionsStandIn, type PermissionsStandIn} from './permissions';
import {createPhotoPickerStandIn} from './photoPicker';
import {createPlateCameraStandIn, type PlateCameraStandIn} from './plateReader';
import {createPrinterStandIns, type PrinterHardware} from './printer/createPrinterStandIns';
import {createScanFeedbackStandIn, type ScanFeedbackStandIn} from './scanFeedback';
import {createShareSheetStandIn, type ShareSheetStandIn} from './shareSheet';

/** Device capabilities, with the controls that tests and the dev panel use. */
export interface StandIns extends DeviceCapabilities, BarcodeCameraStandIn, PlateCameraStandIn {
  clock: AdjustableClock;
  haptics: HapticsStandIn;
  keepAwake: KeepAwakeStandIn;
  network: NetworkStandIn;
  notifications: NotificationsStandIn;
  permissions: PermissionsStandIn;
  printerHardware: PrinterHardware;
  scanFeedback: ScanFeedbackStandIn;
  shareSheet: ShareSheetStandIn;
}

interface StandInOptions {
  apiUrl: string;
  clock: AdjustableClock;
  sql: SqlExecutor;
}

/**
 * These stand-ins use neither React Native nor the DOM, so benchmarks run them in plain Node. The
 * preview and the screen tests replace the ones that draw.
 */
export function createStandIns({apiUrl, clock, sql}: StandInOptions): StandIns {
  const network = createNetworkStandIn();
  const permissions = createPermissionsStandIn();
  return {
    ...createBarcodeCameraStandIn(),
    ...createPlateCameraStandIn(),
    ...createPrinterStandIns(clock, permissions),
    clock,
    datePicker: {pickDate: async () => null, pickTime: async () => null},
    deviceInfo: {
      model: 'Development phone',
      languageCode: 'en',
      windowMetrics: {
        frame: {x: 0, y: 0, width: 412, height: 860},
        insets: {top: 0, right: 0, bottom: 0, left: 0},
      },
    },
    documentPicker: createDocumentPickerStandIn(),
    fileStore: createFileStoreStandIn(),
    haptics: createHapticsStandIn(),
    http: {apiUrl, adapter: network.adapter},
    keepAwake: createKeepAwakeStandIn(),
    keychain: createMemoryKeychain(),
    location: createLocationStandIn(),
    network,
    notifications: createNotificationsStandIn(clock),
    passkeys: unsupportedPasskeys,
    permissions,
    photoPicker: createPhotoPickerStandIn(),
    scanFeedback: createScanFeedbackStandIn(),
    shareSheet: createShareSheetStandIn(network),
    SheetTextInput: () => null,
    sql,
  };
}
