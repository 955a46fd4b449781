import type {EventSummary, Pass, PassBatch} from '@curbmark/domain/event';
import type {Conflict} from '@curbmark/domain/passScan';
import {callService} from '../baseApis';
import {adminApi} from './adminEndpoints';

export const {
  useGeneratePassesMutation,
  useGetEventSummaryQuery,
  useGetPassQuery,
  useListConflictsQuery,
  useUndoAdmissionMutation,
} = adminApi.injectEndpoints({
  endpoints: build => ({
    getEventSummary: build.query<EventSummary, string>({
      queryFn: callService(async ({api}, id) => (await api.get(`/events/${id}/summary`)).data),
      providesTags: ['events', {type: 'passes', id: 'LIST'}],
    }),
    listConflicts: build.query<Conflict[], string>({
      queryFn: callService(
        async ({api}, eventId) => (await api.get(`/events/${eventId}/conflicts`)).data.conflicts,
      ),
    }),
    getPass: build.query<Pass, string>({
      queryFn: callService(async ({api}, id) => (await api.get(`/passes/${id}`)).data),
      providesTags: ['passes'],
    }),
    generatePasses: build.mutation<null, PassBatch & {eventId: string}>({
      queryFn: callService(async ({api, syncService}, {eventId, ...batch}) => {
        await api.post(`/events/${eventId}/passes`, batch);
        syncService.downloadChanges();
        return null;
      }),
      invalidatesTags: ['passes'],
    }),
    undoAdmission: build.mutation<null, string>({
      queryFn: callService(async ({api, syncService}, passId) => {
        await api.post(`/passes/${passId}/undo-admission`, {});
        syncService.downloadChanges();
        return null;
      }),
      invalidatesTags: ['passes'],
    }),
  }),
});
