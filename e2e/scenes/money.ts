import { addMonths } from '@/domain/dates';
import type { PriceChange } from '@/domain/item';

import { expect, getDateFromToday, type ItemSeed, scene } from '../support';
import { closeSheet, openTab, pressButton } from '../support/actions';

const getPastDate = (dayCount: number, monthCount: number): string =>
  addMonths(getDateFromToday(dayCount), -monthCount);

function buildPriceChange(monthsAgo: number, amountMinor: number): Record<string, PriceChange> {
  return { [getPastDate(0, monthsAgo)]: { amountMinor, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } };
}

/** An automatic payment that began two years before its next charge, which is `dayCount` days from today. */
function buildPayment(name: string, category: ItemSeed['category'], amountMinor: number, dayCount: number): ItemSeed {
  return { name, category, amountMinor, autoRenew: true, nextDate: getPastDate(dayCount, 24) };
}

function listSeeds(): ItemSeed[] {
  return [
    buildPayment('Rent', 'rent', 85_000, -10),
    {
      ...buildPayment('Netflix', 'streaming', 1199, 2),
      priceChanges: { ...buildPriceChange(5, 1399), ...buildPriceChange(-3, 1599) },
    },
    { ...buildPayment('Vodafone', 'phone', 1999, 5), priceChanges: buildPriceChange(8, 3999) },
    { ...buildPayment('Spotify', 'music', 1799, 13), reimbursementMinor: 600 },
    buildPayment('Car leasing', 'leasing', 21_900, 11),
    buildPayment('Electricity', 'utilities', 9600, 11),
    { ...buildPayment('City Gym', 'gym', 3900, 18), noticePeriodCount: 2, noticePeriodUnit: 'week' },
    { ...buildPayment('Car insurance', 'vehicle_insurance', 61_200, -30), cycle: 'yearly' },
    {
      ...buildPayment('Home insurance', 'insurance', 43_000, 60),
      cycle: 'yearly',
      noticePeriodCount: 1,
      noticePeriodUnit: 'week',
    },
    { ...buildPayment('Dropbox', 'software', 9900, 100), cycle: 'yearly', currency: 'USD' },
    { ...buildPayment('Newspaper', 'news', 2490, -9), cancelled: true, cancellationDate: getPastDate(0, 12) },
    {
      name: 'Car inspection',
      category: 'vehicle_inspection',
      amountMinor: null,
      vehiclePlate: '4AB 2291',
      nextDate: getDateFromToday(-3),
    },
    { name: 'Passport', category: 'passport', holderName: 'Anna', nextDate: getDateFromToday(23) },
  ];
}

scene('dashboard, insights and calendar', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  await seeder.createItems(account, listSeeds());
  const phone = await openPhone({ account });
  const { page } = phone;
  await expect(page.getByText('Coming charges')).toBeVisible();
  await capture(phone, 'dashboard-with-history');

  await pressButton(page, /left this month$/);
  await capture(phone, 'dashboard-left-to-pay');
  await closeSheet(page);

  await pressButton(page, 'Insights');
  await capture(phone, 'insights-past', { isMainScreen: true });
  await pressButton(page, /the year before$/);
  await capture(phone, 'insights-breakdown');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Next 12 months' }).click();
  await capture(phone, 'insights-future');
  await pressButton(page, 'Show list');
  await capture(phone, 'insights-future-list');

  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await capture(phone, 'calendar-agenda');
  await page
    .getByRole('radio', { name: /Last day to cancel/ })
    .first()
    .click();
  await capture(phone, 'calendar-day');
});

scene('insights without payments', async ({ openPhone, seeder, capture }) => {
  const account = await seeder.signUp();
  const phone = await openPhone({ account });
  await pressButton(phone.page, 'Insights');
  await capture(phone, 'insights-empty');

  await seeder.createItems(account, [{ name: 'Netflix' }]);
  await phone.synchronize();
  await expect(phone.page.getByText('Nothing paid yet')).toBeVisible();
  await capture(phone, 'insights-no-records');
});
