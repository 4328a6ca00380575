import { addDays } from '@/domain/dates';

import { type HouseholdName, HOUSEHOLDS } from '../testing/households';
import { scoreDetection } from '../testing/scoreDetection';

const SEED_COUNT = 12;

test.each(Object.keys(HOUSEHOLDS) as HouseholdName[])(
  'reaches a recall and a precision of 0.95 on %s statements',
  async (household) => {
    const totals = { found: 0, missed: 0, false: 0 };
    for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
      const endDate = addDays('2027-01-10', -3 * seed);
      const score = await scoreDetection({
        household,
        seed,
        endDate,
        monthCount: 12,
        purchaseFactor: 2 ** ((seed % 3) - 1),
      });
      totals.found += score.runningCount - score.missedTexts.length;
      totals.missed += score.missedTexts.length;
      totals.false += score.falseTexts.length;
    }

    expect(totals.found / (totals.found + totals.missed)).toBeGreaterThanOrEqual(0.95);
    expect(totals.found / (totals.found + totals.false)).toBeGreaterThanOrEqual(0.95);
  },
  30_000,
);
