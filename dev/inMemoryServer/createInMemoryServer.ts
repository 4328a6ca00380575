import type { InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode, FamilyResponse, UserResponse } from '@/api/generated';
import { API_VERSION } from '@/api/generated/constants.gen';
import type { ItemChange, ItemSnapshot } from '@/domain/sync/types';
import type { Socket, SocketHandlers } from '@/platform/network/types';

import { createFakeClock, type FakeClock } from '../fakes/clock';
import { settleResponse, type Transport } from '../fakes/network';
import { createItemStore, eraseItem, purgeDeletedItems, pushChange, readPage, type ItemStore } from './itemStore';

/**
 * A stand-in for the sync routes, for one user without a family. It also answers the profile and family requests that
 * follow each sync, so that the whole app can run against it. `syncContract.integration.test.ts` holds it to the
 * real server's behaviour.
 */
export interface InMemoryServer {
  apiUrl: string;
  transport: Transport;
  clock: FakeClock;
  account: { userId: string; token: string };
  listItems(): ItemSnapshot[];
  /** Does what the real server's job does 30 days after a deletion. */
  purgeDeletedItems(): void;
  createBackup(): ItemStore;
  /** Also changes the epoch, as the documented restore does. */
  restoreBackup(backup: ItemStore): void;
  /** Ends the event sockets, as a stopping server does. */
  closeSockets(): void;
  setApiVersion(version: string): void;
  /** Answers 401 with `code` from now on; null accepts the token again. */
  refuseToken(code: ErrorCode | null): void;
}

type Reply = [status: number, body: unknown, headers?: Record<string, string>];

const CLOSE_CODE_NORMAL = 1000;
const CLOSE_CODE_UNAUTHORIZED = 4401;
const ERASURE_ROUTE = 'DELETE /items/';
const NO_FAMILY: FamilyResponse = { group: null, receivedInvites: [], handovers: [] };

function buildUser(): UserResponse {
  return {
    id: globalThis.crypto.randomUUID(),
    email: 'eva@example.com',
    emailVerified: true,
    displayName: 'Eva',
    locale: 'en',
    languageOverride: null,
    theme: 'system',
    defaultCurrency: 'EUR',
    notifyHour: 9,
    mutedItemIds: [],
    followedItemIds: [],
    emailReminders: 'fallback',
    weeklySummary: false,
    defaultVisibility: 'private',
    postalAddress: null,
    twoFactorEnabled: false,
    createdAt: '2027-01-01T00:00:00Z',
    deletionRequestedAt: null,
  };
}

function copyStore(store: ItemStore): ItemStore {
  return JSON.parse(JSON.stringify(store));
}

export function createInMemoryServer({ pageSize = 2000 } = {}): InMemoryServer {
  const clock = createFakeClock();
  const token = globalThis.crypto.randomUUID();
  const subscribers = new Set<SocketHandlers>();
  let user = buildUser();
  let store = createItemStore();
  let epoch = 1;
  let apiVersion: string = API_VERSION;
  let refusalCode: ErrorCode | null = null;

  function handlePush(changes: ItemChange[], cursor: string | null): Reply {
    const pulledRevision = cursor === null ? Infinity : Number(cursor.split('.')[1]);
    if (changes.some(({ itemId }) => (store.records[itemId]?.revision ?? 0) > pulledRevision)) {
      return [409, { code: 'pull_required' }];
    }
    const results = changes.map((change) => pushChange(store, user.id, change, clock.getTime()));
    subscribers.forEach((handlers) => handlers.onMessage('{"type":"changed"}'));
    return [200, { results }];
  }

  function handlePull(cursor: string | null): Reply {
    const [cursorEpoch, sinceRevision = 0] = cursor?.split('.').map(Number) ?? [epoch];
    if (cursorEpoch !== epoch || sinceRevision > store.revision) return [409, { code: 'cursor_epoch_mismatch' }];
    const { revision, totalCount, ...page } = readPage(store, sinceRevision, pageSize);
    return [200, { ...page, cursor: `${epoch}.${revision}` }, cursor ? {} : { 'x-total-count': String(totalCount) }];
  }

  function handleErasure(itemId: string): Reply {
    const code = eraseItem(store, itemId);
    return code ? [code === 'item_not_found' ? 404 : 409, { code }] : [204, ''];
  }

  function getRefusalCode(presentedToken: unknown): ErrorCode | null {
    return presentedToken === token ? refusalCode : 'invalid_token';
  }

  function handleRequest(request: InternalAxiosRequestConfig): Reply {
    const code = getRefusalCode(String(request.headers.Authorization).replace('Bearer ', ''));
    if (code) return [401, { code }];
    const url = new URL(request.url ?? '');
    const appVersion = request.headers['Foredue-Api-Version'] ?? '1.0';
    if (url.pathname.startsWith('/sync/') && appVersion !== apiVersion) {
      return [
        426,
        { code: 'update_required', outdatedSide: Number(appVersion) < Number(apiVersion) ? 'app' : 'server' },
      ];
    }
    const route = `${request.method?.toUpperCase()} ${url.pathname}`;
    if (route.startsWith(ERASURE_ROUTE)) return handleErasure(route.slice(ERASURE_ROUTE.length));
    switch (route) {
      case 'POST /sync/push':
        return handlePush(JSON.parse(request.data).changes, url.searchParams.get('since'));
      case 'GET /sync/pull':
        return handlePull(url.searchParams.get('since'));
      case 'GET /users/me':
        return [200, user];
      case 'PATCH /users/me':
        user = { ...user, ...JSON.parse(request.data) };
        return [200, user];
      case 'GET /family':
        return [200, NO_FAMILY];
      case 'GET /item-events/stale':
        return [200, { itemIds: [], fromDate: new Date(clock.getTime()).toISOString().slice(0, 10) }];
      case 'PUT /reminders/device':
      case 'PUT /users/me/push-token':
      case 'POST /auth/sign-out':
        return [204, ''];
      default:
        return [404, { code: 'not_found' }];
    }
  }

  function openSocket(_url: string, handlers: SocketHandlers): Socket {
    const deliver = (callback: () => void): void => void Promise.resolve().then(callback);

    function close(code: number, reason: string): void {
      subscribers.delete(handlers);
      deliver(() => handlers.onClose(code, reason));
    }

    deliver(() => handlers.onOpen());
    return {
      send(text) {
        if (text === 'ping') return deliver(() => handlers.onMessage('{"type":"pong"}'));
        const code = getRefusalCode(JSON.parse(text).token);
        if (code) return close(CLOSE_CODE_UNAUTHORIZED, code);
        subscribers.add(handlers);
        deliver(() => handlers.onMessage('{"type":"ready"}'));
      },
      close: () => close(CLOSE_CODE_NORMAL, ''),
    };
  }

  return {
    apiUrl: 'http://api.foredue.test',
    clock,
    account: { userId: user.id, token },
    transport: {
      openSocket,
      async sendRequest(request) {
        const [status, body, headers] = handleRequest(request);
        return settleResponse(request, status, body, { date: new Date(clock.getTime()).toUTCString(), ...headers });
      },
    },
    listItems: () => Object.values(store.records).flatMap((record) => record.item?.snapshot ?? []),
    purgeDeletedItems: () => purgeDeletedItems(store),
    createBackup: () => copyStore(store),
    restoreBackup(backup) {
      store = copyStore(backup);
      epoch += 1;
    },
    closeSockets() {
      subscribers.forEach((handlers) => handlers.onClose(CLOSE_CODE_NORMAL, ''));
      subscribers.clear();
    },
    setApiVersion(version) {
      apiVersion = version;
    },
    refuseToken(code) {
      refusalCode = code;
    },
  };
}
