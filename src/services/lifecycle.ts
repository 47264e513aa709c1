export interface Lifecycle {
  /** Calls `listener` whenever the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
  hideSplashScreen(): Promise<void>;
}
