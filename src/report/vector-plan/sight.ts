import { Coats, type Letter } from './coats';
import type { Operand } from './content-reader';
import {
  holds,
  IDENTITY,
  multiply,
  overlap,
  scaleOf,
  transformed,
  type Bounds,
  type Matrix,
} from './geometry';
import { BLACK, colourOf, colourOfInline, UNKNOWN, type Colour, type Ink } from './ink';
import { Outline, type Area } from './outline';
import { START_TEXT, TEXT_OPERATORS, TextPen, type TextState } from './text-pen';
import { Unsafe } from './unsafe';

/** Points by which a drawing may overshoot its page or its clip, as borders and tiles do. */
const SLACK = 4;
/** A stroke narrower than this, in points, hides nothing. */
const MIN_COVER = 1;
const UNIT_SQUARE = Outline.ofBox([0, 0, 1, 1]);

export type Tool = 'fill' | 'stroke';

/** Which tools each text mode uses. The others paint nothing, or clip to the letters. */
const TEXT_MODES: Tool[][] = [['fill'], ['stroke'], ['fill', 'stroke']];
const PATH_OPERATORS = new Set('m l c v y h re'.split(' '));
const PAINT_OPERATORS = new Set('S s n f F f* B B* b b*'.split(' '));
const COLOUR_OPERATOR = /^(g|rg|k|cs|scn?)$/i;

interface Brush {
  colour: Colour;
  opacity: number;
  /** Whether the numbers of its colour space are grey, RGB or CMYK. */
  isPlain: boolean;
  /** A pattern of thin lines, through which the page shows. */
  isHatch: boolean;
}

interface State extends TextState, Record<Tool, Brush> {
  clip: Bounds;
  clips: readonly Area[];
  lineWidth: number;
  blend: string;
  /** By a soft mask or a transfer function, whose effect is not worked out. */
  isAltered: { mask?: boolean; transfer?: boolean };
  /** Of the groups that this is inside. */
  groupOpacity: number;
}

export const toolOf = (operator: string): Tool => (operator < 'a' ? 'stroke' : 'fill');

/** Follows where a page paints, and stops at anything that a viewer would not show. */
export class Sight {
  state: State;
  readonly coats: Coats;
  private readonly saved: State[] = [];
  private readonly pen = new TextPen();
  private outline: Outline | undefined;
  private clipRule: string | undefined;

  constructor(private readonly page: Bounds) {
    const brush = { colour: BLACK, opacity: 1, isPlain: true, isHatch: false };
    this.coats = new Coats(page);
    this.state = {
      matrix: IDENTITY,
      clip: page,
      clips: [],
      fill: brush,
      stroke: brush,
      lineWidth: 1,
      blend: 'Normal',
      isAltered: {},
      groupOpacity: 1,
      measure: undefined,
      text: START_TEXT,
    };
  }

  /** Runs `paint` inside a form, whose changes of state end with it. */
  async inForm(
    { matrix, box, isGroup }: { matrix: Matrix; box: Bounds; isGroup: boolean },
    paint: () => Promise<void>,
  ): Promise<void> {
    const outer = this.state;
    const outerSaved = this.saved.splice(0);
    this.state = { ...outer, matrix: multiply(matrix, outer.matrix) };
    this.clipTo(Outline.ofBox(box).filled(this.state.matrix));
    if (isGroup) {
      this.state.groupOpacity = outer.blend === 'Normal' ? this.inkOf('fill').opacity : NaN;
      this.setBrush('fill', { opacity: 1 });
      this.setBrush('stroke', { opacity: 1 });
    }
    await paint();
    this.state = outer;
    this.saved.splice(0, Infinity, ...outerSaved);
  }

  image(colour = UNKNOWN): void {
    const area = UNIT_SQUARE.filled(this.state.matrix);
    if (!holds(this.state.clip, area.box, SLACK)) throw new Unsafe('a cropped image');
    this.coat({ ...this.inkOf('fill'), colour }, [area], colour === UNKNOWN);
  }

  setBrush(tool: Tool, changes: Partial<Brush>): void {
    this.state[tool] = { ...this.state[tool], ...changes };
  }

  /** Ignores operators that have no bearing on what shows. */
  follow(operator: string, operands: Operand[]): void {
    const { state } = this;
    const numbers = operands as number[];
    if (PATH_OPERATORS.has(operator)) (this.outline ??= new Outline()).follow(operator, numbers);
    else if (PAINT_OPERATORS.has(operator)) this.endPath(operator);
    else if (operator === 'q') this.saved.push({ ...state });
    else if (operator === 'Q') this.state = this.saved.pop() ?? state;
    else if (operator === 'cm') state.matrix = multiply(numbers as never, state.matrix);
    else if (operator === 'w') state.lineWidth = numbers[0]!;
    else if (operator === 'W' || operator === 'W*') this.clipRule = operator;
    else if (operator === 'ID') this.image(colourOfInline(operands));
    else if (operator === 'sh') this.coat({ ...this.inkOf('fill'), colour: UNKNOWN }, []);
    else if (TEXT_OPERATORS.has(operator)) this.write(this.pen.follow(operator, operands, state));
    else if (COLOUR_OPERATOR.test(operator)) this.setColour(operator, operands);
  }

  private setColour(operator: string, operands: Operand[]): void {
    const tool = toolOf(operator);
    const name = operator.toLowerCase();
    const isPlain = name === 'cs' || name.startsWith('sc') ? this.state[tool].isPlain : true;
    const known = name === 'cs' ? BLACK : colourOf(operands as number[]);
    const isHatch = name === 'scn' && !isPlain && this.state[tool].isHatch;
    this.setBrush(tool, { isPlain, isHatch, colour: isPlain ? known : UNKNOWN });
  }

  private inkOf(tool: Tool): Ink {
    const { [tool]: brush, blend, isAltered, groupOpacity } = this.state;
    const opacity = isAltered.mask || isAltered.transfer ? NaN : brush.opacity * groupOpacity;
    return { colour: brush.colour, opacity, blend };
  }

  private write(letters: Letter[]): void {
    if (letters.length === 0) return;
    const { text, clip, clips } = this.state;
    const isCropped = ([[x, y] = [NaN, NaN]]: Letter): boolean => !holds(clip, [x, y, x, y], SLACK);
    if (letters.some(isCropped)) throw new Unsafe('cropped text');
    const inks = (TEXT_MODES[text.Tr!] ?? []).map((tool) => this.inkOf(tool));
    this.coats.write({ letters, inks, clips });
  }

  private endPath(operator: string): void {
    const { state, outline, clipRule } = this;
    this.outline = this.clipRule = undefined;
    if (!outline) return;
    const { matrix, lineWidth } = state;
    const [isFilled, isStroked] = [/[fb]/i.test(operator), /[sb]/i.test(operator)];
    // One filled rectangle is a background, and says nothing where it runs off the page.
    const mayRunOff = operator === 'n' || (isFilled && outline.isOneBox);
    if (!mayRunOff && !holds(this.page, transformed(outline.box, matrix), SLACK)) {
      throw new Unsafe('lines off the page');
    }

    if (isFilled && !state.fill.isHatch) {
      this.coat(this.inkOf('fill'), [outline.filled(matrix, operator.endsWith('*'))]);
    }
    if (isStroked && lineWidth * scaleOf(matrix) >= MIN_COVER) {
      if (/[sb]/.test(operator)) outline.follow('h', []);
      this.coat(this.inkOf('stroke'), [outline.stroked(matrix, lineWidth)]);
    }
    if (clipRule) this.clipTo(outline.filled(matrix, clipRule === 'W*'));
  }

  private clipTo(area: Area): void {
    this.state.clip = overlap(this.state.clip, area.box);
    this.state.clips = [...this.state.clips, area];
  }

  private coat(ink: Ink, areas: Area[], isImage = false): void {
    const { clip, clips, groupOpacity } = this.state;
    this.coats.add({
      // Inside a faded group, it is still solid to the rest of that group.
      ink: groupOpacity === 1 ? ink : { ...ink, opacity: NaN },
      box: areas[0] ? overlap(areas[0].box, clip) : clip,
      areas: [...areas, ...clips],
      isImage,
    });
  }
}
