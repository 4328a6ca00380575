import { z } from 'zod/v3';

import { getEarliestEndDate } from '../cancellation';
import { resolveService } from '../catalogue/catalogue';
import type { IsoDate, ItemFields } from '../item';
import type { ItemPatch } from '../itemPatch';
import { CONTENT_LIMITS } from '../limits';
import { getMailUrl } from './providerLinks';

export const LETTER_FORMATS = ['pdf', 'email'] as const;

export const LETTER_LIMITS = {
  line: CONTENT_LIMITS.providerName.maxLength,
  address: CONTENT_LIMITS.providerAddress.maxLength,
  email: CONTENT_LIMITS.providerEmail.maxLength,
};

/** The `message` of each issue of the letter's schema. */
export type LetterErrorCode = 'required' | 'emailInvalid' | 'endDatePassed';

const text = z.string().trim();
const letterValuesSchema = z.object({
  format: z.enum(LETTER_FORMATS),
  senderName: text,
  senderAddress: text,
  providerName: text,
  providerAddress: text,
  providerEmail: text,
  contractNumber: text,
  /** Null asks for the earliest possible date. */
  endDate: z.string().nullable(),
});
export type LetterValues = z.infer<typeof letterValuesSchema>;

const REQUIRED_FIELDS = {
  pdf: ['senderName', 'senderAddress', 'providerName', 'providerAddress'],
  email: ['senderName'],
} as const;

export function createLetterSchema(today: IsoDate): z.ZodType<LetterValues> {
  return letterValuesSchema.superRefine((values, context) => {
    const addIssue = (name: keyof LetterValues, message: LetterErrorCode): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    for (const name of REQUIRED_FIELDS[values.format]) {
      if (values[name] === '') addIssue(name, 'required');
    }
    if (values.format === 'email' && getMailUrl(values.providerEmail) === null)
      addIssue('providerEmail', 'emailInvalid');
    if (values.endDate !== null && values.endDate < today) addIssue('endDate', 'endDatePassed');
  });
}

/** The sender is the contract's holder where it has one. */
export function getLetterDefaults(
  item: ItemFields,
  user: { name: string; address: string },
  today: IsoDate,
): LetterValues {
  return {
    format: item.providerEmail && !item.providerAddress ? 'email' : 'pdf',
    senderName: item.holderName ?? user.name,
    senderAddress: user.address,
    providerName: item.providerName ?? resolveService(item)?.name ?? item.name,
    providerAddress: item.providerAddress ?? '',
    providerEmail: item.providerEmail ?? '',
    contractNumber: item.contractNumber ?? '',
    endDate: getEarliestEndDate(item, today),
  };
}

/** Keeps what the user entered for the letter. A field that is empty, or as in `openedItem`, changes nothing. */
export function buildProviderPatch(values: LetterValues, openedItem: ItemFields): ItemPatch {
  const { providerName, providerAddress, providerEmail, contractNumber } = values;
  const validEmail = getMailUrl(providerEmail) === null ? '' : providerEmail;
  const fields = { providerName, providerAddress, providerEmail: validEmail, contractNumber };
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== '' && value !== openedItem[name as keyof typeof fields]),
  );
}
