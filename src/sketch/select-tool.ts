import type { PlanPoint } from '../domain/coordinates';
import { clamp, distance, least, middleOf, nearestOn, shifted } from '../domain/geometry';
import { boxOf, cornersOf, endsOf, isOpening, withEnds, type Shape } from '../domain/shape';
import type { Context, Edit, Tool } from './context';
import { handleAt, shapeAt } from './hit';
import { seated, wallNear, withOpenings } from './openings';
import { pinsIn } from './room-pins';
import { snap } from './snap';

function resize(context: Context, shape: Shape, handle: number, to: PlanPoint): Edit {
  const corners = cornersOf(shape);
  const anchor = corners[(handle + corners.length / 2) % corners.length]!;
  const wall = context.walls.find(
    (wall) => wall.shape.id === shape.wallId && wall.side === shape.wallSide,
  );
  if (wall) {
    const at = nearestOn(wall.segment, to);
    return { put: [seated(shape, wall, middleOf([anchor, at]), distance(anchor, at))], at };
  }

  const { at, guides } = snap(context, to, {
    anchor,
    square: shape.kind !== 'rect',
    ignoredId: shape.id,
  });
  const movesFirstX = handle === 0 || handle === 3;
  const movesFirstY = handle < corners.length / 2;
  const resized = {
    ...shape,
    [movesFirstX ? 'x1' : 'x2']: at.x,
    [movesFirstY ? 'y1' : 'y2']: at.y,
  };
  return { put: withOpenings(context.shapes, resized), at, guides };
}

/** The corner that has most to snap to decides, so that a room clicks on to its neighbour. */
function snappedShift(
  context: Context,
  shape: Shape,
  dx: number,
  dy: number,
): Pick<Edit, 'guides'> & { dx: number; dy: number } {
  const tries = cornersOf(shape).map((corner) => {
    const free = shifted(corner, dx, dy);
    const { at, guides } = snap({ ...context, limits: null }, free, {
      anchor: corner,
      ignoredId: shape.id,
    });
    const strength = guides.some(([from, to]) => from === to) ? 3 : guides.length;
    const score = distance(free, at) / context.unitsPerPoint / 100 - strength;
    return { dx: at.x - corner.x, dy: at.y - corner.y, guides, score };
  });
  return least(tries, ({ score }) => score)!;
}

function move(context: Context, shape: Shape, from: PlanPoint, to: PlanPoint): Edit {
  const free = { dx: to.x - from.x, dy: to.y - from.y, guides: [] };
  const ends = endsOf(shape);
  const middle = shifted(middleOf(ends), free.dx, free.dy);
  const wall = isOpening(shape) && wallNear(context, middle);
  if (wall)
    return {
      put: [seated(shape, wall, middle, distance(...ends))],
      at: nearestOn(wall.segment, middle),
    };

  let { dx, dy, guides } =
    shape.kind === 'text' ? free : snappedShift(context, shape, free.dx, free.dy);
  const box = boxOf(shape);
  if (context.limits) {
    const { x, y, width, height } = context.limits;
    dx = clamp(dx, x - box.x, x + width - box.x - box.width);
    dy = clamp(dy, y - box.y, y + height - box.y - box.height);
  }

  const moved = withEnds({ ...shape, wallId: null }, [
    shifted(ends[0], dx, dy),
    shifted(ends[1], dx, dy),
  ]);
  // An imported plan's picture stays where it is, and so do the pins on it.
  const carriesPins = shape.kind === 'rect' && !context.limits;
  return {
    put: withOpenings(context.shapes, moved, dx, dy),
    carry: carriesPins
      ? { roomId: shape.id, itemIds: pinsIn(shape, context.shapes, context.pins), dx, dy }
      : undefined,
    guides,
    at: to,
  };
}

export const selectTool: Tool = {
  drag(context, from, to) {
    const handle = handleAt(context, from);
    if (handle !== undefined) {
      // The finger seldom lands on the very middle of a handle, which must not jump to it.
      const grabbed = cornersOf(context.selected!)[handle]!;
      return resize(
        context,
        context.selected!,
        handle,
        shifted(grabbed, to.x - from.x, to.y - from.y),
      );
    }
    const shape = shapeAt(context, from);
    return shape ? move(context, shape, from, to) : null;
  },
};
