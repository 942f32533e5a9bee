import { EARLIER_VISIT } from '../../domain/checklist-changes';
import { spellDay, type CalendarDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { photosOf, type Photo } from '../../domain/photo';
import { datedVisitNames } from './comparison';
import type { Row } from './flow';
import { cellAspect, lonePhotoRow, photoRows, sideBySideRows } from './photo-rows';
import type { Setting } from './setting';

const SIZES = { small: { span: 5.4, maxHeight: 104 }, large: { span: 3, maxHeight: 174 } };
const MAX_LONE_WIDTH = { small: 128, large: 232 };

type Side = [name: string, photos: Photo[]];

/** The first visit that took any, beside this one. Any visits in between follow. */
function sidesByVisit({ content }: Setting, { photos, earlier }: Item): Side[] {
  const [baselineName, nowName] = datedVisitNames(content) as [string, string];
  const { notedOn } = earlier!;
  const nameOfDay = (day: CalendarDay): string => `${EARLIER_VISIT}, ${spellDay(day)}`;
  function nameOf({ visitDay, visitNumber, isAfter }: Photo): string {
    if (isAfter) return `After repair, ${spellDay(visitDay!)}`;
    // Two visits can have one date.
    return visitNumber === content.baseline!.number ? baselineName : nameOfDay(visitDay!);
  }
  const old = photos.filter(({ visitDay }) => visitDay);
  const sideOf = (name: string): Side => [name, old.filter((photo) => nameOf(photo) === name)];
  const none: Side = [notedOn ? nameOfDay(notedOn) : baselineName, []];
  const [first = none, ...others] = [...new Set(old.map(nameOf))].map(sideOf);
  return [first, [nowName, photos.filter(({ visitDay }) => !visitDay)], ...others];
}

/** The sides of a comparison, or before and after. Null for photos of one kind. */
function sidesOf(setting: Setting, item: Item): Side[] | null {
  const { photos, earlier } = item;
  if (setting.content.options.compare && earlier && photos.length > 0) {
    return sidesByVisit(setting, item);
  }
  const after = photosOf(photos, true);
  if (after.length === 0) return null;
  return [
    ['Before', photosOf(photos, false)],
    ['After', after],
  ];
}

export function itemPhotoRows(setting: Setting, item: Item, x: number, width: number): Row[] {
  const album = { subject: `item ${item.number}`, photos: item.photos };
  const column = { x, width, ...SIZES[setting.content.options.photoSize] };
  const sides = sidesOf(setting, item);
  if (!sides) return photoRows(setting, album, column);
  return sides.flatMap((_, at) =>
    at % 2 === 0 ? sideBySideRows(setting, album.subject, sides.slice(at, at + 2), column) : [],
  );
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
