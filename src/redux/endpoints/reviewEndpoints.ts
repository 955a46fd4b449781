import type {PaymentInput} from '@curbmark/domain/payment';
import type {StoredTicket} from '@curbmark/domain/ticket';
import type {
  ListedReport,
  ReportPage,
  ReportSearch,
  TicketReview,
  Uphold,
} from '@curbmark/domain/ticketReview';
import type {TicketPage, TicketSearch} from '@curbmark/domain/ticketSearch';
import type {StatisticsRange, TicketStatistics} from '@curbmark/domain/ticketStatistics';
import type {Services} from '../../services/createServices';
import {callService, serverApi} from '../baseApis';
import {CURSOR_PAGING, type ServerPage} from '../serverPages';

type ForTicket<Body> = Body & {ticketId: string};

/** Also starts a download, so that this device's plate checks and own tickets show the decision. */
async function postDecision(
  {api, syncService}: Services,
  url: string,
  body: object,
): Promise<null> {
  await api.post(url, body);
  syncService.downloadChanges();
  return null;
}

export const {
  useGetTicketReviewQuery,
  useGetTicketStatisticsQuery,
  useRecordPaymentMutation,
  useReversePaymentMutation,
  useSearchReportsInfiniteQuery,
  useSearchTicketsInfiniteQuery,
  useUpholdTicketMutation,
  useVoidReviewedTicketMutation,
} = serverApi.enhanceEndpoints({addTagTypes: ['tickets']}).injectEndpoints({
  endpoints: build => ({
    searchTickets: build.infiniteQuery<ServerPage<StoredTicket>, TicketSearch, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: callService(async ({api}, {queryArg, pageParam}) => {
        const params = {...queryArg, cursor: pageParam};
        const {data} = await api.get<TicketPage>('/tickets', {params});
        return {records: data.tickets, cursor: data.cursor};
      }),
      providesTags: ['tickets'],
    }),
    searchReports: build.infiniteQuery<ServerPage<ListedReport>, ReportSearch, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: callService(async ({api}, {queryArg, pageParam}) => {
        const params = {...queryArg, cursor: pageParam};
        const {data} = await api.get<ReportPage>('/reports', {params});
        return {records: data.reports, cursor: data.cursor};
      }),
    }),
    getTicketReview: build.query<TicketReview, string>({
      queryFn: callService(async ({api}, id) => (await api.get(`/tickets/${id}/review`)).data),
      providesTags: ['tickets'],
    }),
    getTicketStatistics: build.query<TicketStatistics, StatisticsRange>({
      queryFn: callService(
        async ({api}, params) => (await api.get('/tickets/summary', {params})).data,
      ),
      providesTags: ['tickets'],
    }),
    voidReviewedTicket: build.mutation<null, ForTicket<{reason: string}>>({
      queryFn: callService((services, {ticketId, ...body}) =>
        postDecision(services, `/tickets/${ticketId}/void`, body),
      ),
      invalidatesTags: ['tickets'],
    }),
    upholdTicket: build.mutation<null, ForTicket<Uphold>>({
      queryFn: callService((services, {ticketId, ...body}) =>
        postDecision(services, `/tickets/${ticketId}/uphold`, body),
      ),
      invalidatesTags: ['tickets'],
    }),
    recordPayment: build.mutation<StoredTicket, ForTicket<PaymentInput>>({
      queryFn: callService(
        async ({api}, {ticketId, ...body}) =>
          (await api.post(`/tickets/${ticketId}/payments`, body)).data,
      ),
      invalidatesTags: ['tickets'],
    }),
    reversePayment: build.mutation<StoredTicket, ForTicket<{paymentId: string; reason: string}>>({
      queryFn: callService(
        async ({api}, {ticketId, paymentId, ...body}) =>
          (await api.post(`/tickets/${ticketId}/payments/${paymentId}/reverse`, body)).data,
      ),
      invalidatesTags: ['tickets'],
    }),
  }),
});
