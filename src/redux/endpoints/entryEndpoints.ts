import type {LocalScan} from '../../database/localScans';
import type {EventSelection} from '../../services/entry/eventSelection';
import type {DayCounts} from '../../services/entry/getDayCounts';
import {callService, localApi} from '../baseApis';

// `today` is only a cache key: it makes a screen that stays open read again after midnight.
export const {useGetDayCountsQuery, useGetEventSelectionQuery, useListRecentScansQuery} =
  localApi.injectEndpoints({
    endpoints: build => ({
      getEventSelection: build.query<EventSelection, {today: string}>({
        queryFn: callService(({entryService}) => entryService.getEventSelection()),
        providesTags: ['events'],
      }),
      getDayCounts: build.query<DayCounts, {eventId: string; today: string}>({
        queryFn: callService(({entryService}, {eventId}) => entryService.getDayCounts(eventId)),
        providesTags: ['gateCounts', 'localScans', 'outbox', 'passes'],
      }),
      listRecentScans: build.query<LocalScan[], string>({
        queryFn: callService(({entryService}, eventId) => entryService.listRecentScans(eventId)),
        providesTags: ['localScans'],
      }),
    }),
  });
