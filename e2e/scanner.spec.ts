import { PDFDocument, PDFName, PDFNumber, PDFStream } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { A4_PAGE_SIZE, buildPrintHtml } from '@/domain/scanning/printHtml';

import { PASSPORT_PAGE } from '../dev/fakes/pageImages';
import { getDateFromToday } from '../dev/server/relativeDates';
import { buildPdf } from '../dev/testing/buildPdf';
import { expect, test } from './support';
import { closeSheet, openItem, pressButton } from './support/actions';
import { attachPdf, capturePages, holdDownloads, listFiles, shareBill, uploadPdf } from './support/scanning';

const PASSPORT = { name: 'Passport', category: 'passport' } as const;

function selectScanAction(page: Page): Promise<void> {
  return page.evaluate(() => window.foreduePlatform.quickActions.select('scanDocument'));
}

async function startDocumentDraft(page: Page, name: string): Promise<void> {
  await page.evaluate(() => window.foreduePlatform.quickActions.select('addItem'));
  await page.getByRole('radio', { name: 'Document' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
}

function listThumbnailUris(page: Page): Promise<(string | null)[]> {
  return page
    .getByRole('button', { name: /^Page \d+$/ })
    .locator('img')
    .evaluateAll((images) => images.map((image) => image.getAttribute('src')));
}

test('acceptance check 5: page 26 is refused, and saving attaches a PDF of 25 dense pages', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [PASSPORT]);
  const { page } = await openPhone({ account });
  await openItem(page, 'Passport');
  await pressButton(page, 'Scan');

  await page.evaluate(() => void (window.foreduePlatform.images.paddingFactor = 0.17));
  await capturePages(page, 25);
  await expect(page.getByText('25 of 25 pages')).toBeVisible();
  await capturePages(page, 1);
  await expect(page.getByText('A PDF holds at most 25 pages')).toBeVisible();
  await pressButton(page, 'Save PDF');

  await expect(page.getByRole('button', { name: /25 pages · 1[45]\.\d MB, Stored/ })).toBeVisible({ timeout: 60_000 });
  const [item] = (await account.http.get('/sync/pull')).data.items;
  const response = await account.http.get(`/attachments/${item.attachments[0].key}`, { responseType: 'arraybuffer' });
  expect((await PDFDocument.load(response.data)).getPageCount()).toBe(25);
  await expect.poll(() => listFiles(page)).toEqual([expect.stringMatching(/^documents\/attachments\//)]);
});

test('acceptance check 12: the Scan document quick action opens the Scanner for a new document', async ({
  openPhone,
  seeder,
}) => {
  const { page } = await openPhone({ account: await seeder.signUp() });

  await selectScanAction(page);
  await expect(page.getByRole('heading', { name: 'Scan document' })).toBeVisible();

  await capturePages(page, [PASSPORT_PAGE]);
  await page.getByRole('checkbox', { name: 'Document number, 47120593' }).click();
  await pressButton(page, 'Save PDF');
  await expect(page.getByRole('textbox', { name: 'Holder' })).toHaveValue('Tomas Novak');
  await expect(page.getByRole('textbox', { name: 'Document number' })).toHaveValue('');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Travel papers');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /1 page.*Stored/ })).toBeVisible();
  await expect(
    page
      .getByText(/2 Feb(ruary)? 2032/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('a photo of a passport becomes a passport', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const { page } = await openPhone({ account });
  await selectScanAction(page);

  await page.evaluate((photo) => window.foreduePlatform.photoLibrary.queuePhotos([photo]), PASSPORT_PAGE);
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Photo library');
  await expect(page.getByRole('checkbox', { name: 'Category, Passport' })).toBeChecked();
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /1 page.*Stored/ })).toBeVisible();
  expect((await account.http.get('/sync/pull')).data.items).toMatchObject([
    {
      name: 'Passport',
      category: 'passport',
      nextDate: '2032-02-02',
      holderName: 'Tomas Novak',
      extraReminderDays: [180],
    },
  ]);
});

test('an invoice that is shared before sign-in becomes a payment afterwards', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const { page } = await openPhone();
  const dueDate = getDateFromToday(9);
  await shareBill(page, ['Vodafone', 'Customer number: 4471 2290', 'Amount due €44.99', `Due date ${dueDate}`]);
  await expect(page.getByText('The shared file opens once')).toBeVisible();

  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Save PDF');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /1 page.*Stored/ })).toBeVisible();
  expect((await account.http.get('/sync/pull')).data.items).toMatchObject([
    {
      name: 'Vodafone',
      amountMinor: 4499,
      currency: 'EUR',
      cycle: 'monthly',
      nextDate: dueDate,
      contractNumber: '4471 2290',
    },
  ]);
});

test("a scan from a new document's editor returns to that draft", async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await startDocumentDraft(page, 'Visa');

  await pressButton(page, /^Scan/);
  await capturePages(page, 1);
  await pressButton(page, 'Save PDF');

  await expect(page.getByText('Attached when you save')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Visa');
});

test('a quick-action scan above an unsaved item starts another document', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await startDocumentDraft(page, 'Visa');

  await selectScanAction(page);
  await capturePages(page, 1);
  await pressButton(page, 'Save PDF');

  await expect(page.getByText('Attached when you save')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).not.toHaveValue('Visa');
});

test('pages are reordered by dragging and by buttons', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await selectScanAction(page);
  await capturePages(page, 3);
  await expect.poll(() => listThumbnailUris(page)).toHaveLength(3);
  const [first, second, third] = await listThumbnailUris(page);

  const target = (await page.getByRole('button', { name: 'Page 3', exact: true }).boundingBox())!;
  await page.getByRole('button', { name: 'Page 1', exact: true }).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();
  await expect.poll(() => listThumbnailUris(page)).toEqual([second, third, first]);

  await pressButton(page, 'Page 2');
  await pressButton(page, 'Move earlier');
  await closeSheet(page);
  await expect.poll(() => listThumbnailUris(page)).toEqual([third, second, first]);
});

test('closing the Scanner asks first and then deletes the page images', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await selectScanAction(page);
  await capturePages(page, 2);
  await expect(page.getByText('2 of 25 pages')).toBeVisible();

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await expect.poll(() => listFiles(page)).toEqual([]);
});

test('the next launch deletes the pages of an interrupted scan', async ({ openPhone, seeder }) => {
  const phone = await openPhone({ account: await seeder.signUp() });
  await selectScanAction(phone.page);
  await capturePages(phone.page, 2);
  await expect(phone.page.getByText('2 of 25 pages')).toBeVisible();

  await phone.restart();

  await expect(phone.page.getByRole('tab', { name: 'Items' })).toBeVisible();
  expect(await listFiles(phone.page)).toEqual([]);
});

test("a scan made offline opens on a member's phone, and leaves it once the item is private", async ({
  openPhone,
  seeder,
}) => {
  const [owner, member] = [await seeder.signUp(), await seeder.signUp()];
  await seeder.createFamily(owner, [member]);
  const [itemId] = await seeder.createItems(owner, [{ ...PASSPORT, visibility: 'family' }]);
  const ownerPhone = await openPhone({ account: owner });
  const { page: memberPage } = await openPhone({ account: member });
  await ownerPhone.setOffline(true);
  await openItem(ownerPhone.page, 'Passport');
  await pressButton(ownerPhone.page, 'Scan');
  await capturePages(ownerPhone.page, 2);
  await pressButton(ownerPhone.page, 'Save PDF');
  await expect(ownerPhone.page.getByText('Waiting to upload')).toBeVisible();

  await ownerPhone.setOffline(false);
  await openItem(memberPage, 'Passport');
  await pressButton(memberPage, /2 pages.*Stored$/);
  const viewedBytes = await memberPage
    .getByTitle('PDF')
    .evaluate(async (frame: HTMLIFrameElement) => [...new Uint8Array(await (await fetch(frame.src)).arrayBuffer())]);
  expect((await PDFDocument.load(Uint8Array.from(viewedBytes))).getPageCount()).toBe(2);
  const [{ key }] = (await member.http.get('/sync/pull')).data.items[0].attachments;

  await seeder.updateItem(owner, itemId!, { visibility: 'private' });

  await expect(memberPage.getByText('no longer shared with you').filter({ visible: true })).toBeVisible();
  await expect.poll(() => listFiles(memberPage)).toEqual([]);
  await expect(member.http.get(`/attachments/${key}`)).rejects.toMatchObject({ status: 404 });
});

test('a PDF is renamed, shared with the summary and deleted', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [PASSPORT]);
  const { page } = await openPhone({ account });
  await openItem(page, 'Passport');
  await attachPdf(page, 'IMG_0042', await buildPdf());

  await pressButton(page, 'Actions for IMG_0042');
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Photo page');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Share');
  await expect
    .poll(() => page.evaluate(() => window.foreduePlatform.share.records.map(({ text, file }) => [text, file?.name])))
    .toEqual([[expect.stringMatching(/^Passport\nCategory: Passport\nExpiry date: /), 'Photo page.pdf']]);

  await pressButton(page, 'Actions for Photo page');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog', { name: 'Delete this PDF?' }).getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Scan or attach a PDF')).toBeVisible();
  await expect.poll(() => listFiles(page)).toEqual([]);
});

test('a PDF that must be downloaded shows its progress, and a cancelled share does not open later', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  const [itemId] = await seeder.createItems(account, [{ name: 'Home insurance', category: 'insurance' }]);
  await uploadPdf(account, itemId!, 'Policy');
  const { page } = await openPhone({ account, configurePlatform: (platform) => platform.network.setWifi(false) });
  await openItem(page, 'Home insurance');
  const releaseDownloads = await holdDownloads(page);
  const startShare = async (): Promise<void> => {
    await pressButton(page, 'Actions for Policy');
    await pressButton(page, 'Share');
    await expect(page.getByRole('dialog', { name: 'Downloading the PDF' })).toBeVisible();
  };

  await startShare();
  await pressButton(page, 'Cancel');
  await startShare();
  await releaseDownloads();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => page.evaluate(() => window.foreduePlatform.share.records.length)).toBe(1);
});

test('Chromium prints portrait and landscape images as exactly 25 pages in order', async ({ page }) => {
  // Each image has a width of its own, which identifies it in the PDF. Every third is as narrow as a receipt.
  const sizes = Array.from({ length: 25 }, (_, index) => ({
    width: 300 + index,
    height: [440, 200, 3000][index % 3]!,
  }));
  const base64Jpegs = await page.evaluate(
    (imageSizes) =>
      imageSizes.map((size) => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        canvas.getContext('2d')!.fillRect(0, 0, size.width, size.height);
        return canvas.toDataURL('image/jpeg').split(',')[1]!;
      }),
    sizes,
  );
  await page.setContent(buildPrintHtml(base64Jpegs));

  const pdf = await PDFDocument.load(
    await page.pdf({ width: `${A4_PAGE_SIZE.width / 72}in`, height: `${A4_PAGE_SIZE.height / 72}in` }),
  );

  const imageWidthsByPage = pdf.getPages().map(({ node }) =>
    node
      .normalizedEntries()
      .XObject.values()
      .map((reference) =>
        pdf.context.lookup(reference, PDFStream).dict.lookup(PDFName.of('Width'), PDFNumber).asNumber(),
      ),
  );
  expect(imageWidthsByPage).toEqual(sizes.map(({ width }) => [width]));
});
