import {randomUUID} from 'node:crypto';
import type {ApiKeyScope, CreatedApiKey} from '@curbmark/domain/apiKey';
import type {SignInResult} from '@curbmark/domain/auth';
import type {Officer} from '@curbmark/domain/officer';
import axios, {type AxiosInstance} from 'axios';
import {createApiKey} from '../../server/src/apiKeys/queries';
import {createAuthSession} from '../../server/src/auth/authSessions';
import type {Backend} from './startBackend';

/** An HTTP client that resolves for every status. */
export function createHttpClient({apiUrl}: {apiUrl: string}, token?: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    validateStatus: null,
    proxy: false,
  });
}

/** Signs `officer` in without mail, on a new device unless `installationId` is given. */
export async function createUserClient(
  backend: Backend,
  officer: Officer,
  installationId: string = randomUUID(),
): Promise<AxiosInstance & SignInResult> {
  const device = {installationId, model: 'Development phone', hasBuiltInPrinter: false};
  const session = await createAuthSession(
    backend.database,
    {officer, device},
    backend.clock.getCurrentTime(),
  );
  return Object.assign(createHttpClient(backend, session.token), session);
}

export async function createApiKeyClient(
  backend: Backend,
  scope: ApiKeyScope,
): Promise<AxiosInstance & CreatedApiKey> {
  const apiKey = await createApiKey(
    backend.database,
    {name: `Development ${scope} key`, scope, staleAfterMin: null},
    backend.clock.getCurrentTime(),
  );
  return Object.assign(createHttpClient(backend, apiKey.key), apiKey);
}
