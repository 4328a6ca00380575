import { expect, getDateFromToday, scene, seedHousehold } from '../support';
import { closeSheet, openItem, openTab, pressButton, swipeLeft } from '../support/actions';
import { breakDatabase } from '../support/breakDatabase';

const LONG_NAME = 'Comprehensive household contents and personal liability insurance, Lake Road 128';

scene('dashboard and item list', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: (await seedHousehold(seeder)).owner });
  const { page } = phone;
  await expect(page.getByText('Expiring soon')).toBeVisible();
  await capture(phone, 'dashboard', { isMainScreen: true });

  await openTab(page, 'Items');
  await capture(phone, 'items-list', { isMainScreen: true });
  await pressButton(page, 'Filters');
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Family' }).click();
  await capture(phone, 'items-filter-sheet');
  await closeSheet(page);
  await capture(phone, 'items-filtered');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('boat');
  await capture(phone, 'items-no-results');
  await pressButton(page, 'Show all items');
  await swipeLeft(page.getByRole('button', { name: /^Netflix, / }));
  await capture(phone, 'items-swiped');
});

scene('empty account and editor', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: await seeder.signUp() });
  const { page } = phone;
  await expect(page.getByText('Add your first item')).toBeVisible();
  await capture(phone, 'dashboard-empty');
  await openTab(page, 'Items');
  await capture(phone, 'items-empty');

  await page.getByRole('button', { name: 'Add item' }).last().click();
  await capture(phone, 'editor-blank');
  await page.getByLabel('Amount').fill('abc');
  await pressButton(page, 'Save');
  await capture(phone, 'editor-errors');
  await page.getByLabel('Amount').fill('13.99');
  await page.getByLabel('Name').fill('Netf');
  await pressButton(page, 'Netflix');
  await pressButton(page, /^Next due date/);
  await capture(phone, 'editor-date-sheet');
  await pressButton(page, 'In 1 week');
  await capture(phone, 'editor', { isMainScreen: true });

  for (const groupName of [/^Contract/, /^Billing/, /^Provider/, /^Notes and more/]) await pressButton(page, groupName);
  const sheets = [
    [/^Currency/, 'editor-currency-sheet'],
    ['More', 'editor-cycle-sheet'],
    [/^Category/, 'editor-category-sheet'],
    [/^Remind me/, 'editor-reminders-sheet'],
    [/^Visible to/, 'editor-visibility-sheet'],
    [/^Notice period/, 'editor-notice-sheet'],
    [/^Paid in/, 'editor-months-sheet'],
  ] as const;
  for (const [buttonName, stateName] of sheets) {
    await pressButton(page, buttonName);
    await capture(phone, stateName);
    await closeSheet(page);
  }
  await capture(phone, 'editor-expanded');

  await page.getByRole('radio', { name: 'Vehicle' }).click();
  await capture(phone, 'editor-vehicle');
  await page.getByRole('radio', { name: 'Document' }).click();
  await capture(phone, 'editor-document');
  await page.getByLabel('Name').fill('Warr');
  await pressButton(page, 'Warranty');
  await capture(phone, 'editor-warranty');
  await pressButton(page, 'Close');
  await capture(phone, 'editor-discard-confirmation');
});

scene('extreme values and missing items', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp({ displayName: 'Maximiliane-Alexandra' });
  const [itemId = ''] = await seeder.createItems(account, [
    {
      name: LONG_NAME,
      category: 'insurance',
      amountMinor: 123456789,
      currency: 'CZK',
      nextDate: getDateFromToday(-128),
    },
    { name: 'Manga pass', category: 'streaming', amountMinor: 980, currency: 'JPY', nextDate: getDateFromToday(1) },
  ]);
  const phone = await openPhone({ account });
  await capture(phone, 'dashboard-long-values');
  await openTab(phone.page, 'Items');
  await phone.page.getByRole('radio', { name: 'Documents' }).click();
  await capture(phone, 'items-empty-kind');
  await phone.page.getByRole('radio', { name: 'All' }).click();
  await pressButton(phone.page, 'Household');
  await capture(phone, 'household-empty');
  await pressButton(phone.page, 'Back');
  await openItem(phone.page, LONG_NAME);
  await capture(phone, 'item-detail-long-values');
  await seeder.updateItem(account, itemId, { deleted: true });
  await expect(phone.page.getByText('This item was deleted')).toBeVisible();
  await capture(phone, 'item-detail-deleted');
});

scene('storage failure', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: await seeder.signUp() });
  await breakDatabase(phone);
  await expect(phone.page.getByText("Couldn't open your items")).toBeVisible();
  await capture(phone, 'launch-storage-failure');
});
