import type { AxiosInstance } from 'axios';

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also reports a connection that never opened. */
  onClose(code: number, reason: string): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Whether the phone has a connection. The server can still be unreachable. */
  isConnected(): Promise<boolean>;
  isOnWifi(): Promise<boolean>;
  /** Reports each change of connection, Wi-Fi to cellular included. Returns the function that unsubscribes. */
  addListener(listener: (isConnected: boolean) => void): () => void;
  createHttpClient(): AxiosInstance;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
