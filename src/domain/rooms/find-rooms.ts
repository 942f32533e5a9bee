import { overlaps, widened } from '../geometry';
import { ownersOf } from './claims';
import { claimOf, eraseNumberBoxes, frameFor } from './frame';
import { labelsOf } from './labels';
import type { DrawnPage, Glyph, Steps } from './page';
import { patchesOf } from './patches';
import { NO_ROOMS, runsOf, type RoomMap } from './room-map';
import { spacesOf } from './spaces';
import { readLine, type ReadLine } from './text-blocks';
import { linesOf } from './text-lines';
import { darknessOf, wallsOf } from './walls';

const MAX_LABELS = 2000;
const NEIGHBOURHOOD_EMS = 30;

function usefulLines(glyphs: readonly Glyph[]): ReadLine[] {
  return linesOf(glyphs)
    .map(readLine)
    .filter(({ kind }) => kind !== 'other');
}

/** Each look costs two drawings, so lines that are near each other but do not overlap share one. */
function* visibleGlyphs(page: DrawnPage): Steps<Glyph[]> {
  const neighbourhoods = new Map<string, ReadLine[][]>();
  for (const line of usefulLines(page.glyphs)) {
    const side = NEIGHBOURHOOD_EMS * 2 ** Math.round(Math.log2(line.size));
    const key = [side, Math.floor(line.box.x / side), Math.floor(line.box.y / side)].join();
    const looks = neighbourhoods.get(key) ?? [];
    const inner = widened(line.box, -0.15 * line.size);
    const look = looks.find((lines) => !lines.some(({ box }) => overlaps(box, inner)));
    if (look) look.push(line);
    else neighbourhoods.set(key, [...looks, [line]]);
  }

  const visible: Glyph[][] = [];
  for (const lines of [...neighbourhoods.values()].flat()) {
    yield;
    visible.push(page.visibleOf(lines.flatMap(({ glyphs }) => glyphs)));
  }
  return visible.flat();
}

/** docs/room-names.md explains the method. */
export function* findRooms(page: DrawnPage): Steps<RoomMap> {
  const labels = labelsOf(usefulLines(yield* visibleGlyphs(page)));
  if (labels.length === 0 || labels.length > MAX_LABELS) return NO_ROOMS;
  const frame = frameFor(labels, page.size);
  const claims = labels.map((label) => claimOf(label, frame));

  const darkness = yield* darknessOf(page, frame.area, frame);
  eraseNumberBoxes(darkness, frame, labels);
  const walls = yield* wallsOf(
    darkness,
    claims.map(({ cell }) => cell),
  );
  const spaces = yield* spacesOf(walls, yield* patchesOf(walls, claims), claims);
  const owners = yield* ownersOf(walls, spaces, claims);
  return {
    names: labels.map(({ name }) => name),
    area: frame.area,
    cellSize: frame.cellSize,
    rows: runsOf({ ...frame, cells: owners }),
  };
}
