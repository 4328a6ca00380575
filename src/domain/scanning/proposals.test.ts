import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { listProposals, toItemChanges } from './proposals';

const PASSPORT_LINES = ['P<CZENOVAK<<TOMAS<<<<<<<<<<<<<<<<<<<<<<<<<<<', '47120593<1CZE8503149M3202023<<<<<<<<<<<<<<00'];
const DATE_PROPOSAL = { fieldName: 'nextDate', value: '2032-02-02' } as const;

test('prefers the machine-readable zone to a label on an earlier page', () => {
  expect(listProposals([['Valid until 01.01.2030'], PASSPORT_LINES])).toEqual([
    DATE_PROPOSAL,
    { fieldName: 'documentNumber', value: '47120593' },
    { fieldName: 'holderName', value: 'Tomas Novak' },
  ]);
});

test('proposes a labelled date when there is no zone', () => {
  expect(listProposals([['Terms'], ['Valid until 02.02.2032']])).toEqual([DATE_PROPOSAL]);
});

test('proposes nothing when nothing is found', () => {
  expect(listProposals([['Terms and conditions'], []])).toEqual([]);
});

test('leaves out values that the item already has', () => {
  const item = buildDocument({ documentNumber: '47120593', holderName: 'Tomas Novak' });

  expect(listProposals([PASSPORT_LINES], item)).toEqual([DATE_PROPOSAL]);
});

test('proposes no document fields for a payment', () => {
  expect(listProposals([PASSPORT_LINES], buildItem())).toEqual([DATE_PROPOSAL]);
});

test('resets the billing day with a new date', () => {
  expect(toItemChanges([DATE_PROPOSAL])).toEqual({ nextDate: '2032-02-02', billingDay: null });
});

test('leaves the schedule alone when no date is confirmed', () => {
  expect(toItemChanges([{ fieldName: 'holderName', value: 'Eva' }])).toEqual({ holderName: 'Eva' });
});
