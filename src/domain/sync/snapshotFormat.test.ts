import fc from 'fast-check';

import { buildItem } from '../testing/buildItem';
import { buildPaidCharge } from '../testing/buildPaidCharge';
import { compactSnapshot, expandSnapshot } from './snapshotFormat';

test('a charge stores only what differs from the one before it', () => {
  const charges = { '2027-01-15': buildPaidCharge(), '2027-02-15': buildPaidCharge({ amountMinor: 1200 }) };

  expect(compactSnapshot(buildItem({ charges })).charges).toEqual({
    '2027-01-15': { state: 'paid', amountMinor: 1000, currency: 'EUR' },
    '2027-02-15': { amountMinor: 1200 },
  });
});

test('a snapshot is the same after it is stored and read', () => {
  const charge = fc.record({
    state: fc.constantFrom('paid', 'skipped'),
    amountMinor: fc.constantFrom(null, 0, 1000),
    source: fc.constantFrom('user', 'assumed'),
  });
  const charges = fc.dictionary(fc.uuid(), charge.map(buildPaidCharge), { noNullPrototype: true });

  fc.assert(
    fc.property(fc.record({ charges, notes: fc.string(), reminderDays: fc.constantFrom(0, 7) }), (fields) => {
      const snapshot = buildItem(fields);

      expect(expandSnapshot(JSON.parse(JSON.stringify(compactSnapshot(snapshot))))).toEqual(snapshot);
    }),
    { seed: 1 },
  );
});
