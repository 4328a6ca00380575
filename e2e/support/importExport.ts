import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

/** Opens the screen behind the Settings row whose label starts with `title`. */
export async function openSettingsRow(page: Page, title: string): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}

/** Chooses a file on the first step of the Import screen. */
export async function chooseImportFile(page: Page, name: string, content: string | number[]): Promise<void> {
  await page.evaluate((file) => window.foreduePlatform.filePicker.queueFile(file), { name, content });
  await pressButton(page, 'Choose files');
}
