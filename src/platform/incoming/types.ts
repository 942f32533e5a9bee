import type { PickedFile } from '../pickers/types';

export interface InboxEntry {
  name: string;
  sizeBytes: number;
  /** Releasing the result leaves the user's file in the inbox. */
  open(): Promise<PickedFile>;
}

/** Files that reach the app without a picker. */
export interface Incoming {
  /**
   * Reports each file that is opened in the app, the one that launched it included, or dropped on
   * the browser window. The listener must release it. There is one subscriber at a time, and the
   * returned function unsubscribes.
   */
  subscribe(listener: (file: PickedFile) => void, onError: (error: unknown) => void): () => void;
  /** Files put in the iOS Documents folder from a computer, by name. Empty elsewhere. */
  listInbox(): Promise<InboxEntry[]>;
}
