import { fitInside } from '../../domain/coordinates';
import { spellDay } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { markupScene, NO_MARKUP, photoSheet } from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { gap, type Row } from './flow';
import { TYPE } from './look';
import { frame, heightOf, stack, tagged, text, type Mark } from './marks';
import { sceneMarks } from './plan-picture';
import type { Setting } from './setting';

const SIZES = { small: { perRow: 4, maxHeight: 120 }, large: { perRow: 2, maxHeight: 200 } };
const GAP = 8;
const CAPTION = { ...TYPE.label, colour: TYPE.body.colour };

interface Column {
  x: number;
  width: number;
  perRow: number;
}

/** A panorama or a sliver is fitted in a more ordinary cell, so its neighbours keep their size. */
const cellAspect = ({ widthPx, heightPx }: Photo): number =>
  Math.min(2, Math.max(0.66, widthPx / heightPx));

/** With a short month, which fits under an upright photo: "30 Sep 2026, 14:05". */
function whenTaken({ takenAt, visitDay }: Photo): string {
  if (takenAt) return `${spellDay(takenAt.slice(0, 10), 'short')}, ${takenAt.slice(11, 16)}`;
  return visitDay ? `Visit of ${spellDay(visitDay, 'short')}` : '';
}

/** Photos side by side at one height, each whole, with its marks on it and its caption and time below. */
function rowsOf(
  setting: Setting,
  item: Item,
  all: readonly Photo[],
  { x, width, perRow }: Column,
): Row[] {
  const { content, type } = setting;
  const { maxHeight } = SIZES[content.options.photoSize];
  const rows: Row[] = [];

  for (let start = 0; start < all.length; start += perRow) {
    const photos = all.slice(start, start + perRow);
    const aspects = photos.reduce((sum, photo) => sum + cellAspect(photo), 0);
    const height = Math.min(maxHeight, (width - GAP * (photos.length - 1)) / aspects);
    const marks: Mark[] = [];
    let rowHeight = 0;
    let left = x;

    for (const photo of photos) {
      const cell = { x: left, y: 0, width: height * cellAspect(photo), height };
      const shape = { width: photo.widthPx, height: photo.heightPx };
      const box = { ...fitInside(shape, cell), x: left, y: 0 };
      const { markup = NO_MARKUP } = photo;
      const region = photoSheet(photo);
      const when = whenTaken(photo);
      const caption = [
        ...(markup.caption ? type.name(markup.caption, CAPTION, cell.width) : []),
        ...(when ? type.name(when, TYPE.label, cell.width + GAP / 2) : []),
      ];
      marks.push(
        {
          kind: 'picture',
          key: photo.printKey,
          owner: `A photo of item ${item.number}`,
          tag: {
            type: 'Figure',
            alt: `Photo ${item.photos.indexOf(photo) + 1} of item ${item.number}`,
          },
          ...box,
        },
        ...tagged(null, sceneMarks(setting, { region, box }, markupScene(markup.marks, region))),
        frame(box),
        ...stack(caption, left, box.height + 2),
      );
      rowHeight = Math.max(rowHeight, box.height + 2 + heightOf(caption));
      left += cell.width + GAP;
    }
    rows.push({ height: rowHeight, marks });
  }
  return rows;
}

/** The two sides of a comparison, or before and after. Null for photos of one kind. */
function sidesOf({ content }: Setting, { photos, earlier }: Item): [string, Photo[]][] | null {
  const split = (isLater: (photo: Photo) => unknown, names: string[]): [string, Photo[]][] =>
    names.map((name, side) => [name, photos.filter((photo) => !!isLater(photo) === (side === 1))]);
  if (content.options.compare && earlier && photos.length > 0) {
    const days = [
      photos[0]!.visitDay ?? content.previousVisit!.inspectionDate,
      content.visit.inspectionDate,
    ];
    const names = days.map((day, side) => `${side ? 'This' : 'Earlier'} visit, ${spellDay(day)}`);
    return split(({ visitDay }) => !visitDay, names);
  }
  return photos.some(({ isAfter }) => isAfter)
    ? split(({ isAfter }) => isAfter, ['Before', 'After'])
    : null;
}

export function photoRows(setting: Setting, item: Item, x: number, width: number): Row[] {
  const { type, content } = setting;
  const { perRow } = SIZES[content.options.photoSize];
  const spaced = (rows: Row[]): Row[] => rows.flatMap((row) => [gap(GAP), row]);
  const sides = sidesOf(setting, item);
  if (!sides) return spaced(rowsOf(setting, item, item.photos, { x, width, perRow }));

  const half = width / 2 - GAP;
  const columns = sides.map(([name, photos], side) => {
    const column = {
      x: x + side * (half + 2 * GAP),
      width: half,
      perRow: photos.length > 1 ? 2 : 1,
    };
    const none = {
      height: TYPE.label.leading,
      marks: [text(type.line('No photo', TYPE.label), column.x, 0)],
    };
    const [first = none, ...rest] = rowsOf(setting, item, photos, column);
    const top = TYPE.tag.leading + 2;
    const marks = [
      text(type.line(name, TYPE.tag), column.x, 0),
      ...first.marks.map((mark) => ({ ...mark, y: mark.y + top })),
    ];
    return [{ height: top + first.height, marks }, ...rest];
  });
  const joined = Array.from(
    { length: Math.max(...columns.map(({ length }) => length)) },
    (_, index) => {
      const pair = columns.flatMap((rows) => rows[index] ?? []);
      return {
        height: Math.max(...pair.map(({ height }) => height)),
        marks: pair.flatMap(({ marks }) => marks),
      };
    },
  );
  return spaced(joined);
}
