import { z } from 'zod/v3';

import type { ApiClient } from '@/api/client';
import type { Network, Socket } from '@/platform/network/types';

import { getBackoffDelay } from './backoff';

// React Native's WebSocket sends no pings, so a dead connection would otherwise look open.
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

const messageSchema = z.object({ type: z.string() });

interface Dependencies {
  platform: { apiUrl: string; network: Pick<Network, 'openSocket'> };
  api: Pick<ApiClient, 'getToken'>;
}

export interface EventSocket {
  /** Opens a new connection, and reconnects with back-off until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

function getMessageType(text: string): string | null {
  try {
    return messageSchema.parse(JSON.parse(text)).type;
  } catch {
    return null;
  }
}

/** Calls `onChange` whenever the server may have something new, a refused token included. */
export function createEventSocket({ platform, api }: Dependencies, onChange: () => void): EventSocket {
  const url = `${platform.apiUrl.replace(/^http/, 'ws')}/sync/events`;
  let currentSocket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  /** At any time one thing is awaited: a response, the next heartbeat, or the next attempt. */
  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    const socket = currentSocket;
    currentSocket = null;
    socket?.close();
  }

  function reconnectLater(): void {
    disconnect();
    failureCount += 1;
    setTimer(connect, getBackoffDelay(failureCount));
  }

  function sendAndAwaitResponse(text: string): void {
    setTimer(reconnectLater, RESPONSE_TIMEOUT_MS);
    currentSocket?.send(text);
  }

  function connect(): void {
    disconnect();
    setTimer(reconnectLater, RESPONSE_TIMEOUT_MS);
    const socket = platform.network.openSocket(url, {
      onOpen() {
        if (socket === currentSocket) sendAndAwaitResponse(JSON.stringify({ token: api.getToken() }));
      },
      onMessage(text) {
        if (socket !== currentSocket) return;
        setTimer(() => sendAndAwaitResponse('ping'), HEARTBEAT_INTERVAL_MS);
        const type = getMessageType(text);
        if (type === 'ready') failureCount = 0;
        if (type === 'ready' || type === 'changed') onChange();
      },
      onClose(code) {
        if (socket !== currentSocket) return;
        reconnectLater();
        if (code === CLOSE_CODE_UNAUTHORIZED) onChange();
      },
    });
    currentSocket = socket;
  }

  return { connect, disconnect };
}
