import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { openTab, pressButton } from './support/actions';
import { startTapCounter } from './support/tapCounter';

/** Taps the field first, as a user must, so that the counter sees it. */
async function tapAndType(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).click();
  await page.keyboard.insertText(text);
}

test('ten services with prices and days take at most 40 taps from the first launch', async ({ openPhone }) => {
  const names = [
    'Netflix',
    'Spotify',
    'YouTube Premium',
    'Disney+',
    'iCloud+',
    'Amazon Prime',
    'Vodafone',
    'O2',
    'EDF',
    'EE',
  ];
  const { page } = await openPhone();
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Start without an account');
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await pressButton(page, 'Add prices for 10');
  for (const [index, name] of names.entries()) {
    await tapAndType(page, `${name}: Price`, `${index + 1}.50`);
    await tapAndType(page, `${name}: Day of month`, `${index + 1}`);
  }
  await pressButton(page, 'Add 10 items');

  await expect(page.getByRole('button', { name: /^Monthly total.*€60\.00/ })).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(40);
});

test('sharing 25 items takes at most 6 taps', async ({ openPhone, seeder }) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp()]);
  await seeder.createFamily(owner, [member]);
  await seeder.createItems(
    owner,
    Array.from({ length: 25 }, (_, index) => ({ name: `Bill ${index + 1}` })),
  );
  const ownerPhone = await openPhone({ account: owner });
  const { page } = ownerPhone;
  const getTapCount = await startTapCounter(page);

  await openTab(page, 'Items');
  await pressButton(page, 'Select items');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Share');
  await page.getByRole('dialog').getByRole('button', { name: 'Share' }).click();

  await expect(page.getByText('25 items changed')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(6);
  await ownerPhone.synchronize();
  const memberPhone = await openPhone({ account: member });
  await expect(memberPhone.page.getByRole('button', { name: /^Monthly total.*€250\.00/ })).toBeVisible();
});

test('eight passports and identity cards take at most 50 taps, and follow the setting for new items', async ({
  openPhone,
  seeder,
}) => {
  const holders = ['Eva', 'Tomas', 'Anna', 'Mia'];
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp()]);
  await seeder.createFamily(owner, [member]);
  const { page } = await openPhone({ account: owner });
  await openTab(page, 'Settings');
  await pressButton(page, /^New items, Private/);
  await page.getByRole('radio', { name: 'Family' }).click();
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Add item');
  await page.getByRole('radio', { name: 'Document' }).click();
  for (const name of ['Passport', 'Identity card']) {
    await pressButton(page, name);
    for (const [index, holder] of holders.entries()) {
      await tapAndType(page, 'Holder', holder);
      await tapAndType(page, 'Document number', `4712059${index}`);
      await pressButton(page, /^Expiry date/);
      await expect(page.getByLabel('Type the date')).toBeFocused();
      await page.keyboard.insertText(`${index + 1}.5.2041`);
      await pressButton(page, 'Done');
      await pressButton(page, 'Save and add another');
      await expect(page.getByRole('textbox', { name: 'Holder' })).toHaveValue('');
    }
  }

  expect(await getTapCount()).toBeLessThanOrEqual(50);
  await pressButton(page, 'Close');
  await openTab(page, 'Items');
  await page.getByRole('radio', { name: 'Documents' }).click();
  await expect(page.getByRole('button', { name: /, Until [1-4] May 2041, \w+, Family$/ })).toHaveCount(8);
  await expect(page.getByRole('button', { name: 'Identity card, Until 4 May 2041, Mia' })).toBeVisible();
});
