import {createApi, fakeBaseQuery, type BaseQueryApi} from '@reduxjs/toolkit/query/react';
import type {Services} from '../services/createServices';
import {convertToFailure, type Failure} from '../services/errors';
import {CHANGE_TOPICS} from '../services/ServiceContext';

/** Reads SQLite. A service invalidates its tags by emitting a change. */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: CHANGE_TOPICS,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/**
 * Calls the server. It is a separate API because RTK Query holds back invalidations while any
 * request of an API is pending, and a slow network must not delay a local read.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: fakeBaseQuery<Failure>(),
  keepUnusedDataFor: 0,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{data: Result} | {error: Failure}>;

/** Adapts a service call to an endpoint's `queryFn`. */
export function callService<Result, Argument>(
  callback: (services: Services, argument: Argument) => Promise<Result>,
): QueryFunction<Result, Argument> {
  return async (argument, api) => {
    try {
      return {data: await callback(api.extra as Services, argument)};
    } catch (error) {
      return {error: convertToFailure(error)};
    }
  };
}
