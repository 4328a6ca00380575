import { getService } from '@/domain/catalogue/catalogue';
import { findMemberName, type Group } from '@/domain/family/group';
import type { Charge, Cycle, IsoDate, ItemTask, PriceChange } from '@/domain/item';
import { isIsoDate, MAX_DATE } from '@/domain/dates';
import type { ContentPatch } from '@/domain/sync/types';
import type { TranslationKey } from '@/i18n/catalogues';
import { describeCycle } from '@/i18n/describeCycle';
import { describeBillingMonths, describeMonthCount } from '@/i18n/describeMonths';
import englishCommon from '@/i18n/locales/en/common.json';
import type { Localizer } from '@/i18n/localizer';

const MAX_LINE_COUNT = 4;
const MAX_TEXT_LENGTH = 300;

/** These are described with the other fields of their group. */
const GROUPED_FIELD_NAMES = ['kind', 'currency', 'cycle'];

type Line = [label: string, value: string];

/** What gives a stored value its meaning. */
export interface ValueContext {
  /** The item's currency; null when it has none, or has left the phone. */
  currency: string | null;
  group: Group | null;
}

interface Price {
  amountMinor?: number | null;
  currency?: string | null;
  cycle?: Cycle | null;
  cycleInterval?: number;
}

function describePrice(
  { t, formatMoney }: Localizer,
  { amountMinor, currency, cycle, cycleInterval = 1 }: Price,
): string {
  const amount = typeof amountMinor === 'number' && currency ? formatMoney(amountMinor, currency) : t('common.notSet');
  return cycle ? `${amount} · ${describeCycle(t, cycle, cycleInterval)}` : amount;
}

function describePriceChange(localizer: Localizer, date: IsoDate, change: PriceChange | null): Line {
  const { t, formatDate } = localizer;
  return [t('sync.values.price', { date: formatDate(date) }), describePrice(localizer, change ?? {})];
}

function describeCharge(localizer: Localizer, key: string, charge: Charge | null): Line {
  const { t, formatDate } = localizer;
  const date = isIsoDate(key) ? key : charge?.paidDate;
  const label = date ? t('sync.values.charge', { date: formatDate(date) }) : t('common.kinds.payment');
  if (charge === null) return [label, t('common.notSet')];
  return [label, charge.state === 'skipped' ? t('sync.values.skipped') : describePrice(localizer, charge)];
}

function describePause({ t, formatDate }: Localizer, firstDate: IsoDate, lastDate: IsoDate | null): Line {
  const label = t('sync.values.pause', { date: formatDate(firstDate) });
  if (lastDate === null) return [label, t('common.notSet')];
  return [label, lastDate === MAX_DATE ? t('sync.values.yes') : t('sync.values.until', { date: formatDate(lastDate) })];
}

function describeTask({ t }: Localizer, task: ItemTask | null): Line {
  return [t(task?.completedAt ? 'sync.values.completedTask' : 'sync.values.task'), task?.title ?? t('common.notSet')];
}

function describeValue(localizer: Localizer, name: string, value: unknown): string {
  const { t, formatDate, formatNumber } = localizer;
  if (value === null || String(value) === '') return t('common.notSet');
  if (typeof value === 'boolean') return t(value ? 'sync.values.yes' : 'sync.values.no');
  if (typeof value === 'number') return formatNumber(value);
  if (name === 'billingMonths') return describeBillingMonths(localizer, value as number[]);
  const text = String(value);
  if (name === 'category') return t(`common.categories.${text}` as TranslationKey);
  if (name.endsWith('Date')) return formatDate(text);
  const characters = [...text];
  return characters.length > MAX_TEXT_LENGTH ? `${characters.slice(0, MAX_TEXT_LENGTH).join('')}…` : text;
}

function listGroupLines(localizer: Localizer, values: ContentPatch): (Line | false)[] {
  const { t, formatDate } = localizer;
  const { amountMinor, priceChanges, noticePeriodCount: count, noticePeriodUnit: unit, cancellationDate } = values;
  const reminderDays = [values.reminderDays ?? [], values.extraReminderDays ?? []].flat();
  return [
    amountMinor !== undefined && !priceChanges && [t('common.fields.amount'), describePrice(localizer, values)],
    count !== undefined && [
      t('common.fields.noticePeriod'),
      count !== null && unit ? t(`common.duration.${unit}`, { count }) : t('common.notSet'),
    ],
    cancellationDate !== undefined && [
      t('common.statuses.cancelled'),
      cancellationDate === null ? t('sync.values.no') : formatDate(cancellationDate),
    ],
    reminderDays.length > 0 && [
      t('sync.values.reminder'),
      reminderDays.map((dayCount) => t('common.duration.day', { count: dayCount })).join(', '),
    ],
  ];
}

function describeMark({ t }: Localizer, mark: string | null): string {
  if (mark === 'monogram' || mark === 'category') return t(`household.mark.${mark}`);
  return (mark && getService(mark)?.name) ?? t('household.mark.automatic');
}

/** Describes the fields whose label is not `common.fields.<name>`. */
function listOtherFieldLines(localizer: Localizer, values: ContentPatch, context: ValueContext): (Line | false)[] {
  const { t } = localizer;
  const { reimbursementMinor, responsibleUserId, warrantyMonths, amountVaries, mark = values.serviceId } = values;
  return [
    reimbursementMinor !== undefined && [
      t('common.fields.reimbursement'),
      describePrice(localizer, { amountMinor: reimbursementMinor, currency: values.currency ?? context.currency }),
    ],
    responsibleUserId !== undefined && [
      t('household.tasks.responsible'),
      (responsibleUserId && findMemberName(context.group, responsibleUserId)) ?? t('common.notSet'),
    ],
    warrantyMonths !== undefined && [
      t('common.fields.warrantyLength'),
      warrantyMonths === null ? t('common.notSet') : describeMonthCount(t, warrantyMonths),
    ],
    amountVaries !== undefined && [t('payments.amountVaries'), describeValue(localizer, 'amountVaries', amountVaries)],
    mark !== undefined && [t('household.mark.title'), describeMark(localizer, mark)],
  ];
}

/** Returns one "label: value" line per value that a user can set. */
export function describeLostValues(localizer: Localizer, values: ContentPatch, context: ValueContext): string[] {
  const { t } = localizer;
  const fieldLines = Object.entries(values)
    .filter(([name]) => name in englishCommon.fields && !GROUPED_FIELD_NAMES.includes(name) && name !== 'visibility')
    .map(([name, value]): Line => [
      t(`common.fields.${name}` as TranslationKey),
      describeValue(localizer, name, value),
    ]);
  const lines = [
    ...fieldLines,
    ...listGroupLines(localizer, values).filter((line) => line !== false),
    ...listOtherFieldLines(localizer, values, context).filter((line) => line !== false),
    ...Object.entries(values.priceChanges ?? {}).map(([date, change]) => describePriceChange(localizer, date, change)),
    ...Object.entries(values.charges ?? {})
      .filter(([, charge]) => charge?.source !== 'assumed')
      .map(([key, charge]) => describeCharge(localizer, key, charge)),
    ...Object.entries(values.pauses ?? {}).map(([first, last]) => describePause(localizer, first, last)),
    ...Object.values(values.tasks ?? {}).map((task) => describeTask(localizer, task)),
  ];
  return lines.slice(0, MAX_LINE_COUNT).map(([label, value]) => t('sync.values.line', { label, value }));
}
