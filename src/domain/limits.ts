import { CONTENT_LIMITS } from '@/api/generated/constants.gen';

/** Each item field's limits, as the server declares them. */
export { CONTENT_LIMITS };

export const MAX_OWNED_ITEM_COUNT = 10_000;
export const MAX_NAME_LENGTH = CONTENT_LIMITS.name.maxLength;
export const MAX_TEXT_FIELD_LENGTH = CONTENT_LIMITS.holderName.maxLength;
export const MAX_NOTES_LENGTH = CONTENT_LIMITS.notes.maxLength;
export const MAX_AMOUNT_MINOR = CONTENT_LIMITS.amountMinor.maximum;
export const MAX_CYCLE_INTERVAL = CONTENT_LIMITS.cycleInterval.maximum;
export const MAX_REMINDER_DAYS = CONTENT_LIMITS.reminderDays.maximum;
export const MAX_EXTRA_REMINDER_COUNT = CONTENT_LIMITS.extraReminderDays.maxItems;
export const MAX_EXTRA_REMINDER_DAYS = CONTENT_LIMITS.extraReminderDays.items.maximum;
export const MAX_NOTICE_PERIOD_COUNT = CONTENT_LIMITS.noticePeriodCount.maximum;
export const DELETED_ITEM_RETENTION_DAYS = 30;

export const MAX_PDF_PAGE_COUNT = 25;
export const MAX_PDF_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_ATTACHMENTS_PER_ITEM = 20;

/** A ZIP without the ZIP64 extension ends at 4 GB, and the manifest needs room too. */
export const MAX_ARCHIVE_PDF_SIZE_BYTES = 3800 * 1024 * 1024;
export const MAX_IMPORT_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;

export const MAX_FAMILY_MEMBER_COUNT = 5;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;
