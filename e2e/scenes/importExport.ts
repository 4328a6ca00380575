import type { JSHandle, Page } from '@playwright/test';

import { buildWorkbook } from '../../src/domain/import/testing/buildWorkbook';
import { expect, scene } from '../support';
import { pressButton } from '../support/actions';
import { holdDownloads, uploadPdf } from '../support/scanning';
import { chooseImportFile, openSettingsRow } from '../support/importExport';

const SPREADSHEET = [
  'Name;Category;Amount;Cycle;When;Notice period;Holder;Plate',
  'Rent;Rent;1.150 €;monthly;01/02/2099;3 months;;',
  'Film streaming;Streaming;€16;monthly;03/02/2099;;;',
  'Spotify;;$99;yearly;08/03/2099;by e-mail;;',
  'Car insurance;;€412;;06/05/2099;;;4AB 2291',
  'Passport;;;;09/10/2099;;Eva;',
  'City Gym;Gym;€39;now and then;05/02/2099;;;',
].join('\n');
/** "Název;Částka", then "Pojištění;4 380 Kč". */
const WINDOWS_1250_BYTES = [...Buffer.from('N\xe1zev;\xc8\xe1stka\nPoji\x9at\xecn\xed;4 380 K\xe8\n', 'latin1')];

/** Stops the next import at 60% until the returned gate is opened, since a real one is over too soon to capture. */
function holdImport(page: Page): Promise<JSHandle<{ open(): void }>> {
  return page.evaluateHandle(async () => {
    const { importer } = (await window.foredueServices).session.store.getState().userServices!;
    const { importEntries } = importer;
    const gate = { open() {} };
    importer.importEntries = async (source, entries, options) => {
      options?.onProgress?.(0.6);
      await new Promise<void>((resolve) => (gate.open = resolve));
      return importEntries(source, entries, options);
    };
    return gate;
  });
}

scene('import and export', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  const phone = await openPhone({ account, configurePlatform: (platform) => platform.network.setWifi(false) });
  const { page } = phone;
  await openSettingsRow(page, 'Export');
  await expect(page.getByText('Nothing to export')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Export archive' })).toBeDisabled();
  await capture(phone, 'export-empty');
  await pressButton(page, 'Back');

  const [itemId] = await seeder.createItems(account, [
    { name: 'Film streaming', category: 'streaming', amountMinor: 1400 },
  ]);
  await uploadPdf(account, itemId!, 'Receipt');
  await phone.synchronize();
  await openSettingsRow(page, 'Import');
  await capture(phone, 'import-start');

  await chooseImportFile(page, 'Bills.xls', [0xd0, 0xcf, 0x11, 0xe0]);
  await expect(page.getByText("Couldn't import Bills.xls")).toBeVisible();
  await capture(phone, 'import-error');

  await chooseImportFile(page, 'Platby.csv', WINDOWS_1250_BYTES);
  await page
    .getByRole('radio', { name: /^Název Částka/ })
    .first()
    .click();
  await capture(phone, 'import-encoding');
  await pressButton(page, 'Back');

  const sheet = [
    ['Name', 'Due'],
    ['Rent', '2099-01-01'],
  ];
  await chooseImportFile(page, 'Home.xlsx', [...buildWorkbook({ Bills: sheet, Documents: sheet })]);
  await expect(page.getByText('What would you like to import?')).toBeVisible();
  await capture(phone, 'import-choice');
  await pressButton(page, 'Back');

  await chooseImportFile(page, 'Household bills.csv', SPREADSHEET);
  for (const name of ['1 February 2099', '1150', 'USD', 'Yearly']) {
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await capture(phone, 'import-questions');
  await pressButton(page, 'Continue');
  await expect(page.getByText('New prices · 1')).toBeVisible();
  await capture(phone, 'import-preview');

  const importGate = await holdImport(page);
  await pressButton(page, 'Import 5 items');
  await capture(phone, 'import-progress');
  await importGate.evaluate((gate) => gate.open());
  await expect(page.getByText('5 items imported')).toBeVisible();
  await capture(phone, 'import-result');
  await pressButton(page, 'Undo import');

  await chooseImportFile(page, 'List.csv', 'Name;Colour\nRent;Green\n');
  await expect(page.getByText('Match the columns')).toBeVisible();
  await capture(phone, 'import-mapping');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openSettingsRow(page, 'Export');
  await capture(phone, 'export-options');

  await holdDownloads(page);
  await pressButton(page, 'Export archive');
  await page.getByRole('button', { name: 'Cancel' }).scrollIntoViewIfNeeded();
  await capture(phone, 'export-progress');
  await pressButton(page, 'Cancel');

  await phone.setOffline(true);
  await page.evaluate(() => (window.foreduePlatform.files.isStorageFull = true));
  await pressButton(page, 'Export CSV');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(phone, 'export-offline-error');
});
