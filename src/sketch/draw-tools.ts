import type { PlanPoint } from '../domain/coordinates';
import { distance, measureFrom, middleOf, nearestOn, shifted } from '../domain/geometry';
import { endsOf, withEnds, type Shape } from '../domain/shape';
import type { Context, Edit, Tool } from './context';
import { seated, wallNear } from './openings';
import { snap } from './snap';

function span(context: Context, kind: Shape['kind'], from: PlanPoint, to: PlanPoint): Edit {
  const anchor = snap(context, from).at;
  const { at, guides } = snap(context, to, { anchor, square: kind !== 'rect' });
  return { put: [withEnds({ ...context.blank, kind }, [anchor, at])], at, guides };
}

export const wallTool: Tool = { drag: (context, from, to) => span(context, 'line', from, to) };
export const roomTool: Tool = { drag: (context, from, to) => span(context, 'rect', from, to) };

/** It measures the plan's own picture, so nothing snaps. */
export const scaleTool: Tool = {
  drag: ({ blank }, from, to) => ({
    put: [withEnds({ ...blank, kind: 'line' }, [from, to])],
    at: to,
  }),
};

/** A tap gives the usual width, and a drag along a wall gives its own. */
function openingTool(kind: 'door' | 'window', usualMetres: number): Tool {
  function place(context: Context, at: PlanPoint, towards: PlanPoint): Edit {
    const { blank, metresPerUnit, unitsPerPoint } = context;
    const usual = metresPerUnit
      ? usualMetres / metresPerUnit
      : usualMetres * 10 * blank.strokeWidth;
    const wall = wallNear(context, at);
    if (!wall) {
      if (at !== towards) return span(context, kind, at, towards);
      return {
        put: [
          withEnds({ ...blank, kind }, [shifted(at, -usual / 2, 0), shifted(at, usual / 2, 0)]),
        ],
      };
    }

    const drawn = [nearestOn(wall.segment, at), nearestOn(wall.segment, towards)] as const;
    // A short slide is a finger choosing the spot, or the side that the door opens to.
    const isSized = distance(...drawn) > Math.min(usual / 2, 24 * unitsPerPoint);
    const swing = measureFrom(wall.segment, towards).aside < 0 ? 1 : 0;
    const opening = seated(
      { ...blank, kind, swing },
      wall,
      middleOf(drawn),
      isSized ? distance(...drawn) : usual,
    );
    return { put: [opening], at: isSized ? drawn[1] : middleOf(endsOf(opening)) };
  }
  return { drag: place, tap: (context, at) => place(context, at, at) };
}

export const doorTool = openingTool('door', 0.82);
export const windowTool = openingTool('window', 1.2);
