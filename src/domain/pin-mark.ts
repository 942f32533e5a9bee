import type { Pin, Status } from './item';

export const PIN_COLOURS: Record<Status, string> = { open: '#C8231A', complete: '#1B7A3D' };

/**
 * A pin as the screen and the report both paint it, in points, with its tip at 0, 0 on the
 * defect and y growing downwards. It is filled with `colour`, and edged and lettered in white.
 */
export interface PinMark {
  path: string;
  /** Without the tail, for a label that has moved aside on a leader line. */
  headPath: string;
  headHeight: number;
  colour: string;
  label: string;
  fontSize: number;
  /** The middle of the head, where the label is centred. */
  labelY: number;
  width: number;
  height: number;
}

const HEAD_HEIGHT = 26;
const TAIL_HEIGHT = 9;
const TAIL_HALF_WIDTH = 5;
const DIGIT_WIDTH = 8;

export const PIN_HEIGHT = HEAD_HEIGHT + TAIL_HEIGHT;

/** Open pins are round and complete ones square, for readers who cannot tell red from green. */
export function pinMark({ number, status }: Pick<Pin, 'number' | 'status'>): PinMark {
  const label = String(number);
  const width = Math.max(HEAD_HEIGHT, label.length * DIGIT_WIDTH + 10);
  const radius = status === 'open' ? HEAD_HEIGHT / 2 : 3;
  const side = width / 2;
  const bottom = -TAIL_HEIGHT;
  const top = bottom - HEAD_HEIGHT;
  const corner = (x: number, y: number): string => `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  // On a round head the tail leaves the curve a little above its lowest point.
  const shoulder = status === 'open' && side - radius < TAIL_HALF_WIDTH ? bottom - 1 : bottom;
  const foot = Math.max(TAIL_HALF_WIDTH, side - radius);

  const outline = (footX: number, footY: number): string =>
    [
      `${corner(-side, bottom - radius)} V${top + radius}`,
      `${corner(-side + radius, top)} H${side - radius}`,
      `${corner(side, top + radius)} V${bottom - radius}`,
      corner(footX, footY),
    ].join(' ');

  return {
    path: `M0 0 L${-TAIL_HALF_WIDTH} ${shoulder} H${-foot} ${outline(foot, shoulder)} H${TAIL_HALF_WIDTH} Z`,
    headPath: `M${radius - side} ${bottom} ${outline(side - radius, bottom)} Z`,
    headHeight: HEAD_HEIGHT,
    colour: PIN_COLOURS[status],
    label,
    fontSize: 14,
    labelY: bottom - HEAD_HEIGHT / 2,
    width,
    height: PIN_HEIGHT,
  };
}

export function pinName({ number, status }: Pick<Pin, 'number' | 'status'>): string {
  return `Pin ${number}, ${status}`;
}
