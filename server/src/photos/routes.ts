import {idParamsSchema} from '@curbmark/domain/fields';
import {PATROL_ROLES} from '@curbmark/domain/officer';
import {storedPhotoSchema} from '@curbmark/domain/photo';
import {authorizeUpload} from '../auth/authorizeUpload';
import type {Server, ServerDependencies} from '../dependencies';
import {getPhoto, storePhoto} from './queries';
import {readPhotoUpload} from './readPhotoUpload';

export function registerPhotoRoutes(server: Server, dependencies: ServerDependencies): void {
  const {database} = dependencies;

  server.route({
    method: 'POST',
    url: '/photos',
    config: {access: PATROL_ROLES},
    schema: {
      summary: 'Upload a JPEG or PNG photo as the multipart fields id and file',
      consumes: ['multipart/form-data'],
      response: {200: storedPhotoSchema},
    },
    handler: async request => {
      const photo = await readPhotoUpload(request);
      const metadata = await authorizeUpload(dependencies, request, request.principal.id);
      await storePhoto(database, {...photo, ...metadata});
      return {id: photo.id};
    },
  });

  server.route({
    method: 'GET',
    url: '/photos/:id',
    config: {access: [...PATROL_ROLES, 'backOffice']},
    schema: {summary: 'Get a photo', params: idParamsSchema},
    handler: async (request, reply) => {
      const {content, contentType} = await getPhoto(database, request.params.id);
      return reply
        .type(contentType)
        .header('Cache-Control', 'private, max-age=86400, immutable')
        .header('Vary', 'Authorization')
        .header('X-Content-Type-Options', 'nosniff')
        .send(content);
    },
  });
}
