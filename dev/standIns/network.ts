import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosPromise,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {NetworkMonitor, NetworkType} from '../../src/capabilities/Network';
import {createObservable, type Observable} from '../../src/services/observableValue';

/** Stands between the app and the server. It may delay, drop or replace a request or its response. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  sendRequest: AxiosAdapter,
) => AxiosPromise;

export interface NetworkStandIn extends NetworkMonitor {
  networkType: Observable<NetworkType>;
  adapter: AxiosAdapter;
  setInterceptor(interceptor: RequestInterceptor | null): void;
}

export function createNetworkError(request: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

export function createNetworkStandIn(): NetworkStandIn {
  const networkType = createObservable<NetworkType>('wifi');
  const sendRequest = axios.getAdapter(['xhr', 'http', 'fetch']);
  let currentInterceptor: RequestInterceptor | null = null;

  return {
    networkType,
    getNetworkType: async () => networkType.getValue(),
    addListener: networkType.addListener,
    setInterceptor(interceptor) {
      currentInterceptor = interceptor;
    },
    async adapter(request) {
      if (networkType.getValue() === 'offline') {
        throw createNetworkError(request);
      }
      return currentInterceptor ? currentInterceptor(request, sendRequest) : sendRequest(request);
    },
  };
}
