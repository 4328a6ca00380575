export interface Ids {
  /** Returns a random version 4 UUID in lower case. */
  createId(): string;
}
