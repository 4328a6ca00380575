import mitt from 'mitt';

import type { Clock } from '@/platform/clock/types';
import type {
  NotificationConfiguration,
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
  Notifications,
} from '@/platform/notifications/types';

const MAX_PENDING_REQUEST_COUNT = 64;

export interface FakeNotifications extends Notifications {
  /** The default is `granted`. */
  setPermission(permission: NotificationPermission): void;
  /** Sets what the user answers in the system's prompt. */
  setPromptResult(permission: NotificationPermission): void;
  /** Android's alarms are inexact: a request stays pending for this long after its time. */
  setDeliveryDelay(delayMs: number): void;
  /** The value is never cleared, so each launch replays it. */
  setLaunchResponse(response: NotificationResponse | null): void;
  getConfiguration(): NotificationConfiguration | null;
  /** Soonest first. */
  listPending(): NotificationRequest[];
  /** Every notification shown so far by the clock's time, dismissed ones included. */
  listDelivered(): NotificationRequest[];
  listDismissedIds(): string[];
  /** The number of `schedule` and `cancel` calls so far. */
  getCallCount(): number;
  /** Taps a notification, or one of its action buttons. */
  respond(notification: NotificationRequest, actionId?: string): void;
}

export function createFakeNotifications(clock: Pick<Clock, 'getTime'>): FakeNotifications {
  const events = mitt<{ response: NotificationResponse; delivery: undefined }>();
  const delivered: NotificationRequest[] = [];
  const dismissedIds: string[] = [];
  let pending: NotificationRequest[] = [];
  let configuration: NotificationConfiguration | null = null;
  let permission: NotificationPermission = 'granted';
  let promptResult: NotificationPermission = 'granted';
  let launchResponse: NotificationResponse | null = null;
  let deliveryDelayMs = 0;
  let callCount = 0;

  function deliverDueRequests(): void {
    const dueTime = clock.getTime() - deliveryDelayMs;
    if (permission === 'granted') delivered.push(...pending.filter((request) => request.fireAt <= dueTime));
    pending = pending.filter((request) => request.fireAt > dueTime);
  }

  function listPending(): NotificationRequest[] {
    deliverDueRequests();
    return [...pending];
  }

  return {
    async configure(newConfiguration) {
      configuration = newConfiguration;
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable' && configuration) permission = promptResult;
      return permission;
    },
    async schedule(request) {
      callCount += 1;
      if (request.fireAt <= clock.getTime()) throw new Error(`fireAt must be in the future, got ${request.fireAt}`);
      pending = [...listPending().filter(({ id }) => id !== request.id), request]
        .sort((first, second) => first.fireAt - second.fireAt)
        .slice(0, MAX_PENDING_REQUEST_COUNT);
    },
    async show(content) {
      if (permission !== 'granted') return;
      delivered.push({ ...content, fireAt: clock.getTime() });
      events.emit('delivery');
    },
    listPendingIds: async () => listPending().map(({ id }) => id),
    async listPresented() {
      deliverDueRequests();
      return delivered.filter(({ id }) => !dismissedIds.includes(id));
    },
    async cancel(id) {
      callCount += 1;
      pending = listPending().filter((request) => request.id !== id);
    },
    async dismiss(id) {
      dismissedIds.push(id);
    },
    async clearAll() {
      deliverDueRequests();
      pending = [];
      dismissedIds.push(...delivered.map(({ id }) => id));
    },
    getLaunchResponse: () => launchResponse,
    addResponseListener(listener) {
      events.on('response', listener);
      return () => events.off('response', listener);
    },
    addDeliveryListener(listener) {
      events.on('delivery', listener);
      return () => events.off('delivery', listener);
    },
    setPermission(newPermission) {
      deliverDueRequests();
      permission = newPermission;
    },
    setPromptResult(result) {
      promptResult = result;
    },
    setDeliveryDelay(delayMs) {
      deliveryDelayMs = delayMs;
    },
    setLaunchResponse(response) {
      launchResponse = response;
    },
    getConfiguration: () => configuration,
    listPending,
    listDelivered() {
      deliverDueRequests();
      return [...delivered];
    },
    listDismissedIds: () => [...dismissedIds],
    getCallCount: () => callCount,
    respond({ id, data }, actionId) {
      events.emit('response', { notificationId: id, actionId: actionId ?? null, data });
    },
  };
}
