import {apiKeyInputSchema, createdApiKeySchema} from '@curbmark/domain/apiKey';
import type {Server, ServerDependencies} from '../dependencies';
import {createApiKey} from './queries';

export function registerApiKeyRoutes(server: Server, {database, clock}: ServerDependencies): void {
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
}
