import type { IsoDate } from '@/domain/item';

/** Open questions take the answer that a user with this currency is offered first. */
export const INSPECTION_CURRENCY = 'USD';

/** Reads a file with the app's own code and returns the value to print as JSON. */
export type Inspector = (bytes: Uint8Array, today: IsoDate) => unknown;
