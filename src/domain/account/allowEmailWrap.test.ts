import { allowEmailWrap } from './allowEmailWrap';

test('allows a break at each separator of the local part and before the domain', () => {
  expect(allowEmailWrap('eva.nova+bills@mail.example.com').split('\u200B')).toEqual([
    'eva',
    '.nova',
    '+bills',
    '@mail.example.com',
  ]);
});
