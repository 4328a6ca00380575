import { addDays, addMonths, compareDates, getLaterDate } from '../dates';
import type { Category, IsoDate, Item } from '../item';
import { listPauses } from '../pauses';
import { isAutoRenewing } from '../recurrence';
import { getEndDate, getNextDueDate } from '../schedule';
import { isCancelled } from '../status';
import { getSubjectKey, listSubjects } from '../subjects';
import { normalizeSearchText } from '../text';

export const TRAVEL_CATEGORIES: readonly Category[] = [
  'passport',
  'id_card',
  'visa',
  'driving_licence',
  'health_card',
  'vaccination_card',
];
/** A vehicle may not be driven without these, so one that has ended counts until it has a successor. */
const MANDATORY_CATEGORIES: readonly Category[] = ['vehicle_insurance', 'vehicle_inspection'];
const VEHICLE_CATEGORIES: readonly Category[] = [
  ...MANDATORY_CATEGORIES,
  'vehicle_registration',
  'vehicle_tax',
  'vignette',
  'leasing',
];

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

export type ValidityStatus =
  'valid' | 'renewsAutomatically' | 'expiresBeforeDeparture' | 'expiresDuringTrip' | 'expiresTooSoonAfterReturn';

export interface ItemCheck {
  item: Item;
  /** `MAX_DATE` for a document that never expires. */
  expiryDate: IsoDate;
  status: ValidityStatus;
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
  /** The number of `subjectChecks` with a `missing` value. The check passes only when it is 0. */
  incompleteTravellerCount: number;
}

export function getTripSubjectKey(type: TripSubject['type'], name: string | null): string {
  return `${type}:${getSubjectKey(name ?? '')}`;
}

function getSubjectIdentity(item: Item, today: IsoDate): Pick<TripSubject, 'type' | 'name'> | null {
  if (item.deleted || (isCancelled(item, today) && !MANDATORY_CATEGORIES.includes(item.category))) return null;
  if (VEHICLE_CATEGORIES.includes(item.category)) return { type: 'vehicle', name: item.vehiclePlate };
  return TRAVEL_CATEGORIES.includes(item.category) ? { type: 'traveller', name: item.holderName } : null;
}

function compareSubjects(first: TripSubject, second: TripSubject): number {
  if (first.name === null || second.name === null) return Number(first.name === null) - Number(second.name === null);
  return first.name.localeCompare(second.name);
}

/** Groups travel documents by holder and vehicle obligations by plate. Every person and `extraNames` can travel. */
export function listTripSubjects(items: readonly Item[], today: IsoDate, extraNames: readonly string[]): TripSubject[] {
  const subjects = new Map<string, TripSubject>();
  function ensureSubject(type: TripSubject['type'], name: string | null): TripSubject {
    const key = getTripSubjectKey(type, name);
    const subject = subjects.get(key) ?? { key, type, name, items: [] };
    subjects.set(key, subject);
    return subject;
  }

  for (const { name } of listSubjects(items, 'person')) ensureSubject('traveller', name);
  for (const item of items) {
    const identity = getSubjectIdentity(item, today);
    if (identity) ensureSubject(identity.type, identity.name).items.push(item);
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
export function listNamesWithoutDocuments(names: readonly string[], items: readonly Item[]): string[] {
  const holderNames = listSubjects(items, 'person').map(({ name }) => name);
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

function needsRenewal(status: ValidityStatus): boolean {
  return status !== 'valid' && status !== 'renewsAutomatically';
}

function getValidityStatus(item: Item, expiryDate: IsoDate, trip: Trip): ValidityStatus {
  if (expiryDate < trip.departureDate) return 'expiresBeforeDeparture';
  if (expiryDate < trip.returnDate) return 'expiresDuringTrip';
  if (TRAVEL_CATEGORIES.includes(item.category) && expiryDate < getRequiredValidityDate(trip))
    return 'expiresTooSoonAfterReturn';
  return 'valid';
}

/** Returns the last day of cover, or null for an automatic item that runs through the trip. */
function findCoverEndDate(item: Item, today: IsoDate, trip: Trip): IsoDate | null {
  // How long cover outlasts a last payment is unknown, so it counts as ending on that date.
  const endDate = getEndDate(item);
  if (isCancelled(item, today)) return endDate !== null && endDate < today ? endDate : addDays(today, -1);
  const pause = listPauses(item).find(({ from, to }) => from <= trip.returnDate && to >= trip.departureDate);
  if (pause) return addDays(pause.from, -1);
  if (!isAutoRenewing(item)) return getNextDueDate(item, today);
  return endDate !== null && endDate < trip.returnDate ? endDate : null;
}

function checkItem(item: Item, today: IsoDate, trip: Trip): ItemCheck {
  const expiryDate = findCoverEndDate(item, today, trip);
  if (expiryDate !== null) return { item, expiryDate, status: getValidityStatus(item, expiryDate, trip) };
  const dueDate = getNextDueDate(item, today);
  return { item, expiryDate: dueDate, status: dueDate < trip.returnDate ? 'renewsAutomatically' : 'valid' };
}

/** An obligation with an end is replaced by one of its category that lasts longer and leaves no gap in the trip. */
function hasSuccessor(
  { item, expiryDate }: ItemCheck,
  checks: readonly ItemCheck[],
  today: IsoDate,
  trip: Trip,
): boolean {
  const hasEnd = isCancelled(item, today) || getEndDate(item) !== null;
  if (!hasEnd || !VEHICLE_CATEGORIES.includes(item.category)) return false;
  const latestStartDate = getLaterDate(trip.departureDate, addDays(expiryDate, 1));
  return checks.some(
    (other) =>
      other.item !== item &&
      other.item.category === item.category &&
      (other.status === 'renewsAutomatically' || other.expiryDate > expiryDate) &&
      (other.item.startDate ?? latestStartDate) <= latestStartDate,
  );
}

function checkItems(items: readonly Item[], today: IsoDate, trip: Trip): ItemCheck[] {
  const checks = items.map((item) => checkItem(item, today, trip));
  return checks
    .filter((check) => !needsRenewal(check.status) || !hasSuccessor(check, checks, today, trip))
    .sort(compareItemChecks);
}

function findMissingDocument({ type, items }: TripSubject): SubjectCheck['missing'] {
  if (type === 'vehicle') return null;
  if (items.length === 0) return 'anyDocument';
  return items.some(({ category }) => category === 'passport' || category === 'id_card') ? null : 'identityDocument';
}

function compareItemChecks(first: ItemCheck, second: ItemCheck): number {
  const urgencyDifference = Number(needsRenewal(second.status)) - Number(needsRenewal(first.status));
  return urgencyDifference || compareDates(first.expiryDate, second.expiryDate);
}

/** Compares each subject's items with the trip. An item is valid through its expiry date. */
export function checkTrip(subjects: readonly TripSubject[], today: IsoDate, trip: Trip): TripResult {
  const subjectChecks = subjects.map((subject) => ({
    subject,
    itemChecks: checkItems(subject.items, today, trip),
    missing: findMissingDocument(subject),
  }));
  return {
    subjectChecks,
    renewalCount: subjectChecks.flatMap(({ itemChecks }) => itemChecks).filter(({ status }) => needsRenewal(status))
      .length,
    incompleteTravellerCount: subjectChecks.filter(({ missing }) => missing !== null).length,
  };
}
