import type { Box } from '../../domain/coordinates';
import { widened } from '../../domain/geometry';
import type { Item } from '../../domain/item';
import { PIN_COLOURS, pinMark } from '../../domain/pin-mark';
import type { Typesetter } from '../text/typesetter';
import type { LabelRoom } from './label-room';
import { WHITE } from './look';
import { anchor, link, pin, type Mark } from './marks';

/** An item's spot on the page. */
export interface Spot {
  item: Item;
  x: number;
  y: number;
}

const SCALE = 0.6;
const DOT = 1.6;
const DOT_PATH = `M${-DOT} 0A${DOT} ${DOT} 0 1 0 ${DOT} 0A${DOT} ${DOT} 0 1 0 ${-DOT} 0Z`;

export const dotBox = ({ x, y }: Omit<Spot, 'item'>): Box =>
  widened({ x, y, width: 0, height: 0 }, DOT + 0.5);

export function dot({ item, x, y }: Spot): Mark {
  return {
    kind: 'shape',
    x,
    y,
    path: DOT_PATH,
    fill: PIN_COLOURS[item.status],
    stroke: { colour: WHITE, width: 0.8 },
  };
}

/**
 * A pin stands on its spot where that covers no other pin or spot. Otherwise its head moves aside,
 * on a leader line. Each links to its item.
 */
export function pinLabels(
  type: Typesetter,
  spots: readonly Spot[],
  room: LabelRoom,
): { figure: Mark[]; links: Mark[]; covered: Box[] } {
  const dots = spots.map(dotBox);
  for (const box of dots) room.take(box);
  const boxes = spots.map(({ item, x, y }, index) => {
    const { width, height } = pinMark(item);
    const box = {
      x: x - (width * SCALE) / 2 - 1,
      y: y - height * SCALE - 1,
      width: width * SCALE + 2,
      height: height * SCALE,
    };
    if (!room.isFree(box, dots[index])) return null;
    room.take(box);
    return box;
  });

  // Moved heads keep a little away from every moved spot, and so go round a knot, not into it.
  dots.forEach((box, index) => boxes[index] ?? room.take(widened(box, 5)));

  const middle = (axis: 'x' | 'y'): number =>
    spots.reduce((sum, spot) => sum + spot[axis], 0) / spots.length;
  const centre = { x: middle('x'), y: middle('y') };
  const [leaders, heads, links]: [Mark[], Mark[], Mark[]] = [[], [], []];
  const covered = [...dots];
  spots.forEach((spot, index) => {
    const { item, x, y } = spot;
    let box = boxes[index];
    if (box) {
      heads.push(...pin(type, item, { x, y, scale: SCALE }));
    } else {
      const { width, headHeight, labelY } = pinMark(item);
      // Away from the middle of the crowd, so that lines seldom cross.
      box = room.takeNear(
        x,
        y,
        { width: width * SCALE + 2, height: headHeight * SCALE + 2 },
        Math.atan2(y - centre.y, x - centre.x),
      );
      const head = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
      const stroke = { colour: PIN_COLOURS[item.status], width: 0.6 };
      leaders.push(
        { kind: 'shape', x, y, path: `M0 0L${head.x - x} ${head.y - y}`, stroke },
        dot(spot),
      );
      heads.push(
        ...pin(type, item, {
          x: head.x,
          y: head.y - labelY * SCALE,
          scale: SCALE,
          isHeadOnly: true,
        }),
      );
    }
    covered.push(box);
    links.push(
      anchor(`pin-${item.number}`, Math.min(y, box.y) - 60),
      link(box, `item-${item.number}`, `Item ${item.number}`),
    );
  });
  return { figure: [...leaders, ...heads], links, covered };
}
