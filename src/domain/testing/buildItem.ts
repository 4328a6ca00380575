import { DEFAULT_ITEM_FIELDS, type Item } from '../item';

/** Builds a synced, private payment of 10.00 EUR a month that is due on 2027-02-15 and is renewed manually. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    ...DEFAULT_ITEM_FIELDS,
    id: '00000000-0000-4000-8000-000000000001',
    ownerId: '00000000-0000-4000-8000-0000000000a1',
    kind: 'payment',
    category: 'streaming',
    name: 'Film streaming',
    amountMinor: 1000,
    currency: 'EUR',
    cycle: 'monthly',
    nextDate: '2027-02-15',
    visibilityChangeId: null,
    updatedAt: '2027-01-01T00:00:00.000Z',
    deletedAt: null,
    attachments: [],
    syncState: 'synced',
    ...overrides,
  };
}

/** Builds a passport that expires on 2027-02-15. */
export function buildDocument(overrides: Partial<Item> = {}): Item {
  return buildItem({
    kind: 'document',
    category: 'passport',
    name: 'Passport',
    amountMinor: null,
    currency: null,
    cycle: null,
    ...overrides,
  });
}
