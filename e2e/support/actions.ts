import { expect, type Locator, type Page } from '@playwright/test';

/** Presses the button with this accessible name; a string must match it exactly. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Types `text` into the search of the Items tab, which must be open. */
export async function searchItems(page: Page, text: string): Promise<void> {
  const toggle = page.getByRole('button', { name: /^(Search|Close search)$/ });
  if ((await toggle.getAttribute('aria-label')) === 'Search') await toggle.click();
  await page.getByRole('searchbox').fill(text);
}

/** Opens Item detail of the first item that a search for `name` finds. */
export async function openItem(page: Page, name: string): Promise<void> {
  await openTab(page, 'Items');
  await searchItems(page, name);
  await page
    .getByRole('button', { name: `${name},` })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
}

/** Drags a finger across `element`. A mouse drag would end in a click, which a phone does not send. */
export async function swipeLeft(element: Locator): Promise<void> {
  await element.waitFor();
  const box = await element.boundingBox();
  if (!box) throw new Error('swipeLeft requires a visible element');
  const page = element.page();
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) => [{ x: box.x + box.width * fraction, y: box.y + box.height / 2 }];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0.9) });
  for (const fraction of [0.8, 0.7, 0.6, 0.5, 0.4]) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(fraction) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Waits until the sheet is gone, because a closing sheet's buttons still match locators. */
export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
