import type {PlateCandidate} from '@curbmark/domain/plateRead';
import type {PlateOption} from '../../services/plateReading/plateOptions';
import {callService, localApi} from '../baseApis';

export const {useListPlateOptionsQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    // It has no tags, so that a download never moves the rows while the officer is choosing one.
    listPlateOptions: build.query<PlateOption[], {candidates: PlateCandidate[]; state: string}>({
      queryFn: callService(({plateReadService}, {candidates, state}) =>
        plateReadService.listOptions(candidates, state),
      ),
    }),
  }),
});
