import { expect, getDateFromToday, scene, seedHousehold } from '../support';
import { closeSheet, openItem, pressButton } from '../support/actions';

scene('a subscription and its sheets', async ({ openPhone, seeder, capture }) => {
  const phone = await openPhone({ account: (await seedHousehold(seeder)).owner });
  const { page } = phone;
  await openItem(page, 'Netflix');
  await capture(phone, 'item-detail', { isMainScreen: true });
  const sheets = [
    ['More actions', 'item-menu'],
    ['Pause', 'item-pause-sheet'],
    [/, Next charge/, 'item-charge-sheet'],
    ['Add a charge or refund', 'item-extra-charge-sheet'],
  ] as const;
  for (const [buttonName, stateName] of sheets) {
    await pressButton(page, buttonName);
    await capture(phone, stateName);
    await closeSheet(page);
  }
  await pressButton(page, 'Price changes');
  await capture(phone, 'item-price-list');
  await pressButton(page, /^€15.99 from/);
  await capture(phone, 'item-price-sheet');
  await closeSheet(page);

  await pressButton(page, 'Mark cancelled');
  await page.getByRole('radio', { name: /^After a last payment/ }).click();
  await capture(phone, 'item-cancel-sheet');
  await page.getByRole('radio', { name: /^Now/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark cancelled' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture(phone, 'item-detail-cancelled');
  await pressButton(page, 'Reactivate');
  await capture(phone, 'item-reactivate-sheet');
});

scene('an overdue bill, a contract and a document', async ({ openPhone, seeder, capture }) => {
  const { owner } = await seedHousehold(seeder);
  await seeder.createItems(owner, [{ name: 'Piano lessons', amountMinor: 8000, nextDate: getDateFromToday(-70) }]);
  const phone = await openPhone({ account: owner });
  const { page } = phone;
  await openItem(page, 'Piano lessons');
  await capture(phone, 'item-detail-overdue');
  await pressButton(page, 'Mark renewed');
  await capture(phone, 'item-renew-sheet');
  await closeSheet(page);
  await pressButton(page, 'Edit');
  await page.getByLabel('Amount').fill('85');
  await capture(phone, 'editor-price-change');
  await pressButton(page, /^Billing/);
  await page.getByLabel('Others pay back').fill('20');
  await page.getByRole('switch', { name: /^Also for earlier charges/ }).scrollIntoViewIfNeeded();
  await capture(phone, 'editor-reimbursement-change');
  await page.getByRole('switch', { name: 'Renews automatically' }).click();
  await pressButton(page, 'Save');
  await capture(phone, 'editor-overdue-question');
  await pressButton(page, /^Still to pay/);
  await pressButton(page, 'Back');

  await openItem(page, 'City Gym');
  await capture(phone, 'item-detail-contract');
  await pressButton(page, 'Back');
  await openItem(page, 'Passport');
  await capture(phone, 'item-detail-document');
  await pressButton(page, 'Mark renewed');
  await capture(phone, 'item-renew-document-sheet');
  await closeSheet(page);
  await pressButton(page, 'Add a task');
  await capture(phone, 'item-task-sheet');
  await closeSheet(page);
  await pressButton(page, /^Responsible, /);
  await capture(phone, 'item-responsible-sheet');
  await closeSheet(page);
  await pressButton(page, 'Back');

  for (const [name, stateName] of [
    ['Audible', 'item-detail-trial'],
    ['Disney+', 'item-detail-paused'],
    ['Car inspection', 'item-detail-vehicle'],
  ] as const) {
    await openItem(page, name);
    await capture(phone, stateName);
    await pressButton(page, 'Back');
  }
});
