import type { Page } from '@playwright/test';

import { buildItem } from '../../src/domain/testing/buildItem';
import { expect, scene } from '../support';
import { openTab } from '../support/actions';

async function openSyncStatus(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded();
}

scene('sync status and notices', async ({ openPhone, seeder, capture }) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  await seeder.createFamily(owner, [member]);
  const [rentId, gymId] = await seeder.createItems(owner, [
    { name: 'Rent', visibility: 'family' },
    { name: 'Gym', visibility: 'family' },
  ]);
  const [passportId] = await seeder.createItems(member, [
    { name: 'Passport', category: 'passport', visibility: 'family' },
  ]);
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await page.evaluate(
    async (ids) => {
      const { items, attachments } = (await window.foredueServices).session.store.getState().userServices!;
      const { network, files } = window.foreduePlatform;
      network.setConnected(false);
      await items.updateItem(ids.rentId!, { notes: 'The landlord wants it by the 3rd.' });
      await items.updateItem(ids.gymId!, { visibility: 'private' });
      // The server refuses the first file, which is no PDF. The second one's item leaves the phone.
      for (const itemId of [ids.rentId!, ids.passportId!]) {
        await files.write('cache/scan.pdf', 'text');
        await attachments.addAttachment(itemId, { path: 'cache/scan.pdf', name: 'Lease', pageCount: 1, sizeBytes: 4 });
      }
    },
    { rentId, gymId, passportId },
  );
  await seeder.updateItem(member, rentId!, { notes: 'Paid from the joint account.' });
  await seeder.updateItem(member, passportId!, { visibility: 'private' });
  await capture(phone, 'sync-offline');

  await page.evaluate(() => {
    const { network } = window.foreduePlatform;
    // Enough failures to outlast the automatic retries.
    for (let index = 0; index < 50; index += 1) network.failNextRequest('/sync/pull', 503, 'service_unavailable');
    network.setConnected(true);
  });
  await expect(page.getByText("Can't reach Foredue")).toBeVisible();
  await capture(phone, 'sync-failed');

  await page.evaluate(() => window.foreduePlatform.network.clearInterceptors());
  await phone.synchronize();
  await expect(page.getByText("“Lease” isn't uploaded")).toBeVisible();
  await capture(phone, 'sync-notices');
  await openSyncStatus(page);
  await capture(phone, 'sync-status');
});

scene('without an account', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone();
  await phone.page.evaluate(
    async (fields) => {
      const { session } = await window.foredueServices;
      await session.startLocalSession();
      const { items, reminders } = session.store.getState().userServices!;
      await reminders.dismissPrompt();
      await items.createItem(fields);
    },
    buildItem({ name: 'Netflix' }),
  );
  await phone.restart();
  await capture(phone, 'local-dashboard');
  await openTab(phone.page, 'Settings');
  await capture(phone, 'local-settings');

  await phone.signIn(await seeder.signUp());
  await expect(phone.page.getByText('1 item is not in your account yet')).toBeVisible();
  await capture(phone, 'local-move');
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
  await expect(phone.page.getByText("Some of your items haven't reached this phone yet")).toBeVisible();
  await expect(phone.page.getByText('All clear')).toBeHidden();
  await capture(phone, 'sync-incomplete');

  const emptyPhone = await openPhone();
  await emptyPhone.page.evaluate(() => {
    for (let index = 0; index < 50; index += 1) window.foreduePlatform.network.failNextRequest('/sync/pull', 500);
  });
  await emptyPhone.signIn(account);
  for (const tab of ['Calendar', 'Items', 'Dashboard']) {
    await openTab(emptyPhone.page, tab);
    await expect(emptyPhone.page.getByRole('heading', { name: "Your items haven't arrived yet" })).toBeVisible();
  }
  await capture(emptyPhone, 'sync-not-arrived');
});
