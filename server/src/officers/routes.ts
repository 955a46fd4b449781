import {idParamsSchema} from '@curbmark/domain/fields';
import {officerInputSchema, officerSchema} from '@curbmark/domain/officer';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {listOfficers, saveOfficer} from './queries';

export function registerOfficerRoutes(server: Server, {database}: ServerDependencies): void {
  server.route({
    method: 'GET',
    url: '/officers',
    config: {access: ['supervisor']},
    schema: {
      summary: 'List the staff',
      response: {200: z.object({officers: z.array(officerSchema)})},
    },
    handler: async () => ({officers: await listOfficers(database)}),
  });

  server.route({
    method: 'PUT',
    url: '/officers/:id',
    config: {access: ['supervisor']},
    schema: {
      summary: 'Create or replace a staff account',
      params: idParamsSchema,
      body: officerInputSchema,
      response: {200: officerSchema},
    },
    handler: ({params, body}) => saveOfficer(database, {...body, id: params.id}),
  });
}
