import {idParamsSchema} from '@curbmark/domain/fields';
import {ROLES} from '@curbmark/domain/officer';
import {REFERENCE_RESOURCE_NAMES} from '@curbmark/domain/reference';
import {referencePageSchema} from '@curbmark/domain/referencePage';
import {passSearchSchema, referenceSearchSchema} from '@curbmark/domain/referenceSearch';
import {z} from 'zod';
import {getUser} from '../auth/accessControl';
import type {Server, ServerDependencies} from '../dependencies';
import {recordDeviceSync} from '../devices/queries';
import {readReferencePage} from './readReferencePage';
import {rejectDuplicate} from './rejectDuplicate';
import {searchReferenceRecords} from './searchQueries';
import {deleteReferenceRecord, RESOURCE_SCHEMAS, saveReferenceRecord} from './writeQueries';

export function registerReferenceRoutes(
  server: Server,
  {database, clock}: ServerDependencies,
): void {
  server.route({
    method: 'GET',
    url: '/reference',
    config: {access: ROLES},
    schema: {
      summary: 'Download a page of reference changes',
      querystring: z.object({since: z.string().max(200).optional()}),
      response: {200: referencePageSchema},
    },
    handler: async request => {
      const {role, deviceId} = getUser(request);
      const now = clock.getCurrentTime();
      await recordDeviceSync(database, deviceId, now);
      return readReferencePage(database, {since: request.query.since, role, now});
    },
  });

  for (const resource of REFERENCE_RESOURCE_NAMES) {
    const {input, output} = RESOURCE_SCHEMAS[resource];

    server.route({
      method: 'GET',
      url: `/reference/${resource}`,
      config: {access: ['supervisor', 'backOffice']},
      schema: {
        summary: `Search ${resource}, a page at a time`,
        querystring: resource === 'passes' ? passSearchSchema : referenceSearchSchema,
        response: {
          200: z.object({
            records: z.array(output),
            cursor: z.string().nullable(),
            totalCount: z.int(),
          }),
        },
      },
      handler: request => searchReferenceRecords(database, resource, request.query),
    });

    server.route({
      method: 'PUT',
      url: `/reference/${resource}/:id`,
      config: {access: ['supervisor', 'backOffice']},
      schema: {
        summary: `Create or replace a record in ${resource}`,
        params: idParamsSchema,
        querystring: z.object({rejectDuplicate: z.stringbool().default(false)}),
        body: input,
        response: {200: output},
      },
      handler: async ({params, query, body}) => {
        const record = {...body, id: params.id};
        if (query.rejectDuplicate) {
          await rejectDuplicate(database, resource, record);
        }
        return saveReferenceRecord(database, resource, record);
      },
    });

    server.route({
      method: 'DELETE',
      url: `/reference/${resource}/:id`,
      config: {access: ['supervisor', 'backOffice']},
      schema: {summary: `Delete a record from ${resource}`, params: idParamsSchema},
      handler: async (request, reply) => {
        await deleteReferenceRecord(database, resource, request.params.id);
        return reply.status(204).send();
      },
    });
  }
}
