import { AxiosError, create, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { Network, Socket, SocketHandlers } from '@/platform/network/types';

/** What the fake network reaches while it is connected: a real server or a stand-in. */
export interface Transport {
  sendRequest: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

/** Replaces one request. `send` passes it on to the server. */
export type RequestInterceptor = (
  send: () => Promise<AxiosResponse>,
  request: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

export interface FakeNetwork extends Network {
  /** Every request attempted, as `POST /sync/push`. */
  requests: string[];
  setTransport(transport: Transport): void;
  /** Airplane mode: requests fail, sockets close and listeners are told. */
  setConnected(isConnected: boolean): void;
  setWifi(isOnWifi: boolean): void;
  interceptNextRequest(path: string, interceptor: RequestInterceptor): void;
  /** Drops the interceptors and faults that no request has used yet. */
  clearInterceptors(): void;
  /** The server handles the request, and the phone sees a network error. */
  loseNextResponse(path: string): void;
  /** Answers with an error without reaching the server. */
  failNextRequest(path: string, status: number, code?: string, headers?: Record<string, string>): void;
}

const ABNORMAL_CLOSURE = 1006;

/** Returns a response as an axios adapter does: a status of 400 or more is thrown. */
export function settleResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
  headers: Record<string, string> = {},
): AxiosResponse {
  const response = { config, status, statusText: '', data: JSON.stringify(data), headers };
  if (status >= 400) throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
  return response;
}

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export const UNREACHABLE_TRANSPORT: Transport = {
  sendRequest: (config) => Promise.reject(createNetworkError(config)),
  openSocket(_url, handlers) {
    void Promise.resolve().then(() => handlers.onClose(ABNORMAL_CLOSURE, ''));
    return { send() {}, close() {} };
  },
};

export function createFakeNetwork(initialTransport: Transport = UNREACHABLE_TRANSPORT): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  const sockets = new Set<Socket>();
  const interceptors: { path: string; interceptor: RequestInterceptor }[] = [];
  const requests: string[] = [];
  let transport = initialTransport;
  let isConnected = true;
  let isOnWifi = true;

  const notifyListeners = (): void => [...listeners].forEach((listener) => listener(isConnected));

  const sendRequest: AxiosAdapter = (config) => {
    const path = new URL(config.url ?? '', config.baseURL || undefined).pathname;
    requests.push(`${config.method?.toUpperCase()} ${path}`);
    if (!isConnected) return UNREACHABLE_TRANSPORT.sendRequest(config);
    const index = interceptors.findIndex((entry) => entry.path === path);
    if (index === -1) return transport.sendRequest(config);
    const [entry] = interceptors.splice(index, 1);
    return entry!.interceptor(() => transport.sendRequest(config), config);
  };

  function interceptNextRequest(path: string, interceptor: RequestInterceptor): void {
    interceptors.push({ path, interceptor });
  }

  return {
    requests,
    isConnected: async () => isConnected,
    isOnWifi: async () => isConnected && isOnWifi,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    createHttpClient: () => create({ adapter: sendRequest }),
    openSocket(url, handlers) {
      const socket = (isConnected ? transport : UNREACHABLE_TRANSPORT).openSocket(url, {
        ...handlers,
        onClose(code, reason) {
          sockets.delete(socket);
          handlers.onClose(code, reason);
        },
      });
      sockets.add(socket);
      return socket;
    },
    setTransport(nextTransport) {
      transport = nextTransport;
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      if (!isConnected) [...sockets].forEach((socket) => socket.close());
      notifyListeners();
    },
    setWifi(nextIsOnWifi) {
      isOnWifi = nextIsOnWifi;
      notifyListeners();
    },
    interceptNextRequest,
    clearInterceptors: () => void interceptors.splice(0),
    loseNextResponse: (path) =>
      interceptNextRequest(path, async (send, request) => {
        await send();
        throw createNetworkError(request);
      }),
    failNextRequest: (path, status, code = 'internal_error', headers = {}) =>
      interceptNextRequest(path, async (_send, request) => settleResponse(request, status, { code }, headers)),
  };
}
