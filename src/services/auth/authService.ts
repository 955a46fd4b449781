import {
  CODE_LIFETIME_MIN,
  signInResultSchema,
  type DeviceRegistration,
  type SignInResult,
} from '@curbmark/domain/auth';
import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import {defineStoredValue} from '../../database/appState';
import type {CoreServices} from '../CoreServices';
import {generateId} from '../generateId';
import type {PrinterService} from '../printing/printerService';

const storedInstallationId = defineStoredValue<string | null>('installationId', null);
// Android may end the app while the user reads the code in a mail app.
const storedCodeRequest = defineStoredValue<{email: string; expiresAt: string} | null>(
  'codeRequest',
  null,
);

export interface AuthService {
  requestCode(email: string): Promise<void>;
  /** The address to which an unused, unexpired code was sent from this device. */
  findCodeRecipient(): Promise<string | null>;
  signInWithCode(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  getDeviceRegistration(): Promise<DeviceRegistration>;
  /** Prepares the device for `result.officer`, then makes the session current. */
  completeSignIn(result: SignInResult): Promise<void>;
}

export function createAuthService(core: CoreServices, printerService: PrinterService): AuthService {
  const {api, capabilities, clock, database, referenceService, sessionStore, shiftStore} = core;

  async function getDeviceRegistration(): Promise<DeviceRegistration> {
    const installationId = await database.transaction().execute(async transaction => {
      const id = (await storedInstallationId.readValue(transaction)) ?? generateId();
      await storedInstallationId.writeValue(transaction, id);
      return id;
    });
    const hasBuiltInPrinter = await printerService.hasBuiltInPrinter();
    return {installationId, model: capabilities.deviceInfo.model, hasBuiltInPrinter};
  }

  async function completeSignIn(result: SignInResult): Promise<void> {
    await storedCodeRequest.writeValue(database, null);
    await referenceService.setRole(result.officer.role);
    await shiftStore.loadShift(result.officer.id);
    await sessionStore.saveSession(result);
  }

  return {
    getDeviceRegistration,
    completeSignIn,
    async requestCode(email) {
      await api.post('/auth/code/request', {email});
      const expiresAt = addDuration(clock.getCurrentTime(), CODE_LIFETIME_MIN * MINUTE_MS);
      await storedCodeRequest.writeValue(database, {email, expiresAt});
    },
    async findCodeRecipient() {
      const request = await storedCodeRequest.readValue(database);
      return request && clock.getCurrentTime() < new Date(request.expiresAt) ? request.email : null;
    },
    async signInWithCode(email, code) {
      const device = await getDeviceRegistration();
      const {data} = await api.post('/auth/code/verify', {email, code, device});
      await completeSignIn(signInResultSchema.parse(data));
    },
    async signOut() {
      const headers = {Authorization: `Bearer ${sessionStore.getToken()}`};
      await sessionStore.clearSession('signOut');
      // Sign-out works offline. The token is then gone from the phone and expires on the server.
      await api.post('/auth/sign-out', {}, {headers}).catch(() => {});
    },
  };
}
