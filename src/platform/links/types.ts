export interface Links {
  /** Opens `url` in another app. Rejects with a `LinkError` when no app handles its scheme. */
  openUrl(url: string): Promise<void>;
}
