import { signInSchema, signUpSchema } from './forms';

const VALID_FIELDS = { displayName: 'Eva', email: 'eva@example.com', password: 'correct horse' };

function listErrors(fields: Partial<typeof VALID_FIELDS>): string[] {
  return signUpSchema.safeParse({ ...VALID_FIELDS, ...fields }).error?.issues.map((issue) => issue.message) ?? [];
}

test('ignores the case and surrounding spaces of an address', () => {
  expect(signUpSchema.parse({ ...VALID_FIELDS, email: ' Eva@Example.COM ' }).email).toBe('eva@example.com');
});

test.each(['', 'eva', 'eva@example', 'eva@example.', 'eva novak@example.com'])('refuses the address "%s"', (email) => {
  expect(listErrors({ email })).toEqual(['emailInvalid']);
});

test('refuses a name of spaces', () => {
  expect(listErrors({ displayName: '  ' })).toEqual(['nameRequired']);
});

test('refuses a name of 81 characters', () => {
  expect(listErrors({ displayName: 'a'.repeat(81) })).toEqual(['nameTooLong']);
});

test.each([
  [9, ['passwordTooShort']],
  [10, []],
  [256, []],
  [257, ['passwordTooLong']],
])('checks a new password of %i characters', (length, expectedErrors) => {
  expect(listErrors({ password: 'a'.repeat(length) })).toEqual(expectedErrors);
});

test('counts an emoji in a password as one character', () => {
  expect(listErrors({ password: '🔑'.repeat(5) })).toEqual(['passwordTooShort']);
});

test('keeps the spaces around a password', () => {
  expect(signInSchema.parse({ email: 'eva@example.com', password: ' secret ' }).password).toBe(' secret ');
});
