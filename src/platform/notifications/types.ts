/** `requestable` means that the system still shows its prompt; after `denied` only the system settings help. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  /** Selects the action buttons. */
  categoryId: string | null;
  data: Record<string, string>;
}

export interface NotificationRequest extends NotificationContent {
  /** Milliseconds since the epoch; must be in the future. */
  fireAt: number;
}

export interface NotificationCategory {
  id: string;
  actions: { id: string; title: string }[];
}

export interface NotificationConfiguration {
  /** The name that Android's settings show for the channel. */
  channelName: string;
  categories: NotificationCategory[];
}

export interface NotificationResponse {
  notificationId: string;
  /** Null for a tap on the notification itself. */
  actionId: string | null;
  data: unknown;
}

export interface Notifications {
  /** Must precede `requestPermission`, because Android shows no prompt without a channel. */
  configure(configuration: NotificationConfiguration): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a pending request with the same id. iOS keeps 64 pending requests. */
  schedule(request: NotificationRequest): Promise<void>;
  show(content: NotificationContent): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Lists the delivered notifications that the system still shows. */
  listPresented(): Promise<{ id: string; data: Record<string, unknown> }[]>;
  cancel(id: string): Promise<void>;
  /** Removes a delivered notification, which Android leaves in place after an action button. */
  dismiss(id: string): Promise<void>;
  /** Cancels every pending request and removes the delivered notifications. */
  clearAll(): Promise<void>;
  /** The response that launched the app. Android can report the same one again on a later launch. */
  getLaunchResponse(): NotificationResponse | null;
  addResponseListener(listener: (response: NotificationResponse) => void): () => void;
  /** Reports deliveries while the app is in the foreground. */
  addDeliveryListener(listener: () => void): () => void;
}
