import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { openItem, openTab, pressButton, searchItems } from './support/actions';

const OFFLINE_MESSAGE = "You're offline. Changes will sync later.";

async function addItem(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).last().click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByLabel('Amount').fill('39');
  await pressButton(page, /^Next due date/);
  await pressButton(page, 'In 1 week');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await pressButton(page, 'Back');
}

async function renameItem(page: Page, name: string, newName: string): Promise<void> {
  await openItem(page, name);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await pressButton(page, 'Back');
}

async function deleteItem(page: Page, name: string): Promise<void> {
  await openItem(page, name);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await page.getByText('Item deleted').waitFor();
}

async function expectListedItems(page: Page, names: string[]): Promise<void> {
  await openTab(page, 'Items');
  await searchItems(page, '');
  await expect(page.getByRole('button', { name: /€/ })).toHaveCount(names.length);
  for (const name of names) await expect(page.getByRole('button', { name: `${name},` })).toBeVisible();
}

test('acceptance check 9: changes made in airplane mode reach a second phone', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Rent' }, { name: 'Newspaper' }]);
  const [phone, secondPhone] = await Promise.all([openPhone({ account }), openPhone({ account })]);
  await phone.setOffline(true);
  await expect(phone.page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await addItem(phone.page, 'Climbing hall');
  await renameItem(phone.page, 'Rent', 'Flat');
  await deleteItem(phone.page, 'Newspaper');
  await expectListedItems(phone.page, ['Climbing hall', 'Flat']);
  await expectListedItems(secondPhone.page, ['Newspaper', 'Rent']);
  await phone.setOffline(false);

  await expectListedItems(secondPhone.page, ['Climbing hall', 'Flat']);
});

test('a change that was queued when the app was killed is sent at the next launch', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Rent' }]);
  const phone = await openPhone({ account });
  await phone.page.evaluate(() => window.foreduePlatform.network.setConnected(false));
  await renameItem(phone.page, 'Rent', 'Flat');
  await openTab(phone.page, 'Settings');
  await expect(phone.page.getByText('1 change waiting')).toBeVisible();

  await phone.restart();

  await expect.poll(async () => (await account.http.get('/sync/pull')).data.items).toMatchObject([{ name: 'Flat' }]);
});

test('the user is told when a removal drops an offline edit', async ({ openPhone, seeder }) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  await seeder.createFamily(owner, [member]);
  const [itemId] = await seeder.createItems(owner, [{ name: 'Rent', visibility: 'family' }]);
  const phone = await openPhone({ account: member });
  await phone.setOffline(true);
  await renameItem(phone.page, 'Rent', 'Flat');
  await seeder.updateItem(owner, itemId!, { visibility: 'private' });

  await phone.setOffline(false);
  await openTab(phone.page, 'Dashboard');

  await expect(phone.page.getByRole('alert')).toContainText("Your change to “Flat” wasn't saved");
});
