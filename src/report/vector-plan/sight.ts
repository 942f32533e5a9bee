import type { Operand } from './content-reader';
import type { Measure } from './font-widths';
import {
  holds,
  IDENTITY,
  multiply,
  overlap,
  transformed,
  type Bounds,
  type Matrix,
} from './geometry';
import { Unsafe } from './unsafe';

/** Points by which a drawing may overshoot its page or its clip, as borders and tiles do. */
const SLACK = 4;
/** Text modes that paint nothing. */
const UNPAINTED = [3, 7];
/** A fill narrower than this, in points, is a line and hides nothing. */
const MIN_COVER = 3;
/** Points of a line of text that a neighbouring fill may clip without hiding a word. */
const MAX_NICK = 8;

const lengthOf = (box: Bounds): number => Math.hypot(box[2] - box[0], box[3] - box[1]);

interface State {
  matrix: Matrix;
  clip: Bounds;
  opacity: number;
  isPatterned: boolean;
  measure: Measure | undefined;
  fontSize: number;
  /** The operands of Tc, Tw, Tz, TL, Tr and Ts. */
  text: Record<string, number>;
}

/** Follows where a page paints, and stops at anything that a viewer would not show. */
export class Sight {
  state: State;
  private readonly saved: State[] = [];
  private readonly texts: Bounds[] = [];
  private pen = IDENTITY;
  private lineStart = IDENTITY;
  private path: [number, number, number, number] | undefined;
  private pathSteps = 0;
  private isBox = false;
  private isClipping = false;

  constructor(private readonly page: Bounds) {
    this.state = {
      matrix: IDENTITY,
      clip: page,
      opacity: 1,
      isPatterned: false,
      measure: undefined,
      fontSize: 0,
      text: { Tc: 0, Tw: 0, Tz: 100, TL: 0, Tr: 0, Ts: 0 },
    };
  }

  /** Runs `paint` inside a form, whose changes of state end with it. */
  async inForm(matrix: Matrix, box: Bounds, paint: () => Promise<void>): Promise<void> {
    const outer = this.state;
    const outerSaved = this.saved.splice(0);
    const inner = multiply(matrix, outer.matrix);
    this.state = { ...outer, matrix: inner, clip: overlap(outer.clip, transformed(box, inner)) };
    await paint();
    this.state = outer;
    this.saved.splice(0, Infinity, ...outerSaved);
  }

  image(): void {
    const box = transformed([0, 0, 1, 1], this.state.matrix);
    if (!holds(this.state.clip, box, SLACK)) throw new Unsafe('a cropped image');
  }

  /** Ignores operators that have no bearing on where things are. */
  follow(operator: string, operands: Operand[]): void {
    const { state } = this;
    const numbers = operands as number[];
    switch (operator) {
      case 'l':
      case 'm':
      case 'c':
      case 'v':
      case 'y':
        return this.extendPath(numbers[numbers.length - 2]!, numbers[numbers.length - 1]!);
      case 're':
        this.isBox = this.pathSteps === 0;
        this.extendPath(numbers[0]!, numbers[1]!);
        return this.extendPath(numbers[0]! + numbers[2]!, numbers[1]! + numbers[3]!);
      case 'S':
      case 's':
      case 'n':
        return this.endPath(operator !== 'n', false);
      case 'f':
      case 'F':
      case 'f*':
      case 'B':
      case 'B*':
      case 'b':
      case 'b*':
        return this.endPath(true, true);
      case 'q':
        return void this.saved.push({ ...state });
      case 'Q':
        return void (this.state = this.saved.pop() ?? state);
      case 'cm':
        return void (state.matrix = multiply(operands as unknown as Matrix, state.matrix));
      case 'W':
      case 'W*':
        return void (this.isClipping = true);
      case 'ID':
        return this.image();
      case 'g':
      case 'rg':
      case 'k':
      case 'sc':
      case 'scn':
        return void (state.isPatterned = typeof operands[operands.length - 1] === 'string');
      default:
        return this.followText(operator, operands);
    }
  }

  private followText(operator: string, operands: Operand[]): void {
    const { state } = this;
    const [first = 0, second = 0] = operands as number[];
    const setText = (values: State['text']): void => {
      state.text = { ...state.text, ...values };
    };
    const moveLine = (x: number, y: number): void => {
      this.pen = this.lineStart = multiply([1, 0, 0, 1, x, y], this.lineStart);
    };

    if (operator === 'BT') this.pen = this.lineStart = IDENTITY;
    if (operator === 'Tm') this.pen = this.lineStart = operands as unknown as Matrix;
    if (operator === 'Tf') state.fontSize = second;
    if (operator in state.text) setText({ [operator]: first });
    if (operator === 'TD') setText({ TL: -second });
    if (operator === '"') setText({ Tw: first, Tc: second });
    if (operator === 'Td' || operator === 'TD') moveLine(first, second);
    if (['T*', "'", '"'].includes(operator)) moveLine(0, -state.text.TL!);
    if (['Tj', 'TJ', "'", '"'].includes(operator)) this.show(operands.slice(-1).flat());
  }

  private show(parts: readonly Operand[]): void {
    const { measure, fontSize, text, matrix, clip, opacity } = this.state;
    if (!measure) throw new Unsafe('text that cannot be measured');
    let advance = 0;
    let reach = 0;
    let hasInk = false;
    for (const part of parts) {
      if (typeof part === 'number') advance -= (part * fontSize) / 1000;
      if (!(part instanceof Uint8Array)) continue;
      const { width, glyphs, spaces } = measure(part);
      advance += width * fontSize + glyphs * text.Tc! + spaces * text.Tw!;
      if (Math.abs(advance) > Math.abs(reach)) reach = advance;
      hasInk ||= glyphs > spaces;
    }
    const stretch = text.Tz! / 100;
    // A line through the middle of the letters: if that shows, they can be read.
    const middle = text.Ts! + fontSize / 3;
    const box = transformed([0, middle, reach * stretch, middle], multiply(this.pen, matrix));
    this.pen = multiply([1, 0, 0, 1, advance * stretch, 0], this.pen);

    if (!hasInk) return;
    if (UNPAINTED.includes(text.Tr!) || opacity === 0) throw new Unsafe('invisible text');
    if (!holds(clip, box, SLACK)) throw new Unsafe('cropped text');
    this.texts.push(box);
  }

  private extendPath(x: number, y: number): void {
    const path = (this.path ??= [x, y, x, y]);
    if (x < path[0]) path[0] = x;
    if (y < path[1]) path[1] = y;
    if (x > path[2]) path[2] = x;
    if (y > path[3]) path[3] = y;
    this.pathSteps++;
  }

  private endPath(isPainted: boolean, isFilled: boolean): void {
    const { state, path } = this;
    if (path) {
      const box = transformed(path, state.matrix);
      // One filled rectangle is a background, and says nothing where it runs off the page.
      const isBlock = isFilled && this.isBox && this.pathSteps === 2;
      if (isBlock) this.cover(overlap(box, state.clip));
      else if (isPainted && !holds(this.page, box, SLACK)) throw new Unsafe('lines off the page');
      if (this.isClipping) state.clip = overlap(state.clip, box);
    }
    this.path = undefined;
    this.pathSteps = 0;
    this.isBox = this.isClipping = false;
  }

  private cover(box: Bounds): void {
    const { opacity, isPatterned } = this.state;
    if (opacity < 1 || isPatterned || Math.min(box[2] - box[0], box[3] - box[1]) < MIN_COVER)
      return;
    const isUnder = (text: Bounds): boolean => {
      if (text[0] > box[2] || text[2] < box[0] || text[1] > box[3] || text[3] < box[1])
        return false;
      return lengthOf(overlap(text, box)) > Math.min(MAX_NICK, 0.6 * lengthOf(text));
    };
    if (this.texts.some(isUnder)) throw new Unsafe('text under a box');
  }
}
