import { expect, test } from './support';
import { fillField, openFamily } from './support/account';
import { openItem, openTab, pressButton } from './support/actions';

test('acceptance check 7: an owner with 5 members cannot invite', async ({ openPhone, seeder }) => {
  const owner = await seeder.signUp();
  const names = ['Tomas', 'Anna', 'Jan', 'Petr', 'Marie'];
  await seeder.createFamily(owner, await Promise.all(names.map((displayName) => seeder.signUp({ displayName }))));
  const { page } = await openPhone({ account: owner });

  await openFamily(page);

  await expect(page.getByRole('button', { name: /^Remove / })).toHaveCount(5);
  await expect(page.getByRole('button', { name: 'Invite by e-mail' })).toBeDisabled();
});

test('acceptance check 8: a member no longer sees an item that its owner made private', async ({
  openPhone,
  seeder,
}) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  await seeder.createFamily(owner, [member]);
  await seeder.createItems(owner, [{ name: 'Passport', category: 'passport', visibility: 'family' }]);
  const [ownerPhone, memberPhone] = await Promise.all([openPhone({ account: owner }), openPhone({ account: member })]);
  const memberRow = memberPhone.page.getByRole('button', { name: /^Passport,/ });
  await openTab(memberPhone.page, 'Items');
  await expect(memberRow).toBeVisible();

  await openItem(ownerPhone.page, 'Passport');
  await pressButton(ownerPhone.page, 'Edit');
  await pressButton(ownerPhone.page, /^Visible to/);
  await ownerPhone.page.getByRole('radio', { name: /^Private/ }).click();
  await pressButton(ownerPhone.page, 'Save');

  await expect(memberRow).toBeHidden();
});

test("shows another member's change without any action on this phone", async ({ openPhone, seeder }) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  await seeder.createFamily(owner, [member]);
  const [itemId = ''] = await seeder.createItems(owner, [{ name: 'Rent', visibility: 'family' }]);
  const { page } = await openPhone({ account: member });
  await openTab(page, 'Items');
  await expect(page.getByRole('button', { name: /^Rent,/ })).toBeVisible();

  await seeder.updateItem(owner, itemId, { name: 'Flat rent' });

  await expect(page.getByRole('button', { name: /^Flat rent,/ })).toBeVisible();
});

test('shows an unverified invitee who invites them before they join', async ({ openPhone, seeder, mailbox }) => {
  const owner = await seeder.signUp({ isEmailVerified: false });
  const invitee = await seeder.signUp({ displayName: 'Tomas', isEmailVerified: false });
  const [{ page: ownerPage }, { page }] = await Promise.all([
    openPhone({ account: owner }),
    openPhone({ account: invitee }),
  ]);
  await openFamily(ownerPage);
  await pressButton(ownerPage, 'Invite by e-mail');
  await fillField(ownerPage, 'E-mail', invitee.email);
  await pressButton(ownerPage, 'Send invite');
  await expect(page.getByText(/The sender hasn't verified/)).toBeVisible();

  await expect(page.getByText("You're invited to a family")).toBeVisible();
  await pressButton(page, 'See who it is');
  await fillField(page, '6-digit code', await mailbox.readNextCode(invitee.email));
  await expect(page.getByText('Eva invited you to their family')).toBeVisible();
  await pressButton(page, 'Accept');

  await expect(page.getByText("You've joined the family")).toBeVisible();
  await expect(ownerPage.getByRole('button', { name: 'Remove Tomas' })).toBeVisible();
});

test('lets a leaving member keep a private copy of an item that they lose', async ({ openPhone, seeder }) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  await seeder.createFamily(owner, [member]);
  await seeder.createItems(owner, [
    { name: 'Passport', category: 'passport', visibility: 'family' },
    { name: 'Rent', visibility: 'family' },
  ]);
  const { page } = await openPhone({ account: member });
  await openFamily(page);
  await pressButton(page, 'Leave family');

  await pressButton(page, 'Keep a private copy of Passport');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave family' }).click();
  await pressButton(page, 'Back');
  await openTab(page, 'Items');

  await expect(page.getByRole('button', { name: /^(Passport|Rent),/ })).toHaveText([/Passport/]);
});

test("lets the partner keep the children's passports when the owner deletes her account", async ({
  openPhone,
  seeder,
}) => {
  const [owner, member] = await Promise.all([seeder.signUp(), seeder.signUp({ displayName: 'Tomas' })]);
  await seeder.createFamily(owner, [member]);
  await seeder.createItems(owner, [
    { name: 'Passport', category: 'passport', holderName: 'Anna', visibility: 'family' },
  ]);
  const [{ page: ownerPage }, { page }] = await Promise.all([
    openPhone({ account: owner }),
    openPhone({ account: member }),
  ]);
  await pressButton(ownerPage, 'Your account');
  await pressButton(ownerPage, 'Delete account');
  await pressButton(ownerPage, /^Hand over first/);
  await pressButton(ownerPage, 'Offer to Tomas');
  await pressButton(page, 'Review');
  await pressButton(page, 'Take over');
  await expect(page.getByText("You're the owner now")).toBeVisible();

  await fillField(ownerPage, 'Password', owner.password);
  await pressButton(ownerPage, 'Delete my account');
  await pressButton(ownerPage, 'Delete account');

  await expect(page.getByText(/^Eva is no longer in your family/)).toBeVisible();
  await openTab(page, 'Items');
  await expect(page.getByRole('button', { name: /^Passport,/ })).toBeVisible();
});
