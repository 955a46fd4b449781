import type {PlateQuery} from '@curbmark/domain/plateRecords';
import type {PlateCheckRecord} from '../../database/plateChecks';
import type {PlateSnapshot} from '../../services/plateCheck/plateSnapshot';
import {callService, localApi, serverApi} from '../baseApis';

export const {useGetLocalPlateRecordsQuery, useListRecentChecksQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    getLocalPlateRecords: build.query<PlateSnapshot, PlateQuery>({
      queryFn: callService(({plateCheckService}, query) =>
        plateCheckService.getLocalRecords(query),
      ),
      providesTags: [
        'chalkMarks',
        'localTickets',
        'permits',
        'scofflawEntries',
        'sessions',
        'tickets',
      ],
    }),
    listRecentChecks: build.query<PlateCheckRecord[], string>({
      queryFn: callService(({plateCheckService}, shiftId) =>
        plateCheckService.listRecentChecks(shiftId),
      ),
      providesTags: ['plateChecks'],
    }),
  }),
});

export const {useGetServerPlateRecordsQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    getServerPlateRecords: build.query<PlateSnapshot, PlateQuery>({
      queryFn: callService(({plateCheckService}, query) =>
        plateCheckService.fetchServerRecords(query),
      ),
    }),
  }),
});
