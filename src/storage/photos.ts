import { MAX_PHOTOS_PER_ITEM, type Photo } from '../domain/photo';
import { Problem } from '../domain/problem';

export const PHOTO_COLUMNS = [
  'id',
  'fileKey',
  'printKey',
  'printBytes',
  'thumbnailKey',
  'widthPx',
  'heightPx',
  'takenAt',
] as const;

/** Rows for the photos of an item or of a draft. */
export function photoRows<Owner>(
  owner: Owner,
  photos: readonly Photo[],
): (Owner & Photo & { sortOrder: number })[] {
  if (photos.length > MAX_PHOTOS_PER_ITEM) {
    throw new Problem('bad-input', `Maximum ${MAX_PHOTOS_PER_ITEM} photos.`);
  }
  return photos.map(
    (
      { id, fileKey, printKey, printBytes, thumbnailKey, widthPx, heightPx, takenAt },
      sortOrder,
    ) => ({
      ...owner,
      id,
      fileKey,
      printKey,
      printBytes,
      thumbnailKey,
      widthPx,
      heightPx,
      takenAt,
      sortOrder,
    }),
  );
}
