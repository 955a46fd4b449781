import type {Keychain} from '../../src/capabilities/DeviceCapabilities';

export function createMemoryKeychain(): Keychain {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
