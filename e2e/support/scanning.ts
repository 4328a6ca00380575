import { expect, type Page, type Route } from '@playwright/test';

import type { FakeCapture } from '../../dev/fakes/camera';
import type { Account } from '../../dev/server/seeder';
import { buildPdf } from '../../dev/testing/buildPdf';
import { pressButton } from './actions';

/** Runs one pass of the fake camera from the Scanner. */
export async function capturePages(page: Page, capture: FakeCapture): Promise<void> {
  await page.evaluate((queuedCapture) => window.foreduePlatform.camera.queueCapture(queuedCapture), capture);
  await pressButton(page, /^(Open camera|Add pages)$/);
}

/** Answers the file picker from a Scanner that has no pages. */
export async function pickPdf(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  await page.evaluate((file) => window.foreduePlatform.filePicker.queueFile(file), { name, content: [...bytes] });
  await pressButton(page, 'Pick existing PDF');
}

/** Shares a PDF with this text from another app. */
export async function shareBill(page: Page, lines: string[]): Promise<void> {
  const file = { name: 'Invoice 2027-0114.pdf', content: [...(await buildPdf({ lines }))] };
  await page.evaluate((sharedFile) => window.foreduePlatform.incomingShare.shareFiles([sharedFile]), file);
}

/** Attaches a PDF from Item detail, and waits until the Scanner has closed. */
export async function attachPdf(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  await pressButton(page, 'Scan');
  await pickPdf(page, `${name}.pdf`, bytes);
  await expect(page.getByRole('button', { name: `Actions for ${name}` })).toBeVisible();
}

/** Stores a PDF on the server, as another phone would. */
export async function uploadPdf(account: Account, itemId: string, name: string, pageCount = 1): Promise<void> {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(await buildPdf({ pageCount }))]));
  await account.http.put(`/attachments/${crypto.randomUUID()}?itemId=${itemId}&pageCount=${pageCount}`, form, {
    headers: { 'X-Attachment-Name': encodeURIComponent(name) },
  });
}

/** Leaves every PDF download unanswered until the returned function is called. */
export async function holdDownloads(page: Page): Promise<() => Promise<void>> {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await page.route('**/attachments/*', (route) => (isHolding ? heldRoutes.push(route) : route.fallback()));
  return async () => {
    isHolding = false;
    await Promise.all(heldRoutes.map((route) => route.fallback()));
  };
}

export function listFiles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.foreduePlatform.files.listAllPaths());
}
