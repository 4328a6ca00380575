import type { Page } from '@playwright/test';

import { buildItem } from '../../src/domain/testing/buildItem';
import { expect, scene, seedHousehold } from '../support';
import { openTab, pressButton } from '../support/actions';

async function openSyncStatus(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded();
}

scene('sync status and notices', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: (await seedHousehold(seeder)).owner });
  const { page } = phone;
  await page.evaluate(() => window.foreduePlatform.network.setConnected(false));
  // The editor would refuse both: 61 reminder days, and a group that the user is not in.
  const refusedItems = [
    buildItem({ name: 'Comprehensive household contents and personal liability insurance', reminderDays: 61 }),
    buildItem({ name: 'Music streaming', visibility: 'family', groupId: '00000000-0000-4000-8000-000000000000' }),
  ];
  await page.evaluate(async (fieldsList) => {
    await (await window.foredueServices).session.store.getState().userServices?.items.createItems(fieldsList);
  }, refusedItems);
  await capture(phone, 'sync-offline');
  await openSyncStatus(page);
  await capture(phone, 'sync-status-offline');

  await openTab(page, 'Dashboard');
  await page.evaluate(() => {
    const { network } = window.foreduePlatform;
    // Enough failures to outlast the automatic retries.
    for (let index = 0; index < 50; index += 1) network.failNextRequest('/sync/pull', 503);
    network.setConnected(true);
  });
  await expect(page.getByText("Couldn't sync").filter({ visible: true })).toBeVisible();
  await capture(phone, 'sync-failed');

  await page.evaluate(() => window.foreduePlatform.network.clearInterceptors());
  await phone.synchronize();
  await capture(phone, 'sync-item-rejected');
  await pressButton(page, 'Dismiss all (2)');

  await page.evaluate(() => window.foreduePlatform.network.failNextRequest('/sync/pull', 409, 'cursor_epoch_mismatch'));
  await phone.synchronize();
  await capture(phone, 'sync-server-restored');
});

scene('first sync', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  await seeder.createItems(
    account,
    Array.from({ length: 3000 }, (_, index) => ({ name: `Licence ${index + 1}` })),
  );
  const phone = await openPhone();
  await phone.page.evaluate(
    async (credentials) => {
      const { network } = window.foreduePlatform;
      network.interceptNextRequest('/sync/pull', (send) => send());
      // The second page is held back until the connection is lost.
      network.interceptNextRequest('/sync/pull', async (send) => {
        await new Promise((resolve) => network.addListener(resolve));
        return send();
      });
      await (await window.foredueServices).auth.signIn(credentials);
    },
    { email: account.email, password: account.password },
  );
  await expect(phone.page.getByText('2,000 of 3,000')).toBeVisible({ timeout: 30_000 });
  await capture(phone, 'sync-progress');

  await phone.setOffline(true);
  await expect(phone.page.getByText("Your items haven't all reached this phone yet")).toBeVisible();
  await expect(phone.page.getByText('All clear')).toBeHidden();
  await capture(phone, 'sync-incomplete');
});
