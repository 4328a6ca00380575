// Writes RFC 5545 text directly: an event object per date, as libraries build, takes too long without a JIT.
import type { IsoDate, Item } from '@/domain/item';
import { type ExportEvent, getExportRange, listExportEvents } from '@/domain/planning/exportEvents';
import { getQualifiedName } from '@/domain/qualifiedName';
import type { Localizer } from '@/i18n/localizer';

import { createProgressCallback } from '../import/progress';

const FREQUENCIES = { day: 'DAILY', month: 'MONTHLY' };
const BATCH_SIZE = 25;
const MINUTE_MS = 60_000;
/** A line may have 75 bytes with its leading space: 74 ASCII characters, or 18 of up to four bytes. */
const LINE_PART_PATTERN = /[ -~]{19,74}|[^]{1,18}/gu;

function escapeText(text: string): string {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/[\0-\x1f\x7f]/g, ' ');
}

function foldLine(line: string): string {
  return line.match(LINE_PART_PATTERN)?.join('\r\n ') ?? line;
}

function describeEvent(item: Item, { reason, price }: ExportEvent, { t, formatMoney }: Localizer): string {
  const name = getQualifiedName(item);
  const amount = price && formatMoney(price.amountMinor, price.currency);
  if (reason !== 'due') return t(`planning.calendarFile.${reason}`, { name, amount: amount ?? '' });
  if (amount !== null) return `${name} · ${amount}`;
  return t(item.kind === 'document' ? 'planning.calendarFile.expiry' : 'planning.calendarFile.due', { name });
}

function formatEvent({ id, date, series }: ExportEvent, summaryLine: string, stampLines: string): string {
  const rule = series ? `RRULE:FREQ=${FREQUENCIES[series.unit]};INTERVAL=${series.step};COUNT=${series.count}\r\n` : '';
  // An event with a date as its start and no end lasts that one day.
  return (
    `BEGIN:VEVENT\r\n${foldLine(`UID:${id}@foredue`)}\r\n${stampLines}DTSTART;VALUE=DATE:${date.replaceAll('-', '')}\r\n` +
    `${rule}${summaryLine}\r\nTRANSP:TRANSPARENT\r\nEND:VEVENT\r\n`
  );
}

function formatItemEvents(item: Item, events: ExportEvent[], localizer: Localizer, stampLines: string): string {
  // Formatting an amount is the costly step, and consecutive events mostly share theirs.
  let previous: ExportEvent | undefined;
  let summaryLine = '';
  let text = '';
  for (const event of events) {
    if (event.reason !== previous?.reason || event.price?.amountMinor !== previous.price?.amountMinor) {
      summaryLine = foldLine(`SUMMARY:${escapeText(describeEvent(item, event, localizer))}`);
    }
    previous = event;
    text += formatEvent(event, summaryLine, stampLines);
  }
  return text;
}

/** Passes the file to `appendText` in parts. Document numbers and notes stay out, because other apps store the file. */
export async function writeCalendarFile(
  items: readonly Item[],
  { today, now, localizer }: { today: IsoDate; now: number; localizer: Localizer },
  appendText: (text: string) => Promise<void>,
): Promise<void> {
  const reportProgress = createProgressCallback();
  const range = getExportRange(today);
  const stamp = new Date(now).toISOString().replace(/[-:]|\.\d+/g, '');
  // A calendar app replaces an event only with one of a higher sequence number.
  const stampLines = `DTSTAMP:${stamp}\r\nSEQUENCE:${Math.floor(now / MINUTE_MS)}\r\n`;
  const name = escapeText(localizer.t('common.appName'));

  await appendText(`BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Foredue//Foredue//EN\r\nX-WR-CALNAME:${name}\r\n`);
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    const text = items
      .slice(index, index + BATCH_SIZE)
      .map((item) => formatItemEvents(item, listExportEvents(item, range), localizer, stampLines))
      .join('');
    await appendText(text);
    await reportProgress(index / items.length);
  }
  await appendText('END:VCALENDAR\r\n');
}
