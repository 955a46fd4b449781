import type {PasskeyResult, Passkeys} from '../../src/capabilities/Passkeys';

async function convertResult(
  credentialPromise: Promise<Credential | null>,
): Promise<PasskeyResult> {
  try {
    return {
      status: 'completed',
      credential: ((await credentialPromise) as PublicKeyCredential).toJSON(),
    };
  } catch (error) {
    const {name} = error as DOMException;
    if (name === 'NotAllowedError') {
      return {status: 'cancelled'};
    }
    return {
      status: 'failed',
      errorCode: name === 'InvalidStateError' ? 'passkeyExists' : 'passkeyFailed',
    };
  }
}

export const browserPasskeys: Passkeys = {
  createCredential: (options: PublicKeyCredentialCreationOptionsJSON) =>
    convertResult(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options),
      }),
    ),
  getCredential: (options: PublicKeyCredentialRequestOptionsJSON) =>
    convertResult(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options),
      }),
    ),
};
