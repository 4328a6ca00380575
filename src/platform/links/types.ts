export interface Links {
  /** Opens `url` in another app. Rejects when no app handles its scheme. */
  openUrl(url: string): Promise<void>;
}
