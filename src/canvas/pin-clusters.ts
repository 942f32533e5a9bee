import { point, type Fraction, type Size } from '../domain/coordinates';
import { clamp } from '../domain/geometry';
import type { Pin } from '../domain/item';

export const CLUSTER_SIZE = 40;

/** A cell's side is in screen points. Fewer pins in one can still be told apart, or chosen between. */
const GRID = { cell: 60, minPins: 4 };
/** Hundreds of pins would still cover the drawing, and slow a pinch, at three to a cell. */
const COARSE_GRID = { cell: 90, minPins: 3 };
const COARSE_FROM_PINS = 300;

/** Stands for pins that are too close to read at this zoom. */
export interface Cluster {
  key: string;
  /** The middle of its mark, and that of its pins. */
  at: Fraction;
  focus: Fraction;
  count: number;
  openCount: number;
}

export interface Markers {
  pins: readonly Pin[];
  clusters: readonly Cluster[];
}

/** The cells are fixed to the sheet, whose size on screen is given, so that a pan changes nothing. */
export function clusterPins(all: readonly Pin[], sheet: Size, keptApartId?: string): Markers {
  const { cell, minPins } = all.length < COARSE_FROM_PINS ? GRID : COARSE_GRID;
  const cells = new Map<string, Pin[]>();
  for (const pin of all) {
    if (pin.itemId === keptApartId) continue;
    const key = `${Math.floor((pin.at.x * sheet.width) / cell)} ${Math.floor((pin.at.y * sheet.height) / cell)}`;
    if (!cells.get(key)?.push(pin)) cells.set(key, [pin]);
  }
  const crowded = [...cells].filter(([, pins]) => pins.length >= minPins);

  const clusters = crowded.map(([key, pins]) => {
    const mean = (axis: 'x' | 'y'): number =>
      pins.reduce((sum, { at }) => sum + at[axis], 0) / pins.length;
    // Inside its cell, so that no two clusters overlap.
    const inCell = (axis: 'x' | 'y', extent: number): number => {
      const start = Math.floor((pins[0]!.at[axis] * extent) / cell) * cell + CLUSTER_SIZE / 2;
      return clamp(mean(axis) * extent, start, start + cell - CLUSTER_SIZE) / extent;
    };
    return {
      key,
      at: point<Fraction>(inCell('x', sheet.width), inCell('y', sheet.height)),
      focus: point<Fraction>(mean('x'), mean('y')),
      count: pins.length,
      openCount: pins.filter(({ status }) => status === 'open').length,
    };
  });
  const hidden = new Set(crowded.flatMap(([, pins]) => pins));
  return { pins: all.filter((pin) => !hidden.has(pin)), clusters };
}
