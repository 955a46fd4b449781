import type {LocalTicket, TicketFilter, TicketTotals} from '../../database/localTickets';
import type {ChangeTopic} from '../../services/ServiceContext';
import {callService, localApi} from '../baseApis';

/** A ticket is merged from these three tables. */
const TICKET_TAGS: ChangeTopic[] = ['localTickets', 'outbox', 'tickets'];

export const {useGetTicketQuery, useGetTicketTotalsQuery, useListTicketsQuery} =
  localApi.injectEndpoints({
    endpoints: build => ({
      getTicket: build.query<LocalTicket, string>({
        queryFn: callService(({ticketService}, id) => ticketService.getTicket(id)),
        providesTags: TICKET_TAGS,
      }),
      listTickets: build.query<LocalTicket[], {filter: TicketFilter; limit: number}>({
        queryFn: callService(({ticketService}, {filter, limit}) =>
          ticketService.listTickets(filter, limit),
        ),
        providesTags: TICKET_TAGS,
      }),
      getTicketTotals: build.query<TicketTotals, TicketFilter>({
        queryFn: callService(({ticketService}, filter) => ticketService.getTicketTotals(filter)),
        providesTags: TICKET_TAGS,
      }),
    }),
  });
