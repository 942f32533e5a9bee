import type { Box, Size } from './coordinates';

/** A plan's picture cut into small JPEGs, row by row, and kept end to end in one file. */
export interface Tiles extends Size {
  /** Where each tile ends, counted from `start`. */
  ends: number[];
  start: number;
}

const TILE_PX = 384;
/** Tiles overlap, because a viewer shows a hairline between pictures that only meet. */
const OVERLAP_PX = 8;
const LENGTH_DIGITS = 8;

/** In the picture's pixels. */
export function tileBoxes({ width, height }: Size): Box[] {
  const boxes: Box[] = [];
  for (let y = 0; y < height; y += TILE_PX) {
    for (let x = 0; x < width; x += TILE_PX) {
      const side = TILE_PX + OVERLAP_PX;
      boxes.push({ x, y, width: Math.min(side, width - x), height: Math.min(side, height - y) });
    }
  }
  return boxes;
}

/** The file's start: eight digits that give the length of the JSON after them. */
export function tilesHeader({ width, height }: Size, sizesBytes: readonly number[]): Uint8Array {
  let end = 0;
  const json = JSON.stringify({ width, height, ends: sizesBytes.map((size) => (end += size)) });
  return new TextEncoder().encode(String(json.length).padStart(LENGTH_DIGITS, '0') + json);
}

export async function readTiles(
  read: (offset: number, length: number) => Promise<Uint8Array>,
): Promise<Tiles> {
  const text = async (offset: number, length: number): Promise<string> =>
    new TextDecoder().decode(await read(offset, length));
  const length = Number(await text(0, LENGTH_DIGITS));
  return { ...JSON.parse(await text(LENGTH_DIGITS, length)), start: LENGTH_DIGITS + length };
}
