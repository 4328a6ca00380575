import type { Page } from '@playwright/test';

import { queryDatabase } from '../dev/server/database';
import { expect, test } from './support';
import { enterWrongCodes, fillField, leaveAndReturn, submitSignIn } from './support/account';
import { openTab, pressButton } from './support/actions';

function expectDashboard(page: Page): Promise<void> {
  return expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

async function signOut(page: Page): Promise<void> {
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
}

test('keeps the sign-up form while offline, and opens the Dashboard on retry', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Eva');
  await fillField(page, 'E-mail', ` ${crypto.randomUUID()}@Example.com `);
  await fillField(page, 'Password', 'correct horse battery');

  await phone.setOffline(true);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again');
  await phone.setOffline(false);
  await pressButton(page, 'Create account');
  await expect(page.getByRole('heading', { name: 'What do you pay for?' })).toBeVisible();
  await pressButton(page, 'Close');

  await expectDashboard(page);
  await expect(page.getByText('Verify your e-mail')).toBeVisible();
});

test('acceptance check 6: five wrong codes invalidate the code, and a resent one signs in', async ({
  openPhone,
  seeder,
  mailbox,
  databaseUrl,
}) => {
  const account = await seeder.signUp();
  const { page } = await openPhone({ account });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Two-step sign-in' }).click();
  await fillField(page, '6-digit code', await mailbox.readNextCode(account.email));
  await expect(page.getByRole('switch', { name: 'Two-step sign-in' })).toBeChecked();
  await signOut(page);

  await submitSignIn(page, account);
  await enterWrongCodes(page, await mailbox.readNextCode(account.email), 5);

  await expect(page.getByRole('alert')).toContainText('this code no longer works');
  await expect(page.getByLabel('6-digit code')).not.toBeEditable();
  await expect(page.getByText(/^Resend code in/)).toBeVisible();

  // A minute passes, on the phone and on the server.
  await page.evaluate(() => window.foreduePlatform.clock.advanceTime(60_000));
  await queryDatabase(databaseUrl, "UPDATE challenge SET sent_at = sent_at - interval '60 s' WHERE user_id = $1", [
    account.userId,
  ]);
  await pressButton(page, 'Resend code');
  await fillField(page, '6-digit code', await mailbox.readNextCode(account.email));

  await expectDashboard(page);
});

test('signs in by resetting a forgotten password', async ({ openPhone, seeder, mailbox }) => {
  const { email } = await seeder.signUp();
  const { page } = await openPhone();
  await submitSignIn(page, { email, password: 'not the password' });
  await expect(page.getByRole('alert')).toContainText("don't match");

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await mailbox.readNextCode(email));
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Set password and sign in');

  await expectDashboard(page);
});

test('signs out the other phones when the password changes', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const [{ page }, otherPhone] = await Promise.all([openPhone({ account }), openPhone({ account })]);
  await openTab(page, 'Settings');

  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', account.password);
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Change password');

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  await expect(otherPhone.page.getByText(/This phone was signed out/)).toBeVisible();
});

test('offers to withdraw a deletion request at the next sign-in', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const { page } = await openPhone({ account });
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete account');

  await submitSignIn(page, account);
  await pressButton(page, 'Keep my account');

  await expect(page.getByText('Your account is due to be deleted')).toBeHidden();
  await expect(page.getByText("Your account won't be deleted")).toBeVisible();
});

test('hides an open sheet behind the app lock, and brings back what was typed', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await pressButton(page, 'Your account');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await pressButton(page, 'Change your name');
  await fillField(page, 'Your name', 'Eva Nováková');

  await page.evaluate(() => (window.foreduePlatform.deviceLock.isAuthenticationSuccessful = false));
  await leaveAndReturn(page);
  await expect(page.getByRole('heading')).toHaveText(['Foredue is locked']);
  await expect(page.getByRole('textbox', { name: 'Your name' })).toBeHidden();

  await page.evaluate(() => (window.foreduePlatform.deviceLock.isAuthenticationSuccessful = true));
  await pressButton(page, 'Unlock');
  await expect(page.getByLabel('Your name', { exact: true })).toHaveValue('Eva Nováková');
});

test('asks for a correct address after the owner of a mistyped one has reset the password', async ({
  openPhone,
  seeder,
  mailbox,
}) => {
  const account = await seeder.signUp({ isEmailVerified: false });
  await mailbox.readNextCode(account.email);
  await seeder.createItems(account, [{ name: 'Rent' }]);
  const { page } = await openPhone({ account });
  const correctEmail = `correct.${account.email}`;
  await seeder.resetPassword(account);

  await pressButton(page, 'Add address');
  await fillField(page, 'New e-mail', correctEmail);
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await mailbox.readNextCode(correctEmail));

  await expect(page.getByText('E-mail changed')).toBeVisible();
  await openTab(page, 'Items');
  await expect(page.getByRole('button', { name: /^Rent,/ })).toBeVisible();
});
