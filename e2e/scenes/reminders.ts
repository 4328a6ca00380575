import type { Page } from '@playwright/test';

import { expect, scene, seedHousehold } from '../support';
import { openItem, openTab, pressButton } from '../support/actions';

async function openReminders(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders/);
}

scene('reminders of a household', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: (await seedHousehold(seeder)).owner });
  const { page } = phone;
  await openItem(page, 'Home insurance');
  await page.getByRole('switch', { name: 'Mute reminders' }).click();
  await capture(phone, 'reminders-item-muted');
  await pressButton(page, 'Back');

  await openReminders(page);
  await capture(phone, 'reminders-list');
  await pressButton(page, 'Will my reminders arrive?');
  await capture(phone, 'reminders-check');
  await pressButton(page, /^E-mail reminders/);
  await capture(phone, 'reminders-email-sheet');
  await page.getByRole('radio', { name: /^Always/ }).click();
  await pressButton(page, 'Back');
  await pressButton(page, /^Calendar feed/);
  await expect(page.getByRole('button', { name: 'Turn on the feed' })).toBeVisible();
  await capture(phone, 'reminders-feed-off');
  await pressButton(page, 'Turn on the feed');
  await expect(page.getByRole('button', { name: 'Copy address' })).toBeVisible();
  await capture(phone, 'reminders-feed-on');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Unmute/ }).scrollIntoViewIfNeeded();
  await capture(phone, 'reminders-muted-list');
  await pressButton(page, /^Notification time/);
  await capture(phone, 'reminders-time-sheet');

  await page.evaluate(() => {
    window.foreduePlatform.notifications.schedule = () => Promise.reject(new Error('alarm limit reached'));
  });
  await page.getByRole('radio', { name: '18:00' }).click();
  await expect(page.getByRole('button', { name: /^Notification time.*18:00/ })).toBeVisible();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture(phone, 'reminders-failed');
});

scene('notification permission', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  const phone = await openPhone({
    account,
    configurePlatform: ({ notifications, systemSettings }) => {
      systemSettings.pausesUnusedApps = true;
      notifications.setPermission('requestable');
      notifications.setPromptResult('denied');
    },
  });
  const { page } = phone;
  await openReminders(page);
  await capture(phone, 'reminders-empty');
  await pressButton(page, 'Will my reminders arrive?');
  await capture(phone, 'reminders-check-android');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');

  await seeder.createItems(account, [{ name: 'City Gym', category: 'gym' }]);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(phone, 'reminders-permission-prompt');
  await pressButton(page, 'Turn on reminders');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await capture(phone, 'reminders-permission-denied');
});
