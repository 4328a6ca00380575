import { inferDecimalSeparator, parseImportedAmount, splitAmount } from './amountText';

describe('splitAmount', () => {
  test.each([
    ['Kč4380.5', '4380.5', 'Kč'],
    ['1.150,00 €', '1.150,00', '€'],
    ['1\u00a0200,- Kč', '1 200', 'Kč'],
    ["CHF 1'250.00", "1'250.00", 'CHF'],
    ['Rs.500', '500', 'Rs.'],
    ['Rs. 499/-', '499', 'Rs.'],
    ['$.50', '.50', '$'],
    ['￥３０', '30', '¥'],
    ['12', '12', ''],
    ['+£1', '1', '£'],
    ['12.00 CR', '12.00', ''],
    ['$5 CAD', '5', 'CAD'],
    ['$ -', '0', '$'],
  ])('splits %s into %s and %s', (text, number, symbol) => {
    expect(splitAmount(text)).toEqual({ number, symbol, isNegative: false });
  });

  test.each([
    '-5,00',
    '−5,00 €',
    '€-5,00',
    '-€5,00',
    '- 5,00',
    '5,00-',
    '5,00- €',
    '(5,00)',
    '$(5,00)',
    '5,00 DR',
    '5,00(Dr)',
  ])('reads %s as negative', (text) => {
    expect(splitAmount(text)).toMatchObject({ number: '5,00', isNegative: true });
  });

  test.each(['--5', '-5-', '(-5)', '5%', '9.8E+02', '10-12', '12/month', 'about 12', '€5 USD', 'free'])(
    'refuses %s',
    (text) => {
      expect(splitAmount(text)).toBeNull();
    },
  );
});

describe('inferDecimalSeparator', () => {
  test.each([
    ['412,80', ',', '1.150'],
    ['12.5', '.', '1,150'],
    ['1,234.56', '.', '1,150'],
    ['1.234.567', ',', '1.150'],
  ])('learns from %s that the decimal separator is %s', (number, separator, ambiguousNumber) => {
    expect(inferDecimalSeparator([ambiguousNumber, number])).toEqual({ separator });
  });

  test('leaves the choice open when the other numbers would give an amount three decimals', () => {
    expect(inferDecimalSeparator(['1.150', '9.99'])).toEqual({ example: '1.150' });
  });

  test('leaves the choice open when no other number shows the separator', () => {
    expect(inferDecimalSeparator(['1.150', '39'])).toEqual({ example: '1.150' });
  });

  test('leaves the choice open when the other numbers disagree', () => {
    expect(inferDecimalSeparator(['1.150', '9,99', '9.99'])).toEqual({ example: '1.150' });
  });
});

describe('parseImportedAmount', () => {
  test('reads a separator before three digits as thousands when the other one is decimal', () => {
    expect(parseImportedAmount('1.150', 'EUR', ',')).toBe(115000);
  });

  test('reads a separator before three digits as decimal when the file uses it so', () => {
    expect(parseImportedAmount('1.150', 'EUR', '.')).toBe(115);
  });

  test('never reads a leading zero as thousands', () => {
    expect(parseImportedAmount('0,500', 'KWD', '.')).toBe(500);
  });

  test('refuses a fraction that the currency cannot hold', () => {
    expect(parseImportedAmount('1.155', 'EUR', '.')).toBeNull();
  });
});
