import { locationOf } from '../../domain/checklist';
import {
  changeOfPart,
  changeOfReading,
  visitNames,
  type Change,
} from '../../domain/checklist-changes';
import type { Item } from '../../domain/item';
import { READINGS_TITLE } from '../../domain/readings';
import { hasEntries, type ReportedChecklist } from '../../domain/report-checklist';
import { findingOf, isNewOrWorse } from '../../domain/visit';
import type { ReportContent } from '../content';
import { READINGS_ANCHOR, roomAnchor } from './checklist';
import { comparedPartCells, comparedReadingCells } from './checklist-cells';
import { gap, paragraph, type Flow, type Row } from './flow';
import { itemTable } from './item-table';
import { TYPE } from './look';
import { sectionHeading, subheadingRows, type Setting } from './setting';
import { startOfTable, Table, type Cell, type Column, type Destination } from './table';

const ROWS_KEPT = 3;
/** A row must fit a page. The rooms and items say again what this cuts short. */
const MOST_LINES = 20;

interface Line {
  finding: Change['finding'];
  isFaulty: boolean;
  cells: Cell[];
  destination: Destination;
}

interface List {
  title: string;
  head(): Row;
  rows: Row[];
}

function linesOf({ rooms, readings }: ReportedChecklist): Line[] {
  return [
    ...rooms.flatMap((room) =>
      room.parts.map((part) => ({
        finding: changeOfPart(part).finding,
        isFaulty: !!part.faults[1]?.length,
        cells: [locationOf(room, part), ...comparedPartCells(part)],
        destination: { ...room, anchor: roomAnchor(room) },
      })),
    ),
    ...readings.map((reading) => ({
      finding: changeOfReading(reading).finding,
      isFaulty: reading.kind === 'alarm' && reading.values[1] === 'broken',
      cells: [reading.name, ...comparedReadingCells(reading)],
      destination: { ...reading, anchor: READINGS_ANCHOR },
    })),
  ];
}

function uncheckedIn({
  checklist,
  items,
}: ReportContent['whole']): [where: string, what: string][] {
  const names = (things: { name: string }[]): string => things.map(({ name }) => name).join('; ');
  const inRooms = checklist.rooms.map(({ name, parts }): [string, string] => {
    const unchecked = parts.filter((part) => changeOfPart(part).finding === 'unchecked');
    return [name, unchecked.length === parts.length ? 'Every part' : names(unchecked)];
  });
  const readings = checklist.readings.filter((one) => changeOfReading(one).finding === 'unchecked');
  const numbers = items
    .filter((item) => findingOf(item) === 'unchecked')
    .map((item) => item.number);
  const all: [string, string][] = [
    ...inRooms,
    [READINGS_TITLE, names(readings)],
    ['Items', numbers.join(', ')],
  ];
  return all.filter(([, what]) => what);
}

/** What is listed as new or worse, and the faults that cannot be called so. */
export function changesIn({ checklist, items }: ReportContent['whole']): {
  lines: Line[];
  items: Item[];
  unrecorded: Line[];
} {
  const lines = linesOf(checklist);
  return {
    lines: lines.filter(({ finding }) => isNewOrWorse(finding)),
    items: items.filter((item) => isNewOrWorse(findingOf(item))),
    unrecorded: lines.filter(({ finding, isFaulty }) => finding === 'unrecorded' && isFaulty),
  };
}

/** What a rental record's comparison leads with. The first part of a split one speaks for all. */
export function layOutChanges(setting: Setting, flow: Flow): void {
  const { content, type, body } = setting;
  const { whole, options, part } = content;
  if (!options.compare || !hasEntries(whole.checklist) || (part && part.number > 1)) return;

  const changes = changesIn(whole);
  const labels = [...visitNames(content), 'Change'];
  const listOf = (title: string, chosen: Line[]): List => {
    const table = new Table(setting, [['Where', 2], ...labels.map((label): Column => [label, 1])], {
      hasPages: true,
    });
    const rows = chosen.map(({ cells, destination }) => table.row(cells, destination));
    return { title, head: () => table.head(), rows };
  };
  const items = itemTable(setting);
  const worsened = [
    listOf('New or worse on the checklist', changes.lines),
    {
      title: 'New or worse items',
      head: items.head,
      rows: changes.items.map(items.row),
    },
  ];
  const unchecked = new Table(
    setting,
    [
      ['Where', 1],
      ['What', 3],
    ],
    { maxLines: MOST_LINES },
  );
  const lists = [
    ...worsened,
    listOf('Faults with no earlier record', changes.unrecorded),
    {
      title: 'Not checked at this visit',
      head: () => unchecked.head(),
      rows: uncheckedIn(whole).map((cells) => unchecked.row(cells)),
    },
  ];

  flow.add([sectionHeading(setting, 'changes', 'What has changed')]);
  if (worsened.every(({ rows }) => rows.length === 0)) {
    const none = type.lines('Nothing was recorded as new or worse.', TYPE.body, body.width);
    flow.add([gap(12), ...paragraph(none, body.x, body.width)]);
  }
  lists.forEach(({ title, head, rows }, index) => {
    if (rows.length === 0) return;
    const top = [...subheadingRows(setting, `changes-${index}`, title), head()];
    flow.add(startOfTable(top, rows, ROWS_KEPT), head);
  });
}
