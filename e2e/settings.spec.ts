import type { Page } from '@playwright/test';

import { DARK_THEME, LIGHT_THEME } from '../src/theme/palettes';
import { expect, test } from './support';
import { openTab, pressButton } from './support/actions';
import { openSettingsRow } from './support/importExport';

function toRgb(hexColor: string): string {
  return `rgb(${[1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(', ')})`;
}

async function expectTheme(page: Page, headingName: string, theme: typeof LIGHT_THEME): Promise<void> {
  await expect(page.getByRole('heading', { name: headingName, exact: true })).toHaveCSS(
    'color',
    toRgb(theme.colors.heading),
  );
}

test("acceptance check 11: a German phone on the system theme shows German and follows the phone's dark mode", async ({
  openPhone,
  seeder,
}) => {
  const phone = await openPhone({ account: await seeder.signUp(), locale: 'de-DE', colorScheme: 'dark' });

  await openTab(phone.page, 'Einstellungen');

  await expect(phone.page.getByRole('button', { name: 'Darstellung, System' })).toBeVisible();
  await expectTheme(phone.page, 'Einstellungen', DARK_THEME);
  await phone.setColorScheme('light');
  await expectTheme(phone.page, 'Einstellungen', LIGHT_THEME);
});

test("settings apply offline at once, and later reach the user's other phone", async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const phone = await openPhone({ account });
  const otherPhone = await openPhone({ account });
  const { page } = phone;
  await phone.setOffline(true);

  await openSettingsRow(page, 'Default currency');
  await page.getByRole('searchbox').fill('czk');
  await page.getByRole('radio', { name: /CZK/ }).click();
  await openSettingsRow(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Language');
  await page.getByRole('radio', { name: /Deutsch/ }).click();
  await expectTheme(page, 'Sprache', DARK_THEME);

  await phone.setOffline(false);
  await openTab(otherPhone.page, 'Einstellungen');
  await expectTheme(otherPhone.page, 'Einstellungen', DARK_THEME);
  await expect(otherPhone.page.getByRole('button', { name: 'Währung, CZK' })).toBeVisible();
});
