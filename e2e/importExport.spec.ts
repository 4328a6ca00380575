import { expect, test } from './support';
import { openTab, pressButton } from './support/actions';
import { chooseImportFile, openSettingsRow } from './support/importExport';

test('acceptance check 10: CSV export of 3 items shares a file with a header and 3 rows', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [
    { name: 'Rent', category: 'rent', amountMinor: 85000, nextDate: '2099-01-01' },
    { name: 'Gym, pool', category: 'gym', cycleInterval: 6, nextDate: '2099-02-01' },
    { name: 'Passport', category: 'passport', nextDate: '2099-03-01' },
  ]);
  const phone = await openPhone({ account });
  await phone.setOffline(true);
  await openSettingsRow(phone.page, 'Export');

  await pressButton(phone.page, 'Export CSV');

  await expect
    .poll(() => phone.page.evaluate(() => window.foreduePlatform.share.records[0]?.file?.content.trim().split('\r\n')))
    .toEqual([
      'name,category,kind,amount,currency,cycle,nextDate,status,visibility,notes',
      'Rent,rent,payment,850.00,EUR,monthly,2099-01-01,active,private,',
      '"Gym, pool",gym,payment,10.00,EUR,every 6 months,2099-02-01,active,private,',
      'Passport,passport,document,,,,2099-03-01,active,private,',
    ]);
});

test('imports a spreadsheet through questions and preview', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await openSettingsRow(page, 'Import');
  await chooseImportFile(
    page,
    'bills.csv',
    'Bills\nName;Amount;Cycle;When\nRent;$850;monthly;01/02/2099\nGym;$39;monthly;soon\n',
  );

  await page.getByRole('radio', { name: '2 January 2099' }).click();
  await page.getByRole('radio', { name: 'CAD' }).click();
  await pressButton(page, 'Continue');
  await expect(page.getByText('Row 4 · Gym')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'CAD' })).toBeChecked();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import 1 item');
  await pressButton(page, 'View items');

  await expect(page.getByRole('button', { name: /^Rent,.*CA\$850\.00/ })).toBeVisible();
});

test('marks duplicates in a re-imported archive, and undoes the import', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Rent' }, { name: 'Gym' }]);
  const { page } = await openPhone({ account });
  await openSettingsRow(page, 'Export');
  await pressButton(page, 'Export archive');
  await page.waitForFunction(() => window.foreduePlatform.share.records.length > 0);
  const bytes = await page.evaluate(() => [...(window.foreduePlatform.share.records[0]?.file?.bytes ?? [])]);
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Import');

  await chooseImportFile(page, 'Foredue.zip', bytes);
  await expect(page.getByText('Duplicates · 2')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Gym/ }).click();
  await pressButton(page, 'Import 1 item');
  await pressButton(page, 'Undo import');

  await expect(page.getByRole('button', { name: 'Choose files' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Items');
  await expect(page.getByRole('button', { name: /^Gym,/ })).toHaveCount(1);
});
