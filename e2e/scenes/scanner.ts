import { expect, type Page } from '@playwright/test';

import { MAX_ATTACHMENTS_PER_ITEM } from '@/domain/limits';

import { buildTextPage, PASSPORT_PAGE } from '../../dev/fakes/pageImages';
import { getDateFromToday } from '../../dev/server/relativeDates';
import { buildPdf } from '../../dev/testing/buildPdf';
import { scene } from '../support';
import { closeSheet, openItem, openTab, pressButton } from '../support/actions';
import { attachPdf, capturePages, holdDownloads, pickPdf, shareBill, uploadPdf } from '../support/scanning';

function returnToApp(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.foreduePlatform.appState.setStatus('inactive');
    window.foreduePlatform.appState.setStatus('active');
  });
}

scene('scanner', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: await seeder.signUp() });
  const { page } = phone;
  await page.evaluate(() => window.foreduePlatform.quickActions.select('scanDocument'));
  await expect(page.getByRole('button', { name: 'Open camera' })).toBeVisible();
  await capture(phone, 'scanner-empty');

  await pickPdf(page, 'Notes.txt', Uint8Array.of(1, 2, 3));
  await expect(page.getByText("That file isn't a PDF")).toBeVisible();
  await capture(phone, 'scanner-refused-file');

  // A camera that closes without an answer leaves the button usable.
  await capturePages(page, 'hang');
  await returnToApp(page);
  await capturePages(page, 'failure');
  await expect(page.getByText("The camera couldn't start")).toBeVisible();
  await capture(phone, 'scanner-camera-failed');

  await page.evaluate(() => void (window.foreduePlatform.camera.isPermissionGranted = false));
  await pressButton(page, 'Open camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture(phone, 'scanner-denied');
  await pressButton(page, 'Open settings');
  expect(await page.evaluate(() => window.foreduePlatform.systemSettings.getOpenCount())).toBe(1);

  await page.evaluate(() => void (window.foreduePlatform.camera.isPermissionGranted = true));
  await returnToApp(page);
  await capturePages(page, [PASSPORT_PAGE, ...[1, 2, 3, 4].map(buildTextPage)]);
  await page.getByRole('checkbox', { name: /Document number/ }).click();
  await capture(phone, 'scanner-pages', { isMainScreen: true });

  await pressButton(page, 'Page 2');
  await capture(phone, 'scanner-page-preview');
  await closeSheet(page);

  await page.evaluate(() => void (window.foreduePlatform.images.paddingFactor = 6.5));
  await pressButton(page, 'Save PDF');
  await expect(page.getByText('This PDF is too large')).toBeVisible();
  await capture(phone, 'scanner-too-large');

  await page.evaluate(() => {
    window.foreduePlatform.images.paddingFactor = 0;
    window.foreduePlatform.printer.queueFault('failure');
    window.foreduePlatform.printer.queueFault('hang');
  });
  await pressButton(page, 'Lower the quality');
  await expect(page.getByText('Your pages are still here')).toBeVisible();
  await capture(phone, 'scanner-save-failed');

  await capturePages(page, 21);
  await expect(page.getByText('25 of 25 pages')).toBeVisible();
  await capture(phone, 'scanner-page-limit');

  await pressButton(page, 'Save PDF');
  await expect(page.getByText('Building the PDF')).toBeVisible();
  await capture(phone, 'scanner-saving');
});

scene('shared papers', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  const nextDate = getDateFromToday(5);
  await seeder.createItems(account, [
    { name: 'Vodafone', category: 'phone', cycle: 'monthly', amountMinor: 3999, currency: 'EUR', nextDate },
    { name: 'Rent', category: 'rent' },
  ]);
  const phone = await openPhone({ account });
  const { page } = phone;
  await phone.synchronize();
  await shareBill(page, ['Vodafone', 'Customer number: 4471 2290', 'Amount due €44.99', `Due date ${nextDate}`]);
  await page.getByRole('checkbox', { name: /^New price/ }).click();
  await capture(phone, 'shared-bill');

  await pressButton(page, 'Choose another item');
  await capture(phone, 'shared-item-search');
  await closeSheet(page);

  await page.getByRole('radio', { name: 'A new item' }).click();
  await pressButton(page, 'Save PDF');
  await expect(page.getByText('Attached when you save')).toBeVisible();
  await capture(phone, 'shared-editor');

  await pressButton(page, /^Actions for Invoice/);
  await pressButton(page, 'Scan again');
  await capturePages(page, [{ lines: ['Valid until 03/04/2030'] }, buildTextPage(1)]);
  await pressButton(page, 'Delete page 2');
  await expect(page.getByText('more than one way')).toBeVisible();
  await capture(phone, 'scanner-date-question');
});

scene('attachments', async ({ openPhone, seeder, capture }) => {
  const [owner, member] = [await seeder.signUp(), await seeder.signUp({ displayName: 'Tomas' })];
  await seeder.createFamily(owner, [member]);
  const [itemId] = await seeder.createItems(owner, [
    { name: 'Home insurance', category: 'insurance', visibility: 'family' },
  ]);
  const phone = await openPhone({ account: member, configurePlatform: (platform) => platform.network.setWifi(false) });
  const { page } = phone;
  await uploadPdf(owner, itemId!, 'Policy 2026', 6);
  await uploadPdf(owner, itemId!, 'Statement');
  await openItem(page, 'Home insurance');

  await pressButton(page, 'Scan');
  await capturePages(page, 3);
  await pressButton(page, 'Save PDF');
  await pressButton(page, /3 pages.*Stored/);
  await expect(page.getByTitle('PDF')).toBeVisible();
  await expect(page.getByText('PDF attached')).toBeHidden();
  await capture(phone, 'attachments-viewer');
  await pressButton(page, 'Back');

  const releaseDownloads = await holdDownloads(page);
  await pressButton(page, /^Statement,/);
  await expect(page.getByText('Downloading the PDF')).toBeVisible();
  await capture(phone, 'attachments-viewer-downloading');
  await page.evaluate(() => void (window.foreduePlatform.pdfView.isFailing = true));
  await releaseDownloads();
  await expect(page.getByRole('button', { name: 'Open in another app' })).toBeVisible();
  await capture(phone, 'attachments-viewer-unreadable');
  await page.evaluate(() => void (window.foreduePlatform.pdfView.isFailing = false));
  await pressButton(page, 'Back');

  await page.route('**/attachments/*', (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'storage_quota_exceeded' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await attachPdf(page, 'Claim form', await buildPdf({ pageCount: 2 }));
  await expect(page.getByText('Upload failed')).toBeVisible();
  await page.unroute('**/attachments/*');
  await phone.setOffline(true);
  await attachPdf(page, 'Receipt', await buildPdf());
  await expect(page.getByText('PDF attached')).toBeHidden();
  await page.getByRole('heading', { name: 'Scans' }).evaluate((heading) => heading.scrollIntoView());
  await capture(phone, 'attachments-list');

  await pressButton(page, 'Actions for Claim form');
  await capture(phone, 'attachments-menu');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Save');
  await capture(phone, 'attachments-rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Claim form');
  await closeSheet(page);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Share');
  await expect(page.getByText('Text summary', { exact: true })).toBeVisible();
  await capture(phone, 'attachments-share');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Policy 2026,/ })
    .click();
  await expect(page.getByText("This PDF isn't on your phone yet")).toBeVisible();
  await capture(phone, 'attachments-share-offline');
  await closeSheet(page);

  await pressButton(page, /^Policy 2026,/);
  await expect(page.getByText("This PDF isn't on your phone yet")).toBeVisible();
  await capture(phone, 'attachments-viewer-offline');

  await seeder.updateItem(owner, itemId!, { visibility: 'private' });
  await phone.setOffline(false);
  await expect(page.getByText('no longer shared with you').filter({ visible: true })).toBeVisible();
  await capture(phone, 'attachments-viewer-removed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');
  await expect(page.getByText('The scans that you added are still on this phone')).toBeVisible();
  await capture(phone, 'attachments-orphaned');

  const [fullItemId] = await seeder.createItems(member, [{ name: 'Electricity', category: 'utilities' }]);
  for (let number = 1; number <= MAX_ATTACHMENTS_PER_ITEM; number += 1)
    await uploadPdf(member, fullItemId!, `Bill ${number}`);
  await phone.synchronize();
  await openItem(page, 'Electricity');
  await pressButton(page, 'Scan');
  await expect(page.getByText('No room for another PDF')).toBeVisible();
  await capture(phone, 'scanner-item-full');
});
