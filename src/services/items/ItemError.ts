export type ItemErrorCode = 'item_not_found' | 'item_limit_reached' | 'not_item_owner';

/** A save that was refused on the phone. Nothing was written. */
export class ItemError extends Error {
  constructor(
    readonly code: ItemErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ItemError';
  }
}
