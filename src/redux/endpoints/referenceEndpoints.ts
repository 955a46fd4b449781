import type {ViolationCode, Zone} from '@curbmark/domain/reference';
import {callService, localApi} from '../baseApis';

export const {useListActiveViolationCodesQuery, useListZonesQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    listZones: build.query<Zone[], void>({
      queryFn: callService(({referenceService}) => referenceService.listZones()),
      providesTags: ['zones'],
    }),
    listActiveViolationCodes: build.query<ViolationCode[], void>({
      queryFn: callService(({referenceService}) => referenceService.listActiveViolationCodes()),
      providesTags: ['violationCodes'],
    }),
  }),
});
