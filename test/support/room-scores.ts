import { point } from '../../src/domain/coordinates';
import { roomAt, type RoomMap } from '../../src/domain/rooms/room-map';
import { nodePdf } from './node-pdf';

const pdf = nodePdf();

export async function roomsOf(bytes: Uint8Array, page = 1): Promise<RoomMap> {
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  const document = await pdf.open({ sizeBytes: bytes.length, read });
  let rooms: RoomMap | null = null;
  while (!rooms) rooms = await document.findRooms(page);
  return rooms;
}

const lettersOf = (name: string) => name.toLowerCase().replace(/\s/g, '');

/** Counts spots by outcome, whatever the case and spacing. An empty name means that none is right. */
export class RoomScore {
  right = 0;
  wrong = 0;
  blank = 0;
  misses: string[] = [];

  add(rooms: RoomMap, spots: { x: number; y: number; name: string }[]) {
    for (const { x, y, name } of spots) {
      const found = roomAt(rooms, point(x, y)) ?? '';
      const outcome = lettersOf(found) === lettersOf(name) ? 'right' : found ? 'wrong' : 'blank';
      this[outcome]++;
      if (outcome !== 'right') this.misses.push(`${x},${y}: "${found}" for "${name}"`);
    }
    return this;
  }

  shareOf(outcome: 'right' | 'wrong') {
    return this[outcome] / (this.right + this.wrong + this.blank);
  }
}
