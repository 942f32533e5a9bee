import type { PlanPoint } from './coordinates';
import { distance, holds, least, measureFrom, type Segment } from './geometry';
import { boxOf, endsOf, wallsOf, type Shape } from './shape';

function parts(line: Segment, [from, to]: Segment): boolean {
  return measureFrom(line, from).aside * measureFrom(line, to).aside < 0;
}

function areaOf(room: Shape): number {
  const { width, height } = boxOf(room);
  return width * height;
}

/**
 * The name of the smallest room round a spot, or else of the nearest label that no wall hides. A
 * label that is in no room counts only if `reaches` says so.
 */
export function sketchRoomAt(
  shapes: readonly Shape[],
  at: PlanPoint,
  reaches: (label: PlanPoint) => boolean,
): string | null {
  const rooms = shapes.filter((shape) => shape.kind === 'rect' && holds(boxOf(shape), at));
  const room = least(rooms, areaOf);
  if (room?.text) return room.text;

  const walls = shapes.flatMap(wallsOf);
  const label = shapes
    .filter(({ kind, text }) => kind === 'text' && text)
    .map((shape) => ({ text: shape.text, spot: endsOf(shape)[0] }))
    .filter(({ spot }) => (room ? holds(boxOf(room), spot) : reaches(spot)))
    .sort((a, b) => distance(a.spot, at) - distance(b.spot, at))
    .find(({ spot }) => !walls.some((wall) => parts(wall, [at, spot]) && parts([at, spot], wall)));

  const namedRooms = rooms.filter(({ text }) => text);
  return label?.text ?? least(namedRooms, areaOf)?.text ?? null;
}
