import { itemsIn, named, type Condition, type Faults, type RoomItem } from './checklist';
import type { Item } from './item';
import type { Photo } from './photo';
import type { Reading } from './readings';
import type { ProjectSnapshot, ReportOptions } from './report';
import { groupItems, keepsEveryPlace } from './report-choice';
import { foldName } from './text';
import { findingOf, isNewOrWorse } from './visit';

/** At entry, and at this visit. Unless they are compared, the first is empty. */
type Both<Value> = [earlier: Value, now: Value];

export interface ReportedPart {
  name: string;
  faults: Both<Faults>;
  items: RoomItem[];
  /** One of its open items is new or worse, whether or not the report lists it. */
  hasWorseItem: boolean;
}

export interface ReportedRoom {
  id: string;
  name: string;
  parts: ReportedPart[];
  /** Those that are in the room, and on none of its parts. */
  otherItems: RoomItem[];
  notes: Both<string>;
  photos: Both<Photo[]>;
}

export interface ReportedReading extends Omit<Reading, 'value'> {
  values: Both<string>;
}

/** As much of a checklist as a report or a spreadsheet holds. */
export interface ReportedChecklist {
  rooms: ReportedRoom[];
  readings: ReportedReading[];
  readingPhotos: Both<Photo[]>;
}

export const NO_CHECKLIST: ReportedChecklist = { rooms: [], readings: [], readingPhotos: [[], []] };
const NOTHING: Condition = { rooms: [], readings: [], readingPhotos: [] };

export function reportedPhotos({ rooms, readingPhotos }: ReportedChecklist): Photo[] {
  return [...rooms.map(({ photos }) => photos), readingPhotos].flat(2);
}

export function itemsOf({ parts, otherItems }: ReportedRoom): RoomItem[] {
  return [...parts.flatMap(({ items }) => items), ...otherItems];
}

export function hasReadings({ readings, readingPhotos }: ReportedChecklist): boolean {
  return readings.length + readingPhotos.flat().length > 0;
}

export function hasEntries(checklist: ReportedChecklist): boolean {
  return checklist.rooms.length > 0 || hasReadings(checklist);
}

/**
 * Each with its earlier self: by id, or by name if it was deleted and added again. What is gone
 * since then comes last, so that deleting it cannot drop the earlier record from a comparison.
 */
function paired<Thing extends { name: string; id?: string; kind?: string }>(
  earlier: readonly Thing[] = [],
  now: readonly Thing[] = [],
): { latest: Thing; then?: Thing; now?: Thing }[] {
  const sameAs = ({ id }: Thing, others: readonly Thing[]): Thing | undefined =>
    others.find((other) => id && other.id === id);
  let gone = earlier.filter((thing) => !sameAs(thing, now));
  const pairs = now.map((thing) => {
    const ofItsKind = gone.filter(({ kind }) => kind === thing.kind);
    const then = sameAs(thing, earlier) ?? named(ofItsKind, thing.name);
    gone = gone.filter((other) => other !== then);
    return { latest: thing, then, now: thing };
  });
  return [...pairs, ...gone.map((then) => ({ latest: then, then }))];
}

/** A narrowed report has the chosen rooms, or else those of its items, and no readings. */
export function chooseChecklist(
  { checklist, visit, baseline, items }: ProjectSnapshot,
  options: ReportOptions,
  chosenItems: readonly Item[],
): ReportedChecklist {
  if (!checklist || options.includeChecklist === false) return NO_CHECKLIST;
  const earlier = (options.compare && checklist.earlier) || NOTHING;
  const photosOf = (then: Photo[] = [], now: Photo[] = []): Both<Photo[]> => [
    then.map((photo) => ({ ...photo, visitDay: baseline!.inspectionDate })),
    now.map((photo) => ({ ...photo, visitDay: visit.inspectionDate })),
  ];
  const groups = groupItems(chosenItems, 'room');
  const worse = groupItems(
    items.filter((item) => item.status === 'open' && isNewOrWorse(findingOf(item))),
    'room',
  );
  const rooms = paired(earlier.rooms, checklist.rooms).map(
    ({ latest: { id, name }, then, now }): ReportedRoom => {
      const parts = paired(then?.parts, now?.parts);
      const outline = { name, parts: parts.map(({ latest }) => latest) };
      const { byPart, others } = itemsIn(outline, named(groups, name)?.items ?? []);
      const worseByPart = itemsIn(outline, named(worse, name)?.items ?? []).byPart;
      return {
        id,
        name,
        parts: parts.map((part, index) => ({
          name: part.latest.name,
          faults: [part.then?.faults ?? null, part.now?.faults ?? null],
          items: byPart[index]!,
          hasWorseItem: worseByPart[index]!.length > 0,
        })),
        otherItems: others,
        notes: [then?.note ?? '', now?.note ?? ''],
        photos: photosOf(then?.photos, now?.photos),
      };
    },
  );

  if (!keepsEveryPlace(options)) {
    const names = options.rooms.length > 0 ? options.rooms : groups.map(({ name }) => name);
    const chosen = new Set(names.map(foldName));
    return { ...NO_CHECKLIST, rooms: rooms.filter(({ name }) => chosen.has(foldName(name))) };
  }
  return {
    rooms,
    readings: paired(earlier.readings, checklist.readings).map(
      ({ latest: { id, kind, name }, then, now }) => ({
        id,
        kind,
        name,
        values: [then?.value ?? '', now?.value ?? ''],
      }),
    ),
    readingPhotos: photosOf(earlier.readingPhotos, checklist.readingPhotos),
  };
}

/** The rooms, readings and photos with these ids. A room that is there for its photos has no parts. */
export function checklistWith(
  { rooms, readings, readingPhotos }: ReportedChecklist,
  has: (thing: { id: string }) => boolean,
): ReportedChecklist {
  const photosOf = ([then, now]: Both<Photo[]>): Both<Photo[]> => [
    then.filter(has),
    now.filter(has),
  ];
  return {
    rooms: rooms
      .filter((room) => has(room) || room.photos.flat().some(has))
      .map((room) => ({
        ...room,
        ...(!has(room) && { parts: [], otherItems: [], notes: ['', ''] }),
        photos: photosOf(room.photos),
      })),
    readings: readings.filter(has),
    readingPhotos: photosOf(readingPhotos),
  };
}
