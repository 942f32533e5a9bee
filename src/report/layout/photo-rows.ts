import { fitInside, type Box } from '../../domain/coordinates';
import { spellDay } from '../../domain/dates';
import { markupScene, NO_MARKUP, photoSheet } from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { gap, level, stacked, type Row } from './flow';
import { FAINT, TYPE } from './look';
import { frame, heightOf, stack, tagged, text, type Mark } from './marks';
import { sceneMarks } from './plan-picture';
import type { Setting } from './setting';

const GAP = 8;
const CAPTION = { ...TYPE.label, colour: TYPE.body.colour };
const LANDSCAPE = 4 / 3;

interface Column {
  x: number;
  width: number;
  /** How many times its height a row may be wide. At 3, that is two landscape or four upright photos. */
  span: number;
  maxHeight: number;
}

interface Album {
  /** What they are photos of, such as "item 3". */
  subject: string;
  photos: readonly Photo[];
}

/** A panorama or a sliver is fitted in a more ordinary cell, so its neighbours keep their size. */
export const cellAspect = ({ widthPx, heightPx }: Photo): number =>
  Math.min(2, Math.max(0.66, widthPx / heightPx));

/** With a short month, which fits under an upright photo: "30 Sep 2026, 14:05". */
function whenTaken({ takenAt, visitDay }: Photo): string {
  if (takenAt) return `${spellDay(takenAt.slice(0, 10), 'short')}, ${takenAt.slice(11, 16)}`;
  return visitDay ? `Visit of ${spellDay(visitDay, 'short')}` : '';
}

/** The photo whole, with its marks on it and its caption and time below. */
function photoIn(setting: Setting, album: Album, photo: Photo, cell: Box): Row {
  const { type } = setting;
  const shape = { width: photo.widthPx, height: photo.heightPx };
  const box = { ...fitInside(shape, cell), x: cell.x, y: 0 };
  const { markup = NO_MARKUP } = photo;
  const region = photoSheet(photo);
  const when = whenTaken(photo);
  const caption = [
    ...(markup.caption ? type.name(markup.caption, CAPTION, cell.width) : []),
    ...(when ? type.name(when, TYPE.label, cell.width + GAP / 2) : []),
  ];
  const alt = `Photo ${album.photos.indexOf(photo) + 1} of ${album.subject}`;
  const marks: Mark[] = [
    {
      kind: 'picture',
      key: photo.printKey,
      owner: `A photo of ${album.subject}`,
      tag: { type: 'Figure', alt },
      ...box,
    },
    ...tagged(null, sceneMarks(setting, { region, box }, markupScene(markup.marks, region))),
    frame(box),
    ...stack(caption, cell.x, box.height + 2),
  ];
  return { height: box.height + 2 + heightOf(caption), marks };
}

/** A wide photo counts as an ordinary landscape one, so that it does not get a row to itself. */
function inRows(photos: readonly Photo[], span: number): Photo[][] {
  const rows: Photo[][] = [];
  let room = 0;
  for (const photo of photos) {
    const share = Math.min(cellAspect(photo), LANDSCAPE);
    if (share > room + 0.05) {
      rows.push([]);
      room = span;
    }
    rows.at(-1)!.push(photo);
    room -= share;
  }
  return rows;
}

/** Photos side by side at one height. A last row that is not full is no taller than the first. */
function rowsOf(
  setting: Setting,
  album: Album,
  all: readonly Photo[],
  { x, width, span, maxHeight }: Column,
): Row[] {
  const rows = inRows(all, span);
  const heights = rows.map((photos) => {
    const aspects = photos.reduce((sum, photo) => sum + cellAspect(photo), 0);
    return Math.min(maxHeight, (width - GAP * (photos.length - 1)) / aspects);
  });
  return rows.map((photos, index) => {
    const height = Math.min(heights[index]!, index === rows.length - 1 ? heights[0]! : Infinity);
    let left = x;
    const cells = photos.map((photo) => {
      const cell = { x: left, y: 0, width: height * cellAspect(photo), height };
      left += cell.width + GAP;
      return photoIn(setting, album, photo, cell);
    });
    return level(cells);
  });
}

const spaced = (rows: Row[]): Row[] => rows.flatMap((row) => [gap(GAP), row]);

function nameRow({ type }: Setting, name: string, x: number, width: number): Row {
  const lines = type.name(name, TYPE.tag, width);
  return { height: heightOf(lines) + 2, marks: stack(lines, x, 0) };
}

/** One photo at this width, under the name of its side if it has one. */
export function lonePhotoRow(
  setting: Setting,
  album: Album,
  x: number,
  width: number,
  name?: string,
): Row {
  const photo = album.photos[0]!;
  const row = photoIn(setting, album, photo, { x, y: 0, width, height: width / cellAspect(photo) });
  return name ? stacked([nameRow(setting, name, x, width), row]) : row;
}

export function photoRows(setting: Setting, album: Album, column: Column): Row[] {
  return spaced(rowsOf(setting, album, album.photos, column));
}

/** Each column's next row, side by side. Short rows share the height of a tall one beside them. */
function abreast(columns: Row[][]): Row[] {
  const joined: Row[] = [];
  while (columns.some((rows) => rows.length > 0)) {
    const room = 1.3 * Math.max(...columns.map((rows) => rows[0]?.height ?? 0));
    const sides = columns.map((rows) => {
      let side = rows.shift() ?? gap(0);
      while (rows[0] && side.height + GAP + rows[0].height <= room) {
        side = stacked([side, gap(GAP), rows.shift()!]);
      }
      return side;
    });
    joined.push(level(sides));
  }
  return joined;
}

/** Two named columns, such as before and after, with a line between them. */
export function sideBySideRows(
  setting: Setting,
  subject: string,
  sides: readonly [name: string, photos: Photo[]][],
  { x, width, maxHeight }: Omit<Column, 'span'>,
): Row[] {
  const album = { subject, photos: sides.flatMap(([, photos]) => photos) };
  const half = width / 2 - GAP;
  const columns = sides.map(([name, photos], side) => {
    const left = x + side * (half + 2 * GAP);
    const column = { x: left, width: half, span: 2 * LANDSCAPE, maxHeight };
    const none = {
      height: TYPE.label.leading,
      marks: [text(setting.type.line('No photo', TYPE.label), left, 0)],
    };
    const [first = none, ...rest] = rowsOf(setting, album, photos, column);
    return [stacked([nameRow(setting, name, left, half), first]), ...rest];
  });
  const joined = abreast(columns);
  for (const { marks, height } of joined) {
    const stroke = { colour: FAINT, width: 0.75 };
    marks.push({ kind: 'shape', x: x + width / 2, y: 0, path: `M0 0 V${height}`, stroke });
  }
  return spaced(joined);
}
