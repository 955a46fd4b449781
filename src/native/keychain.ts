import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain} from '../capabilities/DeviceCapabilities';

const service = 'com.curbmark.session';

export const keychain: Keychain = {
  async getToken() {
    // The read fails when Android has invalidated the key. The user then signs in again.
    const credentials = await getGenericPassword({service}).catch(() => null);
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    await setGenericPassword('token', token, {service, storage: STORAGE_TYPE.AES_GCM_NO_AUTH});
  },
  async deleteToken() {
    await resetGenericPassword({service});
  },
};
