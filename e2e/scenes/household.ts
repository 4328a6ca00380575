import { expect, scene, seedHousehold } from '../support';
import { closeSheet, openItem, openTab, pressButton } from '../support/actions';

scene('household pages', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: (await seedHousehold(seeder)).owner });
  const { page } = phone;
  await openTab(page, 'Items');
  await page.getByRole('radio', { name: 'Documents' }).click();
  await capture(phone, 'items-documents', { isMainScreen: true });
  await pressButton(page, /^Anna, /);
  await capture(phone, 'subject-person');
  await pressButton(page, 'Rename or merge');
  await page.getByRole('radio', { name: 'Mia' }).click();
  await capture(phone, 'subject-merge');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Vehicles' }).click();
  await capture(phone, 'items-vehicles');
  await pressButton(page, /^4AB 2291, /);
  await capture(phone, 'subject-vehicle');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Payments' }).click();
  await pressButton(page, 'Select items');
  await page.getByRole('checkbox', { name: /^Netflix, / }).click();
  await capture(phone, 'items-selection');
  await pressButton(page, 'Change');
  await capture(phone, 'items-selection-menu');
  await closeSheet(page);
  await pressButton(page, 'Done');

  await pressButton(page, 'Household');
  await capture(phone, 'household');
  await pressButton(page, /^Visa 4242, /);
  await capture(phone, 'subject-payment-method');
  await pressButton(page, /^New card, /);
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await expect(page.getByText(/^1 of \d+ done$/)).toBeVisible();
  await capture(phone, 'subject-new-card');
  await pressButton(page, 'Back');
  await pressButton(page, /^We're moving, /);
  await capture(phone, 'moving');
  await pressButton(page, /^Add a task to /);
  await expect(page.getByText(/^0 of \d+ done$/).last()).toBeVisible();
  await capture(phone, 'moving-checklist');
  await pressButton(page, 'Back');
  await pressButton(page, /^Household overview, /);
  await capture(phone, 'overview');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openItem(page, 'City Gym');
  await pressButton(page, 'Write cancellation');
  await pressButton(page, 'Share as PDF');
  await expect(page.getByText('The letter needs this.').first()).toBeVisible();
  await capture(phone, 'cancellation-letter');
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await capture(phone, 'cancellation-email');
});

scene('getting started', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: await seeder.signUp(), locale: 'en-DE' });
  const { page } = phone;
  await pressButton(page, 'What do you pay for?');
  for (const name of ['Netflix', 'Spotify', 'Vodafone', 'Allianz', 'Rent'])
    await page.getByRole('checkbox', { name }).click();
  await page.getByRole('heading', { name: 'What do you pay for?' }).last().scrollIntoViewIfNeeded();
  await capture(phone, 'getting-started', { isMainScreen: true });

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Choir');
  await capture(phone, 'getting-started-search');

  await pressButton(page, 'Add prices for 5');
  await page.getByLabel('Netflix: Price').fill('13.99');
  await page.getByLabel('Netflix: Day of month').fill('13');
  await page.getByLabel('Spotify: Day of month').fill('40');
  await pressButton(page, 'Add 5 items');
  await capture(phone, 'starter-prices');

  await page.getByLabel('Spotify: Day of month').fill('4');
  await pressButton(page, 'Add 5 items');
  await openItem(page, 'Netflix');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Change icon');
  await capture(phone, 'mark-sheet');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Document' }).click();
  await pressButton(page, /^Expiry date/);
  await page.getByLabel('Type the date').fill('3.5.2031');
  await capture(phone, 'typed-date-sheet');
});
