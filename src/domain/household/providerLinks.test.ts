import { buildItem } from '../testing/buildItem';
import { getMailUrl, getPhoneUrl, getProviderWebsite, getWebsiteUrl } from './providerLinks';

test.each([
  ['gym.example', 'https://gym.example'],
  [' HTTP://gym.example:8080/a?b=c ', 'http://gym.example:8080/a?b=c'],
  ['www.müller.example/konto', 'https://www.müller.example/konto'],
])('opens the website %s', (text, expectedUrl) => {
  expect(getWebsiteUrl(text)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'file:///notes.txt',
  'otherapp://gym.example',
  'bank.example@gym.example',
  'ask at the desk',
])('does not open %s', (text) => {
  expect(getWebsiteUrl(text)).toBeNull();
});

test("an item without a website gets the catalogue's", () => {
  expect(getProviderWebsite(buildItem({ name: 'Netflix' }))).toBe('https://netflix.com');
});

test.each([
  ['+49 (0)30 123-456', 'tel:+4930123456'],
  ['(020) 7946 0000', 'tel:02079460000'],
  ['*21*123#', null],
  ['mornings only', null],
])('the phone number %s gives %s', (text, expectedUrl) => {
  expect(getPhoneUrl(text)).toBe(expectedUrl);
});

test('a mail link encodes its subject and body', () => {
  expect(getMailUrl('help@gym.example', { subject: 'A&B', body: 'One\nTwo' })).toBe(
    'mailto:help@gym.example?subject=A%26B&body=One%0D%0ATwo',
  );
});

test('a question mark in an address adds no header', () => {
  expect(getMailUrl('help@gym.example?bcc=x')).toBe('mailto:help@gym.example%3Fbcc%3Dx');
});

test('text without an address gives no mail link', () => {
  expect(getMailUrl('see website')).toBeNull();
});
