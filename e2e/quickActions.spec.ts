import { expect, test } from './support';
import { openItem, openTab, pressButton } from './support/actions';

test('"Add item" from a cold start is kept through sign-in', async ({ openPhone, seeder }) => {
  const phone = await openPhone({ configurePlatform: ({ quickActions }) => quickActions.setLaunchActionId('addItem') });

  await phone.signIn(await seeder.signUp());

  await expect(phone.page.getByRole('heading', { name: 'New item' })).toBeVisible();
});

test('"Scan document" waits for the app lock', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  const scannerHeading = page.getByRole('heading', { name: 'Scan document', includeHidden: true });
  await page.evaluate(async () => {
    const { appState, deviceLock, quickActions } = window.foreduePlatform;
    await (await window.foredueServices).appLock.setEnabled(true);
    deviceLock.isAuthenticationSuccessful = false;
    appState.setStatus('background');
    quickActions.select('scanDocument');
    appState.setStatus('active');
  });
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeVisible();
  await expect(scannerHeading).toHaveCount(0);

  await page.evaluate(() => void (window.foreduePlatform.deviceLock.isAuthenticationSuccessful = true));
  await pressButton(page, 'Unlock');

  await expect(scannerHeading).toBeVisible();
});

test('"Expiring soon" returns to the Dashboard from another screen', async ({ openPhone, seeder }) => {
  const { page } = await openPhone({ account: await seeder.signUp() });
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders/);

  await page.evaluate(() => window.foreduePlatform.quickActions.select('expiringSoon'));

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toHaveAttribute('aria-selected', 'true');
});

test('"Add item" keeps the unsaved work of an open editor', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'City Gym', category: 'gym' }]);
  const { page } = await openPhone({ account });
  const nameInput = page.getByRole('textbox', { name: 'Name' });
  await openItem(page, 'City Gym');
  await pressButton(page, 'Edit');
  await nameInput.fill('Climbing hall');

  await page.evaluate(() => window.foreduePlatform.quickActions.select('addItem'));
  await expect(nameInput).toHaveValue('');
  await pressButton(page, 'Close');

  await expect(nameInput).toHaveValue('Climbing hall');
});
