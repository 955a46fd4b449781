import {getBrand, getModel} from 'react-native-device-info';
import {getLocales} from 'react-native-localize';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import type {DeviceInfo} from '../capabilities/DeviceCapabilities';

export function getDeviceInfo(): DeviceInfo {
  return {
    model: `${getBrand()} ${getModel()}`,
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    windowMetrics: initialWindowMetrics,
  };
}
