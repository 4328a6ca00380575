export interface AuthenticationPrompt {
  promptMessage: string;
  cancelLabel: string;
}

export interface DeviceLock {
  /** Whether the phone has biometrics or a passcode set up. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows the system prompt and resolves to whether the user passed it. Android's passcode prompt is another
   * activity, so the app can enter the background meanwhile.
   */
  authenticate(prompt: AuthenticationPrompt): Promise<boolean>;
  /** Hides the app's content in the app switcher. Needs a window, so it rejects in a background task on Android. */
  setAppSwitcherPrivacy(isEnabled: boolean): Promise<void>;
}
