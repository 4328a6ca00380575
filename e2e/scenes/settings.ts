import { expect, scene, seedHousehold } from '../support';
import { openTab, pressButton } from '../support/actions';
import { openSettingsRow } from '../support/importExport';

const SUBSCREENS = [
  ['Appearance', 'settings-appearance'],
  ['Language', 'settings-language'],
  ['Privacy', 'settings-privacy'],
  ['About', 'settings-about'],
  ['Recently deleted', 'settings-deleted-empty'],
] as const;

scene('settings', async ({ openPhone, seeder, capture }) => {
  const { owner } = await seedHousehold(seeder);
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await openTab(page, 'Settings');
  await capture(phone, 'settings-tab', { isMainScreen: true });

  for (const [title, stateName] of SUBSCREENS) {
    await openSettingsRow(page, title);
    await capture(phone, stateName);
    await pressButton(page, 'Back');
  }

  await seeder.createItems(owner, [
    { name: 'Old phone plan', category: 'phone', deleted: true },
    {
      name: 'Household contents and personal liability insurance',
      category: 'insurance',
      visibility: 'family',
      deleted: true,
    },
    { name: 'Expired identity card', category: 'id_card', deleted: true },
  ]);
  await phone.synchronize();
  await openSettingsRow(page, 'Recently deleted');
  await expect(page.getByText('Old phone plan')).toBeVisible();
  await capture(phone, 'settings-deleted');

  await pressButton(page, 'Restore Old phone plan');
  await pressButton(page, 'View');
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
});
