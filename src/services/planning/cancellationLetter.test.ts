import { buildItem } from '@/domain/testing/buildItem';
import { createLocalizer } from '@/i18n/localizer';

import { writeCancellationLetter } from './cancellationLetter';

const english = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });
const request = {
  item: buildItem({ name: 'City Gym', noticePeriodCount: 3, noticePeriodUnit: 'month', termEndDate: '2027-06-01' }),
  today: '2027-01-10',
  senderName: 'Eva',
};

test('gives notice for the end of the term', () => {
  expect(writeCancellationLetter(request, english).body).toContain('“City Gym” with effect from 1 June 2027');
});

test('asks for the earliest date when the contract has no known end', () => {
  const { body } = writeCancellationLetter({ ...request, item: buildItem() }, english);

  expect(body).toContain('“Film streaming” at the earliest possible date.');
});

test('is signed and dated', () => {
  expect(writeCancellationLetter(request, english).body).toMatch(/Eva\n10 January 2027$/);
});

test("is written in the user's language", () => {
  const german = createLocalizer({ language: 'de', locale: 'de-DE', firstWeekday: 1 });

  expect(writeCancellationLetter(request, german).body).toContain('„City Gym“ zum 1. Juni 2027');
});
