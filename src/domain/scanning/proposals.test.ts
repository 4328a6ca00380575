import type { ItemFields } from '@/domain/item';
import { buildDocument, buildItem } from '@/domain/testing/buildItem';

import { combineProposals, hasAlternatives, listProposals, toNewItemFields } from './proposals';
import { readText, TODAY } from './reading/testing/readText';
import type { Proposal } from './types';

const PASSPORT = 'P<CZENOVAK<<TOMAS<<<<<<<<<<<<<<<<<<<<<<<<<<<|47120593<1CZE8503149M3202023<<<<<<<<<<<<<<00';
const BILL = 'Amount due €44.99|Due date 18.01.2027';
const PLAN = buildItem({ cycle: 'monthly', nextDate: '2027-01-16', amountMinor: 3999, currency: 'EUR' });

function listTextProposals(text: string, item: ItemFields | null, holderNames: string[] = []): Proposal[] {
  return listProposals(readText(text), item, { today: TODAY, userId: 'user', holderNames });
}

describe('a new item', () => {
  test('takes the values of a passport, with its category', () => {
    expect(toNewItemFields(readText(PASSPORT), listTextProposals(PASSPORT, null))).toEqual({
      kind: 'document',
      category: 'passport',
      nextDate: '2032-02-02',
      documentNumber: '47120593',
      holderName: 'Tomas Novak',
    });
  });

  test('takes the spelling of a holder that the household already has', () => {
    expect(combineProposals(listTextProposals(PASSPORT, null, ['Tomáš Novák'])).holderName).toBe('Tomáš Novák');
  });

  test('takes the provider, amount and due date of a bill', () => {
    const text = `Netflix|${BILL}`;

    expect(toNewItemFields(readText(text), listTextProposals(text, null))).toMatchObject({
      kind: 'payment',
      name: 'Netflix',
      cycle: 'monthly',
      amountMinor: 4499,
      nextDate: '2027-01-18',
    });
  });

  test('that was begun as a payment takes "valid until" as the end of its term, and shows the typed one', () => {
    const editorFields = { kind: 'payment', termEndDate: '2028-01-01' } as const;
    const context = { today: TODAY, userId: null, holderNames: [], editorFields };

    expect(listProposals(readText('Valid until 31.12.2029'), null, context)).toMatchObject([
      { patch: { termEndDate: '2029-12-31' }, replacedValue: { date: '2028-01-01' } },
    ]);
  });

  test('gets both readings of an ambiguous date as alternatives', () => {
    expect(hasAlternatives(listTextProposals('Expires 03/02/2027', null), 'expiryDate')).toBe(true);
  });
});

describe('a document', () => {
  test('prefers the machine-readable zone to a label', () => {
    expect(combineProposals(listTextProposals(`Valid until 01.01.2030|${PASSPORT}`, null)).nextDate).toBe('2032-02-02');
  });

  test('is shown the date that a proposal replaces, and no value that it already has', () => {
    const item = buildDocument({ nextDate: '2032-02-20', documentNumber: '47120593', holderName: 'Tomas Novak' });

    expect(listTextProposals(PASSPORT, item)).toMatchObject([
      { name: 'expiryDate', replacedValue: { date: '2032-02-20' } },
    ]);
  });

  test('keeps its old number when it is replaced years before its expiry', () => {
    const item = buildDocument({ nextDate: '2030-05-01', documentNumber: 'OLD1' });

    expect(combineProposals(listTextProposals(PASSPORT, item)).charges).toMatchObject({
      '2030-05-01': { documentNumber: 'OLD1' },
    });
  });

  test('gets the reminder of the category that it is given', () => {
    const item = buildDocument({ category: 'other', extraReminderDays: [] });

    expect(combineProposals(listTextProposals(PASSPORT, item)).extraReminderDays).toEqual([180]);
  });

  test('records its old date and number when the scan shows its successor', () => {
    const item = buildDocument({ nextDate: '2027-02-03', documentNumber: 'OLD1' });

    expect(combineProposals(listTextProposals(PASSPORT, item))).toMatchObject({
      nextDate: '2032-02-02',
      documentNumber: '47120593',
      charges: { '2027-02-03': { documentNumber: 'OLD1' } },
    });
  });
});

describe('a recurring payment', () => {
  test('takes "valid until" as the end of its term', () => {
    expect(combineProposals(listTextProposals('Valid until 31.12.2029', PLAN))).toEqual({ termEndDate: '2029-12-31' });
  });

  test('takes nothing from a passport', () => {
    expect(listTextProposals(PASSPORT, PLAN)).toEqual([]);
  });

  test('is offered a price change and a payment for the nearest charge', () => {
    expect(listTextProposals(BILL, PLAN)).toMatchObject([
      { name: 'priceChange', date: '2027-01-16', replacedValue: { money: { amountMinor: 3999 } } },
      { name: 'payment', patch: { charges: { '2027-01-16': { state: 'paid', amountMinor: 4499 } } } },
    ]);
  });

  test.each<[string, Partial<ItemFields>]>([
    ['its amount varies', { amountVaries: true }],
    ['it has that price', { amountMinor: 4499 }],
    ['its currency differs', { currency: 'CZK' }],
  ])('is offered only the payment when %s', (_condition, fields) => {
    expect(listTextProposals(BILL, { ...PLAN, ...fields })).toMatchObject([{ name: 'payment' }]);
  });

  test('is offered only a price change by a contract', () => {
    expect(listTextProposals('Monthly fee €44.99', PLAN)).toMatchObject([{ name: 'priceChange', date: TODAY }]);
  });

  test('is offered no yearly price when it is paid monthly', () => {
    expect(listTextProposals('Annual fee €480.00', PLAN)).toEqual([]);
  });

  test('replaces an estimated date by the due date', () => {
    const patch = combineProposals(listTextProposals(BILL, { ...PLAN, dateEstimated: true }));

    expect(patch).toMatchObject({ nextDate: '2027-01-18', dateEstimated: false });
  });
});
