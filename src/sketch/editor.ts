import type { PlanPoint } from '../domain/coordinates';
import { distance, holds } from '../domain/geometry';
import { STEPS } from '../domain/length';
import { Listeners } from '../domain/listeners';
import type { Plan } from '../domain/plan';
import { Problem } from '../domain/problem';
import type { Units } from '../domain/settings';
import { endsOf, wallsOf, withEnds, type Shape } from '../domain/shape';
import { wallThicknessOn, type Sketch, type SketchChange } from '../domain/sketch';
import type { Context, Edit, Tool } from './context';
import { doorTool, roomTool, scaleTool, wallTool, windowTool } from './draw-tools';
import { IDLE, isSlip, moveHand, type Hand } from './hand';
import type { Direction } from './history';
import { handleAt, shapeAt } from './hit';
import { selectTool } from './select-tool';
import { Sketchbook } from './sketchbook';
import { withSizes } from './typed-size';

const TOOLS = {
  wall: wallTool,
  room: roomTool,
  door: doorTool,
  window: windowTool,
  label: { drag: (_context, _from, at) => ({ put: [], at }) },
  select: selectTool,
  scale: scaleTool,
} satisfies Record<string, Tool>;

export type ToolName = keyof typeof TOOLS;

/** What a gesture cannot be finished without: a label's words, or a measured line's real length. */
export type Question = { ask: 'label'; at: PlanPoint } | { ask: 'scale'; lengthUnits: number };

export interface EditorState {
  sketch: Sketch;
  tool: ToolName;
  hasGrid: boolean;
  selected: Shape | undefined;
  hand: Hand;
  /** The first of two taps that set the scale. */
  scaleStart: PlanPoint | undefined;
  canUndo: boolean;
  canRedo: boolean;
}

export interface EditorParts {
  plan: Plan;
  shapes: readonly Shape[];
  newId(): string;
  write(change: SketchChange): Promise<void>;
}

/** Sketch mode without a screen: pointer events and commands go in, and writes come out. */
export class Editor {
  private units: Units = 'm';
  private readonly book: Sketchbook;
  private readonly listeners = new Listeners();
  private state: EditorState;

  constructor(private readonly parts: EditorParts) {
    const { plan, shapes, write } = parts;
    const sketch = { sheet: plan.sheet, metresPerUnit: plan.metresPerUnit, shapes };
    const canGrow = plan.source === 'sketch';
    this.book = new Sketchbook(sketch, { canGrow, write });
    this.state = {
      sketch,
      tool: canGrow ? 'room' : 'wall',
      hasGrid: canGrow,
      selected: undefined,
      hand: IDLE,
      scaleStart: undefined,
      canUndo: false,
      canRedo: false,
    };
  }

  readonly getState = (): EditorState => this.state;

  readonly subscribe = this.listeners.subscribe;

  /** The screen keeps these up to date. */
  surround({ pins, units }: { pins: Context['pins']; units: Units }): void {
    this.book.seePins(pins);
    this.units = units;
  }

  chooseTool(tool: ToolName): void {
    this.set({
      tool,
      hand: IDLE,
      scaleStart: undefined,
      selected: tool === 'select' ? this.state.selected : undefined,
    });
  }

  select(selected: Shape): void {
    this.set({ selected });
  }

  toggleGrid(): void {
    this.set({ hasGrid: !this.state.hasGrid });
  }

  /** Gives false if the finger has nothing to do here, and so may pan. */
  down(from: PlanPoint, unitsPerPoint: number): boolean {
    const context = this.contextAt(unitsPerPoint);
    this.set({ hand: { state: 'pointing', context, from } });
    return (
      this.state.tool !== 'select' ||
      handleAt(context, from) !== undefined ||
      !!shapeAt(context, from)
    );
  }

  move(to: PlanPoint): void {
    const hand = moveHand(this.state.hand, TOOLS[this.state.tool], to);
    if (hand !== this.state.hand) this.set({ hand });
  }

  cancel(): void {
    this.set({ hand: IDLE });
  }

  up(to: PlanPoint): Question | undefined {
    const { tool, scaleStart } = this.state;
    const hand = moveHand(this.state.hand, TOOLS[tool], to);
    this.cancel();
    if (hand.state === 'idle') return undefined;
    const { context, from } = hand;
    const isTap = hand.state === 'pointing';
    const isOffSheet = context.limits !== null && !holds(context.limits, to);

    if (tool === 'label') return isOffSheet ? undefined : { ask: 'label', at: to };
    if (tool === 'scale') {
      const start = isTap ? scaleStart : from;
      this.set({ scaleStart: start ? undefined : to });
      const lengthUnits = start && distance(start, to);
      return lengthUnits ? { ask: 'scale', lengthUnits } : undefined;
    }

    const drawn: Tool = TOOLS[tool];
    const edit = isTap ? !isOffSheet && drawn.tap?.(context, from) : hand.edit;
    if (edit && (isTap || !isSlip(edit.put[0]!, context))) this.put(edit);
    else if (isTap) this.set({ selected: shapeAt(context, from) });
    return undefined;
  }

  addLabel(at: PlanPoint, text: string): void {
    this.put({ put: [withEnds({ ...this.blankShape(), kind: 'text', text }, [at, at])] });
  }

  /** `sizes` are as `sizesOf` gives them. */
  retype(shape: Shape, text: string | null, sizes: number[]): void {
    const { sheet, shapes } = this.state.sketch;
    const put = withSizes(shapes, { ...shape, text }, sizes);
    const wasOnSheet = endsOf(shape).every((end) => holds(sheet, end));
    if (this.parts.plan.source !== 'sketch' && wasOnSheet && !holds(sheet, endsOf(put[0]!)[1])) {
      throw new Problem(
        'bad-input',
        'That would run off the plan.',
        'Check the length, and the plan’s scale.',
      );
    }
    this.put({ put });
  }

  flip(door: Shape): void {
    this.put({ put: [{ ...door, swing: (door.swing + 1) % 4 }] });
  }

  remove(shape: Shape): void {
    this.book.remove(shape);
    this.set({});
  }

  setScale(metresPerUnit: number): void {
    this.book.setScale(metresPerUnit);
    this.chooseTool('wall');
  }

  travel(into: Direction): void {
    this.book.travel(into);
    this.cancel();
  }

  private put(edit: Edit): void {
    this.book.put(edit);
    this.set({ selected: edit.put[0] });
  }

  private blankShape(): Shape {
    const zIndex = (this.state.sketch.shapes.at(-1)?.zIndex ?? -1) + 1;
    const look = { strokeWidth: wallThicknessOn(this.parts.plan), zIndex, text: null };
    return {
      id: this.parts.newId(),
      kind: 'line',
      x1: 0,
      y1: 0,
      x2: 0,
      y2: 0,
      ...look,
      wallId: null,
      wallSide: 0,
      swing: 0,
    };
  }

  private contextAt(unitsPerPoint: number): Context {
    const { sketch, selected, hasGrid } = this.state;
    const { shapes, sheet, metresPerUnit } = sketch;
    const { grid, fine } = STEPS[this.units];
    return {
      shapes,
      walls: shapes.flatMap((shape) =>
        wallsOf(shape).map((segment, side) => ({ shape, side, segment })),
      ),
      pins: this.book.pins,
      selected,
      unitsPerPoint,
      metresPerUnit,
      gridStep: metresPerUnit && hasGrid ? grid / metresPerUnit : null,
      fineStep: metresPerUnit && fine / metresPerUnit,
      limits: this.parts.plan.source === 'sketch' ? null : sheet,
      blank: this.blankShape(),
    };
  }

  private set(changes: Partial<EditorState>): void {
    const { sketch, history } = this.book;
    const state = { ...this.state, ...changes, sketch };
    const isCurrent = sketch === this.state.sketch;
    this.state = {
      ...state,
      selected: isCurrent
        ? state.selected
        : sketch.shapes.find(({ id }) => id === state.selected?.id),
      canUndo: history.past.length > 0,
      canRedo: history.future.length > 0,
    };
    this.listeners.notify();
  }
}
