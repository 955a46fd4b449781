import {eventSummarySchema, passBatchSchema, passSchema} from '@curbmark/domain/event';
import {idParamsSchema} from '@curbmark/domain/fields';
import {ROLES} from '@curbmark/domain/officer';
import {conflictSchema, passScanSchema, scanResponseSchema} from '@curbmark/domain/passScan';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {getEventSummary, listConflicts} from './eventQueries';
import {generatePasses, getPass, undoAdmission} from './passQueries';
import {recordScan} from './recordScan';

export function registerEntryRoutes(server: Server, {database, clock}: ServerDependencies): void {
  server.route({
    method: 'POST',
    url: '/passes/use',
    config: {access: ROLES},
    schema: {
      summary: 'Scan a pass, or upload a scan that the phone decided',
      body: passScanSchema,
      response: {200: scanResponseSchema, 409: scanResponseSchema},
    },
    handler: async ({body, principal}, reply) => {
      const response = await recordScan(database, {
        ...body,
        uploadedById: principal.id,
        receivedAt: clock.getCurrentTime().toISOString(),
      });
      return reply.status(response.result === 'alreadyUsed' ? 409 : 200).send(response);
    },
  });

  server.route({
    method: 'GET',
    url: '/passes/:id',
    config: {access: ['supervisor', 'backOffice']},
    schema: {summary: 'Get a pass', params: idParamsSchema, response: {200: passSchema}},
    handler: ({params}) => getPass(database, params.id),
  });

  server.route({
    method: 'POST',
    url: '/passes/:id/undo-admission',
    config: {access: ['supervisor']},
    schema: {
      summary: 'Make a used pass unused',
      params: idParamsSchema,
      response: {200: passSchema},
    },
    handler: ({params, principal}) =>
      undoAdmission(database, params.id, {
        undoneAt: clock.getCurrentTime().toISOString(),
        undoneById: principal.id,
      }),
  });

  server.route({
    method: 'POST',
    url: '/events/:id/passes',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Generate passes with random codes',
      params: idParamsSchema,
      body: passBatchSchema,
      response: {200: z.object({passes: z.array(passSchema)})},
    },
    handler: async ({params, body}) => ({passes: await generatePasses(database, params.id, body)}),
  });

  server.route({
    method: 'GET',
    url: '/events/:id/summary',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Get an event with its pass totals and its counts per gate',
      params: idParamsSchema,
      response: {200: eventSummarySchema},
    },
    handler: ({params}) => getEventSummary(database, params.id),
  });

  server.route({
    method: 'GET',
    url: '/events/:id/conflicts',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'List the admissions that the server would have refused',
      params: idParamsSchema,
      response: {200: z.object({conflicts: z.array(conflictSchema)})},
    },
    handler: async ({params}) => ({conflicts: await listConflicts(database, params.id)}),
  });
}
