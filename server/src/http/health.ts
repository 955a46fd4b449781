import {sql} from 'kysely';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {HttpError} from './errors';

export function registerHealthRoute(server: Server, {database}: ServerDependencies): void {
  server.route({
    method: 'GET',
    url: '/health',
    config: {access: 'public'},
    schema: {
      summary: 'Check that the database answers',
      response: {200: z.object({status: z.string()})},
    },
    handler: async () => {
      try {
        await sql`select 1`.execute(database);
      } catch {
        throw new HttpError(503, 'databaseUnavailable', 'The database does not answer');
      }
      return {status: 'ok'};
    },
  });
}
