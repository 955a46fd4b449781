import type {ComponentType} from 'react';
import type {TextInputProps} from 'react-native';
import type {Metrics} from 'react-native-safe-area-context';
import type {BarcodeCameraProps} from './Camera';
import type {Clock} from './Clock';
import type {DocumentPicker} from './DocumentPicker';
import type {FileStore} from './FileStore';
import type {KeepAwake} from './KeepAwake';
import type {LocationProvider} from './Location';
import type {HttpTransport, NetworkMonitor} from './Network';
import type {Notifications} from './Notifications';
import type {Passkeys} from './Passkeys';
import type {Permissions} from './Permissions';
import type {PhotoPicker} from './PhotoPicker';
import type {PlateReader, SnapshotCameraProps} from './PlateReader';
import type {BluetoothSerial, SunmiPrinter} from './Printing';
import type {ScanFeedback} from './ScanFeedback';
import type {ShareSheet} from './ShareSheet';
import type {SqlExecutor} from './SqlExecutor';

export interface Keychain {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type HapticPattern = 'selection' | 'success' | 'warning' | 'error';

export interface Haptics {
  triggerHaptic(pattern: HapticPattern): void;
}

export interface DatePicker {
  /** Dates are YYYY-MM-DD. Resolves to null when the user cancels. */
  pickDate(initialDate: string): Promise<string | null>;
  /** Times are HH:mm. Resolves to null when the user cancels. */
  pickTime(initialTime: string): Promise<string | null>;
}

export interface DeviceInfo {
  model: string;
  /** ISO 639 code of the system language. */
  languageCode: string;
  /** The window and its safe-area insets at launch. */
  windowMetrics: Metrics | null;
}

/** Everything that the app needs from the phone. */
export interface DeviceCapabilities {
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  bluetoothSerial: BluetoothSerial;
  clock: Clock;
  datePicker: DatePicker;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  haptics: Haptics;
  http: HttpTransport;
  keepAwake: KeepAwake;
  keychain: Keychain;
  location: LocationProvider;
  network: NetworkMonitor;
  notifications: Notifications;
  passkeys: Passkeys;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  plateReader: PlateReader;
  scanFeedback: ScanFeedback;
  shareSheet: ShareSheet;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  SnapshotCamera: ComponentType<SnapshotCameraProps>;
  sql: SqlExecutor;
  sunmiPrinter: SunmiPrinter;
}
