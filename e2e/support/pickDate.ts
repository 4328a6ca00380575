import { expect, type Page } from '@playwright/test';

/** Sets the `DateField` whose label starts with `fieldLabel`. */
export async function pickDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}`) }).click();
  const dateInput = page.getByLabel('Date', { exact: true });
  await dateInput.fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(dateInput).toBeHidden();
}
