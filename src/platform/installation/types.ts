/** What a browser must be asked for, and an installed phone app has already. */
export interface Installation {
  /** Makes the app available offline. */
  start(): void;
  /** Asks that stored data is never evicted, and resolves with the answer. */
  keepStorage(): Promise<boolean>;
  /**
   * Reports a new version, which waits until `apply` reloads into it or the app is closed.
   * It may be reported more than once. Returns a function that unsubscribes.
   */
  onUpdateReady(listener: (apply: () => void) => void): () => void;
  /** Asks before the page closes or reloads, until the returned function is called. */
  warnBeforeLeaving(): () => void;
}
