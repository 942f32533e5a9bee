import type { Box } from '../../domain/coordinates';
import type { Line } from '../text/typesetter';
import { text, type Mark, type Page, type Tag } from './marks';

/** A band across the page that is never split. Its marks' `y` counts from its top. */
export interface Row {
  height: number;
  /** A row with none is a gap, which is dropped at the top of a page. */
  marks: Mark[];
  keepWithNext?: boolean;
}

export function gap(height: number): Row {
  return { height, marks: [] };
}

export function keptWithNext(rows: readonly Row[]): Row[] {
  return rows.map((row) => ({ ...row, keepWithNext: true }));
}

export function totalHeight(rows: readonly Row[]): number {
  return rows.reduce((sum, row) => sum + row.height, 0);
}

/** One row that has these, each under the one before. */
export function stacked(rows: readonly Row[]): Row {
  const joined = gap(0);
  for (const row of rows) {
    joined.marks.push(...row.marks.map((mark) => ({ ...mark, y: mark.y + joined.height })));
    joined.height += row.height;
  }
  return joined;
}

/** One row that has these, side by side from its top. */
export function level(rows: readonly Row[]): Row {
  return {
    height: Math.max(...rows.map(({ height }) => height)),
    marks: rows.flatMap(({ marks }) => marks),
  };
}

/** The rows with something of this height beside them, which no page break may cut. */
export function beside(rows: readonly Row[], marks: Mark[], height: number): Row[] {
  if (marks.length === 0) return [...rows];
  let count = 0;
  while (count < rows.length && totalHeight(rows.slice(0, count)) < height) count++;
  const joined = stacked(rows.slice(0, count));
  const keepWithNext = count < rows.length && rows[count - 1]?.keepWithNext;
  // A screen reader meets it before or after the rows, never in the middle of a paragraph.
  const rest = rows.slice(count);
  return [
    {
      height: Math.max(height, joined.height),
      marks: rest.length ? [...marks, ...joined.marks] : [...joined.marks, ...marks],
      keepWithNext,
    },
    ...rest,
  ];
}

/** A row for each line. No first or last line is left alone on a page. */
export function paragraph(
  lines: readonly Line[],
  x: number,
  width: number,
  type: Tag['type'] = 'P',
): Row[] {
  const tag = { type };
  return lines.map((line, index) => {
    // One short line stays beside its label, whichever way it reads.
    const indent = line.rightToLeft && lines.length > 1 ? width - line.width : 0;
    return {
      height: line.style.leading,
      marks: line.runs.length > 0 ? [{ ...text(line, x + indent, 0), tag }] : [],
      keepWithNext: index < lines.length - 1 && (index === 0 || index === lines.length - 2),
    };
  });
}

/** Pours rows onto pages. A page exists only once something is on it, so none is blank. */
export class Flow {
  readonly pages: Page[] = [];
  private used = Infinity;

  constructor(private readonly body: Box) {}

  /** `continuation` heads each later page that the rows run on to. */
  add(rows: readonly Row[], continuation?: () => Row, hasStarted = false): void {
    rows.forEach((row, index) => {
      if (row.marks.length === 0) {
        this.used += row.height;
        return;
      }
      const isHeld = rows[index - 1]?.keepWithNext && hasStarted;
      const needed = isHeld ? row.height : this.heightToKeep(rows, index);
      if (this.used + needed > this.body.height) {
        this.pages.push([]);
        this.used = 0;
        if (hasStarted && continuation) this.place(continuation());
      }
      hasStarted = true;
      this.place(row);
    });
  }

  /** What is left of the page that is being filled. */
  get room(): number {
    return this.body.height - this.used;
  }

  /** Takes out every page but the one that is being filled. */
  takeFullPages(): Page[] {
    return this.pages.splice(0, this.pages.length - 1);
  }

  /** Whatever comes next starts a page. */
  endPage(): void {
    this.used = Infinity;
  }

  private heightToKeep(rows: readonly Row[], start: number): number {
    let end = start;
    while (rows[end]?.keepWithNext) end++;
    const height = totalHeight(rows.slice(start, end + 1));
    // What no page could hold has to break anyway, so it only needs a fair start.
    return height > this.body.height ? this.body.height / 2 : height;
  }

  private place(row: Row): void {
    const top = this.body.y + this.used;
    const page = this.pages[this.pages.length - 1]!;
    for (const mark of row.marks) page.push({ ...mark, y: mark.y + top });
    this.used += row.height;
  }
}
