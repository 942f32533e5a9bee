import type { TextStyle } from '../text/typesetter';
import { keptWithNext, type Row } from './flow';
import { FAINT, INK, TYPE } from './look';
import { link, rule, stack, tagged, textEndingAt, type Mark, type Tag } from './marks';
import type { Setting } from './setting';

const LEADING = 12;
const PADDING = 2.5;
const GUTTER = 4;
const PAGE_WIDTH = 26;
/** Wide enough for "Part 12". */
const PART_WIDTH = 36;

export const CELL: TextStyle = { ...TYPE.fact, size: 8.5, leading: LEADING };
export const FAINT_CELL: TextStyle = { ...CELL, colour: FAINT };
const HEAD: TextStyle = { ...TYPE.label, leading: LEADING };

export const boldCell = (colour: string): TextStyle => ({ ...CELL, weight: 'bold', colour });

export type Column = [label: string, share: number];
export type Cell = string | [text: string, style: TextStyle];

/** What a row leads to. In a split report, its id tells which part holds it. */
export interface Destination {
  id: string;
  anchor: string;
  name: string;
}

interface TableOptions {
  /** Adds a last column, with the page that each row leads to. */
  hasPages?: boolean;
  /** Longer text ends in "…". */
  maxLines?: number;
}

/** Rows of cells across the page. */
export class Table {
  private readonly tag: Tag = { type: 'Table' };
  private readonly widths: number[];
  private readonly right: number;

  constructor(
    private readonly setting: Setting,
    private readonly columns: readonly Column[],
    private readonly options: TableOptions = {},
  ) {
    const { body, content } = setting;
    const width = body.width - (content.part ? PART_WIDTH : PAGE_WIDTH);
    const shares = columns.reduce((sum, [, share]) => sum + share, 0);
    this.widths = columns.map(([, share]) => (width * share) / shares);
    this.right = body.x + body.width;
  }

  head(): Row {
    const { type, body } = this.setting;
    const tag: Tag = { type: 'TR', parent: this.tag };
    const labels = this.columns.map(([label]): Cell => [label, HEAD]);
    const { height, marks } = this.cells(labels, 'TH', tag);
    if (this.options.hasPages) {
      const label = textEndingAt(type.line('Page', HEAD), this.right, PADDING);
      marks.push({ ...label, tag: { type: 'TH', parent: tag } });
    }
    marks.push(rule(body.x, height, body.width, INK));
    return { height, marks, keepWithNext: true };
  }

  /** Without its rule, it reads as one with the row below. */
  row(cells: readonly Cell[], destination?: Destination, hasRule = true): Row {
    const { body } = this.setting;
    const tag: Tag = { type: 'TR', parent: this.tag };
    const { height, marks } = this.cells(cells, 'TD', tag);
    if (this.options.hasPages)
      marks.push(...this.pageCell(destination, height, { type: 'TD', parent: tag }));
    if (hasRule) marks.push(rule(body.x, height, body.width));
    return { height, marks };
  }

  private cells(cells: readonly Cell[], kind: 'TH' | 'TD', parent: Tag): Row {
    const { type, body } = this.setting;
    const marks: Mark[] = [];
    let left = body.x;
    let lineCount = 1;
    // A screen reader counts cells to find their headings, so empty ones are there too.
    this.widths.forEach((width, index) => {
      const cell = cells[index] ?? '';
      const [words, style] = typeof cell === 'string' ? [cell, CELL] : cell;
      const lines = type.name(words, style, width - GUTTER, this.options.maxLines);
      marks.push(...tagged({ type: kind, parent }, stack(lines, left, PADDING)));
      lineCount = Math.max(lineCount, lines.length);
      left += width;
    });
    return { height: lineCount * LEADING + 2 * PADDING, marks };
  }

  private pageCell(destination: Destination | undefined, height: number, tag: Tag): Mark[] {
    const { type, body, content } = this.setting;
    if (!destination) return [{ ...textEndingAt(type.line('', CELL), this.right, PADDING), tag }];
    const { id, anchor, name } = destination;
    const holder = content.part?.holders.get(id);
    const isHere = holder === content.part?.number;
    const line = type.line(isHere ? '' : `Part ${holder}`, FAINT_CELL);
    const label = { ...textEndingAt(line, this.right, PADDING), tag };
    if (!isHere) return [label];
    return [{ ...label, pageOf: anchor }, link({ ...body, y: 0, height }, anchor, name, tag)];
  }
}

/** What leads a table stays with its first few rows. */
export function startOfTable(top: readonly Row[], rows: readonly Row[], keptCount: number): Row[] {
  const kept = Math.max(0, Math.min(keptCount, rows.length) - 1);
  return [...keptWithNext([...top, ...rows.slice(0, kept)]), ...rows.slice(kept)];
}
