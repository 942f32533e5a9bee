import { point, type Fraction, type Size } from '../domain/coordinates';
import { clamp } from '../domain/geometry';
import type { Pin } from '../domain/item';

export const CLUSTER_SIZE = 40;

/** In screen points. */
const CELL = 60;
/** Fewer than this in a cell can still be told apart, or chosen between. */
const MIN_PINS = 4;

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
  const cells = new Map<string, Pin[]>();
  for (const pin of all) {
    if (pin.itemId === keptApartId) continue;
    const key = `${Math.floor((pin.at.x * sheet.width) / CELL)} ${Math.floor((pin.at.y * sheet.height) / CELL)}`;
    if (!cells.get(key)?.push(pin)) cells.set(key, [pin]);
  }
  const crowded = [...cells].filter(([, pins]) => pins.length >= MIN_PINS);

  const clusters = crowded.map(([key, pins]) => {
    const mean = (axis: 'x' | 'y'): number =>
      pins.reduce((sum, { at }) => sum + at[axis], 0) / pins.length;
    // Inside its cell, so that no two clusters overlap.
    const inCell = (axis: 'x' | 'y', extent: number): number => {
      const start = Math.floor((pins[0]!.at[axis] * extent) / CELL) * CELL + CLUSTER_SIZE / 2;
      return clamp(mean(axis) * extent, start, start + CELL - CLUSTER_SIZE) / extent;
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
