import {randomUUID} from 'node:crypto';
import type {PasskeyRegistration} from '@curbmark/domain/passkey';
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
} from '@simplewebauthn/server';
import type {UserPrincipal} from '../auth/principals';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {CHALLENGE_LIFETIME_MS, consumeChallenge, storeChallenge} from './challenges';
import {getRelyingPartyId, listAllowedOrigins} from './relyingParty';

export async function startRegistration(
  dependencies: ServerDependencies,
  user: UserPrincipal,
  ipAddress: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const {database, config} = dependencies;
  const {email} = await database
    .selectFrom('officers')
    .select('email')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const options = await generateRegistrationOptions({
    rpName: 'Curbmark',
    rpID: getRelyingPartyId(config),
    userID: new Uint8Array(Buffer.from(user.id)),
    userName: email,
    userDisplayName: user.name,
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: await database
      .selectFrom('passkeys')
      .select('credentialId as id')
      .where('officerId', '=', user.id)
      .execute(),
    authenticatorSelection: {residentKey: 'required', userVerification: 'required'},
  });
  await storeChallenge(dependencies, {challenge: options.challenge, officerId: user.id, ipAddress});
  return options;
}

export async function completeRegistration(
  dependencies: ServerDependencies,
  user: UserPrincipal,
  {credential}: PasskeyRegistration,
): Promise<void> {
  const {database, clock, config} = dependencies;
  const verification = await verifyRegistrationResponse({
    response: {...credential, clientExtensionResults: {}},
    expectedChallenge: challenge => consumeChallenge(dependencies, challenge, user.id),
    expectedOrigin: listAllowedOrigins(config),
    expectedRPID: getRelyingPartyId(config),
  }).catch(() => null);
  if (!verification?.verified) {
    throw new HttpError(
      422,
      'passkeyFailed',
      'credential: the challenge, origin or attestation is invalid',
    );
  }

  const {id: credentialId, publicKey, counter} = verification.registrationInfo.credential;
  await database
    .insertInto('passkeys')
    .values({
      id: randomUUID(),
      credentialId,
      publicKey: Buffer.from(publicKey),
      counter,
      officerId: user.id,
      deviceId: user.deviceId,
      createdAt: clock.getCurrentTime().toISOString(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new HttpError(409, 'passkeyExists', 'credential.id is already registered'),
    );
}
