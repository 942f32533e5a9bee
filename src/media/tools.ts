import type { NewFileKey } from '../domain/file-key';
import type { FileStore } from '../platform/files/types';
import type { Images } from '../platform/images/types';
import type { PdfEngine } from '../platform/pdf/types';

export interface MediaTools {
  files: FileStore;
  images: Images;
  pdf: PdfEngine;
  newId(): string;
  newFileKey: NewFileKey;
}
