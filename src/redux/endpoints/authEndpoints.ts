import {callService, localApi} from '../baseApis';

export const {useFindCodeRecipientQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    findCodeRecipient: build.query<string | null, void>({
      queryFn: callService(({authService}) => authService.findCodeRecipient()),
    }),
  }),
});
