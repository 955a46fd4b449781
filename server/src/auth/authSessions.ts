import type {DeviceRegistration, SignInResult} from '@curbmark/domain/auth';
import type {Officer} from '@curbmark/domain/officer';
import {addDuration, DAY_MS} from '@curbmark/domain/time';
import type {Database} from '../database/schema';
import {recordDeviceSignIn, registerDevice} from '../devices/queries';
import {generateToken, hashToken, SESSION_TOKEN_PREFIX} from './tokens';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

export async function createAuthSession(
  database: Database,
  {officer, device}: {officer: Officer; device: DeviceRegistration},
  now: Date,
): Promise<SignInResult> {
  const deviceId = await registerDevice(database, device);
  await recordDeviceSignIn(database, {deviceId, officerId: officer.id}, now);

  const token = generateToken(SESSION_TOKEN_PREFIX);
  const expiresAt = addDuration(now, SESSION_LIFETIME_MS);
  await database
    .insertInto('authSessions')
    .values({tokenHash: hashToken(token), officerId: officer.id, deviceId, expiresAt})
    .execute();
  return {token, expiresAt, officer, deviceId};
}

export async function deleteAuthSession(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('authSessions').where('tokenHash', '=', tokenHash).execute();
}
