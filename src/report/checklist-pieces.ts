import type { Photo } from '../domain/photo';
import { hasReadings, itemsOf, type ReportedRoom } from '../domain/report-checklist';
import type { ReportContent } from './content';
import { changesIn } from './layout/changes';
import { sum, type Need, type Piece } from './split';

/** A line of a table weighs about as much as this many characters of a note. */
const LINE_CHARACTERS = 400;

/** A group for each room and one for the readings, which share `textBytes` by their length. */
export function checklistPieces(
  { whole, options }: ReportContent,
  textBytes: number,
  needOf: (photo: Photo) => Need,
): Piece[][] {
  const { checklist } = whole;
  const piece = (ids: string[], lineCount: number, photos: Photo[] = []): Piece => ({
    ids: [...ids, ...photos.map(({ id }) => id)],
    textBytes: lineCount,
    needs: photos.map(needOf),
  });
  const pairs = ([earlier, now]: ReportedRoom['photos']): Piece[] =>
    Array.from({ length: Math.max(earlier.length, now.length) }, (_, index) => {
      const pair = [earlier, now].flatMap((side) => side[index] ?? []);
      return piece([], pair.length / 2, pair);
    });

  const groups = checklist.rooms.map((room) => {
    const lineCount =
      2 + room.parts.length + itemsOf(room).length + room.notes.join('').length / LINE_CHARACTERS;
    return [piece([room.id], lineCount), ...pairs(room.photos)];
  });
  if (hasReadings(checklist)) {
    const ids = checklist.readings.map(({ id }) => id);
    groups.push([piece(ids, ids.length), ...pairs(checklist.readingPhotos)]);
  }
  // A comparison's list of changes goes in the first part.
  const first = groups[0]?.[0];
  if (first && options.compare) first.textBytes += Object.values(changesIn(whole)).flat().length;

  const perLine = textBytes / sum(groups.flat().map((one) => one.textBytes));
  return groups.map((group) =>
    group.map((one) => ({ ...one, textBytes: one.textBytes * perLine })),
  );
}
