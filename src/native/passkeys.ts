import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type {PasskeyErrorCode, PasskeyResult, Passkeys} from '../capabilities/Passkeys';

const ERROR_CODES: Record<string, PasskeyErrorCode> = {
  CredentialAlreadyExists: 'passkeyExists',
  NoCreateOption: 'passkeyUnsupported',
  NoCredentials: 'passkeyMissing',
  NotSupported: 'passkeyUnsupported',
};

async function convertResult(credentialPromise: Promise<object>): Promise<PasskeyResult> {
  try {
    return {status: 'completed', credential: await credentialPromise};
  } catch (rejection) {
    // The library rejects with a plain object, not an Error.
    const {error} = rejection as PasskeyError;
    return error === 'UserCancelled'
      ? {status: 'cancelled'}
      : {status: 'failed', errorCode: ERROR_CODES[error] ?? 'passkeyFailed'};
  }
}

export const passkeys: Passkeys = {
  createCredential: (options: PasskeyCreateRequest) => convertResult(Passkey.create(options)),
  getCredential: (options: PasskeyGetRequest) => convertResult(Passkey.get(options)),
};
