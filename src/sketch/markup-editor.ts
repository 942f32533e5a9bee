import { fractionIn, type PlanPoint, type Sheet } from '../domain/coordinates';
import { boxAround, distance, least, nearestOn } from '../domain/geometry';
import { Listeners } from '../domain/listeners';
import { trailOf, type Markup, type PhotoMark } from '../domain/markup';
import { MIN_LENGTH } from './hand';
import { afterEdit, afterTravel, NO_HISTORY, type Direction, type History } from './history';

export type MarkupTool = PhotoMark['kind'] | 'erase';

/** In screen points. */
const ERASER_REACH = 24;
const FREEHAND_STEP = 2;

const rounded = (fraction: number): number => Math.round(fraction * 1e4) / 1e4;

export interface MarkupState {
  markup: Markup;
  tool: MarkupTool | undefined;
  /** What would be added if the finger lifted now. */
  inHand: PhotoMark | undefined;
  history: History<Markup>;
}

/** Marks up one photo. As in a sketch, one gesture is one change and one undo step. */
export class MarkupEditor {
  private readonly listeners = new Listeners();
  private state: MarkupState;
  private finger: { trail: PlanPoint[]; unitsPerPoint: number } | undefined;

  constructor(
    readonly sheet: Sheet,
    markup: Markup,
    private readonly write: (markup: Markup) => void,
  ) {
    this.state = { markup, tool: undefined, inHand: undefined, history: NO_HISTORY };
  }

  readonly getState = (): MarkupState => this.state;

  readonly subscribe = this.listeners.subscribe;

  toggleTool(tool: MarkupTool): void {
    this.set({ tool: tool === this.state.tool ? undefined : tool });
  }

  down(at: PlanPoint, unitsPerPoint: number): boolean {
    this.finger = { trail: [at], unitsPerPoint };
    return this.state.tool !== 'erase';
  }

  move(to: PlanPoint): void {
    const { tool: kind } = this.state;
    if (!this.finger || !kind || kind === 'erase') return;
    const { trail, unitsPerPoint } = this.finger;
    if (kind !== 'freehand') trail[1] = to;
    else if (distance(trail.at(-1)!, to) >= FREEHAND_STEP * unitsPerPoint) trail.push(to);

    const spots = trail.map((at) => fractionIn(this.sheet, at));
    const { width, height } = boxAround(spots);
    const length = Math.hypot(width * this.sheet.width, height * this.sheet.height);
    const points = spots.map(({ x, y }): [number, number] => [rounded(x), rounded(y)]);
    this.set({ inHand: length < MIN_LENGTH * unitsPerPoint ? undefined : { kind, points } });
  }

  up(at: PlanPoint): void {
    if (!this.finger) return;
    this.move(at);
    const { markup, inHand, tool } = this.state;
    const erased = tool === 'erase' && this.markAt(at, ERASER_REACH * this.finger.unitsPerPoint);
    this.cancel();
    if (inHand) this.edit({ marks: [...markup.marks, inHand] });
    if (erased) this.edit({ marks: markup.marks.filter((mark) => mark !== erased) });
  }

  cancel(): void {
    this.finger = undefined;
    this.set({ inHand: undefined });
  }

  setCaption(caption: string): void {
    if (caption !== this.state.markup.caption) this.edit({ caption });
  }

  travel(into: Direction): void {
    const { history, markup } = this.state;
    const step = history[into].at(-1);
    if (step) this.take(step, afterTravel(history, into, markup));
  }

  private markAt(at: PlanPoint, reach: number): PhotoMark | undefined {
    const gapTo = (mark: PhotoMark): number => {
      const trail = trailOf(mark, this.sheet);
      const gaps = trail
        .slice(1)
        .map((to, index) => distance(nearestOn([trail[index]!, to], at), at));
      return Math.min(...gaps);
    };
    return least(this.state.markup.marks, gapTo, reach);
  }

  private edit(changes: Partial<Markup>): void {
    const { history, markup } = this.state;
    this.take({ ...markup, ...changes }, afterEdit(history, markup));
  }

  private take(markup: Markup, history: History<Markup>): void {
    this.set({ markup, history });
    this.write(markup);
  }

  private set(changes: Partial<MarkupState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.notify();
  }
}
