import type {Passkey} from '@curbmark/domain/passkey';
import {callService, serverApi} from '../baseApis';

export const {useListPasskeysQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    listPasskeys: build.query<Passkey[], void>({
      queryFn: callService(({passkeyService}) => passkeyService.listPasskeys()),
    }),
  }),
});
