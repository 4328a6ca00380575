import { expect } from '@playwright/test';

import { buildTextPage, PASSPORT_PAGE } from '../../dev/fakes/pageImages';
import { buildPdf } from '../../dev/testing/buildPdf';
import { scene } from '../support';
import { openItem, openTab, pressButton } from '../support/actions';
import { attachPdf, capturePages, pickPdf } from '../support/scanning';

scene('scanner', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: await seeder.signUp() });
  const { page } = phone;
  await page.evaluate(() => window.foreduePlatform.quickActions.select('scanDocument'));
  await expect(page.getByRole('button', { name: 'Open camera' })).toBeVisible();
  await capture(phone, 'scanner-empty');

  await pickPdf(page, 'Notes.txt', Uint8Array.of(1, 2, 3));
  await expect(page.getByText("That file isn't a PDF")).toBeVisible();
  await capture(phone, 'scanner-refused-file');

  await page.evaluate(() => void (window.foreduePlatform.camera.isPermissionGranted = false));
  await pressButton(page, 'Open camera');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await capture(phone, 'scanner-denied');

  await page.evaluate(() => {
    window.foreduePlatform.camera.isPermissionGranted = true;
    window.foreduePlatform.appState.setStatus('inactive');
    window.foreduePlatform.appState.setStatus('active');
  });
  await capturePages(page, [PASSPORT_PAGE, ...[1, 2, 3, 4].map(buildTextPage)]);
  await page.getByRole('checkbox', { name: /Expiry date/ }).click();
  await page.getByText('5 of 25 pages').scrollIntoViewIfNeeded();
  await capture(phone, 'scanner-pages', { isMainScreen: true });

  await pressButton(page, 'Page 2');
  await capture(phone, 'scanner-page-preview');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.evaluate(() => void (window.foreduePlatform.images.paddingFactor = 6.5));
  await pressButton(page, 'Save PDF');
  await expect(page.getByText('This PDF is too large')).toBeVisible();
  await capture(phone, 'scanner-too-large');
  await pressButton(page, 'Cancel');

  await capturePages(page, 21);
  await expect(page.getByText('25 of 25 pages')).toBeVisible();
  await capture(phone, 'scanner-page-limit');

  await page.evaluate(() => {
    window.foreduePlatform.images.paddingFactor = 0;
    window.foreduePlatform.printer.queueFault('failure');
    window.foreduePlatform.printer.queueFault('hang');
  });
  await pressButton(page, 'Save PDF');
  await expect(page.getByText('Your pages are still here')).toBeVisible();
  await capture(phone, 'scanner-save-failed');

  await pressButton(page, 'Save PDF');
  await expect(page.getByText('Building the PDF')).toBeVisible();
  await capture(phone, 'scanner-saving');
});

scene('attachments', async ({ openPhone, seeder, capture }) => {
  const [owner, member] = [await seeder.signUp(), await seeder.signUp({ displayName: 'Tomas' })];
  await seeder.createFamily(owner, [member]);
  const [itemId] = await seeder.createItems(owner, [
    { name: 'Home insurance', category: 'insurance', visibility: 'family' },
  ]);
  const phone = await openPhone({ account: member, configurePlatform: (platform) => platform.network.setWifi(false) });
  const { page } = phone;
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(await buildPdf({ pageCount: 6 }))]));
  await owner.http.put(`/attachments/${crypto.randomUUID()}?itemId=${itemId}&pageCount=6`, form, {
    headers: { 'X-Attachment-Name': 'Policy%202026' },
  });
  await openItem(page, 'Home insurance');

  await pressButton(page, 'Scan');
  await capturePages(page, 3);
  await pressButton(page, 'Save PDF');
  await pressButton(page, /3 pages.*Stored/);
  await expect(page.getByTitle('PDF')).toBeVisible();
  await expect(page.getByText('PDF attached')).toBeHidden();
  await capture(phone, 'attachments-viewer');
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
  await page.getByRole('heading', { name: 'Attachments' }).evaluate((heading) => heading.scrollIntoView());
  await capture(phone, 'attachments-list');

  await pressButton(page, 'Actions for Claim form');
  await capture(phone, 'attachments-menu');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await pressButton(page, 'Save');
  await capture(phone, 'attachments-rename');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(page, 'Share');
  await expect(page.getByText('Text summary', { exact: true })).toBeVisible();
  await capture(phone, 'attachments-share');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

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
  await expect(page.getByText("A scan wasn't uploaded")).toBeVisible();
  await capture(phone, 'attachments-orphaned');
});
