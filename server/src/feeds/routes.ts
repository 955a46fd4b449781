import type {Server, ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {
  apdsParamsSchema,
  apdsSessionSchema,
  apdsStatusSchema,
  convertApdsSession,
} from './apdsSession';
import {batchResultSchema, parseSessionBatch, sessionBatchSchema} from './sessionBatch';
import {deleteSession, storeSessions} from './storeSessions';

export function registerFeedRoutes(server: Server, {database, clock}: ServerDependencies): void {
  server.route({
    method: 'POST',
    url: '/feeds/sessions',
    config: {access: ['feed']},
    schema: {
      summary: 'Store a batch of parking sessions; an empty batch is a heartbeat',
      body: sessionBatchSchema,
      response: {200: batchResultSchema},
    },
    handler: async ({body, principal}) => {
      const {updates, rejectedSessions} = parseSessionBatch(body.sessions);
      await storeSessions(database, principal.id, updates);
      return {acceptedCount: updates.length, rejectedSessions};
    },
  });

  server.route({
    method: 'POST',
    url: '/feeds/apds/sessions',
    config: {access: ['feed']},
    schema: {
      summary: 'Create an APDS 4.1 session',
      body: apdsSessionSchema,
      response: {201: apdsStatusSchema},
    },
    handler: async ({body, principal}, reply) => {
      await storeSessions(database, principal.id, [convertApdsSession(body)]);
      return reply.status(201).send({status: 'ok', code: 201});
    },
  });

  server.route({
    method: 'PUT',
    url: '/feeds/apds/sessions/:id',
    config: {access: ['feed']},
    schema: {
      summary: 'Update an APDS 4.1 session, or create it if it has not arrived yet',
      params: apdsParamsSchema,
      body: apdsSessionSchema,
      response: {200: apdsStatusSchema},
    },
    handler: async ({body, params, principal}, reply) => {
      if (body.id !== params.id) {
        throw new HttpError(
          422,
          'invalid',
          `id: expected "${params.id}" as in the path, received "${body.id}"`,
        );
      }
      await storeSessions(database, principal.id, [convertApdsSession(body)]);
      return reply.send({status: 'ok', code: 200});
    },
  });

  server.route({
    method: 'DELETE',
    url: '/feeds/apds/sessions/:id',
    config: {access: ['feed']},
    schema: {
      summary: 'Cancel an APDS 4.1 session permanently',
      params: apdsParamsSchema,
      response: {200: apdsStatusSchema},
    },
    handler: async ({params, principal}, reply) => {
      const key = {feedId: principal.id, externalId: params.id};
      await deleteSession(database, key, clock.getCurrentTime());
      return reply.send({status: 'ok', code: 200});
    },
  });
}
