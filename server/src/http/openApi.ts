import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import type {Server, ServerDependencies} from '../dependencies';

/** Serves the API reference at /docs and the OpenAPI document at /docs/json. */
export async function registerOpenApi(server: Server, {config}: ServerDependencies): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Curbmark API', version: '1.0.0'},
      servers: [{url: config.PUBLIC_URL}],
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
      security: [{bearer: []}],
    },
    transform: jsonSchemaTransform,
  });
  await server.register(swaggerUi, {routePrefix: '/docs'});
}
