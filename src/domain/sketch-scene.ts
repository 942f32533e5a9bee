import type { Box } from './coordinates';
import { distance, measureFrom, overlaps, pointAlong, widened, type Segment } from './geometry';
import type { Plan } from './plan';
import { linePath, outlinePath, spell, type Scene } from './scene';
import { boxOf, cornersOf, endsOf, isOpening, wallsOf, type Shape } from './shape';
import { labelsOf, type Lettering } from './sketch-labels';

export interface SceneView extends Lettering {
  /** Shapes outside it are left out. */
  region: Box;
  /** Over an imported plan, shapes are blue and rooms are clear. */
  isOverlay: boolean;
}

export function sceneView(
  { source, metresPerUnit }: Pick<Plan, 'source' | 'metresPerUnit'>,
  view: Omit<SceneView, 'metresPerUnit' | 'isOverlay'>,
): SceneView {
  return { ...view, metresPerUnit, isOverlay: source !== 'sketch' };
}

const INK = { drawn: '#14202A', overlay: '#0068B5' };
const FLOOR = '#F1F3F4';
/** How far a label may reach beyond its shape, in points. */
const LABEL_REACH = 300;

/** The stretches of a wall that no door or window cuts, whichever room these belong to. */
function standingParts(wall: Segment, thickness: number, openings: readonly Shape[]): Segment[] {
  const length = distance(...wall);
  const gaps = openings
    .map((opening) => endsOf(opening).map((end) => measureFrom(wall, end)))
    .filter((ends) => ends.every(({ aside }) => Math.abs(aside) <= thickness / 2))
    .map((ends) => ends.map(({ along }) => along).sort((a, b) => a - b) as [number, number])
    .filter(([start, end]) => end > 0 && start < length)
    .sort((a, b) => a[0] - b[0]);

  const parts: Segment[] = [];
  let from = 0;
  // A square end reaches half the thickness past its point.
  for (const [start, end] of [...gaps, [length + thickness / 2, 0] as const]) {
    const to = start - thickness / 2;
    if (to > from) parts.push([pointAlong(wall, from), pointAlong(wall, to)]);
    from = Math.max(from, end + thickness / 2);
  }
  return parts;
}

/** The open leaf, and the arc that it sweeps. */
function doorPath(door: Shape): string {
  const [first, second] = endsOf(door);
  const doorway: Segment = door.swing < 2 ? [first, second] : [second, first];
  const width = distance(...doorway);
  const opensLeft = door.swing === 1 || door.swing === 2;
  const tip = pointAlong(doorway, 0, opensLeft ? -width : width);
  return `${linePath([doorway[0], tip])}A${width} ${width} 0 0 ${Number(opensLeft)} ${spell(doorway[1])}`;
}

/** Both faces of the wall, and the glass between. */
function windowPath(window: Shape): string {
  const ends = endsOf(window);
  const [width, face] = [distance(...ends), window.strokeWidth / 2];
  const corners = [
    pointAlong(ends, 0, face),
    pointAlong(ends, width, face),
    pointAlong(ends, width, -face),
    pointAlong(ends, 0, -face),
  ];
  return outlinePath(corners) + linePath(ends);
}

/** Like paths are joined into one, so that a large sketch is still only a few things to paint. */
export function sceneOf(allShapes: readonly Shape[], view: SceneView): Scene {
  const { region, unitsPerPoint, isOverlay } = view;
  const colour = isOverlay ? INK.overlay : INK.drawn;
  const reachOf = (shape: Shape): number =>
    shape.kind === 'text'
      ? LABEL_REACH * unitsPerPoint
      : isOpening(shape)
        ? distance(...endsOf(shape))
        : 24 * unitsPerPoint + shape.strokeWidth;
  const shapes = allShapes.filter((shape) =>
    overlaps(region, widened(boxOf(shape), reachOf(shape))),
  );
  const openings = shapes.filter(isOpening).map((shape) => ({ shape, box: boxOf(shape) }));

  const scene: Scene = { paths: [], labels: [] };
  const walls = new Map<number, string>();
  let floors = '';
  let symbols = '';
  for (const shape of shapes) {
    const box = widened(boxOf(shape), shape.strokeWidth);
    const near = isOpening(shape)
      ? []
      : openings.filter((opening) => overlaps(box, opening.box)).map(({ shape }) => shape);
    const parts = wallsOf(shape).flatMap((wall) => standingParts(wall, shape.strokeWidth, near));
    walls.set(
      shape.strokeWidth,
      (walls.get(shape.strokeWidth) ?? '') + parts.map(linePath).join(''),
    );

    if (shape.kind === 'door') symbols += doorPath(shape);
    if (shape.kind === 'window') symbols += windowPath(shape);
    if (shape.kind === 'rect' && !isOverlay) {
      // Rooms that overlap would cancel out unless all are wound the same way.
      const corners = [...cornersOf(shape)];
      floors += outlinePath(
        (shape.x2 - shape.x1) * (shape.y2 - shape.y1) < 0 ? corners.reverse() : corners,
      );
    }
    scene.labels.push(...labelsOf(shape, near, view, colour));
  }

  scene.paths = [
    { path: floors, colour: FLOOR },
    ...[...walls].map(([strokeWidth, path]) => ({ path, colour, strokeWidth })),
    { path: symbols, colour, strokeWidth: 0.9 * unitsPerPoint },
  ].filter(({ path }) => path !== '');
  return scene;
}
