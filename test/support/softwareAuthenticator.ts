import {createHash, generateKeyPairSync, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

function hashBytes(data) {
  return createHash('sha256').update(data).digest();
}

function encodeBase64Url(data) {
  return Buffer.from(data).toString('base64url');
}

/** The hash of the relying party's ID, the flags and a signature counter of 0. */
function createAuthenticatorData(relyingPartyId, flags) {
  return Buffer.concat([hashBytes(relyingPartyId), Buffer.from([flags, 0, 0, 0, 0])]);
}

/** A COSE key: type EC2, algorithm ES256, curve P-256 and the two coordinates. */
function encodePublicKey(publicKey) {
  const {x, y} = publicKey.export({format: 'jwk'});
  const [xBytes, yBytes] = [x, y].map(text => new Uint8Array(Buffer.from(text, 'base64url')));
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, xBytes],
      [-3, yBytes],
    ]),
  );
}

/** One passkey. Unlike a browser's authenticator, it can report an Android app's `origin`. */
export function createSoftwareAuthenticator(origin) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const credentialId = randomBytes(16);
  const credential = {
    id: encodeBase64Url(credentialId),
    rawId: encodeBase64Url(credentialId),
    type: 'public-key',
  };

  return {
    createCredential({challenge, rp}) {
      const authenticatorData = Buffer.concat([
        createAuthenticatorData(rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodePublicKey(publicKey),
      ]);
      const attestation = {
        fmt: 'none',
        attStmt: new Map(),
        authData: new Uint8Array(authenticatorData),
      };
      const response = {
        clientDataJSON: encodeBase64Url(
          JSON.stringify({type: 'webauthn.create', challenge, origin}),
        ),
        attestationObject: encodeBase64Url(isoCBOR.encode(new Map(Object.entries(attestation)))),
      };
      return {...credential, response};
    },

    getCredential({challenge, rpId}) {
      const clientData = JSON.stringify({type: 'webauthn.get', challenge, origin});
      const authenticatorData = createAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED);
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, hashBytes(clientData)]),
        privateKey,
      );
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(signature),
      };
      return {...credential, response};
    },
  };
}
