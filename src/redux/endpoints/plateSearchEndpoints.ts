import type {PlateMatch, PlateSearch} from '../../database/plateSearch';
import {callService, localApi} from '../baseApis';

export const {useSearchPlatesQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    searchPlates: build.query<PlateMatch[], PlateSearch>({
      queryFn: callService(({plateSearchService}, search) =>
        plateSearchService.searchPlates(search),
      ),
      providesTags: ['permits', 'scofflawEntries'],
    }),
  }),
});
