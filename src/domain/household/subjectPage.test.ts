import { buildDocument, buildItem } from '../testing/buildItem';
import {
  buildRenamePatch,
  findPaymentCard,
  listMissingCategories,
  listPaidItems,
  splitSubjectItems,
} from './subjectPage';

const TODAY = '2027-01-11';

test('splits items into those that need a person, running ones and ended ones', () => {
  const [overdue, running, ended] = [
    buildItem({ nextDate: '2027-01-08' }),
    buildItem({ autoRenew: true }),
    buildItem({ cancelled: true }),
  ];

  expect(splitSubjectItems([ended, running, overdue], TODAY)).toEqual({
    needsAttention: [overdue],
    inOrder: [running],
    ended: [ended],
  });
});

test('offers insurance for a vehicle whose policy was cancelled', () => {
  const items = [
    buildItem({ category: 'vehicle_insurance', cancelled: true }),
    buildItem({ category: 'vehicle_inspection' }),
  ];

  expect(listMissingCategories({ kind: 'vehicle', key: '', name: '', items }, TODAY)).toEqual([
    'vehicle_insurance',
    'vehicle_service',
  ]);
});

test('a card pays neither itself nor a cancelled item', () => {
  const items = [buildItem(), buildDocument({ category: 'payment_card' }), buildItem({ cancelled: true })];

  expect(listPaidItems(items, TODAY)).toEqual([items[0]]);
});

test('takes the card that expires last', () => {
  const items = ['2031-02-28', '2027-02-28'].map((nextDate) => buildDocument({ category: 'payment_card', nextDate }));

  expect(findPaymentCard(items, TODAY)?.nextDate).toBe('2031-02-28');
});

test('renaming a payment method also renames the card of that name', () => {
  const card = buildDocument({ category: 'payment_card', name: 'Visa 4242', paymentMethod: 'Visa 4242' });

  expect(buildRenamePatch(card, 'paymentMethod', 'Visa 9911')).toEqual({
    name: 'Visa 9911',
    paymentMethod: 'Visa 9911',
  });
});
