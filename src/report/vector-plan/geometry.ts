export type Matrix = readonly [number, number, number, number, number, number];

/** Left, bottom, right and top, as a PDF writes a rectangle. */
export type Bounds = readonly [number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
export const EVERYWHERE: Bounds = [-Infinity, -Infinity, Infinity, Infinity];

/** `first`, and then `second`. */
export function multiply(first: Matrix, second: Matrix): Matrix {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

export function inverse([a, b, c, d, e, f]: Matrix): Matrix {
  const area = a * d - b * c;
  return [d / area, -b / area, -c / area, a / area, (c * f - d * e) / area, (b * e - a * f) / area];
}

/** How much it enlarges, on average. */
export const scaleOf = (matrix: Matrix): number =>
  Math.sqrt(Math.abs(matrix[0] * matrix[3] - matrix[1] * matrix[2]));

/** The upright box around `box` once it is transformed. */
export function transformed(box: Bounds, matrix: Matrix): Bounds {
  const { min, max } = Math;
  const x0 = box[0] * matrix[0];
  const x1 = box[2] * matrix[0];
  const x2 = box[1] * matrix[2];
  const x3 = box[3] * matrix[2];
  const y0 = box[0] * matrix[1];
  const y1 = box[2] * matrix[1];
  const y2 = box[1] * matrix[3];
  const y3 = box[3] * matrix[3];
  return [
    min(x0, x1) + min(x2, x3) + matrix[4],
    min(y0, y1) + min(y2, y3) + matrix[5],
    max(x0, x1) + max(x2, x3) + matrix[4],
    max(y0, y1) + max(y2, y3) + matrix[5],
  ];
}

export function overlap(a: Bounds, b: Bounds): Bounds {
  return [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];
}

export function holds(outer: Bounds, inner: Bounds, slack = 0): boolean {
  return (
    inner[0] >= outer[0] - slack &&
    inner[1] >= outer[1] - slack &&
    inner[2] <= outer[2] + slack &&
    inner[3] <= outer[3] + slack
  );
}

/** Turns a page clockwise by its rotation, and moves its lower left corner to the origin. */
export function upright([left, bottom, right, top]: Bounds, degrees: number): Matrix {
  const turns: Record<number, Matrix> = {
    0: [1, 0, 0, 1, -left, -bottom],
    90: [0, -1, 1, 0, -bottom, right],
    180: [-1, 0, 0, -1, right, top],
    270: [0, 1, -1, 0, top, -left],
  };
  return turns[((degrees % 360) + 360) % 360] ?? turns[0]!;
}
