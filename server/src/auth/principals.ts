import type {ApiKeyScope} from '@curbmark/domain/apiKey';
import type {Role} from '@curbmark/domain/officer';
import {PREPARED} from '../database/preparedStatements';
import type {Database} from '../database/schema';
import {API_KEY_PREFIX, hashToken} from './tokens';

export interface UserPrincipal {
  kind: 'user';
  id: string;
  name: string;
  role: Role;
  deviceId: string;
  tokenHash: string;
}

export interface ApiKeyPrincipal {
  kind: 'apiKey';
  id: string;
  name: string;
  role: ApiKeyScope;
}

export type Principal = UserPrincipal | ApiKeyPrincipal;

async function authenticateUser(
  database: Database,
  token: string,
  now: Date,
): Promise<UserPrincipal | undefined> {
  const user = await database
    .selectFrom('authSessions')
    .innerJoin('officers', 'officers.id', 'authSessions.officerId')
    .select(['officers.id', 'name', 'role', 'deviceId', 'tokenHash'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now.toISOString())
    .where('active', '=', true)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  return user && {kind: 'user', ...user};
}

async function authenticateApiKey(
  database: Database,
  key: string,
  now: Date,
): Promise<ApiKeyPrincipal | undefined> {
  const apiKey = await database
    .updateTable('apiKeys')
    .set({lastRequestAt: now.toISOString()})
    .where('keyHash', '=', hashToken(key))
    .where('revokedAt', 'is', null)
    .returning(['id', 'name', 'scope as role'])
    .executeTakeFirst();
  return apiKey && {kind: 'apiKey', ...apiKey};
}

/** Resolves a session token or an API key. For an API key it also records `lastRequestAt`. */
export function authenticateToken(
  database: Database,
  token: string,
  now: Date,
): Promise<Principal | undefined> {
  return token.startsWith(API_KEY_PREFIX)
    ? authenticateApiKey(database, token, now)
    : authenticateUser(database, token, now);
}
