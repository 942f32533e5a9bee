import { describeFaults, FAULT_WORDS, FAULTS, NOT_INSPECTED } from '../domain/checklist';
import { changeOfPart, changeOfReading, visitNames } from '../domain/checklist-changes';
import { READING_WORDS, showReading } from '../domain/readings';
import type { ProjectSnapshot, ReportOptions } from '../domain/report';
import {
  chooseChecklist,
  type ReportedPart,
  type ReportedReading,
  type ReportedRoom,
} from '../domain/report-checklist';
import { chooseItems } from '../domain/report-choice';
import { overdueDay } from '../domain/visit';
import { tableOf, type ExportTable, type ReadColumn } from './export-table';

export const CHECKLIST_SHEETS = { parts: 'Checklist', readings: 'Readings' };

type PartInRoom = ReportedPart & { room: ReportedRoom };

/** A meter's reading stays text, since its leading zeros count. */
function valueOf({ kind, values }: ReportedReading, side: 0 | 1): string | number {
  const value = values[side];
  return kind === 'key' && value ? Number(value) : showReading(kind, value);
}

/** A row for each part, and a row for each meter, kind of key and alarm. None that is empty. */
export function checklistTables(
  snapshot: ProjectSnapshot,
  options: ReportOptions,
  now: Date,
): ExportTable[] {
  const items = chooseItems(snapshot.items, options, overdueDay(snapshot.visit, now));
  const { rooms, readings } = chooseChecklist(snapshot, options, items);
  const inspected: ReadColumn<unknown> = {
    heading: 'Visit date',
    width: 13,
    isDay: true,
    read: () => snapshot.visit.inspectionDate,
  };
  const compared = <Row>(
    earlier: ReadColumn<Row>['read'],
    change: ReadColumn<Row>['read'],
  ): ReadColumn<Row>[] =>
    options.compare
      ? [
          { heading: visitNames(snapshot)[0], width: 24, read: earlier },
          { heading: 'Change', width: 18, read: change },
        ]
      : [];

  const parts = tableOf<PartInRoom>(
    CHECKLIST_SHEETS.parts,
    rooms.flatMap((room) => room.parts.map((part) => ({ ...part, room }))),
    [
      { heading: 'Room', width: 18, read: ({ room }) => room.name },
      { heading: 'Part', width: 22, read: ({ name }) => name },
      ...FAULTS.map((fault): ReadColumn<PartInRoom> => ({
        heading: FAULT_WORDS[fault].question,
        width: 14,
        read: ({ faults: [, found] }) =>
          !found ? NOT_INSPECTED : found.includes(fault) ? 'No' : 'Yes',
      })),
      ...compared<PartInRoom>(
        ({ faults }) => describeFaults(faults[0]),
        (part) => changeOfPart(part).label,
      ),
      {
        heading: 'Item numbers',
        width: 16,
        read: ({ items }) => items.map(({ number }) => number).join(', '),
      },
      {
        heading: 'Room note',
        width: 48,
        read: ({ room, name }) => (name === room.parts[0]!.name ? room.notes[1] : ''),
      },
      inspected,
    ],
  );
  const values = tableOf<ReportedReading>(CHECKLIST_SHEETS.readings, readings, [
    { heading: 'Kind', width: 16, read: ({ kind }) => READING_WORDS[kind].heading },
    { heading: 'Meter, key or alarm', width: 26, read: ({ name }) => name },
    { heading: 'Recorded', width: 16, read: (reading) => valueOf(reading, 1) },
    ...compared<ReportedReading>(
      (reading) => valueOf(reading, 0),
      (reading) => changeOfReading(reading).label,
    ),
    inspected,
  ]);
  return [parts, values].filter(({ rows }) => rows.length > 0);
}
