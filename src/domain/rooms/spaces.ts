import { highestNear } from './filters';
import { CELLS_PER_EM, type Claim, type Grid, type Steps } from './page';
import { join, spacesOfPatches, wholeOf, type Space } from './space';

const ROUNDS = 42;
/** The share of their border that may be wall, if two spaces are to count as one. */
const MOST_WALL = { labelledAndOutdoors: 0.15, bothLabelled: 0.3, others: 0.5, tiny: 1.2 };
/** Doorways cannot explain so long a border being weak. It is a grid or section line. */
const LONG_BORDER = 30 * CELLS_PER_EM;
/** Below this, an unlabelled space is ever more likely to be a fitting or a piece of furniture. */
const SMALL_AREA = 50 * CELLS_PER_EM ** 2;

export interface Spaces {
  /** The space that each cell is in. */
  ids: Int32Array;
  outdoors: Set<number>;
  /** Rooms that can be reached from a sure label without going outdoors, unlike a title block. */
  building: Set<number>;
}

function mostWall(a: Space, b: Space, length: number): number {
  if ((a.isLabelled && b.isOutdoors) || (a.isOutdoors && b.isLabelled))
    return MOST_WALL.labelledAndOutdoors;
  if (a.isLabelled && b.isLabelled && length < LONG_BORDER) return MOST_WALL.bothLabelled;
  const area = Math.min(a.isLabelled ? Infinity : a.area, b.isLabelled ? Infinity : b.area);
  return (
    MOST_WALL.others + (MOST_WALL.tiny - MOST_WALL.others) * Math.max(0, 1 - area / SMALL_AREA)
  );
}

/** The room that lies round a table or an island bench, however heavily that is drawn. */
function roomRound({ borders, area }: Space): Space | undefined {
  const outline = [...borders.values()].reduce((sum, { length }) => sum + length, 0);
  return [...borders].find(
    ([other, { length }]) => other.isLabelled && length > 0.7 * outline && other.area > 2 * area,
  )?.[0];
}

/** A cell of a table is little higher than its text. */
function isLikeRoom({ isOutdoors, left, top, right, bottom }: Space): boolean {
  return !isOutdoors && Math.min(right - left, bottom - top) > 2.5 * CELLS_PER_EM;
}

/**
 * Joins patches, the most open borders first, until only borders that are mostly wall are left. A
 * doorway is a small part of its wall, so it keeps two rooms apart with or without a door.
 */
export function* spacesOf(
  walls: Grid,
  patches: Int32Array,
  claims: readonly Claim[],
): Steps<Spaces> {
  const spaces = spacesOfPatches(yield* highestNear(walls, 1), patches);
  for (const { cell } of claims) spaces[patches[cell]!]!.isLabelled = true;
  for (let round = 1; round <= ROUNDS; round++) {
    yield;
    const limit = round / (ROUNDS - 2);
    spaces.forEach((space) => {
      for (const [other, { length, walled }] of space.borders) {
        if (walled / length < Math.min(limit, mostWall(space, other, length)))
          join(space, other, walls);
      }
    });
  }
  spaces.forEach((space) => {
    const room = !space.isLabelled && !space.isOutdoors && roomRound(space);
    if (room) join(space, room, walls);
  });
  const wholes = spaces.map(wholeOf);
  const hasSure = claims.some(({ isSure }) => isSure);
  const building = new Set(
    claims.filter(({ isSure }) => isSure || !hasSure).map(({ cell }) => wholes[patches[cell]!]!),
  );
  for (const { borders, isOutdoors } of building) {
    if (!isOutdoors) borders.forEach((_border, other) => building.add(other));
  }
  return {
    building: new Set([...building].filter(isLikeRoom).map(({ id }) => id)),
    ids: patches.map((patch) => wholes[patch]!.id),
    outdoors: new Set(wholes.filter(({ isOutdoors }) => isOutdoors).map(({ id }) => id)),
  };
}
