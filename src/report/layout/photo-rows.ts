import { fitInside } from '../../domain/coordinates';
import { spellDay } from '../../domain/dates';
import { markupScene, NO_MARKUP, photoSheet } from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { gap, level, stacked, type Row } from './flow';
import { TYPE } from './look';
import { frame, heightOf, stack, tagged, text, type Mark } from './marks';
import { sceneMarks } from './plan-picture';
import type { Setting } from './setting';

const GAP = 8;
const CAPTION = { ...TYPE.label, colour: TYPE.body.colour };

interface Column {
  x: number;
  width: number;
  perRow: number;
  maxHeight: number;
}

interface Album {
  /** What they are photos of, such as "item 3". */
  subject: string;
  photos: readonly Photo[];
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
  album: Album,
  all: readonly Photo[],
  { x, width, perRow, maxHeight }: Column,
): Row[] {
  const { type } = setting;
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
          owner: `A photo of ${album.subject}`,
          tag: {
            type: 'Figure',
            alt: `Photo ${album.photos.indexOf(photo) + 1} of ${album.subject}`,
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

const spaced = (rows: Row[]): Row[] => rows.flatMap((row) => [gap(GAP), row]);

export function photoRows(setting: Setting, album: Album, column: Column): Row[] {
  return spaced(rowsOf(setting, album, album.photos, column));
}

/** Two named columns, such as before and after. Each photo is level with the other side's. */
export function sideBySideRows(
  setting: Setting,
  subject: string,
  sides: readonly [name: string, photos: Photo[]][],
  { x, width, maxHeight }: Omit<Column, 'perRow'>,
): Row[] {
  const { type } = setting;
  const album = { subject, photos: sides.flatMap(([, photos]) => photos) };
  const half = width / 2 - GAP;
  const columns = sides.map(([name, photos], side) => {
    const left = x + side * (half + 2 * GAP);
    const column = { x: left, width: half, perRow: photos.length > 1 ? 2 : 1, maxHeight };
    const none = {
      height: TYPE.label.leading,
      marks: [text(type.line('No photo', TYPE.label), left, 0)],
    };
    const [first = none, ...rest] = rowsOf(setting, album, photos, column);
    const heading = {
      height: TYPE.tag.leading + 2,
      marks: [text(type.line(name, TYPE.tag), left, 0)],
    };
    return [stacked([heading, first]), ...rest];
  });
  const length = Math.max(...columns.map((rows) => rows.length));
  return spaced(
    Array.from({ length }, (_, at) => level(columns.flatMap((rows) => rows[at] ?? []))),
  );
}
