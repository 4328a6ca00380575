import { expect, getDateFromToday, test } from './support';
import { openTab, pressButton } from './support/actions';

test('launch loads none of the code that import() defers', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Netflix', autoRenew: true }]);
  const phone = await openPhone({ account });
  // The web export puts each import() in a file of its own, which is requested when the call runs.
  const scriptNames: string[] = [];
  phone.page.on('request', (request) => scriptNames.push(...(/([^/]+)-\w+\.js$/.exec(request.url())?.slice(1) ?? [])));

  await phone.restart();
  await phone.synchronize();
  await expect(phone.page.getByText('Cost by category')).toBeVisible();

  expect([...new Set(scriptNames)].sort()).toEqual(['__common', '__expo-metro-runtime', 'main', 'worker']);
});

test('a double tap on Restore restores one item', async ({ openPhone, seeder }) => {
  const account = await seeder.signUp();
  const itemIds = await seeder.createItems(account, [{ name: 'Films' }, { name: 'Sports' }]);
  for (const itemId of itemIds) await seeder.updateItem(account, itemId, { deleted: true });
  const { page } = await openPhone({ account });
  await openTab(page, 'Settings');
  await pressButton(page, /^Recently deleted/);
  const restoreButtons = page.getByRole('button', { name: /^Restore / });

  // The delay lets the second row move under the finger between the two taps.
  await restoreButtons.first().dblclick({ delay: 80 });
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Recently deleted, 1' })).toBeVisible();
});

test('the "Expiring soon" quick action closes a sheet and scrolls the Dashboard to its top', async ({
  openPhone,
  seeder,
}) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, [{ name: 'Netflix', category: 'streaming', nextDate: getDateFromToday(3) }]);
  const { page } = await openPhone({ account, width: 320 });
  await page.getByText('Streaming').evaluate((element) => element.scrollIntoView());
  await pressButton(page, /^Streaming, /);
  await expect(page.getByTestId('monthly-total')).not.toBeInViewport();

  await page.evaluate(() => window.foreduePlatform.quickActions.select('expiringSoon'));

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('monthly-total')).toBeInViewport();
});
