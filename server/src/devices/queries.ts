import {randomInt} from 'node:crypto';
import type {DeviceRegistration} from '@curbmark/domain/auth';
import {addDuration, MINUTE_MS} from '@curbmark/domain/time';
import {isUniqueViolation} from '../database/constraintErrors';
import type {Database} from '../database/schema';

/** No vowels, so no words; no 0, 1 or L, which drivers misread on paper. */
const DEVICE_ID_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
const DEVICE_ID_LENGTH = 4;
const MAX_DEVICE_ID_ATTEMPTS = 20;

function generateDeviceId(): string {
  return Array.from({length: DEVICE_ID_LENGTH}, () =>
    DEVICE_ID_ALPHABET.charAt(randomInt(DEVICE_ID_ALPHABET.length)),
  ).join('');
}

/** Returns the device ID of `device.installationId`, assigning one on the first call. */
export async function registerDevice(
  database: Database,
  device: DeviceRegistration,
): Promise<string> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const {id} = await database
        .insertInto('devices')
        .values({...device, id: generateDeviceId()})
        .onConflict(conflict => conflict.column('installationId').doUpdateSet(device))
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    } catch (error) {
      if (!isUniqueViolation(error) || attemptCount === MAX_DEVICE_ID_ATTEMPTS) {
        throw error;
      }
    }
  }
}

export async function recordDeviceSignIn(
  database: Database,
  signIn: {deviceId: string; officerId: string},
  now: Date,
): Promise<void> {
  const lastSignInAt = now.toISOString();
  await database
    .insertInto('deviceOfficers')
    .values({...signIn, lastSignInAt})
    .onConflict(conflict => conflict.columns(['deviceId', 'officerId']).doUpdateSet({lastSignInAt}))
    .execute();
}

export async function hasSignedInOnDevice(
  database: Database,
  officerId: string,
  deviceId: string,
): Promise<boolean> {
  const signIn = await database
    .selectFrom('deviceOfficers')
    .select('officerId')
    .where('deviceId', '=', deviceId)
    .where('officerId', '=', officerId)
    .executeTakeFirst();
  return signIn !== undefined;
}

/** Writes at most once a minute, because a live device downloads up to once a second. */
export async function recordDeviceSync(
  database: Database,
  deviceId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({lastSyncAt: now.toISOString()})
    .where('id', '=', deviceId)
    .where(eb => eb('lastSyncAt', 'is', null).or('lastSyncAt', '<', addDuration(now, -MINUTE_MS)))
    .execute();
}
