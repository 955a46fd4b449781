import {PATROL_ROLES} from '@curbmark/domain/officer';
import {plateQuerySchema, plateStatusResponseSchema} from '@curbmark/domain/plateRecords';
import type {Server, ServerDependencies} from '../dependencies';
import {readPlateStatus} from './readPlateStatus';

export function registerPlateStatusRoute(
  server: Server,
  {database, clock}: ServerDependencies,
): void {
  server.route({
    method: 'GET',
    url: '/plate-status',
    config: {access: PATROL_ROLES},
    schema: {
      summary: 'Check a vehicle in a zone',
      querystring: plateQuerySchema,
      response: {200: plateStatusResponseSchema},
    },
    handler: ({query}) => readPlateStatus(database, query, clock.getCurrentTime()),
  });
}
