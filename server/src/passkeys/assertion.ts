import type {SignInResult} from '@curbmark/domain/auth';
import type {PasskeyAssertion} from '@curbmark/domain/passkey';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import {createAuthSession} from '../auth/authSessions';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge} from './challenges';
import {getRelyingPartyId, listAllowedOrigins} from './relyingParty';

function createInvalidPasskeyError(): HttpError {
  return new HttpError(
    401,
    'invalidPasskey',
    'The passkey is unknown, or its challenge, origin or signature is invalid',
  );
}

/** Passkeys are discoverable, so the options name no account and reveal none. */
export async function startAssertion(
  dependencies: ServerDependencies,
  ipAddress: string,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(dependencies.config),
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await storeChallenge(dependencies, {challenge: options.challenge, officerId: null, ipAddress});
  return options;
}

export async function completeAssertion(
  dependencies: ServerDependencies,
  {credential, device}: PasskeyAssertion,
): Promise<SignInResult> {
  const {database, clock, config} = dependencies;
  const {publicKey, counter, ...officer} = await database
    .selectFrom('passkeys')
    .innerJoin('officers', 'officers.id', 'passkeys.officerId')
    .selectAll('officers')
    .select(['publicKey', 'counter'])
    .where('credentialId', '=', credential.id)
    .where('active', '=', true)
    .executeTakeFirstOrThrow(createInvalidPasskeyError);

  const verification = await verifyAuthenticationResponse({
    response: {...credential, clientExtensionResults: {}},
    credential: {id: credential.id, publicKey: new Uint8Array(publicKey), counter},
    expectedChallenge: challenge => consumeChallenge(dependencies, challenge, null),
    expectedOrigin: listAllowedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
  }).catch(() => null);
  if (!verification?.verified) {
    throw createInvalidPasskeyError();
  }

  const now = clock.getCurrentTime();
  await database
    .updateTable('passkeys')
    .set({counter: verification.authenticationInfo.newCounter, lastUsedAt: now.toISOString()})
    .where('credentialId', '=', credential.id)
    .execute();
  return createAuthSession(database, {officer, device}, now);
}
