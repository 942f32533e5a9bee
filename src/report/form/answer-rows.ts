import type { Box } from '../../domain/coordinates';
import { widened } from '../../domain/geometry';
import type { Item } from '../../domain/item';
import { gap, keptWithNext, type Row } from '../layout/flow';
import { INDENT } from '../layout/item-heading';
import { FAINT, TYPE } from '../layout/look';
import { frame, text, type FieldMark, type Mark } from '../layout/marks';
import { calloutRows, type Setting } from '../layout/setting';

export const FIELD_EDGE = { colour: FAINT, width: 0.75 };

/** Large enough for a thumb once a phone has zoomed to the text. */
const BOX = 22;
const NOTE = { indent: 104, height: 38, padding: 2.5 };
const INSTRUCTION =
  'Tick “Fixed” under each item that you have finished, and add a note if there is anything to say. ' +
  'Save this PDF and send it back. A printed, scanned or flattened copy cannot be read.';

/** None for a report that has no form. */
export function instructionRows(setting: Setting): Row[] {
  return setting.content.askedTrade
    ? calloutRows(setting, 'When the work is done', INSTRUCTION)
    : [];
}

function answerRow({ type, body }: Setting, item: Item): Row {
  const x = body.x + INDENT;
  const top = (NOTE.height - BOX) / 2;
  const field = (part: FieldMark['part'], label: string, box: Box): Mark[] => [
    // Mail previews leave fields out, and the page should still show that they are there.
    frame(box, FIELD_EDGE),
    {
      kind: 'field',
      ...(part === 'note' ? widened(box, -NOTE.padding) : box),
      item,
      part,
      tag: { type: 'Form', alt: `Item ${item.number}: ${label}` },
    },
  ];
  const noteLabel = type.line('Note', { ...TYPE.label, leading: BOX });
  const noteX = x + NOTE.indent;

  const marks = [
    text(type.line('Fixed', { ...TYPE.title, size: 10, leading: BOX }), x + BOX + 7, top),
    ...field('fixed', 'Fixed', { x, y: top, width: BOX, height: BOX }),
    text(noteLabel, noteX - noteLabel.width - 6, top),
    ...field('note', 'Note', {
      x: noteX,
      y: 0,
      width: body.x + body.width - noteX,
      height: NOTE.height,
    }),
  ];
  return { height: NOTE.height, marks };
}

/** An open item's block with its box and note, which never start a page without some of the item. */
export function withAnswerRow(setting: Setting, item: Item, block: Row[]): Row[] {
  if (!setting.content.askedTrade || item.status !== 'open') return block;
  const last = block.findLastIndex(({ marks }) => marks.length > 0);
  return [
    ...block.slice(0, last),
    ...keptWithNext([block[last]!, gap(8)]),
    answerRow(setting, item),
    ...block.slice(last + 1),
  ];
}
