import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {DeviceCapabilities} from '../capabilities/DeviceCapabilities';
import {BarcodeCamera} from './BarcodeCamera';
import {clock} from './clock';
import {datePicker} from './datePicker';
import {getDeviceInfo} from './deviceInfo';
import {haptics} from './haptics';
import {keychain} from './keychain';
import {createHttpTransport, network} from './network';
import {permissions} from './permissions';
import {createSqlExecutor} from './sqlExecutor';

export function createNativeCapabilities(): DeviceCapabilities {
  return {
    BarcodeCamera,
    clock,
    datePicker,
    deviceInfo: getDeviceInfo(),
    haptics,
    http: createHttpTransport(),
    keychain,
    network,
    permissions,
    SheetTextInput: BottomSheetTextInput,
    sql: createSqlExecutor(),
  };
}
