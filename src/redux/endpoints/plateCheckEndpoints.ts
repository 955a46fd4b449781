import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateCheckRecord} from '../../database/plateChecks';
import type {PlateRecords} from '../../services/plateCheck/plateCheckService';
import {callService, localApi} from '../baseApis';

export const {useGetLocalPlateRecordsQuery, useListRecentChecksQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    getLocalPlateRecords: build.query<PlateRecords, Vehicle>({
      queryFn: callService(({plateCheckService}, vehicle) =>
        plateCheckService.getLocalRecords(vehicle),
      ),
      providesTags: ['permits', 'scofflawEntries', 'sessions'],
    }),
    listRecentChecks: build.query<PlateCheckRecord[], string>({
      queryFn: callService(({plateCheckService}, shiftId) =>
        plateCheckService.listRecentChecks(shiftId),
      ),
      providesTags: ['plateChecks'],
    }),
  }),
});
