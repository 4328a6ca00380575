import { expect, scene, seedHousehold } from '../support';
import { fillField, openFamily } from '../support/account';
import { openItem, openTab, pressButton } from '../support/actions';

scene('family owner', async ({ openPhone, seeder, capture }) => {
  const { owner, member } = await seedHousehold(seeder);
  await owner.http.post('/family/invites', { email: `anna.${owner.email}` });
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await openFamily(page);
  await capture(phone, 'family-owner', { isMainScreen: true });

  await pressButton(page, 'Invite by e-mail');
  await fillField(page, 'E-mail', member.email);
  await pressButton(page, 'Send invite');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(phone, 'family-invite');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Remove Tomas');
  await page
    .getByRole('button', { name: /^Keep a private copy of/ })
    .first()
    .click();
  await expect(page.getByText('Copied')).toBeVisible();
  await capture(phone, 'family-remove');
  await pressButton(page, 'Close');

  await pressButton(page, 'Leave and delete family');
  await capture(phone, 'family-delete');
  await pressButton(page, 'Close');

  for (const prefix of ['jan', 'alexandra.marie.novakova-dvorakova', 'petr']) {
    await owner.http.post('/family/invites', { email: `${prefix}.${owner.email}` });
  }
  await expect(page.getByRole('button', { name: 'Invite by e-mail' })).toBeDisabled();
  await capture(phone, 'family-full');
});

scene('family member', async ({ openPhone, seeder, apiUrl, capture }) => {
  const { owner } = await seedHousehold(seeder);
  await seeder.createItems(owner, [{ name: 'Cottage insurance', category: 'insurance', visibility: 'family' }]);
  const invitee = await seeder.signUp({ displayName: 'Anna' });
  const phone = await openPhone();
  const { page } = phone;
  await page.route(`${apiUrl}/family`, (route) => route.abort());
  await phone.signIn(invitee);
  await openFamily(page);
  await expect(page.getByText("Couldn't load your family")).toBeVisible();
  await capture(phone, 'family-offline');
  await page.unroute(`${apiUrl}/family`);
  await phone.synchronize();
  await capture(phone, 'family-none');
  await pressButton(page, 'Back');

  await openTab(page, 'Dashboard');
  const stranger = await seeder.signUp({ displayName: 'Petr', isEmailVerified: false });
  await stranger.http.post('/family/invites', { email: invitee.email });
  await expect(page.getByText(/The sender hasn't verified/)).toBeVisible();
  await capture(phone, 'family-invite-banner-unverified');
  await stranger.http.delete('/family');
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
  await owner.http.post('/family/invites', { email: invitee.email });
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await capture(phone, 'family-invite-banner');
  await pressButton(page, 'Accept');

  await openItem(page, 'Cottage insurance');
  await page.getByRole('button', { name: /^Keep a private copy/ }).scrollIntoViewIfNeeded();
  await capture(phone, 'family-item-ownership');
  await pressButton(page, /^Keep a private copy/);
  await capture(phone, 'family-private-copy');
  await pressButton(page, 'Keep a copy');
  await expect(page.getByText('Private copy saved')).toBeVisible();
  await pressButton(page, 'Back');

  await openFamily(page);
  await capture(phone, 'family-member');
  await pressButton(page, 'Leave family');
  await capture(phone, 'family-leave');
  await pressButton(page, 'Close');

  await owner.http.delete(`/family/members/${invitee.userId}`);
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await capture(phone, 'family-notice');
});

scene('handing over', async ({ openPhone, seeder, capture }) => {
  const { owner, member } = await seedHousehold(seeder);
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await openFamily(page);
  await pressButton(page, 'Leave and delete family');
  await pressButton(page, /^Hand over first/);
  await capture(phone, 'family-handover');
  await pressButton(page, 'Offer to Tomas');
  await expect(page.getByRole('dialog').getByText('Waiting for Tomas')).toBeVisible();
  await capture(phone, 'family-handover-pending');

  const memberPhone = await openPhone({ account: member });
  await expect(memberPhone.page.getByRole('button', { name: 'Review' })).toBeVisible();
  await capture(memberPhone, 'family-handover-banner');
  await pressButton(memberPhone.page, 'Review');
  await capture(memberPhone, 'family-handover-review');
});
