import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationContent, NotificationPermission, NotificationResponse, Notifications } from './types';

const CHANNEL_ID = 'reminders';

/** Android lets the user switch off a channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

async function resolvePermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  if (response.status === ExpoNotifications.PermissionStatus.GRANTED)
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android reports "never asked" as denied, and sets `granted` while notifications are switched off in its settings.
  return response.canAskAgain && !response.granted ? 'requestable' : 'denied';
}

function toNativeContent(content: NotificationContent): ExpoNotifications.NotificationContentInput {
  const { title, body, data, categoryId } = content;
  return { title, body, data, sound: true, ...(categoryId !== null && { categoryIdentifier: categoryId }) };
}

function toResponse({ notification, actionIdentifier }: ExpoNotifications.NotificationResponse): NotificationResponse {
  return {
    notificationId: notification.request.identifier,
    actionId: actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER ? null : actionIdentifier,
    data: notification.request.content.data,
  };
}

export function createNotificationsAdapter(): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configure({ channelName, categories }) {
      await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: ExpoNotifications.AndroidImportance.HIGH,
      });
      for (const { id, actions } of categories) {
        await ExpoNotifications.setNotificationCategoryAsync(
          id,
          actions.map((action) => ({
            identifier: action.id,
            buttonTitle: action.title,
            options: { opensAppToForeground: true },
          })),
        );
      }
    },
    getPermission: async () => resolvePermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => resolvePermission(await ExpoNotifications.requestPermissionsAsync()),
    async schedule(request) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: request.id,
        content: toNativeContent(request),
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: request.fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    async show(content) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: content.id,
        content: toNativeContent(content),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    async listPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async listPresented() {
      const presented = await ExpoNotifications.getPresentedNotificationsAsync();
      return presented.map(({ request }) => ({ id: request.identifier, data: request.content.data ?? {} }));
    },
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => ExpoNotifications.dismissNotificationAsync(id),
    async clearAll() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    getLaunchResponse() {
      const response = ExpoNotifications.getLastNotificationResponse();
      return response && toResponse(response);
    },
    addResponseListener(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener((response) =>
        listener(toResponse(response)),
      );
      return () => subscription.remove();
    },
    addDeliveryListener(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
