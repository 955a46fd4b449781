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

const ANDROID_11_API_LEVEL = 30;
const ANDROID_12_API_LEVEL = 31;

/** Any one of the listed permissions is enough. */
const ANDROID_PERMISSIONS: Record<Exclude<PermissionName, 'notifications'>, Permission[]> = {
  bluetooth: [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT],
  camera: [PERMISSIONS.ANDROID.CAMERA],
  // Android 12 ignores a request for fine location that does not include coarse location.
  location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
  // Up to Android 10, the photo picker library opens neither the camera nor the gallery without it.
  storage: [PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE],
};

function isGrantedAtInstall(name: PermissionName): boolean {
  const apiLevel = Number(Platform.Version);
  return (
    (name === 'bluetooth' && apiLevel < ANDROID_12_API_LEVEL) ||
    (name === 'storage' && apiLevel >= ANDROID_11_API_LEVEL)
  );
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
