import type { CatalogueService } from '@/domain/catalogue/catalogue';
import { findServiceInText } from '@/domain/catalogue/textMatching';
import { addDays, addMonths } from '@/domain/dates';
import { normalizeDateText } from '@/domain/dateText/dateText';
import { getCategoryKind } from '@/domain/item';

import { readBillAmount } from './billAmount';
import { hasContractTitle, readCategory } from './category';
import { readContractNumber, readNoticePeriod, readPaymentDayCount, readTermMonthCount } from './contractTerms';
import { readLabelledDates, type LabelledDates, type PaperType } from './labelledDates';
import { readMachineReadableZone } from './machineReadableZone';
import { repairDateDigits } from './recognitionErrors';
import { compileTerms } from './termPattern';
import type { DocumentReading, ReadingContext } from './types';
import { THIRD_PARTY_TERMS } from './vocabulary/titles';

/** The values stand at the start of a paper. The limit bounds the time that pages of terms and conditions can take. */
const MAX_TEXT_LENGTH = 12_000;
const LETTERHEAD_LINE_COUNT = 10;
const THIRD_PARTY_PATTERN = compileTerms(THIRD_PARTY_TERMS);

function normalizePages(pages: string[][]): string {
  return pages
    .flat()
    .join('\n')
    .slice(0, MAX_TEXT_LENGTH)
    .split('\n')
    .map(normalizeDateText)
    .filter(Boolean)
    .map(repairDateDigits)
    .join('\n');
}

/** The first service in the letterhead is the sender. One mention further down is more often an advertisement. */
function findProvider(text: string): CatalogueService | undefined {
  const services = text.split('\n').map((line) => (THIRD_PARTY_PATTERN.test(line) ? null : findServiceInText(line)));
  const repeatedService = services.find((service, index) => service && services.includes(service, index + 1));
  return services.slice(0, LETTERHEAD_LINE_COUNT).find(Boolean) ?? repeatedService ?? undefined;
}

function listExpiryDates(
  text: string,
  dates: LabelledDates,
  { category, isBill }: PaperType,
): DocumentReading['expiryDates'] {
  if (dates.expiryDates.length > 0) return dates.expiryDates;
  const monthCount = readTermMonthCount(text);
  if (monthCount && dates.startDates.length > 0) {
    // A licence is valid on the anniversary of its start, and a contract ends the day before.
    const dayOffset = category === 'driving_licence' ? 0 : -1;
    return dates.startDates.map((startDate) => addDays(addMonths(startDate, monthCount), dayOffset));
  }
  // On a bill, a range is the period that it charges for.
  return isBill ? [] : dates.unlabelledEndDates;
}

function listDueDates(text: string, { dueDates, issueDates }: LabelledDates): DocumentReading['dueDates'] {
  const dayCount = dueDates.length === 0 && readPaymentDayCount(text);
  return dayCount ? issueDates.map((issueDate) => addDays(issueDate, dayCount)) : dueDates;
}

/** Reads the recognized lines of each page. It leaves out whatever it cannot read with confidence. */
export function readDocument(pages: string[][], context: ReadingContext): DocumentReading {
  const text = normalizePages(pages);
  const zones = pages.flatMap((lines) => readMachineReadableZone(lines) ?? []);
  // One zone supplies every value, so that two people's documents in one scan are not mixed.
  const zone = zones.find((fields) => fields.expiryDate) ?? zones[0];
  const billAmount = zone ? null : readBillAmount(text, hasContractTitle(text), context.defaultCurrency);
  const isBill = billAmount !== null && billAmount.cycle === undefined;
  const category = zone?.category ?? readCategory(text, isBill);
  const paperType = { category, hasAmount: billAmount !== null, isBill };
  const dates = readLabelledDates(text, paperType, context);
  const expiryDates = zone?.expiryDate ? [zone.expiryDate] : listExpiryDates(text, dates, paperType);

  if (zone || (category && getCategoryKind(category) === 'document')) {
    const { documentNumber, holderName } = zone ?? {};
    return { kind: 'document', category, documentNumber, holderName, expiryDates, dueDates: [], issueDates: [] };
  }
  const contractNumber = readContractNumber(text);
  const noticePeriod = readNoticePeriod(text);
  const isCommercial = [billAmount, contractNumber, noticePeriod, ...dates.dueDates, ...dates.issueDates].some(Boolean);
  const service = isCommercial || category ? findProvider(text) : undefined;
  const paymentCategory = category ?? service?.category;
  const isPayable = billAmount !== null || dates.dueDates.length > 0;
  return {
    kind: paymentCategory || isPayable ? getCategoryKind(paymentCategory ?? 'other') : undefined,
    category: paymentCategory,
    service,
    ...billAmount,
    contractNumber,
    noticePeriod,
    expiryDates,
    dueDates: listDueDates(text, dates),
    issueDates: dates.issueDates,
  };
}
