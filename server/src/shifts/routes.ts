import {PATROL_ROLES} from '@curbmark/domain/officer';
import {shiftSchema} from '@curbmark/domain/shift';
import {authorizeUpload} from '../auth/authorizeUpload';
import type {Server, ServerDependencies} from '../dependencies';
import {storeShift} from './queries';

export function registerShiftRoutes(server: Server, dependencies: ServerDependencies): void {
  server.route({
    method: 'POST',
    url: '/shifts',
    config: {access: PATROL_ROLES},
    schema: {summary: 'Upload a shift', body: shiftSchema, response: {200: shiftSchema}},
    handler: async request => {
      const metadata = await authorizeUpload(dependencies, request, request.body.officerId);
      return storeShift(dependencies.database, {...request.body, ...metadata});
    },
  });
}
