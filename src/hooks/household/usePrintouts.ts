import { useAppServices } from '@/context/ServicesContext';
import type { LetterValues } from '@/domain/household/letterForm';
import { getMailUrl } from '@/domain/household/providerLinks';
import type { Item } from '@/domain/item';
import { useLocalizer } from '@/i18n/useLocalizer';
import {
  type Letter,
  writeCancellationLetter,
  writeLetterHtml,
  writeLetterText,
} from '@/services/printing/cancellationLetter';
import { writeOverviewHtml } from '@/services/printing/householdOverview';
import { sharePrintout } from '@/services/printing/sharePrintout';

import { useSettings } from '../useSettings';
import { useToday } from '../useToday';

interface CancellationLetter {
  writeLetter: (values: LetterValues) => Letter;
  /** Hands the letter to the share sheet or the mail app. Neither reports whether the user sent it. */
  sendLetter: (values: LetterValues) => Promise<void>;
}

export function useCancellationLetter(item: Item): CancellationLetter {
  const services = useAppServices();
  const localizer = useLocalizer();
  const today = useToday();
  const writeLetter = (values: LetterValues): Letter => writeCancellationLetter(item.name, values, today, localizer);

  function sendLetter(values: LetterValues): Promise<void> {
    const letter = writeLetter(values);
    const mailUrl =
      values.format === 'email' &&
      getMailUrl(values.providerEmail, { subject: letter.subject, body: writeLetterText(letter) });
    if (mailUrl) return services.platform.links.openUrl(mailUrl);
    return sharePrintout(services, letter.subject, writeLetterHtml(letter, localizer.language));
  }

  return { writeLetter, sendLetter };
}

export function useShareOverview(): (items: Item[], includesNumbers: boolean) => Promise<void> {
  const services = useAppServices();
  const localizer = useLocalizer();
  const today = useToday();
  const { defaultCurrency } = useSettings();
  return (items, includesNumbers) =>
    sharePrintout(
      services,
      localizer.t('household.overview.title'),
      writeOverviewHtml({ items, includesNumbers, defaultCurrency, today }, localizer),
    );
}
