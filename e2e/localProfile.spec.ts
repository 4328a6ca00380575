import { buildItem } from '../src/domain/testing/buildItem';
import { expect, test } from './support';
import { fillField } from './support/account';
import { openItem, openTab, pressButton } from './support/actions';

test('what is added without an account reaches a second phone after signing up', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  const account = { email: `${crypto.randomUUID()}@example.com`, password: 'correct horse battery' };
  await pressButton(page, 'Start without an account');
  await expect(page.getByText('What do you pay for?')).toBeVisible();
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

  await openTab(page, 'Settings');
  await pressButton(page, 'Create account');
  await fillField(page, 'Your name', 'Eva');
  await fillField(page, 'E-mail', account.email);
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Move to my account');
  await expect(page.getByText('1 item moved to your account')).toBeVisible();

  await openItem((await openPhone({ account })).page, 'Rent');
});
