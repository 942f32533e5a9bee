import type { Condition, Faults, Room } from '../../src/domain/checklist';
import type { Item } from '../../src/domain/item';
import type { Reading } from '../../src/domain/readings';
import type { ProjectSnapshot } from '../../src/domain/report';
import { aSnapshot } from './report-fixtures';

const NOTHING: Condition = { rooms: [], readings: [], readingPhotos: [] };

export function aRoom(name: string, answers: Record<string, Faults>, fields = {}): Room {
  const parts = Object.entries(answers).map(([name, faults]) => ({ name, faults }));
  return { id: `room ${name}`, name, note: '', parts, photos: [], ...fields };
}

export function aReading(kind: Reading['kind'], name: string, value: string): Reading {
  return { id: `reading ${name}`, kind, name, value };
}

/** At entry, or with an earlier condition at a visit a year later. */
export function aRental(
  items: Item[],
  now: Partial<Condition>,
  earlier?: Partial<Condition> | null,
): ProjectSnapshot {
  const inspectionDate = earlier ? '2028-01-05' : '2027-01-05';
  return {
    ...aSnapshot(items, [], { kind: 'rental', inspectionDate }),
    baseline: earlier ? aSnapshot([]).visit : null,
    checklist: { ...NOTHING, ...now, earlier: earlier ? { ...NOTHING, ...earlier } : null },
  };
}
