import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, TIMEOUT } from '../../../dev/testing/renderApp';

/** 10.00 a month since January 2025, and 12.00 since December 2026. */
const FILMS = {
  kind: 'payment',
  category: 'streaming',
  name: 'Films',
  amountMinor: 1000,
  currency: 'EUR',
  cycle: 'monthly',
  nextDate: '2025-01-05',
  priceChanges: { '2026-12-01': { amountMinor: 1200, currency: 'EUR', cycle: 'monthly', cycleInterval: 1 } },
};

async function openInsights(items) {
  await renderApp(items);
  await pressControl('Insights');
}

test.each([
  ['€126.00, Actually paid since 1 Mar 2026', 'Films, 12 charges, €126.00'],
  ['€6.00 more than the year before', 'Films, €120.00 → €126.00, +€6.00'],
  ['December 2026, €12.00', 'Films, 5 Dec 2026, €12.00'],
  ['Price rises, a year, +€24.00', 'Films, €10.00 → €12.00, +€24.00'],
  ['Your own share, €90.00', 'Films, 12 charges, €90.00'],
  ['Streaming, 100%, €126.00', 'Films, 12 charges, €126.00'],
])('"%s" opens the row "%s"', async (figureLabel, expectedRowLabel) => {
  await openInsights([{ ...FILMS, reimbursementMinor: 300 }]);

  await pressControl(figureLabel);

  expect(screen.getByLabelText(expectedRowLabel)).toBeOnTheScreen();
});

test('says from which month the records start', async () => {
  await openInsights([FILMS]);

  expect(await screen.findByText('First record: January 2025', {}, TIMEOUT)).toBeOnTheScreen();
});

test('names the peak of the next 12 months', async () => {
  await openInsights([
    FILMS,
    { ...FILMS, name: 'Car insurance', amountMinor: 61_200, cycle: 'yearly', nextDate: '2027-12-01' },
  ]);

  await pressControl('Next 12 months');

  expect(screen.getByText('December: Car insurance, €612.00')).toBeOnTheScreen();
});

test('shows one currency at a time', async () => {
  await openInsights([FILMS, { ...FILMS, currency: 'GBP', amountMinor: 500 }]);

  await pressControl('Currency, EUR');
  await pressControl(/^GBP/);

  expect(screen.getByLabelText(/^£60.00, Actually paid/)).toBeOnTheScreen();
});

test('leads to the next 12 months while nothing has been paid', async () => {
  await openInsights([{ ...FILMS, nextDate: '2027-03-05' }]);
  await screen.findByText('Nothing paid yet', {}, TIMEOUT);

  await pressControl('Next 12 months');

  expect(screen.getByLabelText('€132.00, To pay until 31 Jan 2028')).toBeOnTheScreen();
});
