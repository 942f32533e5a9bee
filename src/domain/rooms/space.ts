import type { Size } from '../coordinates';
import { clamp } from '../geometry';
import type { Grid } from './page';

/** The sheet's frame closes off the outdoors, which is then known by spanning this much of the grid. */
const OUTDOOR_SPAN = 0.75;

interface Border {
  length: number;
  walled: number;
}

/** One or more patches of floor. Its extent and area are in cells. */
export interface Space {
  id: number;
  area: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
  borders: Map<Space, Border>;
  isLabelled: boolean;
  isOutdoors: boolean;
  joinedTo?: Space;
}

export function wholeOf(space: Space): Space {
  while (space.joinedTo) space = space.joinedTo;
  return space;
}

function extendBorder(a: Space, b: Space, length: number, walled: number): void {
  let border = a.borders.get(b);
  if (!border) {
    border = { length: 0, walled: 0 };
    a.borders.set(b, border);
    b.borders.set(a, border);
  }
  border.length += length;
  border.walled += walled;
}

function stretch(space: Space, x: number, y: number): void {
  space.left = Math.min(space.left, x);
  space.top = Math.min(space.top, y);
  space.right = Math.max(space.right, x);
  space.bottom = Math.max(space.bottom, y);
}

export function join(a: Space, b: Space, { width, height }: Size): void {
  const [whole, part] = a.borders.size < b.borders.size ? [b, a] : [a, b];
  for (const [other, { length, walled }] of part.borders) {
    other.borders.delete(part);
    if (other !== whole) extendBorder(whole, other, length, walled);
  }
  part.borders.clear();
  part.joinedTo = whole;
  whole.area += part.area;
  whole.isLabelled ||= part.isLabelled;
  stretch(whole, part.left, part.top);
  stretch(whole, part.right, part.bottom);
  const span = Math.min((whole.right - whole.left) / width, (whole.bottom - whole.top) / height);
  whole.isOutdoors ||= part.isOutdoors || span > OUTDOOR_SPAN;
}

export function spacesOfPatches({ cells, width, height }: Grid, patches: Int32Array): Space[] {
  const spaces: Space[] = [];
  const spaceAt = (cell: number): Space => {
    const id = patches[cell]!;
    return (spaces[id] ??= {
      id,
      area: 0,
      left: width,
      top: height,
      right: 0,
      bottom: 0,
      borders: new Map(),
      isLabelled: false,
      isOutdoors: false,
    });
  };
  function meet(cell: number, other: number): void {
    const walled = clamp((cells[cell]! - 0.1) / 0.9, 0, 1);
    extendBorder(spaceAt(cell), spaceAt(other), 1, walled);
  }
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      const space = spaceAt(cell);
      space.area++;
      stretch(space, x, y);
      if (x === 0 || y === 0 || x === width - 1 || y === height - 1)
        spaceAt(cell).isOutdoors = true;
      if (x > 0 && patches[cell] !== patches[cell - 1]) meet(cell, cell - 1);
      if (y > 0 && patches[cell] !== patches[cell - width]) meet(cell, cell - width);
    }
  }
  return spaces;
}
