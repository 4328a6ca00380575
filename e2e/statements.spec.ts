import { buildDemoStatement, DEMO_CONTRACT_COUNT } from '../dev/demo/statement';
import { expect, getDateFromToday, test } from './support';
import { signUpAndMoveItems } from './support/account';
import { pressButton } from './support/actions';
import { queueStatement } from './support/statements';

const MAX_TAP_COUNT = 10;
/** The phone's own dialogs: the file, the picker's Open button, and the notification permission. */
const SYSTEM_TAP_COUNT = 3;

test('takes a new user from a statement to 25 subscriptions in 10 taps, and then to a second phone', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    configurePlatform: ({ notifications }) => notifications.setPermission('requestable'),
  });
  const { page } = phone;
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    document.addEventListener('pointerdown', () => (counter.count += 1), { capture: true });
    return counter;
  });
  await queueStatement(page, buildDemoStatement(getDateFromToday(0)));

  await pressButton(page, 'Start without an account');
  await pressButton(page, /^Find them in a statement/);
  await pressButton(page, 'Choose statements');
  await pressButton(page, `Add ${DEMO_CONTRACT_COUNT} payments`);
  await pressButton(page, 'Turn on reminders');

  await expect(page.getByText('Coming charges')).toBeVisible();
  expect(DEMO_CONTRACT_COUNT).toBe(25);
  expect((await taps.evaluate(({ count }) => count)) + SYSTEM_TAP_COUNT).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const total = await page.getByRole('button', { name: /^Monthly total/ }).getAttribute('aria-label');
  await pressButton(page, 'Insights');
  await expect(page.getByRole('button', { name: /^Netflix, €11\.99 → €13\.99/ })).toBeVisible();
  await pressButton(page, 'Back');

  const account = await signUpAndMoveItems(page);
  await expect(page.getByText('25 items moved to your account')).toBeVisible();
  await phone.synchronize();

  const secondPhone = await openPhone({ account });
  await expect(secondPhone.page.getByLabel(total ?? '', { exact: true })).toBeVisible();
});
