import { getCancellationDeadline } from '@/domain/cancellation';
import { shortenWebsite } from '@/domain/household/providerLinks';
import { type IsoDate, type Item, ITEM_KINDS, type ItemKind } from '@/domain/item';
import { isPaused } from '@/domain/pauses';
import { getPrice } from '@/domain/prices';
import { getOutstandingDate, neverExpires } from '@/domain/schedule';
import { calculateTotals } from '@/domain/totals';
import { describeCycle } from '@/i18n/describeCycle';
import type { Localizer } from '@/i18n/localizer';

import { buildHtmlDocument, escapeHtml } from './html';

export interface OverviewRequest {
  items: readonly Item[];
  includesNumbers: boolean;
  defaultCurrency: string;
  today: IsoDate;
}

interface TableColumn {
  title: string;
  /** The first line is the main one. */
  listLines: (item: Item) => (string | null | false)[];
}

const STYLE = `
h1 { margin: 0; font-size: 20pt; }
h2 { margin: 8mm 0 2mm; font-size: 13pt; color: #B04E35; break-after: avoid; }
p { margin: 1mm 0; }
table { width: 100%; border-collapse: collapse; font-size: 9.5pt; }
tr { break-inside: avoid; }
th, td { padding: 1.5mm 2mm 1.5mm 0; border-bottom: 0.5pt solid #C8C8C4; text-align: left; vertical-align: top; }
th, small { font-size: 8.5pt; color: #52524F; }
td:first-child { font-weight: 700; }
small { display: block; font-weight: 400; }
`;

function listColumns(kind: ItemKind, { includesNumbers, today }: OverviewRequest, localizer: Localizer): TableColumn[] {
  const { t, formatDate, formatMoney } = localizer;
  const nameColumn: TableColumn = {
    title: t('common.fields.name'),
    listLines: (item) => [item.name, item.vehiclePlate, item.holderName],
  };
  const dateColumn: TableColumn = {
    title: t(kind === 'document' ? 'common.fields.expiryDate' : 'common.fields.nextDate'),
    listLines(item) {
      const date = getOutstandingDate(item, today);
      const deadline = getCancellationDeadline(item, today);
      return [
        neverExpires(item) && t('household.row.neverExpires'),
        date && (item.dateEstimated ? t('household.row.estimated', { date: formatDate(date) }) : formatDate(date)),
        deadline && t('items.row.cancellationDeadline', { date: formatDate(deadline) }),
      ];
    },
  };
  const contactColumn: TableColumn = {
    title: t('common.fields.providerName'),
    listLines: (item) => [
      item.providerName !== item.name && item.providerName,
      item.providerPhone,
      item.providerEmail,
      item.providerWebsite && shortenWebsite(item.providerWebsite),
      item.providerAddress,
    ],
  };
  const numberColumn: TableColumn = {
    title: t('household.wallet.number'),
    listLines: (item) => [item.documentNumber, item.contractNumber],
  };
  const amountColumn: TableColumn = {
    title: t('common.fields.amount'),
    listLines(item) {
      const price = getPrice(item, today);
      return [
        price && formatMoney(price.amountMinor, price.currency),
        item.cycle && describeCycle(t, item.cycle, item.cycleInterval),
        isPaused(item, today) && t('household.row.paused'),
        item.paymentMethod,
      ];
    },
  };
  return [
    nameColumn,
    contactColumn,
    ...(includesNumbers ? [numberColumn] : []),
    ...(kind === 'document' ? [] : [amountColumn]),
    dateColumn,
  ];
}

function writeCell(lines: ReturnType<TableColumn['listLines']>): string {
  const [mainLine = '', ...otherLines] = lines.flatMap((line) => (line ? escapeHtml(line) : []));
  return `<td>${mainLine}${otherLines.map((line) => `<small>${line}</small>`).join('')}</td>`;
}

function getSortText({ vehiclePlate, holderName, kind, name }: Item): string {
  return kind === 'payment' ? name : `${vehiclePlate ?? holderName ?? ''} ${name}`;
}

function writeSection(kind: ItemKind, request: OverviewRequest, localizer: Localizer): string {
  const items = request.items
    .filter((item) => item.kind === kind)
    .sort((first, second) => getSortText(first).localeCompare(getSortText(second)));
  if (items.length === 0) return '';
  const columns = listColumns(kind, request, localizer).filter(({ listLines }) =>
    items.some((item) => listLines(item).some(Boolean)),
  );
  const head = columns.map(({ title }) => `<th>${escapeHtml(title)}</th>`).join('');
  const rows = items.map((item) => `<tr>${columns.map(({ listLines }) => writeCell(listLines(item))).join('')}</tr>`);
  const title = escapeHtml(localizer.t(`household.list.kinds.${kind}`));
  return `<h2>${title}</h2><table><thead><tr>${head}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

/** Writes one table per kind, under the totals of the chosen items. Notes are never printed. */
export function writeOverviewHtml(request: OverviewRequest, localizer: Localizer): string {
  const { t, formatDate, formatMoney, language } = localizer;
  const totals = calculateTotals(request.items, request.today, request.defaultCurrency).map(
    ({ monthlyMinor, yearlyMinor, currency }) =>
      t('household.overview.total', {
        monthly: formatMoney(monthlyMinor, currency),
        yearly: formatMoney(yearlyMinor, currency),
      }),
  );
  const summaryLines = [t('household.overview.asOf', { date: formatDate(request.today, 'long') }), ...totals];
  const bodyHtml = [
    `<h1>${escapeHtml(t('household.overview.title'))}</h1>`,
    ...summaryLines.map((line) => `<p>${escapeHtml(line)}</p>`),
    ...ITEM_KINDS.map((kind) => writeSection(kind, request, localizer)),
  ].join('');
  return buildHtmlDocument({ language, style: STYLE, bodyHtml });
}
