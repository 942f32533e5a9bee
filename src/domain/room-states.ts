import type { Room } from './checklist';
import { roomOf } from './report-choice';
import { foldName } from './text';
import type { Stop } from './visit';

export interface RoomState {
  room: Room;
  /** How many of its items from earlier visits have no outcome yet. */
  unchecked: number;
  isDone: boolean;
}

export function roomStates(rooms: readonly Room[], stops: readonly Stop[]): RoomState[] {
  const waiting = stops
    .filter(({ finding }) => finding === 'unchecked')
    .map(roomOf)
    .map(foldName);
  return rooms.map((room) => {
    const name = foldName(room.name);
    const unchecked = waiting.filter((other) => other === name).length;
    return { room, unchecked, isDone: unchecked === 0 && room.parts.every(({ faults }) => faults) };
  });
}
