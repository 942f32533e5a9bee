import type { FileKey } from '../domain/file-key';
import { markupSchema, type Markup } from '../domain/markup';
import { photosOf, MAX_PHOTOS_PER_ITEM, type Photo } from '../domain/photo';
import { Problem } from '../domain/problem';
import { valid } from './refusals';
import type { Change, Db, PhotoColumns } from './tables';

export const PHOTO_COLUMNS = [
  'id',
  'fileKey',
  'printKey',
  'printBytes',
  'thumbnailKey',
  'widthPx',
  'heightPx',
  'takenAt',
  'markupJson',
  'isAfter',
] as const;

export function photoOf({ markupJson, isAfter, ...photo }: PhotoColumns): Photo {
  return {
    ...photo,
    ...(markupJson !== null && { markup: JSON.parse(markupJson) }),
    ...(isAfter === 1 && { isAfter: true }),
  };
}

function renditionsOf({ fileKey, printKey, printBytes, thumbnailKey, widthPx, heightPx }: Photo) {
  return { fileKey, printKey, printBytes, thumbnailKey, widthPx, heightPx };
}

export function markupColumn(markup: Markup | undefined): string | null {
  return markup ? JSON.stringify(valid(markupSchema, markup)) : null;
}

/** Rows for the photos of an item or of a draft. */
export function photoRows<Owner>(
  owner: Owner,
  photos: readonly Photo[],
): (Owner & PhotoColumns & { sortOrder: number })[] {
  const stages = [photosOf(photos, false), photosOf(photos, true)];
  if (stages.some(({ length }) => length > MAX_PHOTOS_PER_ITEM)) {
    throw new Problem('bad-input', `Maximum ${MAX_PHOTOS_PER_ITEM} photos.`);
  }
  return stages.flat().map((photo, sortOrder) => ({
    ...owner,
    ...renditionsOf(photo),
    id: photo.id,
    takenAt: photo.takenAt,
    markupJson: markupColumn(photo.markup),
    isAfter: photo.isAfter ? 1 : 0,
    sortOrder,
  }));
}

const SAVED_PHOTOS = ['photos', 'overviewPhotos'] as const;

/** The files of saved photos that are still as the camera gave them. */
export async function listShots(db: Db): Promise<FileKey[]> {
  const [first, second] = SAVED_PHOTOS.map((table) =>
    db.selectFrom(table).select('fileKey').whereRef('printKey', '=', 'fileKey'),
  );
  return (await first!.union(second!).execute()).map(({ fileKey }) => fileKey);
}

/** Gives a shot its three sizes. The user sees the same photo, so the project's date stays. */
export async function developShot({ db }: Change, shotKey: FileKey, photo: Photo): Promise<void> {
  for (const table of SAVED_PHOTOS) {
    await db
      .updateTable(table)
      .set(renditionsOf(photo))
      .where('fileKey', '=', shotKey)
      .whereRef('printKey', '=', 'fileKey')
      .execute();
  }
}
