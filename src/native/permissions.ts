import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {PermissionName, Permissions} from '../capabilities/Permissions';

const ANDROID_12_API_LEVEL = 31;

/** Any one of the listed permissions is enough. */
const ANDROID_PERMISSIONS: Record<Exclude<PermissionName, 'notifications'>, Permission[]> = {
  bluetooth: [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT],
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 ignores a request for fine location that does not include coarse location.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
};

function isGrantedAtInstall(name: PermissionName): boolean {
  return name === 'bluetooth' && Number(Platform.Version) < ANDROID_12_API_LEVEL;
}

export const permissions: Permissions = {
  async hasPermission(name) {
    if (name === 'notifications') {
      return (await checkNotifications()).status === RESULTS.GRANTED;
    }
    return (
      isGrantedAtInstall(name) ||
      Object.values(await checkMultiple(ANDROID_PERMISSIONS[name])).includes(RESULTS.GRANTED)
    );
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      return (await requestNotifications()).status === RESULTS.GRANTED;
    }
    return (
      isGrantedAtInstall(name) ||
      Object.values(await requestMultiple(ANDROID_PERMISSIONS[name])).includes(RESULTS.GRANTED)
    );
  },
  openAppSettings: () => openSettings('application'),
};
