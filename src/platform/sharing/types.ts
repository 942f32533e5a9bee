import type { FileKey } from '../../domain/file-key';

export interface OutgoingFile {
  key: FileKey;
  /** What the receiver sees, with its extension. It must be safe as a file name. */
  name: string;
  mimeType: string;
  /** No row names it, so it goes when the copies do. */
  isTemporary?: boolean;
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
}
