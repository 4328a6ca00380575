import type { LetterValues } from '@/domain/household/letterForm';
import type { IsoDate } from '@/domain/item';
import type { Localizer } from '@/i18n/localizer';

import { buildHtmlDocument, escapeHtml } from './html';

export interface Letter {
  sender: string;
  recipient: string;
  date: string;
  subject: string;
  /** From the greeting to the closing, without a signature. */
  body: string;
  senderName: string;
}

// The recipient starts 45 mm from the top, inside the window of a DL envelope.
const STYLE = `
.sender { min-height: 25mm; text-align: right; }
.recipient { min-height: 45mm; width: 85mm; }
.date { text-align: right; }
h1 { margin: 8mm 0; font-size: 12pt; }
.signature { margin-top: 18mm; }
`;

function joinLines(...lines: string[]): string {
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

export function writeCancellationLetter(
  name: string,
  values: LetterValues,
  today: IsoDate,
  { t, formatDate }: Localizer,
): Letter {
  const { senderName, senderAddress, providerName, providerAddress, endDate } = values;
  const number = values.contractNumber.trim();
  const paragraphs = [
    t('planning.letter.greeting'),
    endDate === null
      ? t('planning.letter.notice', { name })
      : t('planning.letter.noticeWithDate', { name, date: formatDate(endDate, 'long') }),
    number && t('household.letter.numberLine', { number }),
    t('planning.letter.request'),
    t('planning.letter.closing'),
  ];
  return {
    sender: joinLines(senderName, senderAddress),
    recipient: joinLines(providerName, providerAddress),
    date: formatDate(today, 'long'),
    subject: t('planning.letter.subject', { name: number ? `${name} (${number})` : name }),
    body: paragraphs.filter(Boolean).join('\n\n'),
    senderName,
  };
}

export function writeLetterText({ body, sender, date }: Letter): string {
  return joinLines(body, sender, date);
}

export function writeLetterHtml(letter: Letter, language: string): string {
  const bodyHtml = [
    `<div class="sender">${escapeHtml(letter.sender)}</div>`,
    `<div class="recipient">${escapeHtml(letter.recipient)}</div>`,
    `<div class="date">${escapeHtml(letter.date)}</div>`,
    `<h1>${escapeHtml(letter.subject)}</h1>`,
    `<div>${escapeHtml(letter.body)}</div>`,
    `<div class="signature">${escapeHtml(letter.senderName)}</div>`,
  ].join('');
  return buildHtmlDocument({ language, style: STYLE, bodyHtml });
}
