export type PasskeyResult =
  | {status: 'completed'; credential: object}
  | {status: 'cancelled'}
  | {status: 'failed'; errorCode: PasskeyErrorCode};

/** Each is a key under `errors` in the translations. */
export type PasskeyErrorCode =
  'passkeyExists' | 'passkeyFailed' | 'passkeyMissing' | 'passkeyUnsupported';

/** Options and credentials are WebAuthn's JSON forms, which the app passes on unchanged. */
export interface Passkeys {
  createCredential(options: object): Promise<PasskeyResult>;
  getCredential(options: object): Promise<PasskeyResult>;
}
