import { z } from 'zod/v3';

import type { ApiClient } from '@/api/client';
import type { Logger } from '@/platform/logger/types';
import type { Network, Socket } from '@/platform/network/types';

import { getBackoffDelay } from './backoff';

// React Native's WebSocket sends no pings, so a dead connection would otherwise look open.
const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

const messageSchema = z.object({ type: z.string() });

interface Dependencies {
  platform: { apiUrl: string; network: Pick<Network, 'openSocket'>; logger: Logger };
  api: Pick<ApiClient, 'getToken'>;
}

export interface EventSocket {
  /** Opens a new connection, and reconnects with back-off until `disconnect`. */
  connect(): void;
  disconnect(): void;
}

function getMessageType(text: string, logger: Logger): string | null {
  try {
    return messageSchema.parse(JSON.parse(text)).type;
  } catch (error) {
    logger.logError('sync.socket_message_invalid', error);
    return null;
  }
}

/**
 * Calls `onChange` whenever the server may have something new, and when the connection fails, so that a request finds
 * out why. `isRecovered` marks the first connection after a failure.
 */
export function createEventSocket(
  { platform, api }: Dependencies,
  onChange: (isRecovered: boolean) => void,
): EventSocket {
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
    onChange(false);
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
        const type = getMessageType(text, platform.logger);
        if (type === 'changed') onChange(false);
        if (type !== 'ready') return;
        onChange(failureCount > 0);
        failureCount = 0;
      },
      onClose() {
        if (socket === currentSocket) reconnectLater();
      },
    });
    currentSocket = socket;
  }

  return { connect, disconnect };
}
