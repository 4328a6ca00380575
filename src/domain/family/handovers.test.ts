import { type Handover, listHandoverOffers } from './handovers';

const HANDOVERS: Handover[] = [
  { id: '1', senderId: 'Eva', recipientId: 'Tomas', itemId: 'passport' },
  { id: '2', senderId: 'Eva', recipientId: 'Anna', itemId: 'gym' },
  { id: '3', senderId: 'Eva', recipientId: 'Tomas', itemId: null },
  { id: '4', senderId: 'Anna', recipientId: 'Eva', itemId: 'rent' },
];

test('groups sent hand-overs by recipient', () => {
  expect(listHandoverOffers(HANDOVERS, 'Eva', 'sent')).toEqual([
    { memberId: 'Tomas', handoverIds: ['1', '3'], itemIds: ['passport'], includesGroup: true },
    { memberId: 'Anna', handoverIds: ['2'], itemIds: ['gym'], includesGroup: false },
  ]);
});

test('groups received hand-overs by sender', () => {
  expect(listHandoverOffers(HANDOVERS, 'Eva', 'received')).toEqual([
    { memberId: 'Anna', handoverIds: ['4'], itemIds: ['rent'], includesGroup: false },
  ]);
});
