import { listAttentionItems } from '../attention';
import { compareDates } from '../dates';
import type { Category, IsoDate, Item } from '../item';
import type { ItemPatch } from '../itemPatch';
import { getNextDueDate } from '../schedule';
import { isCancelled } from '../status';
import { type Subject, SUBJECT_FIELDS, type SubjectKind } from '../subjects';

export interface SubjectSections {
  needsAttention: Item[];
  inOrder: Item[];
  ended: Item[];
}

/** What each kind of subject usually has, most important first. */
const USUAL_CATEGORIES: Record<SubjectKind, readonly Category[]> = {
  person: ['passport', 'id_card', 'health_card', 'driving_licence', 'certificate'],
  vehicle: ['vehicle_insurance', 'vehicle_inspection', 'vehicle_service', 'vehicle_tax', 'vehicle_registration'],
  paymentMethod: ['payment_card'],
};

const MAX_MISSING_CATEGORY_COUNT = 2;

function sortByDate(items: Item[], today: IsoDate): Item[] {
  return items.sort((first, second) => compareDates(getNextDueDate(first, today), getNextDueDate(second, today)));
}

export function splitSubjectItems(items: readonly Item[], today: IsoDate): SubjectSections {
  const needsAttention = listAttentionItems(items, today);
  const listedItems = new Set(needsAttention);
  const otherItems = sortByDate(
    items.filter((item) => !listedItems.has(item)),
    today,
  );
  return {
    needsAttention,
    inOrder: otherItems.filter((item) => !isCancelled(item, today)),
    ended: otherItems.filter((item) => isCancelled(item, today)),
  };
}

/** Lists the first usual categories of which the subject has no running item. */
export function listMissingCategories({ kind, items }: Subject<Item>, today: IsoDate): Category[] {
  return USUAL_CATEGORIES[kind]
    .filter((category) => !items.some((item) => item.category === category && !isCancelled(item, today)))
    .slice(0, MAX_MISSING_CATEGORY_COUNT);
}

/** Lists the running items that a payment method pays. A document that it once bought is not one. */
export function listPaidItems(items: readonly Item[], today: IsoDate): Item[] {
  return items.filter((item) => item.kind !== 'document' && !isCancelled(item, today));
}

/** Returns the payment method's card that expires last. */
export function findPaymentCard(items: readonly Item[], today: IsoDate): Item | undefined {
  return sortByDate(
    items.filter((item) => item.category === 'payment_card' && !isCancelled(item, today)),
    today,
  ).at(-1);
}

/** Moves `item` to the subject called `name`. A card that is named after its payment method follows it. */
export function buildRenamePatch(item: Item, kind: SubjectKind, name: string): ItemPatch {
  const isNamedAfterMethod =
    kind === 'paymentMethod' && item.category === 'payment_card' && item.name === item.paymentMethod;
  return { [SUBJECT_FIELDS[kind]]: name, ...(isNamedAfterMethod && { name }) };
}
