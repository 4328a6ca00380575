// A payment method is a label, and a payment card a label with an expiry. Neither stores a card's number.
import type { ItemFields } from './item';

type CardFields = Pick<
  ItemFields,
  'category' | 'name' | 'notes' | 'holderName' | 'contractNumber' | 'paymentMethod' | 'documentNumber'
>;

/** The shortest card number has 13 digits. */
const CARD_NUMBER_PATTERN = /\d(?:[ -]?\d){12,}/g;
const VISIBLE_DIGIT_COUNT = 4;

export function containsCardNumber(text: string): boolean {
  return text.search(CARD_NUMBER_PATTERN) !== -1;
}

function shortenCardNumbers(text: string): string {
  return text.replace(CARD_NUMBER_PATTERN, (number) => number.replace(/\D/g, '').slice(-VISIBLE_DIGIT_COUNT));
}

/** Returns the values that replace those of `item` where no form can refuse a number. The last four digits stay. */
export function getCardLabelFields(item: CardFields): Partial<CardFields> {
  const paymentMethod = item.paymentMethod && shortenCardNumbers(item.paymentMethod);
  if (item.category !== 'payment_card') return { paymentMethod };
  const name = shortenCardNumbers(item.name);
  return {
    name,
    notes: shortenCardNumbers(item.notes),
    holderName: item.holderName && shortenCardNumbers(item.holderName),
    contractNumber: item.contractNumber && shortenCardNumbers(item.contractNumber),
    paymentMethod: paymentMethod ?? name,
    documentNumber: null,
  };
}

/** A picture of a payment card shows its number. */
export function isScannable({ category }: Partial<Pick<ItemFields, 'category'>>): boolean {
  return category !== 'payment_card';
}
