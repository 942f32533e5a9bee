import type { ReactElement } from 'react';
import { NOT_INSPECTED, progressOf } from '../../domain/checklist';
import type { RoomState } from '../../domain/room-states';
import { countOf } from '../../domain/text';
import { Icon } from '../../ui/icon';

export function describeRooms(states: readonly RoomState[]): string {
  return `${states.filter(({ isDone }) => isDone).length} of ${countOf(states.length, 'room')} done`;
}

export function describeRoom({ room, unchecked }: RoomState): string {
  const { total, inspected, faulty } = progressOf([room]);
  return [
    inspected === 0 && NOT_INSPECTED,
    inspected > 0 && inspected < total && `${total - inspected} not inspected`,
    inspected === total && faulty === 0 && 'All fine',
    faulty > 0 && `${faulty} not fine`,
    unchecked > 0 && `${countOf(unchecked, 'item')} to check`,
    room.photos.length > 0 ? countOf(room.photos.length, 'photo') : inspected > 0 && 'no photos',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** For a room or a part. Words beside it must say the same. */
export function ProgressIcon({
  isDone,
  isFaulty,
}: {
  isDone: boolean;
  isFaulty: boolean;
}): ReactElement {
  if (!isDone) return <Icon name="pending" colour="faint" />;
  return isFaulty ? <Icon name="warning" colour="red" /> : <Icon name="done" colour="green" />;
}
