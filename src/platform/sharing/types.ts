import type { FileKey } from '../../domain/file-key';

export interface OutgoingFile {
  key: FileKey;
  /** What the receiver sees, with its extension. It must be safe as a file name. */
  name: string;
  mimeType: string;
}

export interface Sharing {
  /**
   * Opens the share sheet, which may be dismissed. A browser that cannot share downloads instead,
   * and goes on reading the stored file after this resolves.
   */
  share(file: OutgoingFile): Promise<void>;
  /** Opens the system's viewer, or rejects with the `not-found` problem. Null in a browser. */
  preview: ((file: OutgoingFile) => Promise<void>) | null;
  /** Deletes the copies made for other apps, which may read them long after the sheet closes. */
  forget(): Promise<void>;
  /**
   * Shares a file that no row names, which leaves the file store, and says whether it was sent. A
   * phone cannot tell, and calls `askIfSent`. A sent file outlasts `forget`, since it may be the
   * only copy of what was just deleted.
   */
  handOver(file: OutgoingFile, askIfSent: () => Promise<boolean>): Promise<boolean>;
  /** Deletes the handed-over files that have had time to be read, or all. Gives how many are left. */
  clearHandedOver(which: 'old' | 'all'): Promise<number>;
}
