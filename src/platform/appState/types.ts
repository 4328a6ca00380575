/** `inactive` occurs only on iOS: the app switcher, or a system prompt above the app. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus(): AppStatus;
  /** Returns the function that unsubscribes. */
  addListener(listener: (status: AppStatus) => void): () => void;
}
