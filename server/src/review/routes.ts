import {idParamsSchema} from '@curbmark/domain/fields';
import {PATROL_ROLES} from '@curbmark/domain/officer';
import {storedTicketSchema} from '@curbmark/domain/ticket';
import {
  reportPageSchema,
  reportSearchSchema,
  ticketReviewSchema,
  upholdSchema,
} from '@curbmark/domain/ticketReview';
import {ticketPageSchema, ticketSearchSchema} from '@curbmark/domain/ticketSearch';
import {statisticsRangeSchema, ticketStatisticsSchema} from '@curbmark/domain/ticketStatistics';
import type {Server, ServerDependencies} from '../dependencies';
import {ignoreEmptyParameters} from '../http/queryString';
import {createAttribution} from '../tickets/attribution';
import {getTicketReview} from './getTicketReview';
import {getTicketStatistics} from './getTicketStatistics';
import {getOperatorCalendar} from './operatorCalendar';
import {pageRequestSchema} from './pagination';
import {searchReports} from './searchReports';
import {searchTickets} from './searchTickets';
import {upholdTicket} from './upholdTicket';

export function registerReviewRoutes(server: Server, {database, clock}: ServerDependencies): void {
  server.route({
    method: 'GET',
    url: '/tickets',
    config: {access: [...PATROL_ROLES, 'backOffice']},
    schema: {
      summary: 'Search tickets, newest first',
      querystring: ignoreEmptyParameters(ticketSearchSchema.extend(pageRequestSchema.shape)),
      response: {200: ticketPageSchema},
    },
    handler: async request => {
      const calendar = await getOperatorCalendar(database, clock.getCurrentTime());
      return searchTickets(database, request.query, calendar);
    },
  });

  server.route({
    method: 'GET',
    url: '/tickets/summary',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Total tickets and fines by day, violation and officer',
      querystring: statisticsRangeSchema,
      response: {200: ticketStatisticsSchema},
    },
    handler: async request => {
      const {timeZone} = await getOperatorCalendar(database, clock.getCurrentTime());
      return getTicketStatistics(database, request.query, timeZone);
    },
  });

  server.route({
    method: 'GET',
    url: '/tickets/:id/review',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Get a ticket with its history, payments and the sessions that covered it',
      params: idParamsSchema,
      response: {200: ticketReviewSchema},
    },
    handler: request => getTicketReview(database, request.params.id),
  });

  server.route({
    method: 'POST',
    url: '/tickets/:id/uphold',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Clear the review flags of a ticket and let it stand',
      params: idParamsSchema,
      body: upholdSchema.nullish(),
      response: {200: storedTicketSchema},
    },
    handler: request =>
      upholdTicket(
        database,
        request.body ?? {},
        createAttribution(request, clock.getCurrentTime()),
      ),
  });

  server.route({
    method: 'GET',
    url: '/reports',
    config: {access: ['supervisor', 'backOffice']},
    schema: {
      summary: 'Search boot and tow reports, newest first',
      querystring: ignoreEmptyParameters(reportSearchSchema.extend(pageRequestSchema.shape)),
      response: {200: reportPageSchema},
    },
    handler: request => searchReports(database, request.query),
  });
}
