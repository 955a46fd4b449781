import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import {createPlateReader} from '../services/plateReading/createPlateReader';
import {BarcodeCamera} from './BarcodeCamera';
import {bluetoothSerial} from './bluetoothSerial';
import {clock} from './clock';
import {datePicker} from './datePicker';
import {getDeviceInfo} from './deviceInfo';
import {documentPicker} from './documentPicker';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {inferenceRuntime} from './inferenceRuntime';
import {keepAwake} from './keepAwake';
import {keychain} from './keychain';
import {createLocationProvider} from './location';
import {createHttpTransport, network} from './network';
import {createNotifications} from './notifications';
import {passkeys} from './passkeys';
import {permissions} from './permissions';
import {photoPicker} from './photoPicker';
import {scanFeedback} from './scanFeedback';
import {shareSheet} from './shareSheet';
import {SnapshotCamera} from './SnapshotCamera';
import {createSqlExecutor} from './sqlExecutor';
import {sunmiPrinter} from './sunmiPrinter';

export function createNativeCapabilities(): DeviceCapabilities {
  return {
    BarcodeCamera,
    bluetoothSerial,
    clock,
    datePicker,
    deviceInfo: getDeviceInfo(),
    documentPicker,
    fileStore,
    haptics,
    http: createHttpTransport(),
    keepAwake,
    keychain,
    location: createLocationProvider(),
    network,
    notifications: createNotifications(),
    passkeys,
    permissions,
    photoPicker,
    plateReader: createPlateReader(inferenceRuntime),
    scanFeedback,
    shareSheet,
    SheetTextInput: BottomSheetTextInput,
    SnapshotCamera,
    sql: createSqlExecutor(),
    sunmiPrinter,
  };
}
