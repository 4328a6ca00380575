import type { Page } from '@playwright/test';

/** Sets what the user picks the next time that the file picker opens. */
export async function queueStatement(page: Page, content: string | number[], name = 'Statement.csv'): Promise<void> {
  await page.evaluate((file) => window.foreduePlatform.filePicker.queueFile(file), { name, content });
}
