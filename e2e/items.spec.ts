import type { Page } from '@playwright/test';

import { expect, getDateFromToday, test } from './support';
import { openItem, openTab, pressButton, swipeLeft } from './support/actions';
import { breakDatabase } from './support/breakDatabase';
import { pickDate } from './support/pickDate';

async function openEditor(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add item' }).last().click();
}

async function addPayment(page: Page, name: string, amount: string, cycle: string): Promise<void> {
  await openEditor(page);
  await page.getByLabel('Amount').fill(amount);
  await page.getByRole('radio', { name: cycle }).click();
  await page.getByLabel('Name').fill(name);
  await pickDate(page, 'Next due date', getDateFromToday(40));
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
}

async function confirmInSheet(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 1: a new account shows the empty state and totals of 0', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });

  await expect(page.getByRole('heading', { name: 'Add your first item' })).toBeVisible();
  await expect(page.getByTestId('monthly-total')).toHaveText(/^\D0\.00$/);
  await expect(page.getByTestId('yearly-total')).toHaveText(/^\D0\.00 a year$/);
});

test('acceptance check 2: 10.00 monthly and 120.00 yearly total 20.00 and 240.00', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });

  await addPayment(page, 'Films', '10.00', 'Monthly');
  await addPayment(page, 'Storage', '120.00', 'Yearly');

  await expect(page.getByTestId('monthly-total')).toHaveText(/\D20\.00$/);
  await expect(page.getByTestId('yearly-total')).toHaveText(/^\D240\.00 a year$/);
});

test('a suggested subscription takes six taps besides its name and amount', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });

  await openEditor(page);
  await page.getByLabel('Amount').fill('13,99');
  await page.getByLabel('Name').fill('net');
  await pressButton(page, 'Netflix');
  await pickDate(page, 'Next due date', getDateFromToday(12));
  await pressButton(page, 'Save');

  await expect(page.getByText('Renews in 12 days')).toBeVisible();
});

test('an invalid amount shows its error and keeps the form', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await openEditor(page);
  await page.getByLabel('Name').fill('Gym');
  await page.getByLabel('Amount').fill('-5');

  await pressButton(page, 'Save');

  await expect(page.getByText('Enter an amount such as 12.99.')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Gym');
});

test('closing a changed form asks first', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await openEditor(page);
  await page.getByLabel('Name').fill('Gym');

  await pressButton(page, 'Close');
  await confirmInSheet(page, 'Keep editing');

  await expect(page.getByLabel('Name')).toHaveValue('Gym');
});

test('saving the editor keeps what another phone changed meanwhile', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const [itemId = ''] = await seeder.createItems(account, [{ name: 'Gym', category: 'gym' }]);
  const phone = await openPhone({ account });
  await openItem(phone.page, 'Gym');
  await pressButton(phone.page, 'Edit');
  await phone.page.getByLabel('Name', { exact: true }).fill('City Gym');
  await seeder.updateItem(account, itemId, { notes: 'Locker 12' });
  await phone.synchronize();

  await pressButton(phone.page, 'Save');

  await expect(phone.page.getByRole('heading', { name: 'City Gym' })).toBeVisible();
  await expect(phone.page.getByText('Locker 12')).toBeVisible();
});

test('a payment on one phone and its Undo reach the other', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [
    { name: 'Swim', category: 'gym', cycle: 'weekly', nextDate: getDateFromToday(3) },
  ]);
  const { page } = await openPhone({ account });
  const { page: otherPage } = await openPhone({ account });
  await openItem(page, 'Swim');
  await openItem(otherPage, 'Swim');

  await pressButton(page, 'Mark renewed');
  await confirmInSheet(page, 'Mark renewed');
  await expect(otherPage.getByText('Due in 10 days')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(otherPage.getByText('Due in 3 days')).toBeVisible();
});

test('a cancelled item counts in the totals again once it is reactivated', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Gym', category: 'gym' }]);
  const { page } = await openPhone({ account });
  await openItem(page, 'Gym');

  await pressButton(page, 'Mark cancelled');
  await confirmInSheet(page, 'Mark cancelled');
  await expect(page.getByTestId('monthly-total')).toHaveText(/\D0\.00$/);
  await pressButton(page, 'Reactivate');
  await confirmInSheet(page, 'Reactivate');

  await expect(page.getByTestId('monthly-total')).toHaveText(/€10\.00$/);
});

test('an item deleted by a swipe returns with Undo', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Gym', category: 'gym' }]);
  const { page } = await openPhone({ account });
  await openTab(page, 'Items');
  const row = page.getByRole('button', { name: /^Gym, .*€10\.00/ });

  await swipeLeft(row);
  await page.getByText('Delete', { exact: true }).click();
  await confirmInSheet(page, 'Delete');
  await expect(row).toBeHidden();
  await pressButton(page, 'Undo');

  await expect(row).toBeVisible();
});

test('a swipe renews an item by one cycle', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [
    { name: 'Swim', category: 'gym', cycle: 'weekly', nextDate: getDateFromToday(3) },
  ]);
  const { page } = await openPhone({ account });
  await openTab(page, 'Items');

  await swipeLeft(page.getByRole('button', { name: /^Swim, / }));
  await page.getByText('Renew', { exact: true }).click();

  await expect(page.getByRole('button', { name: /^Swim, .*10 days left/ })).toBeVisible();
});

test('a row of the category chart opens the items of its category', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [
    { name: 'Flat', category: 'rent' },
    { name: 'Films', category: 'streaming' },
  ]);
  const { page } = await openPhone({ account });

  await pressButton(page, 'Rent, 50%, €10.00');

  await expect(page.getByRole('dialog').getByRole('button', { name: /, Monthly · / })).toHaveText([/Flat/]);
});

test('a tap on another currency shows its totals', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [
    { name: 'Flat', category: 'rent' },
    { name: 'Manga', category: 'streaming', amountMinor: 980, currency: 'JPY' },
  ]);
  const { page } = await openPhone({ account });

  await pressButton(page, /^Show totals in JPY/);

  await expect(page.getByTestId('monthly-total')).toHaveText(/¥980$/);
});

test('a database that does not open shows an error instead of totals', async ({ openPhone, seeder }) => {
  const phone = await openPhone({ account: await seeder.signUp() });

  await breakDatabase(phone);

  await expect(phone.page.getByRole('heading', { name: "Couldn't open your items" })).toBeVisible();
  await expect(phone.page.getByTestId('monthly-total')).toBeHidden();
});
