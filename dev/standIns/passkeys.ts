import type {PasskeyResult, Passkeys} from '../../src/capabilities/Passkeys';

const UNSUPPORTED: PasskeyResult = {status: 'failed', errorCode: 'passkeyUnsupported'};

/** A handheld without a credential provider. The preview uses the browser's WebAuthn instead. */
export const unsupportedPasskeys: Passkeys = {
  createCredential: async () => UNSUPPORTED,
  getCredential: async () => UNSUPPORTED,
};
