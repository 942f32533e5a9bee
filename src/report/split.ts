/** Something that a report holds only once, by name, with its size. */
export type Need = [name: string, bytes: number];

/** What goes into one part together: an item, a room's table, or an earlier and a later photo. */
export interface Piece {
  ids: string[];
  textBytes: number;
  needs: Need[];
}

export const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** What the pieces add to a report that already holds some needs. */
export function bytesOf(pieces: readonly Piece[], held?: ReadonlySet<string>): number {
  const needs = new Map(
    pieces.flatMap((piece) => piece.needs).filter(([name]) => !held?.has(name)),
  );
  return sum(pieces.map(({ textBytes }) => textBytes)) + sum([...needs.values()]);
}

/** The ids in each part, in order. A group is divided only if no part could hold it whole. */
export function split(groups: readonly Piece[][], partBytes: number): string[][] {
  const parts: string[][] = [];
  let held = new Set<string>();
  let room = -1;
  const divided = groups.flatMap((group) =>
    bytesOf(group) > partBytes ? group.map((piece) => [piece]) : [group],
  );
  for (const group of divided) {
    if (bytesOf(group, held) > room) {
      parts.push([]);
      [held, room] = [new Set(), partBytes];
    }
    room -= bytesOf(group, held);
    for (const { ids, needs } of group) {
      parts.at(-1)!.push(...ids);
      for (const [name] of needs) held.add(name);
    }
  }
  return parts;
}
