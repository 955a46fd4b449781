import type {StoredDraft} from '../../database/drafts';
import {callService, localApi} from '../baseApis';

export const {useFindLatestDraftQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    findLatestDraft: build.query<StoredDraft | null, string>({
      queryFn: callService(({draftService}, officerId) => draftService.findLatestDraft(officerId)),
      providesTags: ['drafts'],
    }),
  }),
});
