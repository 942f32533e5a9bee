import type { FileKey } from '../../domain/file-key';

export interface OutgoingFile {
  key: FileKey;
  name: string;
  mimeType: string;
}

export interface Sharing {
  /** Opens the share sheet. A browser that cannot share files downloads it. */
  share(file: OutgoingFile): Promise<void>;
}
