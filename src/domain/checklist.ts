import { z } from 'zod';
import type { Item } from './item';
import type { Photo } from './photo';
import type { Reading } from './readings';
import { roomOf } from './report-choice';
import { foldName, limitedText } from './text';

export const MAX_ROOMS = 60;
export const MAX_PARTS = 40;
export const MAX_OVERVIEW_PHOTOS = 24;

export const FAULTS = ['dirty', 'damaged', 'broken'] as const;

export type Fault = (typeof FAULTS)[number];

/** What is wrong, and the question that an official form asks about it. */
export const FAULT_WORDS: Record<Fault, { label: string; question: string }> = {
  dirty: { label: 'Dirty', question: 'Clean' },
  damaged: { label: 'Damaged', question: 'Undamaged' },
  broken: { label: 'Not working', question: 'Working' },
};

export const NOT_INSPECTED = 'Not inspected';

/** What is wrong with a part. None means that it is fine, and null that it was not inspected. */
export type Faults = readonly Fault[] | null;

/** Its name tells it from the others in its room, at every visit. */
export interface Part {
  name: string;
  faults: Faults;
}

/** It keeps its id from visit to visit. */
export interface Room {
  id: string;
  name: string;
  note: string;
  parts: Part[];
  photos: Photo[];
}

/** What one visit recorded. */
export interface Condition {
  rooms: Room[];
  readings: Reading[];
  /** Of meters, keys and smoke alarms. */
  readingPhotos: Photo[];
}

export interface Checklist extends Condition {
  /** That of the entry. */
  earlier: Condition | null;
}

const roomNameSchema = limitedText(60)
  .min(1, 'Enter a name.')
  // An item's room is its location note up to the first of these.
  .refine((name) => roomOf({ locationNote: name }) === name, 'Leave out commas and dashes.');

export const roomNoteSchema = limitedText(500);

export function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

const partLinesSchema = z.string().superRefine((text, context) => {
  const names = linesOf(text);
  const folded = names.map(foldName);
  const twice = () => names.find((_, index) => folded.indexOf(folded[index]!) !== index);
  const problem =
    (names.length === 0 && 'Enter at least one part.') ||
    (names.length > MAX_PARTS && `Use ${MAX_PARTS} parts or fewer. This has ${names.length}.`) ||
    (names.some((name) => !limitedText(60).safeParse(name).success) &&
      'Use 60 characters or fewer on each line.') ||
    (twice() && `“${twice()}” is there twice.`);
  if (problem) context.addIssue({ code: 'custom', message: problem });
});

/** A room to be, or a template for one. Its parts are one to a line. */
export const roomOutlineSchema = z.object({ name: roomNameSchema, parts: partLinesSchema });

export type RoomOutline = z.infer<typeof roomOutlineSchema>;

export function named<Thing extends { name: string }>(
  things: readonly Thing[] | undefined,
  name: string,
): Thing | undefined {
  return things?.find((thing) => foldName(thing.name) === foldName(name));
}

/** Names for new rooms that none has yet. Several of one kind are numbered. */
export function numberedNames(wanted: readonly string[], existing: readonly string[]): string[] {
  const taken = new Set(existing.map(foldName));
  return wanted.map((name) => {
    const isAlone = wanted.filter((other) => other === name).length === 1;
    let number = taken.has(foldName(name)) ? 2 : 1;
    while (taken.has(foldName(`${name} ${number}`))) number++;
    const chosen = isAlone && number === 1 ? name : `${name} ${number}`;
    taken.add(foldName(chosen));
    return chosen;
  });
}

/** The answer after a tap on a fault, or with null on "Fine". A second tap takes the first back. */
export function toggled(faults: Faults, tapped: Fault | null): Faults {
  if (tapped === null) return faults?.length === 0 ? null : [];
  const next = FAULTS.filter((fault) => !!faults?.includes(fault) !== (fault === tapped));
  return next.length > 0 ? next : null;
}

export function describeFaults(faults: Faults): string {
  if (!faults) return NOT_INSPECTED;
  const words = faults.map((fault) => FAULT_WORDS[fault].label);
  return words.map((word, index) => (index ? word.toLowerCase() : word)).join(', ') || 'Fine';
}

export function locationOf(room: Pick<Room, 'name'>, part: Pick<Part, 'name'>): string {
  return `${room.name}, ${part.name}`;
}

/** An item belongs to the checklist by its location note, so one that was pinned on a plan does too. */
export type RoomItem = Pick<Item, 'id' | 'number' | 'title' | 'locationNote' | 'status'>;

export function isInRoom(item: Pick<Item, 'locationNote'>, roomName: string): boolean {
  return foldName(roomOf(item)) === foldName(roomName);
}

/** The room's items: those of each part, in the parts' order, and the others. */
export function itemsIn<Member extends RoomItem>(
  room: Pick<Room, 'name' | 'parts'>,
  items: readonly Member[],
): { byPart: Member[][]; others: Member[] } {
  const locations = room.parts.map((part) => foldName(locationOf(room, part)));
  const byPart = room.parts.map((): Member[] => []);
  const others: Member[] = [];
  for (const item of items.filter((item) => isInRoom(item, room.name))) {
    const note = foldName(item.locationNote);
    const exact = locations.indexOf(note);
    const index = exact >= 0 ? exact : locations.findIndex((at) => note.startsWith(`${at},`));
    (byPart[index] ?? others).push(item);
  }
  return { byPart, others };
}

export interface Progress {
  total: number;
  inspected: number;
  faulty: number;
}

export function progressOf(rooms: readonly Room[]): Progress {
  const parts = rooms.flatMap((room) => room.parts);
  return {
    total: parts.length,
    inspected: parts.filter(({ faults }) => faults).length,
    faulty: parts.filter(({ faults }) => faults?.length).length,
  };
}

/** A room's, or without one those of the meters, keys and alarms. Undefined if it is not there. */
export function overviewsOf(
  condition: Condition | null,
  roomId?: string | null,
): Photo[] | undefined {
  return roomId ? roomIn(condition, roomId)?.photos : condition?.readingPhotos;
}

export function roomIn(condition: Condition | null, roomId?: string): Room | undefined {
  return condition?.rooms.find(({ id }) => id === roomId);
}

export function photosIn({ rooms, readingPhotos }: Condition): Photo[] {
  return [...rooms.flatMap(({ photos }) => photos), ...readingPhotos];
}
