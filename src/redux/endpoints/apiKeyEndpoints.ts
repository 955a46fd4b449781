import type {ApiKey, ApiKeyInput, ApiKeyPatch} from '@curbmark/domain/apiKey';
import {callService} from '../baseApis';
import {adminApi} from './adminEndpoints';

export const {
  useCreateApiKeyMutation,
  useListApiKeysQuery,
  useMapZoneCodeMutation,
  useRevokeApiKeyMutation,
  useRotateApiKeyMutation,
  useUpdateApiKeyMutation,
} = adminApi.enhanceEndpoints({addTagTypes: ['apiKeys']}).injectEndpoints({
  endpoints: build => ({
    listApiKeys: build.query<ApiKey[], void>({
      queryFn: callService(async ({api}) => (await api.get('/api-keys')).data.apiKeys),
      providesTags: ['apiKeys', 'zones'],
    }),
    /** Resolves to the secret, as does `rotateApiKey`. */
    createApiKey: build.mutation<string, ApiKeyInput>({
      queryFn: callService(async ({api}, input) => (await api.post('/api-keys', input)).data.key),
      invalidatesTags: ['apiKeys'],
    }),
    rotateApiKey: build.mutation<string, string>({
      queryFn: callService(
        async ({api}, id) => (await api.post(`/api-keys/${id}/rotate`, {})).data.key,
      ),
    }),
    updateApiKey: build.mutation<null, ApiKeyPatch & {id: string}>({
      queryFn: callService(async ({api}, {id, ...patch}) => {
        await api.patch(`/api-keys/${id}`, patch);
        return null;
      }),
      invalidatesTags: ['apiKeys'],
    }),
    revokeApiKey: build.mutation<null, string>({
      queryFn: callService(async ({api}, id) => {
        await api.delete(`/api-keys/${id}`);
        return null;
      }),
      invalidatesTags: ['apiKeys'],
    }),
    mapZoneCode: build.mutation<null, {zoneId: string; zoneCode: string}>({
      queryFn: callService(async ({api, syncService}, {zoneId, zoneCode}) => {
        await api.post(`/reference/zones/${zoneId}/feed-codes`, {zoneCode});
        syncService.downloadChanges();
        return null;
      }),
      invalidatesTags: ['zones'],
    }),
  }),
});
