import type { FileKey } from './file-key';

/** An upright JPEG on white. */
export interface Logo {
  fileKey: FileKey;
  widthPx: number;
  heightPx: number;
}

/** Who sends the report, for its cover. */
export interface Company {
  /** The name on the first line, and contact details on the rest. It may be empty. */
  details: string;
  logo: Logo | null;
}
