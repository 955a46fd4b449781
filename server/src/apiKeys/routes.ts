import {
  apiKeyInputSchema,
  apiKeyPatchSchema,
  apiKeySchema,
  createdApiKeySchema,
} from '@curbmark/domain/apiKey';
import {idParamsSchema} from '@curbmark/domain/fields';
import {zoneInputSchema} from '@curbmark/domain/reference';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {createApiKey, listApiKeys, revokeApiKey, rotateApiKey, updateApiKey} from './queries';
import {addFeedCode} from './zoneCodes';

export function registerApiKeyRoutes(server: Server, {database, clock}: ServerDependencies): void {
  server.route({
    method: 'GET',
    url: '/api-keys',
    config: {access: ['supervisor']},
    schema: {
      summary: 'List API keys with their last request and unmapped zone codes',
      response: {200: z.object({apiKeys: z.array(apiKeySchema)})},
    },
    handler: async () => ({apiKeys: await listApiKeys(database, clock.getCurrentTime())}),
  });

  server.route({
    method: 'POST',
    url: '/api-keys',
    config: {access: ['supervisor']},
    schema: {
      summary: 'Create an API key, which is shown once',
      body: apiKeyInputSchema,
      response: {200: createdApiKeySchema},
    },
    handler: request => createApiKey(database, request.body, clock.getCurrentTime()),
  });

  server.route({
    method: 'PATCH',
    url: '/api-keys/:id',
    config: {access: ['supervisor']},
    schema: {
      summary: 'Change the name or the stale interval of an API key',
      params: idParamsSchema,
      body: apiKeyPatchSchema,
    },
    handler: async (request, reply) => {
      await updateApiKey(database, request.params.id, request.body);
      return reply.status(204).send();
    },
  });

  server.route({
    method: 'POST',
    url: '/api-keys/:id/rotate',
    config: {access: ['supervisor']},
    schema: {
      summary: 'Replace the secret of an API key and keep its id',
      params: idParamsSchema,
      response: {200: createdApiKeySchema},
    },
    handler: request => rotateApiKey(database, request.params.id),
  });

  server.route({
    method: 'DELETE',
    url: '/api-keys/:id',
    config: {access: ['supervisor']},
    schema: {summary: 'Revoke an API key', params: idParamsSchema},
    handler: async (request, reply) => {
      await revokeApiKey(database, request.params.id, clock.getCurrentTime());
      return reply.status(204).send();
    },
  });

  server.route({
    method: 'POST',
    url: '/reference/zones/:id/feed-codes',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: "Map a feed's zone code to a zone",
      params: idParamsSchema,
      body: z.object({zoneCode: zoneInputSchema.shape.feedCodes.unwrap().element}),
    },
    handler: async (request, reply) => {
      await addFeedCode(database, request.params.id, request.body.zoneCode);
      return reply.status(204).send();
    },
  });
}
