import type { Letter } from './coats';
import type { Operand } from './content-reader';
import type { Measure } from './font-widths';
import { IDENTITY, multiply, scaleOf, type Matrix } from './geometry';
import { Unsafe } from './unsafe';

/** Heights within a letter, as shares of the font size. A rule through a word covers only one. */
const HEIGHTS = [0.35, 0.15, 0.55];
/** In square points. A smaller letter is a speck at any zoom. */
const MIN_LETTER_AREA = 0.1;

export interface TextState {
  matrix: Matrix;
  measure: Measure | undefined;
  /** The size, and the operands of Tc, Tw, Tz, TL, Tr and Ts. */
  text: Record<string, number>;
}

export const START_TEXT = { size: 0, Tc: 0, Tw: 0, Tz: 100, TL: 0, Tr: 0, Ts: 0 };
export const TEXT_OPERATORS = new Set(`BT Tm Tf Tc Tw Tz TL Tr Ts Td TD T* Tj TJ ' "`.split(' '));

/** Follows text operators, to find where each letter lands on the page. */
export class TextPen {
  private pen = IDENTITY;
  private lineStart = IDENTITY;

  /** Gives the letters that the operator shows, without spaces. */
  follow(operator: string, operands: Operand[], state: TextState): Letter[] {
    const [first = 0, second = 0] = operands as number[];
    const set = (values: TextState['text']): void => {
      state.text = { ...state.text, ...values };
    };
    const moveLine = (x: number, y: number): void => {
      this.pen = this.lineStart = multiply([1, 0, 0, 1, x, y], this.lineStart);
    };

    if (operator === 'BT') this.pen = this.lineStart = IDENTITY;
    if (operator === 'Tm') this.pen = this.lineStart = operands as unknown as Matrix;
    if (operator === 'Tf') set({ size: second });
    if (operator in state.text) set({ [operator]: first });
    if (operator === 'TD') set({ TL: -second });
    if (operator === '"') set({ Tw: first, Tc: second });
    if (operator === 'Td' || operator === 'TD') moveLine(first, second);
    if (['T*', "'", '"'].includes(operator)) moveLine(0, -state.text.TL!);
    const shows = ['Tj', 'TJ', "'", '"'].includes(operator);
    return shows ? this.show(operands.slice(-1).flat(), state) : [];
  }

  private show(parts: readonly Operand[], { measure, text, matrix }: TextState): Letter[] {
    if (!measure) throw new Unsafe('text that cannot be measured');
    const size = text.size!;
    const stretch = text.Tz! / 100;
    const toPage = multiply([stretch, 0, 0, 1, 0, text.Ts!], multiply(this.pen, matrix));
    const [a, b, c, d, e, f] = toPage;
    const letters: Letter[] = [];
    let advance = 0;
    let widest = 0;

    for (const part of parts) {
      if (typeof part === 'number') advance -= (part * size) / 1000;
      if (!(part instanceof Uint8Array)) continue;
      for (const { width, isSpace } of measure(part)) {
        const x = advance + (width * size) / 2;
        advance += width * size + text.Tc! + (isSpace ? text.Tw! : 0);
        if (isSpace) continue;
        widest = Math.max(widest, Math.abs(width));
        letters.push(HEIGHTS.map((y) => [x * a + y * size * c + e, x * b + y * size * d + f]));
      }
    }
    this.pen = multiply([1, 0, 0, 1, advance * stretch, 0], this.pen);

    // A font of drawn glyphs may have letters many times its size.
    const side = Math.max(1, widest) * size * scaleOf(toPage);
    if (letters.length > 0 && !(side ** 2 >= MIN_LETTER_AREA)) throw new Unsafe('minute text');
    return letters;
  }
}
