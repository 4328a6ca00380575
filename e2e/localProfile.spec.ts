import { buildItem } from '../src/domain/testing/buildItem';
import { expect, test } from './support';
import { signUpAndMoveItems } from './support/account';
import { openItem, pressButton } from './support/actions';

test('what is added without an account reaches a second phone after signing up', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await pressButton(page, 'Start without an account');
  await expect(page.getByRole('heading', { name: 'What do you pay for?' })).toBeVisible();
  await page.evaluate(
    async (fields) => {
      const { items, reminders } = (await window.foredueServices).session.store.getState().userServices!;
      await reminders.dismissPrompt();
      await items.createItem(fields);
    },
    buildItem({ name: 'Rent' }),
  );
  await phone.restart();
  await openItem(page, 'Rent');
  await pressButton(page, 'Back');

  const account = await signUpAndMoveItems(page);
  await expect(page.getByText('1 item moved to your account')).toBeVisible();

  await openItem((await openPhone({ account })).page, 'Rent');
});
