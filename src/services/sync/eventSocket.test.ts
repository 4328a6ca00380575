import type { SocketHandlers } from '@/platform/network/types';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createEventSocket } from './eventSocket';

interface RecordedSocket extends SocketHandlers {
  url: string;
  sentTexts: string[];
  isClosed: boolean;
}

function connectSocket() {
  const sockets: RecordedSocket[] = [];
  const onChange = jest.fn();
  const network = {
    openSocket(url: string, handlers: SocketHandlers) {
      const socket: RecordedSocket = { ...handlers, url, sentTexts: [], isClosed: false };
      sockets.push(socket);
      return { send: (text: string) => socket.sentTexts.push(text), close: () => (socket.isClosed = true) };
    },
  };
  const eventSocket = createEventSocket(
    {
      platform: { apiUrl: 'https://api.example.com', network, logger: createFakePlatform().logger },
      api: { getToken: () => 'token-1' },
    },
    onChange,
  );
  eventSocket.connect();
  return { eventSocket, sockets, socket: sockets[0]!, onChange };
}

function connectReadySocket() {
  const connection = connectSocket();
  connection.socket.onOpen();
  connection.socket.onMessage('{"type":"ready"}');
  connection.onChange.mockClear();
  return connection;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as its first message, not in the address', () => {
  const { socket } = connectSocket();

  socket.onOpen();

  expect(socket).toMatchObject({ url: 'wss://api.example.com/sync/events', sentTexts: ['{"token":"token-1"}'] });
});

test.each([
  ['{"type":"ready"}', 1],
  ['{"type":"changed"}', 1],
  ['{"type":"pong"}', 0],
  ['not JSON', 0],
])('the message %s reports %i changes', (text, expectedCount) => {
  const { socket, onChange } = connectReadySocket();

  socket.onMessage(text);

  expect(onChange).toHaveBeenCalledTimes(expectedCount);
});

test('pings after 25 seconds of silence', () => {
  const { socket } = connectReadySocket();

  jest.advanceTimersByTime(25_000);

  expect(socket.sentTexts.at(-1)).toBe('ping');
});

test('keeps a connection that answers the ping', () => {
  const { socket, sockets } = connectReadySocket();
  jest.advanceTimersByTime(25_000);

  socket.onMessage('{"type":"pong"}');
  jest.advanceTimersByTime(24_000);

  expect(sockets).toMatchObject([{ isClosed: false }]);
});

test('replaces a connection that does not answer the ping', () => {
  const { sockets } = connectReadySocket();

  jest.advanceTimersByTime(25_000 + 10_000 + 2000);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('waits longer after each failed attempt', () => {
  const { sockets } = connectSocket();
  sockets[0]?.onClose(1006, '');
  jest.advanceTimersByTime(2000);

  sockets[1]?.onClose(1006, '');
  jest.advanceTimersByTime(3999);

  expect(sockets).toHaveLength(2);
});

test('reports a refused token as a change, so that the next request ends the session', () => {
  const { socket, onChange } = connectReadySocket();

  socket.onClose(4401, 'session_revoked');

  expect(onChange).toHaveBeenCalledTimes(1);
});

test('does not reconnect after disconnect', () => {
  const { eventSocket, socket, sockets } = connectReadySocket();

  eventSocket.disconnect();
  socket.onClose(1000, '');
  jest.advanceTimersByTime(600_000);

  expect(sockets).toMatchObject([{ isClosed: true }]);
});
