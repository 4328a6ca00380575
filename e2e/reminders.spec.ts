import type { Page } from '@playwright/test';

import type { NotificationRequest } from '@/platform/notifications/types';

import { expect, type Phone, test } from './support';
import { openItem, pressButton } from './support/actions';
import type { PhoneOptions } from './support/phone';
import { pickDate } from './support/pickDate';

const GYM = { name: 'City Gym', category: 'gym', nextDate: '2031-03-20' } as const;

function listPending(page: Page): Promise<NotificationRequest[]> {
  return page.evaluate(() => window.foreduePlatform.notifications.listPending());
}

/** Returns the pending requests' times on the phone's wall clock. */
async function listPendingTimes(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.foreduePlatform.notifications
      .listPending()
      .map(({ fireAt }) => new Date(fireAt).toLocaleString('sv-SE', { dateStyle: 'short', timeStyle: 'short' })),
  );
}

/** Sets the phone's clock to noon on 2031-03-10. */
const stopClock: NonNullable<PhoneOptions['configurePlatform']> = (platform) =>
  platform.clock.setTime('2031-03-10T12:00:00');

async function respondToFirstPending({ page }: Phone, actionId?: string): Promise<void> {
  await expect.poll(() => listPending(page)).not.toEqual([]);
  await page.evaluate((id) => {
    const { notifications } = window.foreduePlatform;
    notifications.respond(notifications.listPending()[0]!, id);
  }, actionId);
}

test('acceptance check 3: an item due in 10 days is reminded in 3 days at the notify hour', async ({
  openPhone,
  seeder,
}) => {
  const { page } = await openPhone({ account: await seeder.signUp(), configurePlatform: stopClock });

  await page.getByRole('button', { name: 'Add item' }).last().click();
  await page.getByLabel('Amount').fill('39');
  await page.getByLabel('Name').fill('Climbing hall');
  await pickDate(page, 'Next due date', '2031-03-20');
  await pressButton(page, 'Save');

  await expect(page.getByText('13 Mar at 9:00')).toBeVisible();
  expect((await listPendingTimes(page))[0]).toBe('2031-03-13 09:00');
  expect((await listPending(page))[0]).toMatchObject({
    title: 'Climbing hall',
    body: expect.stringContaining('20 Mar 2031'),
  });
});

test('acceptance check 4: moved to 3 days ahead, it is expiring and reminded at the next notify hour', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [GYM]);
  const { page } = await openPhone({ account, configurePlatform: stopClock });
  await openItem(page, 'City Gym');

  await pressButton(page, 'Edit');
  await pickDate(page, 'Next due date', '2031-03-13');
  await pressButton(page, 'Save');

  await expect(page.getByText('Tomorrow at 9:00')).toBeVisible();
  expect(await listPendingTimes(page)).toEqual(['2031-03-11 09:00', '2031-03-13 09:00']);
  await pressButton(page, 'Back');
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Expiring' }).click();
  await pressButton(page, /^Show 1/);
  await expect(page.getByRole('button', { name: /^City Gym,.*3 days left/ })).toBeVisible();
});

test('"Mark renewed" on a notification moves the date one cycle, and an older notification does not', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [GYM]);
  const phone = await openPhone({ account, configurePlatform: stopClock });
  const { page } = phone;
  await expect.poll(() => listPending(page)).toHaveLength(2);
  const [, dueDayNotification] = await listPending(page);

  await respondToFirstPending(phone, 'markRenewed');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await page.evaluate(
    (notification) => window.foreduePlatform.notifications.respond(notification!, 'markRenewed'),
    dueDayNotification,
  );

  await expect(page.getByText('This item has changed since that reminder')).toBeVisible();
  expect(await listPendingTimes(page)).toEqual(['2031-04-13 09:00', '2031-04-20 09:00']);
});

test('a tap on a notification opens its item', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [GYM]);
  const phone = await openPhone({ account });

  await respondToFirstPending(phone);

  await expect(phone.page.getByRole('heading', { name: 'City Gym' })).toBeVisible();
});

test('"Remind me tomorrow" opens the item and adds a reminder', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [GYM]);
  const phone = await openPhone({ account, configurePlatform: stopClock });

  await respondToFirstPending(phone, 'snooze');

  await expect(phone.page.getByText('Tomorrow at 9:00', { exact: true })).toBeVisible();
  expect((await listPendingTimes(phone.page))[0]).toBe('2031-03-11 09:00');
});

test('asks for permission once there is an item, and links to the settings after a refusal', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  const phone = await openPhone({
    account,
    configurePlatform: ({ notifications }) => {
      notifications.setPermission('requestable');
      notifications.setPromptResult('denied');
    },
  });
  const { page } = phone;
  await expect(page.getByText('Add your first item')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();

  await seeder.createItems(account, [GYM]);
  await pressButton(page, 'Turn on reminders');
  await pressButton(page, 'Open settings');

  await expect.poll(() => page.evaluate(() => window.foreduePlatform.systemSettings.getOpenCount())).toBe(1);
});
