import isEqual from 'fast-deep-equal';

import { resolveService } from '@/domain/catalogue/catalogue';
import { buildRenewalPatch, type RecordContext } from '@/domain/chargePatches';
import { addMonths, getDayOfMonth, MONTHS_PER_YEAR } from '@/domain/dates';
import type { IsoDate, ItemFields } from '@/domain/item';
import { buildCategoryPatch } from '@/domain/itemDefaults';
import { combinePatches, type ItemPatch } from '@/domain/itemPatch';
import { MAX_TEXT_FIELD_LENGTH } from '@/domain/limits';
import { isRecurring } from '@/domain/recurrence';
import { getOutstandingDate } from '@/domain/schedule';
import { findSubjectName } from '@/domain/subjects';

import { listBillProposals } from './billProposals';
import type { DocumentReading } from './reading/types';
import type { Proposal, ProposalName, ProposalValue } from './types';

export interface ProposalContext extends RecordContext {
  /** The household's own spellings, which a machine-readable zone lacks. */
  holderNames: readonly string[];
  /** What the editor of a new item already holds. */
  editorFields?: Partial<ItemFields>;
}

/** A smaller step is a corrected date, not a renewed document. */
const MIN_RENEWAL_MONTH_COUNT = 6;

function toTextValue(text: string | null | undefined): ProposalValue | null {
  return text ? { type: 'text', text } : null;
}

function toDateValue(date: IsoDate | null | undefined): ProposalValue | null {
  return date ? { type: 'date', date } : null;
}

function proposeText(
  name: 'documentNumber' | 'holderName' | 'contractNumber',
  text: string | undefined,
  item: ItemFields | null,
): Proposal[] {
  if (!text || text.length > MAX_TEXT_FIELD_LENGTH) return [];
  return [{ name, value: { type: 'text', text }, replacedValue: toTextValue(item?.[name]), patch: { [name]: text } }];
}

function proposeDates(
  name: ProposalName,
  dates: IsoDate[],
  replacedDate: IsoDate | null | undefined,
  buildPatch: (date: IsoDate) => ItemPatch,
): Proposal[] {
  // The item's own date settles which reading is meant.
  if (replacedDate && dates.includes(replacedDate)) return [];
  return dates.map((date) => ({
    name,
    value: { type: 'date', date },
    replacedValue: toDateValue(replacedDate),
    patch: buildPatch(date),
  }));
}

function buildNextDatePatch(date: IsoDate): ItemPatch {
  return { nextDate: date, billingDay: getDayOfMonth(date), dateEstimated: false };
}

/** A new number marks a document that was replaced early, after a loss or a change of name. */
function isRenewal(item: ItemFields, reading: DocumentReading, expiryDate: IsoDate, today: IsoDate): boolean {
  const { nextDate, dateEstimated, documentNumber } = item;
  if (nextDate === null || dateEstimated || expiryDate < addMonths(nextDate, MIN_RENEWAL_MONTH_COUNT)) return false;
  const hasNewNumber = !!documentNumber && !!reading.documentNumber && reading.documentNumber !== documentNumber;
  return hasNewNumber || nextDate <= addMonths(today, MONTHS_PER_YEAR);
}

/** On an item whose date is a charge, "valid until" is the end of its term. */
function hasChargeDate(reading: DocumentReading, item: ItemFields | null, context: ProposalContext): boolean {
  if (item) return item.kind === 'payment' || isRecurring(item);
  if ((reading.kind ?? 'payment') === 'payment' && context.editorFields?.kind === 'payment') return true;
  const cycle = reading.cycle ?? reading.service?.cycle;
  return reading.dueDates.length > 0 || (!!cycle && cycle !== 'yearly' && cycle !== 'one_time');
}

function proposeExpiry(reading: DocumentReading, item: ItemFields | null, context: ProposalContext): Proposal[] {
  if (hasChargeDate(reading, item, context)) {
    return proposeDates('termEndDate', reading.expiryDates, item?.termEndDate, (termEndDate) => ({ termEndDate }));
  }
  return proposeDates('expiryDate', reading.expiryDates, item?.nextDate, (nextDate) => {
    if (!item) return { nextDate };
    return isRenewal(item, reading, nextDate, context.today)
      ? buildRenewalPatch(item, { nextDate }, context)
      : { nextDate, billingDay: null, dateEstimated: false };
  });
}

/** One bill does not move a schedule that the user has set. */
function proposeDueDate({ dueDates }: DocumentReading, item: ItemFields | null, today: IsoDate): Proposal[] {
  if (!item) return proposeDates('dueDate', dueDates, null, (nextDate) => ({ nextDate }));
  const isApplicable = isRecurring(item) ? item.dateEstimated : item.kind === 'payment';
  return isApplicable ? proposeDates('dueDate', dueDates, getOutstandingDate(item, today), buildNextDatePatch) : [];
}

function proposeCategory({ category, kind }: DocumentReading, item: ItemFields | null): Proposal[] {
  if (!category || (item && (item.category !== 'other' || item.kind !== kind))) return [];
  const patch = item ? buildCategoryPatch(item, category) : { category };
  const replacedValue = item && ({ type: 'category', category: item.category } as const);
  return [{ name: 'category', value: { type: 'category', category }, replacedValue, patch }];
}

function proposeProvider({ service, cycle }: DocumentReading, item: ItemFields | null): Proposal[] {
  if (!service || (item && resolveService(item) === service)) return [];
  const patch = {
    serviceId: service.id,
    providerName: service.name,
    providerWebsite: item?.providerWebsite ?? service.website,
    ...(!item && { name: service.name, cycle: cycle ?? service.cycle }),
  };
  return [
    {
      name: 'provider',
      value: { type: 'text', text: service.name },
      replacedValue: toTextValue(item?.providerName),
      patch,
    },
  ];
}

function proposeAmount({ amount, cycle }: DocumentReading): Proposal[] {
  if (!amount) return [];
  const patch = { ...amount, ...(cycle && { cycle }) };
  return [{ name: 'amount', value: { type: 'money', money: amount, cycle }, replacedValue: null, patch }];
}

function proposeNoticePeriod({ noticePeriod }: DocumentReading, item: ItemFields | null): Proposal[] {
  if (!noticePeriod) return [];
  const { noticePeriodCount: count, noticePeriodUnit: unit } = item ?? {};
  return [
    {
      name: 'noticePeriod',
      value: { type: 'noticePeriod', ...noticePeriod },
      replacedValue: count && unit ? { type: 'noticePeriod', count, unit } : null,
      patch: { noticePeriodCount: noticePeriod.count, noticePeriodUnit: noticePeriod.unit },
    },
  ];
}

function listDocumentProposals(
  reading: DocumentReading,
  item: ItemFields | null,
  context: ProposalContext,
): Proposal[] {
  const { documentNumber, holderName } = reading;
  return [
    ...proposeText('documentNumber', documentNumber, item),
    ...proposeText('holderName', holderName && (findSubjectName(context.holderNames, holderName) ?? holderName), item),
  ];
}

function listContractProposals(reading: DocumentReading, item: ItemFields | null, context: RecordContext): Proposal[] {
  return [
    ...proposeProvider(reading, item),
    ...(item ? listBillProposals(reading, item, context) : proposeAmount(reading)),
    ...proposeDueDate(reading, item, context.today),
    ...proposeText('contractNumber', reading.contractNumber, item),
    ...proposeNoticePeriod(reading, item),
  ];
}

function addEditorValue(proposal: Proposal, fields: Partial<ItemFields>): Proposal {
  const { name, nextDate, amountMinor, currency } = fields;
  const values: Partial<Record<ProposalName, ProposalValue | null>> = {
    provider: toTextValue(name),
    expiryDate: toDateValue(nextDate),
    dueDate: toDateValue(nextDate),
    termEndDate: toDateValue(fields.termEndDate),
    amount: amountMinor && currency ? { type: 'money', money: { amountMinor, currency } } : null,
    documentNumber: toTextValue(fields.documentNumber),
    holderName: toTextValue(fields.holderName),
    contractNumber: toTextValue(fields.contractNumber),
  };
  const replacedValue = values[proposal.name] ?? null;
  return isEqual(replacedValue, proposal.value) ? proposal : { ...proposal, replacedValue };
}

/** Lists the values of `reading` that would change `item`, or that a new item would get when `item` is null. */
export function listProposals(reading: DocumentReading, item: ItemFields | null, context: ProposalContext): Proposal[] {
  const isDocument = (item ?? reading).kind === 'document';
  // A passport's expiry is not the end of the contract that it is filed with.
  if (!isDocument && reading.kind === 'document' && reading.category !== 'warranty') return [];
  const proposals = [
    ...proposeCategory(reading, item),
    ...(isDocument ? [] : listContractProposals(reading, item, context)),
    ...proposeExpiry(reading, item, context),
    ...(isDocument ? listDocumentProposals(reading, item, context) : []),
  ];
  return proposals
    .filter(({ value, replacedValue }) => !isEqual(value, replacedValue))
    .map((proposal) => (context.editorFields ? addEditorValue(proposal, context.editorFields) : proposal));
}

export function hasAlternatives(proposals: readonly Proposal[], name: ProposalName): boolean {
  return proposals.filter((proposal) => proposal.name === name).length > 1;
}

export function combineProposals(proposals: readonly Proposal[]): ItemPatch {
  return combinePatches(...proposals.map(({ patch }) => patch));
}

/** Returns the fields that accepted proposals give a new item. */
export function toNewItemFields(reading: DocumentReading, proposals: readonly Proposal[]): Partial<ItemFields> {
  const { charges, priceChanges, earlierDueDates, earlierReimbursements, pauses, tasks, ...fields } =
    combineProposals(proposals);
  return { ...(reading.kind && { kind: reading.kind }), ...fields };
}
