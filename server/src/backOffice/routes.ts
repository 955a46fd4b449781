import {Readable} from 'node:stream';
import {idSchema} from '@curbmark/domain/fields';
import {ticketSearchSchema} from '@curbmark/domain/ticketSearch';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {getEvent} from '../entry/eventQueries';
import {ignoreEmptyParameters} from '../http/queryString';
import {getOperatorCalendar} from '../review/operatorCalendar';
import {exportPasses} from './exportPasses';
import {exportTickets} from './exportTickets';
import {changeCursorSchema, changePageSchema, readChangePage} from './readChangePage';

function sendCsvFile(
  reply: FastifyReply,
  fileName: string,
  chunks: AsyncIterable<string>,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(chunks, {objectMode: false}));
}

export function registerBackOfficeRoutes(
  server: Server,
  {database, clock}: ServerDependencies,
): void {
  server.route({
    method: 'GET',
    url: '/back-office/changes',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Read new and changed tickets, payments and reports in commit order',
      querystring: ignoreEmptyParameters(z.object({since: changeCursorSchema.optional()})),
      response: {200: changePageSchema},
    },
    handler: request => readChangePage(database, request.query.since, clock.getCurrentTime()),
  });

  server.route({
    method: 'GET',
    url: '/exports/tickets.csv',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Export tickets as CSV, newest first',
      querystring: ignoreEmptyParameters(ticketSearchSchema),
    },
    handler: async (request, reply) => {
      const calendar = await getOperatorCalendar(database, clock.getCurrentTime());
      const chunks = exportTickets(database, request.query, calendar);
      return sendCsvFile(reply, `tickets-${calendar.today}.csv`, chunks);
    },
  });

  server.route({
    method: 'GET',
    url: '/exports/passes.csv',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: "Export an event's passes as CSV, ordered by code",
      querystring: z.object({eventId: idSchema}),
    },
    handler: async (request, reply) => {
      const event = await getEvent(database, request.query.eventId);
      const calendar = await getOperatorCalendar(database, clock.getCurrentTime());
      const chunks = exportPasses(database, event, calendar);
      return sendCsvFile(reply, `passes-${calendar.today}.csv`, chunks);
    },
  });
}
