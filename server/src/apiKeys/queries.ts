import {randomUUID} from 'node:crypto';
import type {ApiKey, ApiKeyInput, ApiKeyPatch, CreatedApiKey} from '@curbmark/domain/apiKey';
import {sql} from 'kysely';
import {API_KEY_PREFIX, generateToken, hashToken} from '../auth/tokens';
import type {Database} from '../database/schema';
import {createStaleFeedCondition} from '../feeds/staleFeeds';
import {createNotFoundError} from '../http/errors';
import {listUnmappedZoneCodes} from './zoneCodes';

export async function createApiKey(
  database: Database,
  input: ApiKeyInput,
  now: Date,
): Promise<CreatedApiKey> {
  const id = randomUUID();
  const key = generateToken(API_KEY_PREFIX);
  await database
    .insertInto('apiKeys')
    .values({...input, id, keyHash: hashToken(key), createdAt: now.toISOString()})
    .execute();
  return {id, key};
}

export async function listApiKeys(database: Database, now: Date): Promise<ApiKey[]> {
  const apiKeys = await database
    .selectFrom('apiKeys')
    .select(['id', 'name', 'scope', 'staleAfterMin', 'createdAt', 'lastRequestAt', 'revokedAt'])
    .select(sql<boolean>`(${createStaleFeedCondition(now)}) is true`.as('isStale'))
    .orderBy(sql`lower(name)`)
    .orderBy('createdAt')
    .execute();
  const zoneCodes = await listUnmappedZoneCodes(database);
  return apiKeys.map(apiKey => ({
    ...apiKey,
    unmappedZoneCodes: zoneCodes.filter(({feedId}) => feedId === apiKey.id),
  }));
}

async function updateActiveKey(
  database: Database,
  id: string,
  values: ApiKeyPatch & {keyHash?: string},
): Promise<void> {
  await database
    .updateTable('apiKeys')
    // `id` keeps the statement valid when `values` is empty.
    .set({...values, id})
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('active API key', id));
}

export function updateApiKey(database: Database, id: string, patch: ApiKeyPatch): Promise<void> {
  return updateActiveKey(database, id, patch);
}

/** Replaces the secret. The `id` stays, so a feed can still update the sessions that it has sent. */
export async function rotateApiKey(database: Database, id: string): Promise<CreatedApiKey> {
  const key = generateToken(API_KEY_PREFIX);
  await updateActiveKey(database, id, {keyHash: hashToken(key)});
  return {id, key};
}

/** The row stays, because sessions refer to it. */
export async function revokeApiKey(database: Database, id: string, now: Date): Promise<void> {
  await database
    .updateTable('apiKeys')
    .set({revokedAt: sql`coalesce(revoked_at, ${now})`})
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('API key', id));
}
