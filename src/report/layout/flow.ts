import type { Box } from '../../domain/coordinates';
import type { Line } from '../text/typesetter';
import { text, type Mark, type Page } from './marks';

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

/** A row for each line. No first or last line is left alone on a page. */
export function paragraph(lines: readonly Line[], x: number, width: number): Row[] {
  return lines.map((line, index) => {
    // One short line stays beside its label, whichever way it reads.
    const indent = line.rightToLeft && lines.length > 1 ? width - line.width : 0;
    return {
      height: line.style.leading,
      marks: line.runs.length > 0 ? [text(line, x + indent, 0)] : [],
      keepWithNext: index < lines.length - 1 && (index === 0 || index === lines.length - 2),
    };
  });
}

/** Pours rows onto pages. A page exists only once something is on it, so none is blank. */
export class Flow {
  readonly pages: Page[] = [];
  private used = Infinity;

  constructor(private readonly body: Box) {}

  /**
   * Gives the index of the page on which the rows start. `continuation` heads each later page
   * that they run on to.
   */
  add(rows: readonly Row[], continuation?: () => Row): number {
    let firstPage: number | undefined;

    rows.forEach((row, index) => {
      if (row.marks.length === 0) {
        this.used += row.height;
        return;
      }
      const isHeld = rows[index - 1]?.keepWithNext && firstPage !== undefined;
      const needed = isHeld ? row.height : this.heightToKeep(rows, index);
      if (this.used + needed > this.body.height) {
        this.pages.push([]);
        this.used = 0;
        if (firstPage !== undefined && continuation) this.place(continuation());
      }
      firstPage ??= this.pages.length - 1;
      this.place(row);
    });
    return firstPage ?? this.pages.length - 1;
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
