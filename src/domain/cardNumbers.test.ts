import { containsCardNumber, getCardLabelFields } from './cardNumbers';
import { buildDocument, buildItem } from './testing/buildItem';

test.each([
  ['Visa 4242', false],
  ['4000 1234 5678 9010', true],
  ['4000-123456-78901', true],
])('containsCardNumber of "%s" is %s', (text, expected) => {
  expect(containsCardNumber(text)).toBe(expected);
});

test('a payment method keeps the last four digits of a card number', () => {
  expect(getCardLabelFields(buildItem({ paymentMethod: 'Visa 4000123456789010' }))).toEqual({
    paymentMethod: 'Visa 9010',
  });
});

test('a payment card keeps its number in no field', () => {
  const number = '4000 1234 5678 9010';
  const card = buildDocument({
    category: 'payment_card',
    name: `Visa ${number}`,
    notes: number,
    holderName: `Eva ${number}`,
    contractNumber: number,
    documentNumber: number,
  });

  expect(getCardLabelFields(card)).toEqual({
    name: 'Visa 9010',
    notes: '9010',
    holderName: 'Eva 9010',
    contractNumber: '9010',
    paymentMethod: 'Visa 9010',
    documentNumber: null,
  });
});
