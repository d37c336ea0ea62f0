export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` on each foreground or background transition. Returns the unsubscribe function. */
  addListener(listener: (isForeground: boolean) => void): () => void;
}
