import { inverse, transformed, type Bounds, type Matrix } from './geometry';

/** A part of the page. */
export interface Area {
  box: Bounds;
  /** How many steps `has` takes. */
  cost: number;
  /** For a spot inside the box. */
  has(x: number, y: number): boolean;
}

const CURVE_STEPS = [0.25, 0.5, 0.75, 1];

/** A path as straight lines, in the units in which it was drawn. */
export class Outline {
  readonly box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
  /** Each is x, y, x, y and so on. */
  private readonly parts: number[][] = [];
  private boxCount = 0;

  static ofBox([left, bottom, right, top]: Bounds): Outline {
    const outline = new Outline();
    outline.follow('re', [left, bottom, right - left, top - bottom]);
    return outline;
  }

  get isOneBox(): boolean {
    return this.boxCount === 1 && this.parts.length === 1;
  }

  follow(operator: string, numbers: readonly number[]): void {
    if (operator === 'm' || operator === 're' || this.parts.length === 0) this.parts.push([]);
    const part = this.parts[this.parts.length - 1]!;
    const [x, y] = [numbers[0]!, numbers[1]!];

    if (operator === 'm' || operator === 'l') this.add(part, x, y);
    else if (operator === 'c') this.curve(part, numbers);
    else if (operator === 'v') this.curve(part, [...part.slice(-2), ...numbers]);
    else if (operator === 'y') this.curve(part, [...numbers, ...numbers.slice(-2)]);
    else if (operator === 're') {
      const [right, top] = [x + numbers[2]!, y + numbers[3]!];
      this.add(part, x, y);
      this.add(part, right, top);
      part.splice(2, 2, right, y, right, top, x, top, x, y);
      this.boxCount++;
    } else if (part.length > 0) part.push(part[0]!, part[1]!);
  }

  filled(matrix: Matrix, isEvenOdd = false): Area {
    return this.area(matrix, 0, (x, y) => {
      let winding = 0;
      for (const part of this.parts) {
        for (let at = 0, from = part.length - 2; at < part.length; from = at, at += 2) {
          const y0 = part[from + 1]!;
          const y1 = part[at + 1]!;
          if (y0 <= y === y1 <= y) continue;
          const crossing = part[from]! + ((y - y0) / (y1 - y0)) * (part[at]! - part[from]!);
          if (crossing > x) winding += y1 > y0 ? 1 : -1;
        }
      }
      return (isEvenOdd ? winding % 2 : winding) !== 0;
    });
  }

  stroked(matrix: Matrix, width: number): Area {
    return this.area(matrix, width / 2, (x, y) =>
      this.parts.some((part) => {
        for (let at = 2; at < part.length; at += 2) {
          const [dx, dy] = [part[at]! - part[at - 2]!, part[at + 1]! - part[at - 1]!];
          const [toX, toY] = [x - part[at - 2]!, y - part[at - 1]!];
          const along = Math.max(0, Math.min(1, (toX * dx + toY * dy) / (dx * dx + dy * dy) || 0));
          if (Math.hypot(toX - along * dx, toY - along * dy) <= width / 2) return true;
        }
        return false;
      }),
    );
  }

  private area(matrix: Matrix, margin: number, has: Area['has']): Area {
    const [left, bottom, right, top] = this.box;
    return {
      box: transformed([left - margin, bottom - margin, right + margin, top + margin], matrix),
      cost: this.parts.reduce((sum, part) => sum + part.length, 0),
      has(x, y) {
        const back = inverse(matrix);
        return has(x * back[0] + y * back[2] + back[4], x * back[1] + y * back[3] + back[5]);
      },
    };
  }

  private curve(part: number[], controls: readonly number[]): void {
    const start = part.length > 0 ? part.slice(-2) : controls;
    const along = (axis: number, t: number): number =>
      (1 - t) ** 3 * start[axis]! +
      3 * t * (1 - t) * ((1 - t) * controls[axis]! + t * controls[axis + 2]!) +
      t ** 3 * controls[axis + 4]!;
    for (const t of CURVE_STEPS) this.add(part, along(0, t), along(1, t));
  }

  private add(part: number[], x: number, y: number): void {
    const { box } = this;
    part.push(x, y);
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
}
