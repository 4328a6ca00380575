import { extractCodeDigits } from './code';

test.each([
  ['123 456', '123456'],
  ['Your code is 123456. It lasts 10 minutes.', '123456'],
  ['１２３４５６', '123456'],
  ['१२३४५६', '123456'],
  ['12a', '12'],
])('reads "%s" as %s', (text, expectedDigits) => {
  expect(extractCodeDigits(text, 6)).toBe(expectedDigits);
});
