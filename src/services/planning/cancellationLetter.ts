import { getEarliestEndDate } from '@/domain/cancellation';
import type { IsoDate, Item } from '@/domain/item';
import type { Localizer } from '@/i18n/localizer';

export interface Letter {
  subject: string;
  body: string;
}

interface LetterRequest {
  item: Item;
  today: IsoDate;
  senderName: string;
}

export function writeCancellationLetter({ item, today, senderName }: LetterRequest, localizer: Localizer): Letter {
  const { t, formatDate } = localizer;
  const { name } = item;
  const endDate = getEarliestEndDate(item, today);
  const paragraphs = [
    t('planning.letter.greeting'),
    endDate === null
      ? t('planning.letter.notice', { name })
      : t('planning.letter.noticeWithDate', { name, date: formatDate(endDate, 'long') }),
    t('planning.letter.request'),
    [t('planning.letter.closing'), senderName, formatDate(today, 'long')].join('\n'),
  ];
  return { subject: t('planning.letter.subject', { name }), body: paragraphs.join('\n\n') };
}
