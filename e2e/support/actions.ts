import { expect, type Page } from '@playwright/test';

/** Presses the button with this accessible name; a string must match it exactly. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens Item detail of the first item that a search for `name` finds. */
export async function openItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'Items');
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name: `${name},` }).first().click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
}
