import type { PlanPoint } from '../domain/coordinates';
import { shifted } from '../domain/geometry';
import type { Shape } from '../domain/shape';
import { grownSheet, type Sketch, type SketchChange } from '../domain/sketch';
import type { Context, Edit } from './context';
import { afterEdit, changeBetween, NO_HISTORY, travel, type History, type Step } from './history';

interface Parts {
  /** A drawn plan's sheet grows, and an imported one's cannot. */
  canGrow: boolean;
  pins(): Context['pins'];
  write(change: SketchChange): void;
}

/** A sketch with its undo history. Each change is one step and one write. */
export class Sketchbook {
  history: History = NO_HISTORY;

  constructor(
    public sketch: Sketch,
    private readonly parts: Parts,
  ) {}

  put({ put, carry }: Pick<Edit, 'put' | 'carry'>): void {
    const byId = new Map([...this.sketch.shapes, ...put].map((shape) => [shape.id, shape]));
    this.edit({ sketch: { ...this.sketch, shapes: [...byId.values()] }, carry: carry ?? null });
  }

  /** A wall takes its doors and windows with it. */
  remove({ id }: Shape): void {
    const shapes = this.sketch.shapes.filter((shape) => shape.id !== id && shape.wallId !== id);
    this.edit({ sketch: { ...this.sketch, shapes }, carry: null });
  }

  setScale(metresPerUnit: number): void {
    this.edit({ sketch: { ...this.sketch, metresPerUnit }, carry: null });
  }

  travel(into: keyof History): void {
    const trip = travel(this.history, this.sketch, into);
    if (!trip) return;
    this.history = trip.history;
    this.take(trip.step);
  }

  private edit(step: Step): void {
    this.history = afterEdit(this.history, this.sketch, step);
    this.take(step);
  }

  private take({ sketch, carry }: Step): void {
    // Undo shrinks the sheet only as far as leaves every pin on it, later ones included.
    const carried = new Set(carry?.itemIds);
    const pins = this.parts
      .pins()
      .map(({ itemId, at }): PlanPoint =>
        carry && carried.has(itemId) ? shifted(at, carry.dx, carry.dy) : at,
      );
    const sheet = this.parts.canGrow ? grownSheet(sketch.sheet, sketch.shapes, pins) : sketch.sheet;
    const before = this.sketch;
    this.sketch = { ...sketch, sheet };
    this.parts.write(changeBetween(before, { sketch: this.sketch, carry }));
  }
}
