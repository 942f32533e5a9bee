import type { Item } from '../../domain/item';
import type { Photo } from '../../domain/photo';
import { datedVisitNames } from './comparison';
import type { Row } from './flow';
import { cellAspect, lonePhotoRow, photoRows, sideBySideRows } from './photo-rows';
import type { Setting } from './setting';

const SIZES = { small: { span: 5.4, maxHeight: 104 }, large: { span: 3, maxHeight: 174 } };
const MAX_LONE_WIDTH = { small: 128, large: 232 };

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

/** An item's only photo, which goes beside its text. */
export function lonePhoto(setting: Setting, item: Item): { width: number; at(x: number): Row } {
  const { photoSize } = setting.content.options;
  const { photos } = item;
  const width = Math.min(
    MAX_LONE_WIDTH[photoSize],
    SIZES[photoSize].maxHeight * cellAspect(photos[0]!),
  );
  const side = sidesOf(setting, item)?.find(([, some]) => some.length > 0);
  const album = { subject: `item ${item.number}`, photos };
  return { width, at: (x) => lonePhotoRow(setting, album, x, width, side?.[0]) };
}
