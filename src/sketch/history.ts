import type { Carry, Sketch, SketchChange } from '../domain/sketch';

const MAX_STEPS = 50;

/** How to get to another state: its sketch, and the pins that go along. */
export interface Step {
  sketch: Sketch;
  carry: Carry | null;
}

export interface History {
  past: readonly Step[];
  future: readonly Step[];
}

export const NO_HISTORY: History = { past: [], future: [] };

const wayBack = (from: Sketch, { carry }: Step): Step => ({
  sketch: from,
  carry: carry && { ...carry, dx: -carry.dx, dy: -carry.dy },
});

export function afterEdit({ past }: History, from: Sketch, step: Step): History {
  return { past: [...past, wayBack(from, step)].slice(-MAX_STEPS), future: [] };
}

/** Undo takes from the past, and redo from the future. Null if there is no such step. */
export function travel(
  history: History,
  from: Sketch,
  into: keyof History,
): { history: History; step: Step } | null {
  const step = history[into].at(-1);
  if (!step) return null;
  const behind = into === 'past' ? 'future' : 'past';
  const rest = history[into].slice(0, -1);
  return {
    step,
    history: { ...history, [into]: rest, [behind]: [...history[behind], wayBack(from, step)] },
  };
}

/** Shapes are never altered in place, so a changed one is a different object. */
export function changeBetween(before: Sketch, { sketch, carry }: Step): SketchChange {
  const { shapes, ...sheetAndScale } = sketch;
  const unchanged = new Set(before.shapes);
  const keptIds = new Set(shapes.map(({ id }) => id));
  return {
    ...sheetAndScale,
    put: shapes.filter((shape) => !unchanged.has(shape)),
    removedIds: before.shapes.map(({ id }) => id).filter((id) => !keptIds.has(id)),
    carry,
  };
}
