import type { ClockTime } from './dates';
import type { FileKey } from './file-key';

export const MAX_PHOTOS_PER_ITEM = 4;

/** Three upright JPEGs of one shot, none with metadata. An item holds its photos in order. */
export interface Photo {
  id: string;
  fileKey: FileKey;
  /** The size that a report embeds as it is. */
  printKey: FileKey;
  printBytes: number;
  thumbnailKey: FileKey;
  /** Of `fileKey`. */
  widthPx: number;
  heightPx: number;
  takenAt: ClockTime | null;
}

export function filesOfPhoto(photo: Photo): FileKey[] {
  return [photo.fileKey, photo.printKey, photo.thumbnailKey];
}
