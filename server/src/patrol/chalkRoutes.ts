import {chalkMarkSchema} from '@curbmark/domain/chalk';
import {PATROL_ROLES} from '@curbmark/domain/officer';
import {authorizeUpload} from '../auth/authorizeUpload';
import type {Server, ServerDependencies} from '../dependencies';
import {clearChalkMark, findChalkMark, insertChalkMark} from './chalkQueries';

export function registerChalkRoutes(server: Server, dependencies: ServerDependencies): void {
  const {database} = dependencies;

  server.route({
    method: 'POST',
    url: '/chalks',
    config: {access: PATROL_ROLES},
    schema: {
      summary: 'Upload or clear a chalk mark',
      body: chalkMarkSchema,
      response: {200: chalkMarkSchema},
    },
    handler: async request => {
      const mark = request.body;
      // Marks are shared and any officer may clear one, so only a new mark needs its author checked.
      if (!(await findChalkMark(database, mark.id))) {
        const metadata = await authorizeUpload(dependencies, request, mark.officerId);
        await insertChalkMark(database, {...mark, ...metadata});
      }
      if (mark.clearedAt) {
        await clearChalkMark(database, mark.id, mark.clearedAt);
      }
      return findChalkMark(database, mark.id);
    },
  });
}
