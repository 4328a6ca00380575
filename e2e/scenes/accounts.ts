import { expect, scene, seedHousehold } from '../support';
import { enableTwoFactor, enterWrongCodes, fillField, leaveAndReturn, submitSignIn } from '../support/account';
import { openTab, pressButton } from '../support/actions';

scene('signing in', async ({ openPhone, seeder, mailbox, capture }) => {
  const account = await seeder.signUp();
  await enableTwoFactor(account, mailbox);
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await capture(phone, 'auth-welcome', { isMainScreen: true });

  await pressButton(page, 'Create account');
  await capture(phone, 'auth-sign-up');
  await pressButton(page, 'Create account');
  await capture(phone, 'auth-sign-up-errors');
  await pressButton(page, 'Back');

  await phone.setOffline(true);
  await submitSignIn(page, account);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(phone, 'auth-sign-in-offline');
  await phone.setOffline(false);

  await pressButton(page, 'Sign in');
  await page.getByLabel('6-digit code').fill('482');
  await capture(phone, 'auth-code');
  await enterWrongCodes(page, await mailbox.readNextCode(account.email), 5);
  await capture(phone, 'auth-code-invalidated');
  await pressButton(page, 'Back');

  await pressButton(page, 'Forgot password?');
  await capture(phone, 'auth-reset');
  await pressButton(page, 'Send code');
  await expect(page.getByLabel('New password')).toBeVisible();
  await capture(phone, 'auth-reset-code');
});

scene('account and security', async ({ openPhone, seeder, mailbox, capture }) => {
  const account = await seeder.signUp({ isEmailVerified: false });
  await mailbox.readNextCode(account.email);
  await account.http.post('/auth/sign-in', { email: account.email, password: account.password, deviceName: 'Pixel 9' });
  const phone = await openPhone({ account });
  const { page } = phone;
  await pressButton(page, 'Your account');
  await capture(phone, 'account-unverified');

  await pressButton(page, 'Change your name');
  await capture(phone, 'account-name');
  await pressButton(page, 'Close');

  await page.getByRole('switch', { name: 'Two-step sign-in' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await capture(phone, 'account-two-factor-on');
  await fillField(page, '6-digit code', await mailbox.readNextCode(account.email));
  await expect(page.getByRole('switch', { name: 'Two-step sign-in' })).toBeChecked();
  await page.getByRole('switch', { name: 'Two-step sign-in' }).click();
  await capture(phone, 'account-two-factor-off');
  await pressButton(page, 'Close');

  await pressButton(page, 'Change password');
  await capture(phone, 'account-password');
  await pressButton(page, 'Back');

  await phone.setOffline(true);
  await pressButton(page, 'Signed-in devices');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture(phone, 'account-devices-offline');
  await phone.setOffline(false);
  await pressButton(page, 'Try again');
  await expect(page.getByText('Pixel 9')).toBeVisible();
  await capture(phone, 'account-devices');
  await pressButton(page, 'Back');

  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await capture(phone, 'account-verified');
  await page.evaluate(() => (window.foreduePlatform.deviceLock.isAuthenticationSuccessful = false));
  await leaveAndReturn(page);
  await capture(phone, 'account-locked');
});

scene('leaving', async ({ openPhone, seeder, capture }) => {
  const { owner } = await seedHousehold(seeder);
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await openTab(page, 'Settings');

  await phone.setOffline(true);
  await page.evaluate(async () => {
    const { items } = (await window.foredueServices).session.store.getState().userServices!;
    const itemIds = (await items.listItems()).slice(0, 3).map((item) => item.id);
    await items.updateItems(itemIds, { notes: 'Edited offline' });
  });
  await pressButton(page, 'Sign out');
  await expect(page.getByText('3 unsent changes')).toBeVisible();
  await capture(phone, 'account-sign-out-unsent');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, 'Delete account');
  await capture(phone, 'account-deletion');
  await fillField(page, 'Password', owner.password);
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('dialog').getByText('3 unsent changes')).toBeVisible();
  await capture(phone, 'account-deletion-unsent');
  await phone.setOffline(false);
  await pressButton(page, 'Delete account');
  await expect(page.getByText(/14 days after your request/)).toBeVisible();
  await capture(phone, 'auth-welcome-after-deletion');

  await phone.signIn(owner);
  await capture(phone, 'account-deletion-pending');
});

scene('e-mail address', async ({ openPhone, seeder, mailbox, apiUrl, capture }) => {
  const account = await seeder.signUp({ isEmailVerified: false });
  await mailbox.readNextCode(account.email);
  const phone = await openPhone({ account });
  const { page } = phone;
  await capture(phone, 'account-unverified-banner');

  await seeder.resetPassword(account);
  await expect(page.getByRole('button', { name: 'Add address' })).toBeVisible();
  await capture(phone, 'account-missing-email');
  await pressButton(page, 'Add address');
  await capture(phone, 'account-change-email');

  const json = { challengeId: account.userId, codeLength: 12, resendAfterSeconds: 60 };
  await page.route(`${apiUrl}/users/me/email-change`, (route) => route.fulfill({ json }));
  await fillField(page, 'New e-mail', 'eva@example.com');
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Send code');
  await fillField(page, '12-digit code', '48213907');
  await capture(phone, 'account-long-code');
});
