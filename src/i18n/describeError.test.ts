import { ApiError } from '@/api/ApiError';

import { describeError } from './describeError';
import { createTranslator } from './translator';

const t = createTranslator('en', String);

test('asks for a retry when there is no connection', () => {
  expect(describeError(new ApiError('offline', null), t)).toBe(
    "Can't reach Foredue. Check your connection and try again.",
  );
});

test('rounds the wait after a rate limit up to minutes', () => {
  expect(describeError(new ApiError('rate_limited', 429, 61), t)).toBe('Too many attempts. Try again in 2 minutes.');
});

test.each([
  new ApiError('code_of_a_newer_server', 400),
  new TypeError('x is undefined'),
  { code: 'constructor' },
  null,
])('gives the general message for %p', (error) => {
  expect(describeError(error, t)).toBe('Something went wrong. Please try again.');
});
