export const MAX_OWNED_ITEM_COUNT = 10_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_TEXT_FIELD_LENGTH = 80;
export const MAX_NOTES_LENGTH = 5_000;
export const MAX_AMOUNT_MINOR = 10 ** 12;
export const MAX_CYCLE_INTERVAL = 366;
export const MAX_REMINDER_DAYS = 60;
export const MAX_EXTRA_REMINDER_COUNT = 4;
export const MAX_EXTRA_REMINDER_DAYS = 365;
export const MAX_NOTICE_PERIOD_COUNT = 365;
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
