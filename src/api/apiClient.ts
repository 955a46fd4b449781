import axios, {type AxiosError, type AxiosInstance} from 'axios';
import type {HttpTransport} from '../capabilities/Network';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

/** A failed request. `status` is null when no response arrived. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;

  constructor(status: number | null, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

interface ApiClientOptions {
  getToken(): string | null;
  /** Called when the server rejects the current token. */
  onUnauthorized(): Promise<void>;
}

function convertAxiosError({
  response,
  code,
  message,
}: AxiosError<{code?: string; message?: string}>): ApiError {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError(null, isTimeout ? 'timeout' : 'unreachable', message);
  }
  return new ApiError(
    response.status,
    response.data?.code ?? 'serverError',
    response.data?.message ?? message,
  );
}

export function createApiClient(
  http: HttpTransport,
  {getToken, onUnauthorized}: ApiClientOptions,
): ApiClient {
  const client = axios.create({
    baseURL: http.apiUrl,
    adapter: http.adapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  client.interceptors.request.use(request => {
    const token = getToken();
    if (token) {
      request.headers.Authorization ??= `Bearer ${token}`;
    }
    return request;
  });

  client.interceptors.response.use(undefined, async error => {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    // A late 401 for an earlier user's token must not sign the current user out.
    const hasCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (error.response?.status === 401 && hasCurrentToken) {
      await onUnauthorized();
    }
    throw convertAxiosError(error);
  });

  // A captive portal answers 200 with a web page, which must not count as an acknowledgement.
  client.interceptors.response.use(response => {
    if (String(response.headers['content-type']).includes('text/html')) {
      throw new ApiError(
        null,
        'unreachable',
        `Expected JSON from ${response.config.url}, received HTML`,
      );
    }
    return response;
  });
  return client;
}
