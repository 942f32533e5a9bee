import { describeFaults } from '../../domain/checklist';
import { changeOfPart, changeOfReading, type Change } from '../../domain/checklist-changes';
import { showReading, type ReadingKind } from '../../domain/readings';
import type { ReportedPart, ReportedReading } from '../../domain/report-checklist';
import { FINDING_COLOURS } from './comparison';
import { RED } from './look';
import { boldCell, CELL, FAINT_CELL, type Cell } from './table';

/** Bold where something has changed, so that it stands out in grey too. */
function changeCell({ finding, label }: Change): Cell {
  const colour = FINDING_COLOURS[finding];
  const hasChanged = ['new', 'worse', 'repaired'].includes(finding);
  return [label, hasChanged ? boldCell(colour) : { ...CELL, colour }];
}

export function readingCell(kind: ReadingKind, value: string): Cell {
  const style = kind === 'alarm' && value === 'broken' ? boldCell(RED) : CELL;
  return [showReading(kind, value), value ? style : FAINT_CELL];
}

/** Then, now and the change. */
export function comparedPartCells(part: ReportedPart): Cell[] {
  return [
    ...part.faults.map((faults): Cell => [describeFaults(faults), faults ? CELL : FAINT_CELL]),
    changeCell(changeOfPart(part)),
  ];
}

export function comparedReadingCells(reading: ReportedReading): Cell[] {
  return [
    ...reading.values.map((value) => readingCell(reading.kind, value)),
    changeCell(changeOfReading(reading)),
  ];
}
