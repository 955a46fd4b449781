import type {ShiftCounters} from '../../services/shifts/shiftService';
import {callService, localApi} from '../baseApis';

export const {useGetShiftCountersQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    getShiftCounters: build.query<ShiftCounters, string>({
      queryFn: callService(({shiftService}, shiftId) => shiftService.getShiftCounters(shiftId)),
      providesTags: ['localChalkMarks', 'localReports', 'localTickets', 'plateChecks', 'tickets'],
    }),
  }),
});
