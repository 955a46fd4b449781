import {PATROL_ROLES} from '@curbmark/domain/officer';
import {reportSchema} from '@curbmark/domain/report';
import {authorizeUpload} from '../auth/authorizeUpload';
import type {Server, ServerDependencies} from '../dependencies';
import {hasReport, storeReport} from './reportQueries';

export function registerReportRoutes(server: Server, dependencies: ServerDependencies): void {
  const {database} = dependencies;

  server.route({
    method: 'POST',
    url: '/reports',
    config: {access: PATROL_ROLES},
    schema: {
      summary: 'Upload a boot or tow report, or its release',
      body: reportSchema,
      response: {200: reportSchema},
    },
    handler: async request => {
      const {body: report, principal} = request;
      // Any officer may release a stored boot, so the report's author is checked only when it is new.
      if (!(await hasReport(database, report.id))) {
        await authorizeUpload(dependencies, request, report.officerId);
      }
      const releasedById = report.releasedAt ? (report.releasedById ?? principal.id) : null;
      const metadata = await authorizeUpload(dependencies, request, releasedById ?? principal.id);
      return storeReport(database, {...report, releasedById, ...metadata});
    },
  });
}
