import { describeCycle } from './describeCycle';
import { createLocalizer } from './localizer';

function buildLocalizer(locale) {
  return createLocalizer({ language: locale.slice(0, 2), locale, firstWeekday: 1 });
}

test.each([
  ['en-GB', 123456, 'EUR', '€1,234.56'],
  ['de-DE', 123456, 'EUR', '1.234,56\u00a0€'],
  ['en-US', 1500, 'JPY', '¥1,500'],
  ['en-US', 1250, 'KWD', 'KWD\u00a01.250'],
  ['hi-IN', 12345678, 'INR', '₹1,23,456.78'],
])('%s formats %i minor units of %s', (locale, amountMinor, currency, expectedText) => {
  expect(buildLocalizer(locale).formatMoney(amountMinor, currency)).toBe(expectedText);
});

test('formats a date in the order of the locale', () => {
  expect(['en-GB', 'en-US'].map((locale) => buildLocalizer(locale).formatDate('2027-01-07'))).toEqual([
    '7 Jan 2027',
    'Jan 7, 2027',
  ]);
});

test('names a currency in the language of the locale', () => {
  expect(buildLocalizer('de-DE').getCurrencyName('CHF')).toBe('Schweizer Franken');
});

test.each([
  [500, '1 kB'],
  [1_887_437, '1.8 MB'],
])('formats %i bytes as %s', (sizeBytes, expectedText) => {
  expect(buildLocalizer('en-GB').formatFileSize(sizeBytes)).toBe(expectedText);
});

test('uses the Polish plural forms', () => {
  const { t } = buildLocalizer('pl-PL');

  expect([1, 2, 5, 22].map((count) => t('common.duration.month', { count }))).toEqual([
    '1 miesiąc',
    '2 miesiące',
    '5 miesięcy',
    '22 miesiące',
  ]);
});

test('groups the digits of a count', () => {
  expect(buildLocalizer('en-GB').t('common.itemCount', { count: 10_000 })).toBe('10,000 items');
});

test('does not expand a placeholder inside a value', () => {
  const text = buildLocalizer('en-GB').t('dashboard.showCurrency', { currency: '%{totals} $&', totals: '12' });

  expect(text).toBe('Show totals in %{totals} $&: 12');
});

test.each([
  ['monthly', 1, 'Monthly'],
  ['monthly', 6, 'Every 6 months'],
  ['quarterly', 2, 'Every 6 months'],
  ['one_time', 2, 'One-time'],
])('describes %s × %i as %s', (cycle, cycleInterval, expectedText) => {
  expect(describeCycle(buildLocalizer('en-GB').t, cycle, cycleInterval)).toBe(expectedText);
});

test.each([
  [2_690_000, '$ 26.900'],
  [2_690_050, '$ 26.900,50'],
])('writes %i minor units of COP in Colombia as %s', (amountMinor, expected) => {
  const { formatMoney } = createLocalizer({ language: 'es', locale: 'es-CO', firstWeekday: 0 });

  expect(formatMoney(amountMinor, 'COP').replace(/\s/g, ' ')).toBe(expected);
});
