import { addMonths, compareDates } from '../dates';
import type { IsoDate, Item } from '../item';
import { hasVehiclePlate } from '../itemForm';
import { isAutoRenewing } from '../recurrence';
import { getLastPaymentDate, getNextDueDate } from '../schedule';
import { isCancelled } from '../status';
import { normalizeSearchText } from '../text';

export const REQUIRED_VALIDITY_MONTHS = [0, 3, 6] as const;
export type RequiredValidityMonths = (typeof REQUIRED_VALIDITY_MONTHS)[number];

export interface Trip {
  departureDate: IsoDate;
  returnDate: IsoDate;
  /** How long personal documents must stay valid after the return. */
  requiredValidityMonths: RequiredValidityMonths;
}

/** A traveller or a vehicle, with the items that belong to it. */
export interface TripSubject {
  key: string;
  type: 'traveller' | 'vehicle';
  /** The holder's name or the plate; null collects the items that have none. */
  name: string | null;
  items: Item[];
}

export type TripVerdict =
  'valid' | 'renewsAutomatically' | 'expiresBeforeDeparture' | 'expiresDuringTrip' | 'expiresTooSoonAfterReturn';

export interface ItemCheck {
  item: Item;
  expiryDate: IsoDate;
  verdict: TripVerdict;
}

export interface SubjectCheck {
  subject: TripSubject;
  /** Those that need renewal first, then by expiry date. */
  itemChecks: ItemCheck[];
  /** What a traveller lacks: any document at all, or a passport or identity card. */
  missing: 'anyDocument' | 'identityDocument' | null;
}

export interface TripResult {
  subjectChecks: SubjectCheck[];
  renewalCount: number;
  /** Travellers whose documents are missing. While there is one, the result is never an all-clear. */
  incompleteTravellerCount: number;
}

/** Case and spacing are ignored; diacritics are not, because merging two people could hide a missing document. */
export function getSubjectKey(type: TripSubject['type'], name: string | null): string {
  return `${type}:${(name ?? '').normalize('NFC').toLowerCase().replace(/[\s-]/g, '')}`;
}

function getSubjectIdentity(item: Item): Pick<TripSubject, 'type' | 'name'> | null {
  if (hasVehiclePlate(item)) return { type: 'vehicle', name: item.vehiclePlate?.trim() || null };
  if (item.kind === 'document') return { type: 'traveller', name: item.holderName?.trim() || null };
  return null;
}

function compareSubjects(first: TripSubject, second: TripSubject): number {
  if (first.name === null || second.name === null) return Number(first.name === null) - Number(second.name === null);
  return first.name.localeCompare(second.name);
}

/** Groups current documents by holder and vehicle items by plate. `extraNames` adds travellers without documents. */
export function listTripSubjects(items: readonly Item[], today: IsoDate, extraNames: readonly string[]): TripSubject[] {
  const subjects = new Map<string, TripSubject>();
  function ensureSubject(type: TripSubject['type'], name: string | null): TripSubject {
    const key = getSubjectKey(type, name);
    const subject = subjects.get(key) ?? { key, type, name, items: [] };
    subjects.set(key, subject);
    return subject;
  }

  for (const item of items) {
    const identity = getSubjectIdentity(item);
    if (identity === null || item.deleted || isCancelled(item, today)) continue;
    ensureSubject(identity.type, identity.name).items.push(item);
  }
  for (const name of extraNames) ensureSubject('traveller', name);
  return [...subjects.values()].sort(compareSubjects);
}

function splitIntoWords(name: string): string[] {
  return normalizeSearchText(name).split(/\s+/).filter(Boolean);
}

/** Returns whether one name is the other or a shorter form of it, as "Eva" is of "Eva Nováková". */
function isSimilarName(first: string, second: string): boolean {
  const firstWords = splitIntoWords(first);
  const secondWords = splitIntoWords(second);
  return (
    firstWords.every((word) => secondWords.includes(word)) || secondWords.every((word) => firstWords.includes(word))
  );
}

/** Returns the `names` that resemble no holder, so that the choice of travellers offers each person once. */
export function listNamesWithoutDocuments(names: readonly string[], items: readonly Item[], today: IsoDate): string[] {
  const holderNames = listTripSubjects(items, today, []).flatMap(({ type, name }) =>
    type === 'traveller' && name ? [name] : [],
  );
  return names.filter((name) => !holderNames.some((holderName) => isSimilarName(name, holderName)));
}

export function findReturnDateError(
  departureDate: IsoDate | null,
  returnDate: IsoDate,
  today: IsoDate,
): 'returnBeforeDeparture' | 'returnInPast' | null {
  if (departureDate !== null && returnDate < departureDate) return 'returnBeforeDeparture';
  return returnDate < today ? 'returnInPast' : null;
}

export function getRequiredValidityDate(trip: Trip): IsoDate {
  return addMonths(trip.returnDate, trip.requiredValidityMonths);
}

function needsRenewal(verdict: TripVerdict): boolean {
  return verdict !== 'valid' && verdict !== 'renewsAutomatically';
}

function getVerdict(item: Item, expiryDate: IsoDate, trip: Trip): TripVerdict {
  if (expiryDate < trip.departureDate) return 'expiresBeforeDeparture';
  if (expiryDate < trip.returnDate) return 'expiresDuringTrip';
  if (!hasVehiclePlate(item) && expiryDate < getRequiredValidityDate(trip)) return 'expiresTooSoonAfterReturn';
  return 'valid';
}

function checkItem(item: Item, today: IsoDate, trip: Trip): ItemCheck {
  const dueDate = getNextDueDate(item, today);
  if (!isAutoRenewing(item)) return { item, expiryDate: dueDate, verdict: getVerdict(item, dueDate, trip) };
  // How long cover outlasts a last payment is unknown, so it counts as ending on that date.
  const lastPaymentDate = getLastPaymentDate(item);
  if (lastPaymentDate !== null && lastPaymentDate < trip.returnDate) {
    return { item, expiryDate: lastPaymentDate, verdict: getVerdict(item, lastPaymentDate, trip) };
  }
  return { item, expiryDate: dueDate, verdict: dueDate < trip.returnDate ? 'renewsAutomatically' : 'valid' };
}

function findMissingDocument({ type, items }: TripSubject): SubjectCheck['missing'] {
  if (type === 'vehicle') return null;
  if (items.length === 0) return 'anyDocument';
  return items.some(({ category }) => category === 'passport' || category === 'id_card') ? null : 'identityDocument';
}

function compareItemChecks(first: ItemCheck, second: ItemCheck): number {
  const urgencyDifference = Number(needsRenewal(second.verdict)) - Number(needsRenewal(first.verdict));
  return urgencyDifference || compareDates(first.expiryDate, second.expiryDate);
}

/** Compares each subject's items with the trip. An item is valid through its expiry date. */
export function checkTrip(subjects: readonly TripSubject[], today: IsoDate, trip: Trip): TripResult {
  const subjectChecks = subjects.map((subject) => ({
    subject,
    itemChecks: subject.items.map((item) => checkItem(item, today, trip)).sort(compareItemChecks),
    missing: findMissingDocument(subject),
  }));
  return {
    subjectChecks,
    renewalCount: subjectChecks.flatMap(({ itemChecks }) => itemChecks).filter(({ verdict }) => needsRenewal(verdict))
      .length,
    incompleteTravellerCount: subjectChecks.filter(({ missing }) => missing !== null).length,
  };
}
