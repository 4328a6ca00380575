import { expect, getDateFromToday, seedHousehold, test } from './support';
import { pressButton } from './support/actions';
import { waitForStableLayout } from './support/layout';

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

test('a double tap on the plus button does not press the Save button that appears in its place', async ({
  openPhone,
  seeder,
}) => {
  const { page } = await openPhone({ account: await seeder.signUp() });

  await page
    .getByRole('button', { name: 'Add item' })
    .last()
    .dblclick({ position: { x: 28, y: 44 } });
  await expect(page.getByRole('heading', { name: 'New item' })).toBeVisible();
  await waitForStableLayout(page);

  await expect(page.getByText('Enter a name.')).toBeHidden();
});

test('the category chart is on the first screen when more than three items are expiring soon', async ({
  openPhone,
  seeder,
}) => {
  const { page } = await openPhone({ account: (await seedHousehold(seeder)).owner });
  await expect(page.getByRole('heading', { name: 'Expiring soon · 4' })).toBeVisible();
  await waitForStableLayout(page);

  const firstLegendLabel = await page
    .getByRole('button', { name: /^Rent, \d+%/ })
    .getByText('Rent')
    .boundingBox();
  const plusButton = await page.getByRole('button', { name: 'Add item' }).boundingBox();

  expect(firstLegendLabel!.y + firstLegendLabel!.height).toBeLessThanOrEqual(plusButton!.y);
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
