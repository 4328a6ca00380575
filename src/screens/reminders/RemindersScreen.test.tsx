import { act, screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '@/domain/testing/buildItem';

import { pressControl, renderApp, type RenderedApp, TIMEOUT } from '../../../dev/testing/renderApp';

const PASSPORT = { name: 'Passport', category: 'passport', nextDate: '2031-05-04' } as const;

async function openReminders(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Reminders/);
}

async function openCheck(): Promise<void> {
  await openReminders();
  await pressControl('Will my reminders arrive?');
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, TIMEOUT);
}

/** Leaves the account for the profile without one, on a phone that pauses unused apps. */
async function startOnAndroidWithoutAccount(): Promise<RenderedApp> {
  const app = await renderApp();
  app.platform.systemSettings.pausesUnusedApps = true;
  await act(() => app.services.session.endSession('signedOut'));
  await act(() => app.services.session.startLocalSession());
  return { ...app, userServices: app.services.session.store.getState().userServices! };
}

test('says how far ahead the reminders are scheduled', async () => {
  await renderApp([PASSPORT]);

  await openCheck();

  expect(await findText(/^Up to .*May.*2031/)).toBeTruthy();
});

test('warns when neither notifications nor e-mail can arrive', async () => {
  const { platform } = await renderApp([PASSPORT]);
  platform.notifications.setPermission('denied');
  await openCheck();

  await pressControl(/^E-mail reminders/);
  await pressControl(/^Never/);

  expect(await findText("Your reminders won't arrive")).toBeTruthy();
});

test('stores the choice of a weekly summary', async () => {
  const { services } = await renderApp();
  await openReminders();

  await pressControl(/^Weekly summary/);

  await waitFor(() => expect(services.settings.store.getState().weeklySummary).toBe(true), TIMEOUT);
});

test('says that the calendar feed needs a connection', async () => {
  const { platform } = await renderApp();
  await act(() => platform.network.setConnected(false));
  await openReminders();

  await pressControl(/^Calendar feed/);

  expect(await findText("Couldn't load the feed")).toBeTruthy();
});

test('leads to the setting that pauses unused apps once a reminder is months ahead without an account', async () => {
  const { platform, userServices } = await startOnAndroidWithoutAccount();
  await act(() => userServices.items.createItem(buildDocument(PASSPORT)));

  await findText('Keep your reminders coming');
  await pressControl('Open settings');

  await waitFor(() => expect(platform.systemSettings.getOpenCount()).toBe(1), TIMEOUT);
});

test('refuses "Remind me tomorrow" on the last day of a trial', async () => {
  const trial = { name: 'Films', cycle: 'monthly', nextDate: '2027-02-10', trialEndDate: '2027-02-10' } as const;
  const { platform, createdItems } = await renderApp([trial], '2027-02-10');
  const data = { itemId: createdItems[0]!.id, subject: 'trialEnd', eventDate: trial.trialEndDate };

  await act(() =>
    platform.notifications.respond({ id: 'old', title: '', body: '', categoryId: 'item', fireAt: 0, data }, 'snooze'),
  );

  expect(await findText(/^Tomorrow would be too late/)).toBeTruthy();
});
