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
  const baselineDay = content.baseline!.inspectionDate;
  const days = [...new Set(photos.flatMap(({ visitDay }) => visitDay ?? []))];
  const sideOf = (day: CalendarDay): Side => {
    const own = photos.filter(({ visitDay }) => visitDay === day);
    if (own[0]?.isAfter) return [`After repair, ${spellDay(day)}`, own];
    const isBaseline = day === baselineDay && day !== notedOn;
    return [isBaseline ? baselineName : `${EARLIER_VISIT}, ${spellDay(day)}`, own];
  };
  const [first = sideOf(notedOn ?? baselineDay), ...others] = days.map(sideOf);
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
