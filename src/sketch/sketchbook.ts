import { shifted } from '../domain/geometry';
import type { Shape } from '../domain/shape';
import { grownSheet, type Carry, type Sketch, type SketchChange } from '../domain/sketch';
import type { Edit } from './context';
import { afterEdit, afterTravel, NO_HISTORY, type Direction, type History } from './history';
import { carriedNow, type RoomCarry, type Spots } from './room-pins';

interface Parts {
  /** A drawn plan's sheet grows, and an imported one's cannot. */
  canGrow: boolean;
  /** It tells the user of a failure, and never rejects. */
  write(change: SketchChange): Promise<void>;
}

interface Step {
  sketch: Sketch;
  carry?: RoomCarry;
}

/** Shapes are never altered in place, so a changed one is a different object. */
function changeBetween(before: Sketch, after: Sketch, carry: Carry | null): SketchChange {
  const { shapes, ...sheetAndScale } = after;
  const unchanged = new Set(before.shapes);
  const keptIds = new Set(shapes.map(({ id }) => id));
  return {
    ...sheetAndScale,
    put: shapes.filter((shape) => !unchanged.has(shape)),
    removedIds: before.shapes.map(({ id }) => id).filter((id) => !keptIds.has(id)),
    carry,
  };
}

/** A sketch with its undo history. Each change is one step and one write. */
export class Sketchbook {
  history: History<Step> = NO_HISTORY;
  pins: Spots = [];
  private writesUnderWay = 0;

  constructor(
    public sketch: Sketch,
    private readonly parts: Parts,
  ) {}

  /** While a write is under way, the stored spots are older than those held here. */
  seePins(stored: Spots): void {
    const held = new Map(this.writesUnderWay > 0 ? this.pins.map((pin) => [pin.itemId, pin]) : []);
    this.pins = stored.map((pin) => held.get(pin.itemId) ?? pin);
  }

  put({ put, carry }: Pick<Edit, 'put' | 'carry'>): void {
    const byId = new Map([...this.sketch.shapes, ...put].map((shape) => [shape.id, shape]));
    this.edit({ shapes: [...byId.values()] }, carry);
  }

  /** A wall takes its doors and windows with it. */
  remove({ id }: Shape): void {
    this.edit({
      shapes: this.sketch.shapes.filter((shape) => shape.id !== id && shape.wallId !== id),
    });
  }

  setScale(metresPerUnit: number): void {
    this.edit({ metresPerUnit });
  }

  travel(into: Direction): void {
    const step = this.history[into].at(-1);
    if (step) this.history = afterTravel(this.history, into, this.take(step));
  }

  private edit(changes: Partial<Sketch>, carry?: RoomCarry): void {
    const sketch = { ...this.sketch, ...changes };
    this.history = afterEdit(this.history, this.take({ sketch, carry }));
  }

  /** Gives the way back. */
  private take({ sketch, carry: planned }: Step): Step {
    const before = this.sketch;
    const carry = planned && carriedNow(planned, before.shapes, this.pins);
    const carried = new Set(carry?.itemIds);
    this.pins = this.pins.map((pin) =>
      carry && carried.has(pin.itemId) ? { ...pin, at: shifted(pin.at, carry.dx, carry.dy) } : pin,
    );

    // Undo shrinks the sheet only as far as leaves every pin on it, later ones included.
    const spots = this.pins.map(({ at }) => at);
    const sheet = this.parts.canGrow
      ? grownSheet(sketch.sheet, sketch.shapes, spots)
      : sketch.sheet;
    this.sketch = { ...sketch, sheet };
    void this.write(changeBetween(before, this.sketch, carry ?? null));

    return {
      sketch: before,
      carry: carry && { ...carry, dx: -carry.dx, dy: -carry.dy, left: this.pins },
    };
  }

  private async write(change: SketchChange): Promise<void> {
    this.writesUnderWay++;
    await this.parts.write(change);
    this.writesUnderWay--;
  }
}
