import { isAxiosError, type AxiosResponse } from 'axios';
import mitt, { type Emitter } from 'mitt';

import { CLOCK_TOLERANCE_MS } from '@/domain/sync/clockCorrection';
import type { Clock } from '@/platform/clock/types';
import type { Network } from '@/platform/network/types';

import { ApiError, getErrorCode } from './ApiError';
import { Sdk } from './generated';
import { createClient } from './generated/client';
import { API_VERSION } from './generated/constants.gen';

// Android sets no timeout of its own.
const REQUEST_TIMEOUT_MS = 30_000;

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** The phone's time when the request was sent. */
    sentAt?: number;
  }
}

export type ApiEvents = {
  /** The server refused the current token. `code` decides what is erased from the phone. */
  unauthorized: { code: string };
};

export interface FailedResponse {
  status: number;
  /** The parsed JSON body, or anything else if it had none. */
  body: unknown;
  requestHeaders: Record<string, unknown>;
  retryAfter?: string;
}

export interface ApiClient {
  /** One method per server operation. Each resolves to the axios response or throws an `ApiError`. */
  sdk: Sdk;
  events: Emitter<ApiEvents>;
  getToken(): string | null;
  setToken(token: string | null): void;
  /** For file transfers, which the platform makes without axios. */
  getRequestHeaders(): Record<string, string>;
  /** Handles a file transfer's failure as it does any request's, the `unauthorized` event included. */
  toApiError(response: FailedResponse): ApiError;
  /** The server's clock minus the phone's, in milliseconds; null until a response has arrived. */
  getClockOffset(): number | null;
}

interface Dependencies {
  platform: { apiUrl: string; network: Pick<Network, 'createHttpClient'>; clock: Clock };
}

export function createApiClient({ platform }: Dependencies): ApiClient {
  const events = mitt<ApiEvents>();
  const http = platform.network.createHttpClient();
  let token: string | null = null;
  let clockOffsetMs: number | null = null;

  function recordClockOffset(response: AxiosResponse): void {
    const serverTime = Date.parse(response.headers.date);
    const receivedAt = platform.clock.getTime();
    // A slow download, or an app suspended during the request, would look like a clock that runs ahead.
    const isDelayed = receivedAt - (response.config.sentAt ?? receivedAt) >= CLOCK_TOLERANCE_MS;
    if (Number.isNaN(serverTime) || isDelayed) return;
    const offsetMs = serverTime - receivedAt;
    clockOffsetMs = Math.abs(offsetMs) < CLOCK_TOLERANCE_MS ? 0 : offsetMs;
  }

  function getRequestHeaders(): Record<string, string> {
    return token === null ? {} : { Authorization: `Bearer ${token}` };
  }

  function toApiError({ status, body, requestHeaders, retryAfter }: FailedResponse): ApiError {
    const code = getErrorCode(body);
    // A late answer to a previous session's request must not end the current session.
    if (status === 401 && token !== null && requestHeaders.Authorization === getRequestHeaders().Authorization) {
      events.emit('unauthorized', { code });
    }
    return new ApiError(code, status, Number(retryAfter) || null);
  }

  http.interceptors.request.use((config) => ({ ...config, sentAt: platform.clock.getTime() }));
  http.interceptors.response.use(
    (response) => {
      recordClockOffset(response);
      return response;
    },
    (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (!error.response) throw new ApiError('offline', null);
      const { status, data, config, headers } = error.response;
      throw toApiError({ status, body: data, requestHeaders: config.headers, retryAfter: headers['retry-after'] });
    },
  );

  const client = createClient({
    axios: http,
    baseURL: platform.apiUrl,
    headers: { 'Foredue-Api-Version': API_VERSION },
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    auth: () => token ?? undefined,
  });

  return {
    sdk: new Sdk({ client }),
    events,
    getToken: () => token,
    setToken(nextToken) {
      token = nextToken;
    },
    getRequestHeaders,
    toApiError,
    getClockOffset: () => clockOffsetMs,
  };
}
