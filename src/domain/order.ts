/** The list with one entry moved a step earlier (-1) or later (1). */
export function moveBy<T>(list: readonly T[], index: number, step: -1 | 1): T[] {
  const moved = [...list];
  moved.splice(Math.max(0, index + step), 0, ...moved.splice(index, 1));
  return moved;
}
