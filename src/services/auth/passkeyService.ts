import {signInResultSchema} from '@curbmark/domain/auth';
import type {Passkey} from '@curbmark/domain/passkey';
import type {PasskeyResult} from '../../capabilities/Passkeys';
import {ServiceError} from '../errors';
import type {ServiceContext} from '../ServiceContext';
import type {AuthService} from './authService';

/** Registration and sign-in do nothing when the user cancels the system prompt. */
export interface PasskeyService {
  registerPasskey(): Promise<void>;
  signInWithPasskey(): Promise<void>;
  listPasskeys(): Promise<Passkey[]>;
  removePasskey(id: string): Promise<void>;
}

/** Returns null when the user cancelled. */
function extractCredential(result: PasskeyResult): object | null {
  if (result.status === 'failed') {
    throw new ServiceError(
      result.errorCode,
      `The credential provider failed with ${result.errorCode}`,
    );
  }
  return result.status === 'completed' ? result.credential : null;
}

export function createPasskeyService(
  {api, capabilities: {passkeys}}: ServiceContext,
  authService: AuthService,
): PasskeyService {
  return {
    async registerPasskey() {
      const {data: options} = await api.post('/auth/passkey/register/options', {});
      const credential = extractCredential(await passkeys.createCredential(options));
      if (credential) {
        await api.post('/auth/passkey/register', {credential});
      }
    },
    async signInWithPasskey() {
      const {data: options} = await api.post('/auth/passkey/assert/options', {});
      const credential = extractCredential(await passkeys.getCredential(options));
      if (credential) {
        const device = await authService.getDeviceRegistration();
        const {data} = await api.post('/auth/passkey/assert', {credential, device});
        await authService.completeSignIn(signInResultSchema.parse(data));
      }
    },
    listPasskeys: async () =>
      (await api.get<{passkeys: Passkey[]}>('/auth/passkeys')).data.passkeys,
    async removePasskey(id) {
      await api.delete(`/auth/passkeys/${id}`);
    },
  };
}
