import type { Page } from '@playwright/test';

import type { PreviewPlatform } from '../dev/preview/createPreviewPlatform';
import { expect, test } from './support';
import { openItem, openTab, pressButton } from './support/actions';
import { pickDate } from './support/pickDate';

function setDateTo10February(platform: PreviewPlatform): void {
  platform.clock.setTime('2027-02-10T12:00:00');
}

function getLastSharedFile(page: Page): Promise<string | undefined> {
  return page.evaluate(() => window.foreduePlatform.share.records.at(-1)?.file?.content);
}

/** Returns the day of the pending notification whose text contains `text`, as "21/02/2027". */
function findReminderDay(page: Page, text: string): Promise<string | undefined> {
  return page.evaluate((expectedText) => {
    const request = window.foreduePlatform.notifications.listPending().find(({ body }) => body.includes(expectedText));
    return request && new Date(request.fireAt).toLocaleDateString('en-GB');
  }, text);
}

/** Opens the editor, enters an automatic payment of 10.00 a month and unfolds the contract's fields. */
async function fillNewSubscription(page: Page, name: string, nextDate: string): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).last().click();
  await page.getByLabel('Amount').fill('10');
  await page.getByLabel('Name').fill(name);
  await pickDate(page, 'Next due date', nextDate);
  await pressButton(page, /^Contract, /);
}

/** Saves the editor's item and leaves the detail screen that follows. */
async function saveItem(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

test("a gym contract with 3 months' notice shows its deadline everywhere", async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp(), configurePlatform: setDateTo10February });
  await fillNewSubscription(page, 'City Gym', '2027-02-20');
  await pressButton(page, /^Notice period/);
  await page.getByLabel('Length').fill('3');
  await pressButton(page, 'Done');
  await pickDate(page, 'Minimum term ends', '2027-06-01');
  await saveItem(page);

  await test.step('in Expiring soon', async () => {
    await openTab(page, 'Dashboard');
    await expect(page.getByRole('button', { name: /City Gym.*Cancel by 1 Mar, .*19 days left/ })).toBeVisible();
  });
  await test.step('in a reminder 7 days ahead', async () => {
    await expect.poll(() => findReminderDay(page, 'Cancel by')).toBe('22/02/2027');
  });
  await test.step('in the calendar', async () => {
    await openTab(page, 'Calendar');
    await pressButton(page, 'Next month');
    await expect(page.getByRole('radio', { name: /\b1 March.*Last day to cancel/ })).toBeVisible();
  });
  await test.step('on Item detail', async () => {
    await pressButton(page, /^City Gym.* 1 Mar, Last day to cancel/);
    await expect(page.getByText('1 March 2027', { exact: true })).toBeVisible();
  });
  await test.step('in the letter', async () => {
    await pressButton(page, 'Write cancellation');
    await expect(page.getByText('“City Gym” with effect from 1 June 2027')).toBeVisible();
  });
});

test('a trial is announced and costs nothing until it ends', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp(), configurePlatform: setDateTo10February });
  await fillNewSubscription(page, 'Audiobooks', '2027-03-15');
  await pickDate(page, 'Free trial ends', '2027-03-05');
  await saveItem(page);

  await test.step('a reminder fires the day before it ends', async () => {
    await expect.poll(() => findReminderDay(page, 'Free trial ends')).toBe('04/03/2027');
  });
  await test.step('the item has a badge', async () => {
    await openTab(page, 'Items');
    await expect(page.getByRole('button', { name: /Audiobooks, Trial ends 5 Mar.*23 days left/ })).toBeVisible();
  });
  await test.step('the first charge follows the trial', async () => {
    await openTab(page, 'Calendar');
    await expect(page.getByText('No payments this month')).toBeVisible();
    await pressButton(page, 'Next month');
    await expect(page.getByText('€10.00 to pay')).toBeVisible();
  });
});

test("a member's price rise appears on the owner's phone", async ({ openPhone, seeder }) => {
  const owner = await seeder.signUp();
  const member = await seeder.signUp({ displayName: 'Tomas' });
  await seeder.createFamily(owner, [member]);
  await seeder.createItems(owner, [{ name: 'Home internet', category: 'internet', visibility: 'family' }]);
  const memberPhone = await openPhone({ account: member });

  await openItem(memberPhone.page, 'Home internet');
  await pressButton(memberPhone.page, 'More actions');
  await memberPhone.page.getByRole('dialog').getByText('Add a price change').click();
  await memberPhone.page.getByRole('textbox', { name: 'Price' }).fill('12.50');
  await pressButton(memberPhone.page, 'Save');
  await expect(memberPhone.page.getByText('Price saved')).toBeVisible();
  await memberPhone.synchronize();

  const { page } = await openPhone({ account: owner });
  await openItem(page, 'Home internet');
  await expect(page.getByText('Up 25% overall')).toBeVisible();
});

test('a passport that expires 2 months after a trip that requires 6 must be renewed', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [
    { name: 'Passport', category: 'passport', holderName: 'Tomas', nextDate: '2027-09-15' },
  ]);
  const { page } = await openPhone({ account, configurePlatform: setDateTo10February });
  await openTab(page, 'Calendar');
  await pressButton(page, 'Trip check');
  await pickDate(page, 'Departure', '2027-07-01');
  await pickDate(page, 'Return', '2027-07-15');
  await page.getByRole('checkbox', { name: 'Tomas' }).click();
  await expect(page.getByText('Everything listed lasts')).toBeVisible();

  await page.getByRole('radio', { name: '6 months' }).click();

  await expect(page.getByText('Renew 1 item first')).toBeVisible();
  await expect(page.getByRole('button', { name: /Passport.*Expires too soon after return/ })).toBeVisible();
});

test('the calendar shares its dates as a file while offline', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Passport', category: 'passport', nextDate: '2031-09-15' }]);
  const phone = await openPhone({ account, configurePlatform: setDateTo10February });
  await phone.setOffline(true);

  await openTab(phone.page, 'Calendar');
  await pressButton(phone.page, /^Add to your calendar app/);

  await expect.poll(() => getLastSharedFile(phone.page)).toContain('DTSTART;VALUE=DATE:20310915');
});
