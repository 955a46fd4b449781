import type {Device} from '@curbmark/domain/device';
import type {Database} from '../database/schema';

/** Most recently synced first. */
export function listDevices(database: Database, now: Date): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .select(eb => [
      'id',
      'model',
      'hasBuiltInPrinter',
      'lastSyncAt',
      eb
        .selectFrom('deviceOfficers')
        .innerJoin('officers', 'officers.id', 'officerId')
        .select('name')
        .whereRef('deviceId', '=', 'devices.id')
        .orderBy('lastSignInAt', 'desc')
        .limit(1)
        .as('officerName'),
      eb
        .exists(
          eb
            .selectFrom('authSessions')
            .select('deviceId')
            .whereRef('deviceId', '=', 'devices.id')
            .where('expiresAt', '>', now.toISOString()),
        )
        .$castTo<boolean>()
        .as('isSignedIn'),
    ])
    .orderBy('lastSyncAt', order => order.desc().nullsLast())
    .execute();
}

/** Also removes the passkeys registered on the device, with which a finder could sign in again. */
export function signOutDevice(database: Database, deviceId: string): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('passkeys').where('deviceId', '=', deviceId).execute();
    await transaction.deleteFrom('authSessions').where('deviceId', '=', deviceId).execute();
  });
}
