import type { ReactElement } from 'react';
import { NOT_INSPECTED, progressOf, type Progress, type Room } from '../../domain/checklist';
import { countOf } from '../../domain/text';
import { Icon } from '../../ui/icon';

export function isDone({ parts }: Room): boolean {
  return parts.every(({ faults }) => faults);
}

export function describeRooms(rooms: readonly Room[]): string {
  return `${rooms.filter(isDone).length} of ${countOf(rooms.length, 'room')} done`;
}

export function describeRoom(room: Room): string {
  const { total, inspected, faulty } = progressOf([room]);
  return [
    inspected === 0 && NOT_INSPECTED,
    inspected > 0 && inspected < total && `${total - inspected} not inspected`,
    inspected === total && faulty === 0 && 'All fine',
    faulty > 0 && `${faulty} not fine`,
    room.photos.length > 0 ? countOf(room.photos.length, 'photo') : inspected > 0 && 'no photos',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** For a room, a part or the readings. Words beside it must say the same. */
export function ProgressIcon({ total, inspected, faulty }: Progress): ReactElement {
  if (inspected < total) return <Icon name="pending" colour="faint" />;
  return faulty > 0 ? <Icon name="warning" colour="red" /> : <Icon name="done" colour="green" />;
}
