export const QUICK_ACTION_IDS = ['addItem', 'scanDocument', 'expiringSoon'] as const;
export type QuickActionId = (typeof QUICK_ACTION_IDS)[number];

export interface QuickActions {
  /** Needs the app in the foreground: Android builds each shortcut from the current activity. */
  setTitles(titles: Record<QuickActionId, string>): Promise<void>;
  /** The action that launched the app. It keeps its value for the life of the process. */
  getLaunchActionId(): string | null;
  addListener(listener: (actionId: string) => void): () => void;
}
