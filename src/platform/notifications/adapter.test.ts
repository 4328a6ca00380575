import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationsAdapter } from './adapter';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

const CONTENT = { id: 'first', title: 'Gym', body: 'Due on 20 January', categoryId: null, data: { itemId: 'gym' } };

function buildNativeResponse(actionIdentifier: string): ExpoNotifications.NotificationResponse {
  const request = { identifier: 'first', content: { data: { itemId: 'gym' } } };
  return { actionIdentifier, notification: { request } } as unknown as ExpoNotifications.NotificationResponse;
}

beforeEach(() => jest.clearAllMocks());

test('shows notifications while the app is in the foreground', async () => {
  createNotificationsAdapter();
  const handler = library.setNotificationHandler.mock.calls[0]?.[0];

  const behavior = await handler?.handleNotification({} as ExpoNotifications.Notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('creates the Android channel with its translated name', async () => {
  await createNotificationsAdapter().configure({ channelName: 'Erinnerungen', categories: [] });

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Erinnerungen',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
});

test('registers action buttons that open the app', async () => {
  const categories = [{ id: 'single', actions: [{ id: 'snooze', title: 'Remind me tomorrow' }] }];

  await createNotificationsAdapter().configure({ channelName: 'Reminders', categories });

  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith('single', [
    { identifier: 'snooze', buttonTitle: 'Remind me tomorrow', options: { opensAppToForeground: true } },
  ]);
});

test.each([
  ['granted', 'granted', true, true, 'granted'],
  ['never asked on iOS', 'undetermined', false, true, 'requestable'],
  ['never asked on Android', 'denied', false, true, 'requestable'],
  ['refused', 'denied', false, false, 'denied'],
  ["switched off in Android's settings", 'denied', true, true, 'denied'],
])('maps a permission that is %s', async (_title, status, granted, canAskAgain, expected) => {
  const response = { status, granted, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotificationsAdapter().getPermission()).toBe(expected);
});

test('reports a blocked Android channel as a denied permission', async () => {
  const response = { status: 'granted', granted: true } as ExpoNotifications.NotificationPermissionsStatus;
  const channel = { importance: ExpoNotifications.AndroidImportance.NONE } as ExpoNotifications.NotificationChannel;
  library.getPermissionsAsync.mockResolvedValue(response);
  library.getNotificationChannelAsync.mockResolvedValueOnce(channel);

  const permission = await createNotificationsAdapter().getPermission();

  expect(permission).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
});

test('schedules with a date trigger that keeps the channel when the library parses it', async () => {
  await createNotificationsAdapter().schedule({ ...CONTENT, fireAt: 1_800_000_000_000 });

  const trigger = library.scheduleNotificationAsync.mock.calls[0]?.[0].trigger;
  expect(parseTrigger(trigger)).toEqual({ type: 'date', timestamp: 1_800_000_000_000, channelId: 'reminders' });
});

test('schedules under the given id, with its content and category', async () => {
  await createNotificationsAdapter().schedule({ ...CONTENT, categoryId: 'single', fireAt: 1_800_000_000_000 });

  expect(library.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
    identifier: 'first',
    content: { title: 'Gym', body: 'Due on 20 January', data: { itemId: 'gym' }, categoryIdentifier: 'single' },
  });
});

test('shows a notification at once with a trigger that the library accepts', async () => {
  await createNotificationsAdapter().show(CONTENT);

  const trigger = library.scheduleNotificationAsync.mock.calls[0]?.[0].trigger;
  expect(parseTrigger(trigger)).toEqual(
    Platform.select({ ios: null, android: { type: 'channel', channelId: 'reminders' } }),
  );
});

test('lists the ids of the pending requests', async () => {
  const requests = [{ identifier: 'first' }] as ExpoNotifications.NotificationRequest[];
  library.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

  expect(await createNotificationsAdapter().listPendingIds()).toEqual(['first']);
});

test('clears both pending and delivered notifications', async () => {
  await createNotificationsAdapter().clearAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('reports a tap that launched the app as a response without an action', () => {
  library.getLastNotificationResponse.mockReturnValue(buildNativeResponse(library.DEFAULT_ACTION_IDENTIFIER));

  expect(createNotificationsAdapter().getLaunchResponse()).toEqual({
    notificationId: 'first',
    actionId: null,
    data: { itemId: 'gym' },
  });
});

test('passes the id of a pressed action button to the listener', () => {
  const listener = jest.fn();
  createNotificationsAdapter().addResponseListener(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0]?.[0](buildNativeResponse('snooze'));

  expect(listener).toHaveBeenCalledWith({ notificationId: 'first', actionId: 'snooze', data: { itemId: 'gym' } });
});
