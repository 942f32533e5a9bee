import type { Item } from '../../domain/item';
import type { Photo } from '../../domain/photo';
import { datedVisitNames } from './comparison';
import type { Row } from './flow';
import { photoRows, sideBySideRows } from './photo-rows';
import type { Setting } from './setting';

const SIZES = { small: { perRow: 4, maxHeight: 120 }, large: { perRow: 2, maxHeight: 200 } };

/** The two sides of a comparison, or before and after. Null for photos of one kind. */
function sidesOf({ content }: Setting, { photos, earlier }: Item): [string, Photo[]][] | null {
  const split = (isLater: (photo: Photo) => unknown, names: string[]): [string, Photo[]][] =>
    names.map((name, side) => [name, photos.filter((photo) => !!isLater(photo) === (side === 1))]);
  if (content.options.compare && earlier && photos.length > 0) {
    return split(({ visitDay }) => !visitDay, datedVisitNames(content, photos[0]!.visitDay));
  }
  return photos.some(({ isAfter }) => isAfter)
    ? split(({ isAfter }) => isAfter, ['Before', 'After'])
    : null;
}

export function itemPhotoRows(setting: Setting, item: Item, x: number, width: number): Row[] {
  const subject = `item ${item.number}`;
  const column = { x, width, ...SIZES[setting.content.options.photoSize] };
  const sides = sidesOf(setting, item);
  return sides
    ? sideBySideRows(setting, subject, sides, column)
    : photoRows(setting, { subject, photos: item.photos }, column);
}
