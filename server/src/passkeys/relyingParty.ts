import type {ServerConfig} from '../config';

const ANDROID_PACKAGE_NAME = 'com.curbmark';

export function getRelyingPartyId(config: ServerConfig): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** Android reports the hash of the app's signing certificate as the origin. */
export function listAllowedOrigins(config: ServerConfig): string[] {
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map(fingerprint => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return [new URL(config.PUBLIC_URL).origin, ...androidOrigins];
}

/** The Digital Asset Links statements with which Android lets the app use this host's passkeys. */
export function createAssetLinks(config: ServerConfig): object[] {
  return config.ANDROID_CERT_FINGERPRINTS.map(fingerprint => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: [fingerprint.toUpperCase()],
    },
  }));
}
