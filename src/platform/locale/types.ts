export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  /** ISO 4217 code of the region's currency; null when the device names no region. */
  currency: string | null;
  /** ISO 3166 code; null when the device names no region. */
  regionCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** The device's language and region settings. */
export interface Locale {
  getPreferences(): LocalePreferences;
  /** Calls `listener` whenever the preferences may have changed. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}
