import { FAULT_WORDS, FAULTS, NOT_INSPECTED, type RoomItem } from '../../domain/checklist';
import { visitNames } from '../../domain/checklist-changes';
import { READING_KINDS, READING_WORDS, READINGS_TITLE } from '../../domain/readings';
import {
  hasReadings,
  itemsOf,
  type ReportedPart,
  type ReportedRoom,
} from '../../domain/report-checklist';
import { comparedPartCells, comparedReadingCells, readingCell } from './checklist-cells';
import { datedVisitNames } from './comparison';
import { labelled } from './facts';
import { gap, stacked, type Flow, type Row } from './flow';
import { destinationOf } from './item-table';
import { RED, SECTION_GAP, TYPE } from './look';
import { photoRows, sideBySideRows } from './photo-rows';
import { continuedRow, sectionHeading, subheadingRows, type Setting } from './setting';
import { boldCell, FAINT_CELL, startOfTable, Table, type Cell, type Column } from './table';

/** A usual room's table is never split between pages. */
const ROWS_KEPT = 12;
const PHOTO_SIZES = { small: { span: 5.4, maxHeight: 110 }, large: { span: 4, maxHeight: 160 } };
const VALUE_LABELS = { meter: 'Reading', key: 'How many', alarm: 'State' };

export const roomAnchor = ({ id }: ReportedRoom): string => `room-${id}`;
export const READINGS_ANCHOR = 'readings';

function answerCells({ faults: [, faults] }: ReportedPart): Cell[] {
  if (!faults) return [[NOT_INSPECTED, FAINT_CELL], '', ''];
  return FAULTS.map((fault) => (faults.includes(fault) ? ['No', boldCell(RED)] : 'Yes'));
}

/** A part's first item is on its line, and each further one on a line below. */
function rowsWithItems(table: Table, cells: Cell[], items: readonly RoomItem[]): Row[] {
  if (items.length === 0) return [table.row(cells)];
  return items.map((item, index) =>
    table.row(
      [...(index === 0 ? cells : cells.map(() => '')), `${item.number}. ${item.title}`],
      destinationOf(item),
      index === items.length - 1,
    ),
  );
}

function overviewRows(setting: Setting, subject: string, photos: ReportedRoom['photos']): Row[] {
  const { content, body } = setting;
  const column = { ...body, ...PHOTO_SIZES[content.options.photoSize] };
  if (!content.options.compare || photos.flat().length === 0) {
    return photoRows(setting, { subject, photos: photos[1] }, column);
  }
  const names = datedVisitNames(content);
  return sideBySideRows(
    setting,
    subject,
    photos.map((some, side) => [names[side]!, some]),
    column,
  );
}

function noteRows({ content, type, body }: Setting, { notes }: ReportedRoom): Row[] {
  return notes.flatMap((value, side) => {
    const label = content.options.compare
      ? `Note at ${visitNames(content)[side]!.toLowerCase()}`
      : 'Note';
    const note = { label, value, style: TYPE.body, width: body.width };
    return value ? [gap(6), ...labelled(type, note, body.x)] : [];
  });
}

/** Its table, notes and photos. A part of a split report may have only some of its photos. */
export function layOutRoom(setting: Setting, flow: Flow, room: ReportedRoom): void {
  const { content } = setting;
  const { compare } = content.options;
  const hasItems = itemsOf(room).length > 0;
  const questions = compare
    ? [...visitNames(content), 'Change']
    : FAULTS.map((fault) => FAULT_WORDS[fault].question);
  const table = new Table(
    setting,
    [
      ['Part', 22],
      ...questions.map((label): Column => [label, compare ? 16 : 14]),
      [hasItems ? 'Items' : '', 34],
    ],
    { hasPages: hasItems },
  );
  const cellsOf = compare ? comparedPartCells : answerCells;
  const key = compare ? 'Fine means clean, undamaged and working' : '';
  const top = [
    ...(room === content.checklist.rooms[0]
      ? [gap(SECTION_GAP), sectionHeading(setting, 'rooms', 'Room by room', key)]
      : []),
    ...subheadingRows(
      setting,
      roomAnchor(room),
      room.parts.length ? room.name : `${room.name}, continued`,
    ),
  ];
  const continued = (): Row => continuedRow(setting, room.name);
  const below = [...noteRows(setting, room), ...overviewRows(setting, room.name, room.photos)];
  if (room.parts.length === 0) return flow.add(startOfTable(top, below, 2), continued);

  const elsewhere: Cell[] = [['Elsewhere', FAINT_CELL], '', '', ''];
  const rows = [
    ...room.parts.flatMap((part) =>
      rowsWithItems(table, [part.name, ...cellsOf(part)], part.items),
    ),
    ...(room.otherItems.length > 0 ? rowsWithItems(table, elsewhere, room.otherItems) : []),
  ];
  const head = (): Row => table.head();
  flow.add(startOfTable([...top, head()], rows, ROWS_KEPT), () => stacked([continued(), head()]));
  flow.add(below, continued, true);
}

export function layOutReadings(setting: Setting, flow: Flow): void {
  const { content } = setting;
  const { checklist, options } = content;
  if (!hasReadings(checklist)) return;

  const tables = READING_KINDS.flatMap((kind) => {
    const labels = options.compare ? [...visitNames(content), 'Change'] : [VALUE_LABELS[kind]];
    const table = new Table(setting, [
      [READING_WORDS[kind].heading, 1],
      ...labels.map((label): Column => [label, 2 / labels.length]),
    ]);
    const rows = checklist.readings
      .filter((reading) => reading.kind === kind)
      .map((reading) =>
        table.row([
          reading.name,
          ...(options.compare
            ? comparedReadingCells(reading)
            : [readingCell(kind, reading.values[1])]),
        ]),
      );
    return rows.length ? startOfTable([gap(8), table.head()], rows, ROWS_KEPT) : [];
  });
  const heading = [gap(SECTION_GAP), sectionHeading(setting, READINGS_ANCHOR, READINGS_TITLE)];
  const photos = overviewRows(
    setting,
    `the ${READINGS_TITLE.toLowerCase()}`,
    checklist.readingPhotos,
  );
  flow.add(startOfTable(heading, [...tables, ...photos], 2), () =>
    continuedRow(setting, READINGS_TITLE),
  );
}
