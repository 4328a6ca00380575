import { findLabelledExpiryDate } from './labelledExpiryDate';

test.each([
  'Expires 03/02/2027',
  'Valid until: 3rd February 2027',
  'Expiry date February 3, 2027',
  'Date of expiry 03 FEB/FÉV 27',
  'Expiration 2027-02-03',
  'Platnost do 3. 2. 2027',
  'Platí do 3. února 2027',
  'Gültig bis 03.02.27',
  "Valable jusqu'au 3 février 2027",
  'Válido hasta el 3 de febrero de 2027',
  'VALIDEZ 03 02 2027',
  'Ważne do 3 lutego 2027',
])('reads 3 February 2027 from "%s"', (line) => {
  expect(findLabelledExpiryDate([line])).toBe('2027-02-03');
});

test.each([
  ['3. června 2027', '2027-06-03'],
  ['3. července 2027', '2027-07-03'],
  ['3 juin 2027', '2027-06-03'],
  ['3 juillet 2027', '2027-07-03'],
])('tells June from July in "%s"', (text, expectedDate) => {
  expect(findLabelledExpiryDate([`Expires ${text}`])).toBe(expectedDate);
});

test('reads the month first only when the day cannot be', () => {
  expect(findLabelledExpiryDate(['Expires 02/28/2027'])).toBe('2027-02-28');
});

test('takes the last day when only a month is given', () => {
  expect(findLabelledExpiryDate(['Valid thru 02/2028'])).toBe('2028-02-29');
});

test('reads the date below its label', () => {
  expect(findLabelledExpiryDate(['Gültig bis', '03.02.2027'])).toBe('2027-02-03');
});

test('takes the later date when the date of issue stands in the next column', () => {
  expect(findLabelledExpiryDate(['Date of issue', 'Date of expiry', '04.02.2017', '03.02.2027'])).toBe('2027-02-03');
});

test('ignores a date before the label', () => {
  expect(findLabelledExpiryDate(['Printed 01.01.2030, valid until 03.02.2027'])).toBe('2027-02-03');
});

test('ignores a date without a label', () => {
  expect(findLabelledExpiryDate(['Date of birth 14.03.2005'])).toBeNull();
});

test('ignores a day that does not exist', () => {
  expect(findLabelledExpiryDate(['Expires 31.02.2027'])).toBeNull();
});
