import type {OutboxCounts, OutboxItem} from '../../database/outbox';
import {callService, localApi} from '../baseApis';

export const {useGetOutboxCountsQuery, useListOutboxItemsQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    getOutboxCounts: build.query<OutboxCounts, void>({
      queryFn: callService(({syncService}) => syncService.getOutboxCounts()),
      providesTags: ['outbox'],
    }),
    listOutboxItems: build.query<OutboxItem[], void>({
      queryFn: callService(({syncService}) => syncService.listOutboxItems()),
      providesTags: ['outbox'],
    }),
  }),
});
