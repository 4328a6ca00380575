import { resolveService } from '@/domain/catalogue/catalogue';
import { CATEGORIES_BY_KIND, type Category, getCategoryKind, type ItemFields, type ItemKind } from '@/domain/item';

import type { SheetRow } from './rowReader';
import { findCategory, findKind } from './vocabulary/values';

export type Classification = Pick<ItemFields, 'kind' | 'category'> &
  Partial<Pick<ItemFields, 'serviceId' | 'providerName' | 'providerWebsite'>>;

const MAX_NAME_WORD_COUNT = 8;

/** Looks for a category in the name's words, pairs first: "Car insurance Golf" is not plain insurance. */
function findNameCategory(name: string): Category | undefined {
  const words = name.split(/[\s(),:_]+|['’]s\b/, MAX_NAME_WORD_COUNT).filter(Boolean);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  // Short words such as "pas" and "don" are too often something else.
  const singleWords = words.filter((word) => word.length > 3 || ['gym', 'gas', 'tax'].includes(word.toLowerCase()));
  const categories = [name, ...pairs, ...singleWords].map(findCategory).filter((entry) => entry !== 'other');
  // "Health insurance" and "Phone insurance" are insurance.
  return categories.find((entry) => entry === 'vehicle_insurance' || entry === 'insurance') ?? categories.find(Boolean);
}

/** Returns the kind and category that the row's cells state. A "Type" column may hold either. */
export function getStatedClassification({ values, price, cycleText }: SheetRow): Partial<Classification> {
  // A purchase with a warranty is not a recurring cost.
  const impliedCategory = values.warrantyLength !== '' && cycleText === '' ? 'warranty' : undefined;
  const category = findCategory(values.category) ?? findCategory(values.kind) ?? impliedCategory;
  const kind = findKind(values.kind);
  // Beside an amount, "Visa" and "Credit card" name a bill or a means of payment, and not a document.
  const isCardPayment = !kind && price !== null && (category === 'visa' || category === 'payment_card');
  if (!category || isCardPayment) return { kind };
  const kindCategories: readonly Category[] = kind ? CATEGORIES_BY_KIND[kind] : [];
  if (kindCategories.includes(category)) return { kind, category };
  return category === 'other' ? {} : { kind: getCategoryKind(category), category };
}

function inferKind({ values, price, cycleText }: SheetRow): ItemKind {
  if (values.vehiclePlate !== '') return 'vehicle';
  return values.documentNumber !== '' && !price && cycleText === '' ? 'document' : 'payment';
}

/** Takes what the row states, then the catalogue's entry for its name, then the words of its name. */
export function classifyRow(row: SheetRow): Classification {
  const stated = getStatedClassification(row);
  const { name, providerName } = row.values;
  const service =
    stated.kind === 'document' ? null : resolveService({ name, providerName, category: stated.category ?? 'other' });

  const isCompatible = (category: Category | undefined): boolean => {
    const kind = category && getCategoryKind(category);
    // A row with a price, such as "Passport fee", is a payment whatever it is named after.
    const isPriced = row.price !== null || row.cycleText !== '';
    return kind !== undefined && (stated.kind ? kind === stated.kind : kind !== 'document' || !isPriced);
  };
  const nameCategory = stated.category ? undefined : findNameCategory(name);
  // The name is the more specific where one company sells several things: "Allianz car insurance".
  const guesses = nameCategory && getCategoryKind(nameCategory) !== 'payment' ? [nameCategory] : [];
  const category = stated.category ?? [...guesses, service?.category, nameCategory].find(isCompatible) ?? 'other';
  const kind = stated.kind ?? (category === 'other' ? inferKind(row) : getCategoryKind(category));
  if (!service || kind === 'document') return { kind, category };
  return { kind, category, serviceId: service.id, providerName: service.name, providerWebsite: service.website };
}
