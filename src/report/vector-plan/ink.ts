import { unzlibSync } from 'fflate';
import type { Operand } from './content-reader';

/** Red, green and blue from 0 to 1. NaN is a colour that cannot be told, such as an image's. */
export type Colour = readonly [number, number, number];

export const BLACK: Colour = [0, 0, 0];
export const PAPER: Colour = [1, 1, 1];
export const UNKNOWN: Colour = [NaN, NaN, NaN];

export interface Ink {
  colour: Colour;
  opacity: number;
  /** A PDF blend mode. */
  blend: string;
}

/** From grey, RGB or CMYK, told apart by their count. */
export function colourOf(values: readonly number[]): Colour {
  const [first = NaN, second = NaN, third = NaN, black = NaN] = values.map((value) =>
    Math.max(0, Math.min(1, value)),
  );
  if (values.length === 1) return [first, first, first];
  if (values.length === 3) return [first, second, third];
  return [(1 - first) * (1 - black), (1 - second) * (1 - black), (1 - third) * (1 - black)];
}

const MAX_FILL_BYTES = 65_536;
const CHANNELS: Record<string, number | undefined> = { G: 1, RGB: 3 };

/** Printer drivers draw a fill as thousands of inline images, each of one colour. */
export function colourOfInline(operands: readonly Operand[]): Colour {
  const value = (key: string): Operand | undefined => operands[operands.indexOf(key) + 1];
  const data = operands[operands.length - 1] as Uint8Array;
  const channels = CHANNELS[String(value('CS'))];
  const isPacked = value('F') === 'Fl';
  const length = Number(value('W')) * Number(value('H')) * (channels ?? NaN);
  // Any other key could change what the bytes mean.
  const isPlain = operands.length === (isPacked ? 11 : 9) && value('BPC') === 8;
  if (!channels || !isPlain || !(length <= MAX_FILL_BYTES)) return UNKNOWN;

  const pixels = isPacked
    ? unzlibSync(data, { out: new Uint8Array(length) })
    : data.subarray(0, length);
  if (!pixels.every((byte, at) => byte === pixels[at % channels])) return UNKNOWN;
  return colourOf(Array.from(pixels.subarray(0, channels), (byte) => byte / 255));
}

const BLENDS: Record<string, ((under: number, over: number) => number) | undefined> = {
  Normal: (_, over) => over,
  Compatible: (_, over) => over,
  Multiply: (under, over) => under * over,
  Darken: Math.min,
};

export function painted(under: Colour, { colour, opacity, blend }: Ink): Colour {
  const channel = (index: 0 | 1 | 2): number => {
    const blended = BLENDS[blend]?.(under[index], colour[index]) ?? NaN;
    // Solid ink makes an unknown colour known again.
    return opacity >= 1 ? blended : under[index] + (blended - under[index]) * opacity;
  };
  return opacity <= 0 ? under : [channel(0), channel(1), channel(2)];
}

/** NaN if either is unknown. */
export const contrast = (a: Colour, b: Colour): number =>
  Math.max(Math.abs(a[0] - b[0]), Math.abs(a[1] - b[1]), Math.abs(a[2] - b[2]));
