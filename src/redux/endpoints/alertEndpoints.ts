import type {Alert} from '../../database/alerts';
import {callService, localApi} from '../baseApis';

export const {useCountUnreadAlertsQuery, useListAlertsQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    countUnreadAlerts: build.query<number, string>({
      queryFn: callService(({alertService}, shiftId) => alertService.countUnreadAlerts(shiftId)),
      providesTags: ['alerts'],
    }),
    listAlerts: build.query<Alert[], string>({
      queryFn: callService(({alertService}, shiftId) => alertService.listAlerts(shiftId)),
      providesTags: ['alerts'],
    }),
  }),
});
