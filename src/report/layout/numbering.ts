import { spellDay } from '../../domain/dates';
import type { Line, TextStyle } from '../text/typesetter';
import { TYPE } from './look';
import { text, textEndingAt, type Page, type TextMark } from './marks';
import type { Setting } from './setting';

/** Footers, and the page numbers that tables leave open. Ask once every page has been counted. */
export class Numbering {
  private pageCount = 0;
  private readonly pageOf = new Map<string, number>();
  private readonly name: Line;
  private readonly date: Line;

  constructor(private readonly setting: Setting) {
    const { content, type, body } = setting;
    const { project, part } = content;
    const partName = part ? `  ·  Part ${part.number} of ${part.of}` : '';
    this.name = type.line(project.name, TYPE.label, body.width / 2);
    this.date = type.line(
      `·  Inspected ${spellDay(project.inspectionDate)}${partName}`,
      TYPE.label,
    );
  }

  count(page: Page): void {
    this.pageCount++;
    for (const mark of page) if (mark.kind === 'anchor') this.pageOf.set(mark.name, this.pageCount);
  }

  pageNumber(anchor: string, style: TextStyle, right: number, y: number): TextMark {
    const line = this.setting.type.line(String(this.pageOf.get(anchor)), style);
    return { kind: 'text', line, x: right - line.width, y };
  }

  footer(pageNumber: number): TextMark[] {
    const { name, date } = this;
    const { type, body } = this.setting;
    const top = body.y + body.height + 16;
    const number = type.line(`Page ${pageNumber} of ${this.pageCount}`, TYPE.label);
    return [
      ...(pageNumber > 1
        ? [text(name, body.x, top), text(date, body.x + name.width + 4, top)]
        : []),
      textEndingAt(number, body.x + body.width, top),
    ];
  }
}
