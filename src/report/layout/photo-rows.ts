import { fitInside } from '../../domain/coordinates';
import { spellDay, type ClockTime } from '../../domain/dates';
import type { Item } from '../../domain/item';
import { markupScene, NO_MARKUP, photoSheet } from '../../domain/markup';
import type { Photo } from '../../domain/photo';
import { gap, type Row } from './flow';
import { TYPE } from './look';
import { tagged, frame, heightOf, stack, type Mark } from './marks';
import { sceneMarks } from './plan-picture';
import type { Setting } from './setting';

const SIZES = { small: { perRow: 4, maxHeight: 120 }, large: { perRow: 2, maxHeight: 200 } };
const GAP = 8;
const CAPTION = { ...TYPE.label, colour: TYPE.body.colour };

/** A panorama or a sliver is fitted in a more ordinary cell, so its neighbours keep their size. */
const cellAspect = ({ widthPx, heightPx }: Photo): number =>
  Math.min(2, Math.max(0.66, widthPx / heightPx));

/** With a short month, which fits under an upright photo: "30 Sep 2026, 14:05". */
function spellTime(time: ClockTime): string {
  return `${spellDay(time.slice(0, 10), 'short')}, ${time.slice(11, 16)}`;
}

/** Photos side by side at one height, each whole, with its marks on it and its caption and time below. */
export function photoRows(setting: Setting, item: Item, x: number, width: number): Row[] {
  const { content, type } = setting;
  const { perRow, maxHeight } = SIZES[content.options.photoSize];
  const rows: Row[] = [];

  for (let start = 0; start < item.photos.length; start += perRow) {
    const photos = item.photos.slice(start, start + perRow);
    const aspects = photos.reduce((sum, photo) => sum + cellAspect(photo), 0);
    const height = Math.min(maxHeight, (width - GAP * (photos.length - 1)) / aspects);
    const marks: Mark[] = [];
    let rowHeight = 0;
    let left = x;

    for (const photo of photos) {
      const cell = { x: left, y: 0, width: height * cellAspect(photo), height };
      const shape = { width: photo.widthPx, height: photo.heightPx };
      const box = { ...fitInside(shape, cell), x: left, y: 0 };
      const { takenAt, markup = NO_MARKUP } = photo;
      const region = photoSheet(photo);
      const caption = [
        ...(markup.caption ? type.name(markup.caption, CAPTION, cell.width) : []),
        ...(takenAt ? type.name(spellTime(takenAt), TYPE.label, cell.width + GAP / 2) : []),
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
    rows.push(gap(GAP), { height: rowHeight, marks });
  }
  return rows;
}
