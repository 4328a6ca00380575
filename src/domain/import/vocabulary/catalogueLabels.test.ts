import { CATEGORIES, CYCLES, ITEM_KINDS, ITEM_STATUSES } from '@/domain/item';
import { describeCycle } from '@/i18n/describeCycle';
import { LANGUAGES } from '@/i18n/languages';
import { createTranslator } from '@/i18n/translator';

import { parseCycle } from '../cycleText';
import { interpretHeader } from '../headerText';
import { findCategory, findKind, findStatus } from './values';

const LABELLED_FIELDS = [
  'name',
  'kind',
  'category',
  'amount',
  'currency',
  'cycle',
  'startDate',
  'nextDate',
  'autoRenew',
  'status',
  'vehiclePlate',
  'documentNumber',
  'holderName',
  'noticePeriod',
  'termEndDate',
  'notes',
] as const;

/** Returns the labels that `read` does not map back to their value. */
function listUnreadLabels<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
  read: (label: string) => unknown,
): string[] {
  return values.filter((value) => read(getLabel(value)) !== value).map((value) => `${value}: ${getLabel(value)}`);
}

describe.each(LANGUAGES)("a spreadsheet in the app's own words in %s", (language) => {
  const t = createTranslator(language, String);

  test('has its headers matched', () => {
    const matchHeader = (label: string): string | undefined => interpretHeader(label).candidates[0]?.field;

    expect(listUnreadLabels(LABELLED_FIELDS, (field) => t(`common.fields.${field}`), matchHeader)).toEqual([]);
  });

  test('has its categories read', () => {
    expect(listUnreadLabels(CATEGORIES, (category) => t(`common.categories.${category}`), findCategory)).toEqual([]);
  });

  test('has its kinds read', () => {
    expect(listUnreadLabels(ITEM_KINDS, (kind) => t(`common.kinds.${kind}`), findKind)).toEqual([]);
  });

  test('has its statuses read', () => {
    expect(ITEM_STATUSES.map((status) => findStatus(t(`common.statuses.${status}`)))).toEqual([
      'active',
      'active',
      'overdue',
      'cancelled',
    ]);
  });

  test.each([1, 2, 6])('has its cycles read with the interval %i', (cycleInterval) => {
    const cycles = cycleInterval === 1 ? CYCLES : (['daily', 'weekly', 'monthly', 'yearly'] as const);

    expect(
      listUnreadLabels(
        cycles,
        (cycle) => describeCycle(t, cycle, cycleInterval),
        (label) => parseCycle(label)?.cycle,
      ),
    ).toEqual([]);
  });
});
