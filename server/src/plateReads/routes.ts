import {PATROL_ROLES} from '@curbmark/domain/officer';
import {plateReadSchema} from '@curbmark/domain/plateRead';
import {getUser} from '../auth/accessControl';
import {authorizeUpload} from '../auth/authorizeUpload';
import type {Server, ServerDependencies} from '../dependencies';
import {storePlateRead} from './queries';

export function registerPlateReadRoutes(server: Server, dependencies: ServerDependencies): void {
  server.route({
    method: 'POST',
    url: '/plate-reads',
    config: {access: PATROL_ROLES},
    schema: {
      summary: 'Upload a plate read',
      body: plateReadSchema,
      response: {200: plateReadSchema},
    },
    handler: async request => {
      const officerId = request.body.officerId ?? getUser(request).id;
      const metadata = await authorizeUpload(dependencies, request, officerId);
      return storePlateRead(dependencies.database, {...request.body, officerId, ...metadata});
    },
  });
}
