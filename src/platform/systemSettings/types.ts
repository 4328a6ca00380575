export interface SystemSettings {
  /** True from Android 12, which stops an unused app's alarms unless that is turned off on the page that `open` shows. */
  pausesUnusedApps: boolean;
  /** Opens this app's page in the system settings. */
  open(): Promise<void>;
}
