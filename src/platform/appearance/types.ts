export interface Appearance {
  /** Sets the colours of what the system draws for the app: keyboards, date pickers, share sheets and prompts. */
  setColorScheme(scheme: 'light' | 'dark' | 'system'): void;
}
