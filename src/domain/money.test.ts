import fc from 'fast-check';

import { MAX_AMOUNT_MINOR } from './limits';
import { getCurrencyDigits, isCurrencyCode, parseAmount, toDecimalString } from './money';

const LOCALES = ['en', 'cs', 'de', 'fr', 'es', 'pl', 'zh', 'hi'];

describe('parseAmount', () => {
  test.each(LOCALES)('reads a decimal comma in %s', (locale) => {
    expect(parseAmount('9,99', 'EUR', locale)).toBe(999);
  });

  test.each(LOCALES)('reads a decimal point in %s', (locale) => {
    expect(parseAmount('9.99', 'EUR', locale)).toBe(999);
  });

  test.each([
    ['1500', 'JPY', 'en', 1500],
    ['980.00', 'JPY', 'en', 980],
    ['1.250', 'KWD', 'en', 1250],
    ['1.250', 'KWD', 'de', 1_250_000],
    ['1,234', 'EUR', 'en', 123_400],
    ['1.234', 'EUR', 'de', 123_400],
    ['1.234,56', 'EUR', 'de', 123_456],
    ['1.234,56', 'EUR', 'en', 123_456],
    ['1 234,56', 'EUR', 'fr', 123_456],
    ['1\u202f234,56', 'EUR', 'fr', 123_456],
    ['1’234.50', 'CHF', 'de', 123_450],
    ['1,234,567', 'EUR', 'de', 123_456_700],
    ['12,34,567.80', 'INR', 'hi', 123_456_780],
    ['१२३.५', 'INR', 'hi', 12_350],
    ['１２．５', 'CNY', 'zh', 1250],
    [' 12 ', 'EUR', 'en', 1200],
    ['.5', 'EUR', 'en', 50],
    ['5.', 'EUR', 'en', 500],
    ['0', 'EUR', 'en', 0],
    ['10000000000.00', 'EUR', 'en', 1_000_000_000_000],
  ])('reads "%s" %s in %s as %i', (text, currency, locale, expected) => {
    expect(parseAmount(text, currency, locale)).toBe(expected);
  });

  test.each([
    'abc',
    '-5',
    '',
    '.',
    '1e3',
    '12 EUR',
    '1.234',
    '1.000',
    '0,123',
    '1.2.3',
    '1,23,4',
    '12 34',
    '1.234.56',
    '1,234.567,89',
    '1.2 3',
    '10000000000.01',
  ])('rejects "%s" EUR in en', (text) => {
    expect(parseAmount(text, 'EUR', 'en')).toBeNull();
  });

  test('rejects a fraction of a yen', () => {
    expect(parseAmount('15.5', 'JPY', 'en')).toBeNull();
  });

  test('reads back every amount that toDecimalString writes', () => {
    const amounts = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
    fc.assert(
      fc.property(amounts, fc.constantFrom('EUR', 'JPY', 'KWD', 'CLF'), (amountMinor, currency) => {
        expect(parseAmount(toDecimalString(amountMinor, currency), currency, 'en')).toBe(amountMinor);
      }),
    );
  });
});

test.each([
  [123_456, 'EUR', '1234.56'],
  [5, 'EUR', '0.05'],
  [1500, 'JPY', '1500'],
  [1250, 'KWD', '1.250'],
])('%i minor units of %s are written as %s', (amountMinor, currency, expected) => {
  expect(toDecimalString(amountMinor, currency)).toBe(expected);
});

test('a code outside the table has two decimal places', () => {
  expect(getCurrencyDigits('ZZZ')).toBe(2);
});

test('a code outside the table is not a currency code', () => {
  expect(isCurrencyCode('ZZZ')).toBe(false);
});
