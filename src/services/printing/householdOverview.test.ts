import type { Item } from '@/domain/item';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';
import { createLocalizer } from '@/i18n/localizer';

import { writeOverviewHtml } from './householdOverview';

const ENGLISH = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });
const PASSPORT = buildDocument({ holderName: 'Anna', documentNumber: '47120593', notes: 'In the safe' });

function writeHtml(items: Item[], includesNumbers = true): string {
  return writeOverviewHtml({ items, includesNumbers, defaultCurrency: 'EUR', today: '2027-01-11' }, ENGLISH);
}

test('totals the chosen items in each currency', () => {
  expect(writeHtml([buildItem(), buildItem({ currency: 'USD' })])).toContain(
    '<p>€10.00 a month · €120.00 a year</p><p>US$10.00 a month',
  );
});

test('lists a document with its holder, number and expiry, and no empty column', () => {
  expect(writeHtml([PASSPORT])).toContain(
    '<tr><td>Passport<small>Anna</small></td><td>47120593</td><td>15 Feb 2027</td></tr>',
  );
});

test('marks a paused item, which the totals leave out', () => {
  expect(writeHtml([buildItem({ pauses: { '2027-01-01': '2027-03-31' } })])).toContain('<small>Paused</small>');
});

test('leaves out the numbers on request', () => {
  expect(writeHtml([PASSPORT], false)).not.toContain('47120593');
});

test('never prints notes', () => {
  expect(writeHtml([PASSPORT])).not.toContain('In the safe');
});

test('markup in a name stays text', () => {
  expect(writeHtml([buildItem({ name: '<script>' })])).toContain('<td>&lt;script&gt;</td>');
});
