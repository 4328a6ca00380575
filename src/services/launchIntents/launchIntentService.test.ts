import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createSettingsService } from '../settings/settingsService';
import { createLaunchIntentService, type LaunchIntentService } from './launchIntentService';

const EVENT = { itemId: 'gym', subject: 'dueDate', eventDate: '2027-01-20' };
const NOTIFICATION = { id: 'reminder-1', title: 'Gym', body: '', categoryId: 'item', data: EVENT, fireAt: 1 };

let platform: FakePlatform;

beforeEach(() => {
  platform = createFakePlatform();
});

async function launchService(): Promise<LaunchIntentService> {
  const service = createLaunchIntentService({ platform, settings: await createSettingsService({ platform }) });
  await service.start();
  return service;
}

describe('a quick action', () => {
  test('that launched the app is returned once', async () => {
    platform.quickActions.setLaunchActionId('scanDocument');
    const service = await launchService();

    expect([service.consumeIntent(), service.consumeIntent()]).toEqual([{ type: 'scanDocument' }, null]);
  });

  test('is received while the app is running', async () => {
    const service = await launchService();

    platform.quickActions.select('addItem');

    expect(service.consumeIntent()).toEqual({ type: 'addItem' });
  });

  test('of another version of the app is ignored', async () => {
    platform.quickActions.setLaunchActionId('openBudget');

    expect((await launchService()).consumeIntent()).toBeNull();
  });
});

describe("the quick actions' titles", () => {
  test('are set at launch', async () => {
    await launchService();

    expect(platform.quickActions.getTitles()).toEqual({
      addItem: 'Add item',
      scanDocument: 'Scan document',
      expiringSoon: 'Expiring soon',
    });
  });

  test('follow a change of language', async () => {
    await launchService();

    platform.locale.setPreferences({ languageTags: ['de-DE'] });

    expect(platform.quickActions.getTitles()?.scanDocument).toBe('Dokument scannen');
  });

  test('wait for the foreground after a background launch', async () => {
    platform.appState.setStatus('background');
    await launchService();
    expect(platform.quickActions.getTitles()).toBeNull();

    platform.appState.setStatus('active');

    expect(platform.quickActions.getTitles()).not.toBeNull();
  });
});

describe('a notification response', () => {
  test.each([
    [undefined, 'openItem'],
    ['markRenewed', 'markRenewed'],
    ['snooze', 'snooze'],
  ])('with action %s becomes the intent %s', async (actionId, expectedType) => {
    const service = await launchService();

    platform.notifications.respond(NOTIFICATION, actionId);

    expect(service.consumeIntent()).toEqual({ type: expectedType, event: EVENT });
  });

  test('that is not about one item opens the Dashboard', async () => {
    const service = await launchService();

    platform.notifications.respond({ ...NOTIFICATION, data: {} });

    expect(service.consumeIntent()).toEqual({ type: 'expiringSoon' });
  });

  test('removes its notification', async () => {
    await launchService();

    platform.notifications.respond(NOTIFICATION, 'snooze');

    expect(platform.notifications.listDismissedIds()).toEqual(['reminder-1']);
  });

  test('that launched the app is ignored when a later launch replays it', async () => {
    platform.notifications.setLaunchResponse({ notificationId: 'reminder-1', actionId: 'snooze', data: EVENT });

    const intents = [(await launchService()).consumeIntent(), (await launchService()).consumeIntent()];

    expect(intents).toEqual([{ type: 'snooze', event: EVENT }, null]);
  });
});
