import { expect, type Page } from '@playwright/test';

import type { FakeCapture } from '../../dev/fakes/camera';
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

/** Attaches a PDF from Item detail, and waits until the Scanner has closed. */
export async function attachPdf(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  await pressButton(page, 'Scan');
  await pickPdf(page, `${name}.pdf`, bytes);
  await expect(page.getByRole('button', { name: `Actions for ${name}` })).toBeVisible();
}

export function listFiles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.foreduePlatform.files.listAllPaths());
}
