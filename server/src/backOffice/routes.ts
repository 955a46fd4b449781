import {Readable} from 'node:stream';
import {ticketSearchSchema} from '@curbmark/domain/ticketSearch';
import {z} from 'zod';
import type {Server, ServerDependencies} from '../dependencies';
import {ignoreEmptyParameters} from '../http/queryString';
import {getOperatorCalendar} from '../review/operatorCalendar';
import {exportTickets} from './exportTickets';
import {changeCursorSchema, changePageSchema, readChangePage} from './readChangePage';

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
      return reply
        .type('text/csv; charset=utf-8')
        .header('Content-Disposition', `attachment; filename="tickets-${calendar.today}.csv"`)
        .send(Readable.from(exportTickets(database, request.query, calendar), {objectMode: false}));
    },
  });
}
