export interface Clock {
  /** Milliseconds since the Unix epoch, by the phone's own clock. */
  getTime(): number;
  /** An IANA name such as `Europe/Prague`. */
  getTimeZone(): string;
}
