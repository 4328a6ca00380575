import { expect, type Page } from '@playwright/test';

import type { Mailbox } from '../../dev/server/mailbox';
import type { Account } from '../../dev/server/seeder';
import { openTab, pressButton } from './actions';

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Fills in and submits the sign-in form, starting from the welcome screen. */
export async function submitSignIn(
  page: Page,
  { email, password }: Pick<Account, 'email' | 'password'>,
): Promise<void> {
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Enters a code that differs from `code`, `count` times, and waits for each refusal. */
export async function enterWrongCodes(page: Page, code: string, count: number): Promise<void> {
  const codeInput = page.getByLabel('6-digit code');
  for (let attempt = 0; attempt < count; attempt += 1) {
    await codeInput.fill(code === '000000' ? '111111' : '000000');
    await expect(codeInput).toHaveValue('');
  }
}

export async function enableTwoFactor({ http, email }: Account, mailbox: Mailbox): Promise<void> {
  const { challengeId } = (await http.post('/users/me/two-factor')).data;
  await http.post('/users/me/two-factor/confirm', { challengeId, code: await mailbox.readNextCode(email) });
}

export async function openFamily(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressButton(page, 'Family');
}

/** Switches to another app and back. */
export async function leaveAndReturn(page: Page): Promise<void> {
  await page.evaluate(() => window.foreduePlatform.appState.setStatus('background'));
  await page.evaluate(() => window.foreduePlatform.appState.setStatus('active'));
}

/** Signs up from the profile without an account, and accepts the offer to move its items. */
export async function signUpAndMoveItems(page: Page): Promise<Pick<Account, 'email' | 'password'>> {
  const account = { email: `${crypto.randomUUID()}@example.com`, password: 'correct horse battery' };
  await openTab(page, 'Settings');
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Eva');
  await fillField(page, 'E-mail', account.email);
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Move to my account');
  return account;
}
