import {randomUUID} from 'node:crypto';
import type {ApiKeyInput, CreatedApiKey} from '@curbmark/domain/apiKey';
import {API_KEY_PREFIX, generateToken, hashToken} from '../auth/tokens';
import type {Database} from '../database/schema';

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
