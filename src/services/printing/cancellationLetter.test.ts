import type { LetterValues } from '@/domain/household/letterForm';
import { createLocalizer } from '@/i18n/localizer';

import { type Letter, writeCancellationLetter, writeLetterHtml, writeLetterText } from './cancellationLetter';

const ENGLISH = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });
const VALUES: LetterValues = {
  format: 'pdf',
  senderName: 'Eva Novak',
  senderAddress: 'Linden Street 4\n110 00 Prague',
  providerName: 'City Gym Ltd',
  providerAddress: 'Park Road 1',
  providerEmail: '',
  contractNumber: 'KD-204',
  endDate: '2027-06-01',
};

function writeLetter(overrides: Partial<LetterValues> = {}, localizer = ENGLISH): Letter {
  return writeCancellationLetter('City Gym', { ...VALUES, ...overrides }, '2027-01-10', localizer);
}

test('gives notice for the end date', () => {
  expect(writeLetter().body).toContain('“City Gym” with effect from 1 June 2027');
});

test('asks for the earliest date without an end date', () => {
  expect(writeLetter({ endDate: null }).body).toContain('“City Gym” at the earliest possible date.');
});

test('names the contract number in the subject and the body', () => {
  expect(writeLetter()).toMatchObject({
    subject: 'Cancellation: City Gym (KD-204)',
    body: expect.stringContaining('Customer or contract number: KD-204'),
  });
});

test('leaves out the line of a missing number', () => {
  expect(writeLetter({ contractNumber: ' ' }).body).not.toContain('number');
});

test("a mail ends with the sender's name, address and the date", () => {
  expect(writeLetterText(writeLetter())).toMatch(
    /Yours faithfully,\nEva Novak\nLinden Street 4\n110 00 Prague\n10 January 2027$/,
  );
});

test('the page has the recipient on separate lines', () => {
  expect(writeLetterHtml(writeLetter(), 'en')).toContain('<div class="recipient">City Gym Ltd<br>Park Road 1</div>');
});

test('markup in a field stays text', () => {
  expect(writeLetterHtml(writeLetter({ providerName: 'A&B <img>' }), 'en')).toContain('A&amp;B &lt;img&gt;');
});

test("is written in the user's language", () => {
  const german = createLocalizer({ language: 'de', locale: 'de-DE', firstWeekday: 1 });

  expect(writeLetter({}, german).body).toContain('„City Gym“ zum 1. Juni 2027');
});
