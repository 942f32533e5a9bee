import type { CalendarDay, ClockTime } from './dates';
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
  /** Shows the repair. These are counted apart, and follow the others. */
  isAfter?: true;
  /** These two are only on a photo that is shown from an earlier visit. */
  visitDay?: CalendarDay;
  visitNumber?: number;
}

export function filesOfPhoto(photo: Photo): FileKey[] {
  return [photo.fileKey, photo.printKey, photo.thumbnailKey];
}

/** Whether it is still as the camera gave it. */
export function isShot({ fileKey, printKey }: Photo): boolean {
  return printKey === fileKey;
}

/** An item's photos of the defect, or those of its repair. */
export function photosOf(photos: readonly Photo[], isAfter: boolean): Photo[] {
  return photos.filter((photo) => !!photo.isAfter === isAfter);
}
