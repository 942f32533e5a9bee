import type { ClockTime } from './dates';
import type { FileKey } from './file-key';
import type { Markup } from './markup';

export const MAX_PHOTOS_PER_ITEM = 4;

/**
 * Three upright JPEGs of one shot, none with metadata. An item holds its photos in order.
 * Straight from the app's camera, all three keys name one file until the shot is developed.
 */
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
  markup?: Markup;
}

export function filesOfPhoto(photo: Photo): FileKey[] {
  return [photo.fileKey, photo.printKey, photo.thumbnailKey];
}

/** Whether it is still as the camera gave it. */
export function isShot({ fileKey, printKey }: Photo): boolean {
  return printKey === fileKey;
}
