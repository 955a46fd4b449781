import type {Passkey} from '@curbmark/domain/passkey';
import type {Database} from '../database/schema';

export function listPasskeys(database: Database, officerId: string): Promise<Passkey[]> {
  return database
    .selectFrom('passkeys')
    .innerJoin('devices', 'devices.id', 'passkeys.deviceId')
    .select(['passkeys.id', 'deviceId', 'model as deviceModel', 'createdAt', 'lastUsedAt'])
    .where('officerId', '=', officerId)
    .orderBy('createdAt')
    .execute();
}

export async function deletePasskey(
  database: Database,
  officerId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('passkeys')
    .where('id', '=', id)
    .where('officerId', '=', officerId)
    .execute();
}
