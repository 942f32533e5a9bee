import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import type { ItemFields } from '../../domain/item';
import { useRoomFinder } from '../../queries/room-names';
import { useLastRoom } from '../../queries/suggestions';
import { Chip, ChipStrip } from '../../ui/chip';
import type { DraftSession } from './draft-session';

/** Gives a new pin the name of the room that it is in, unless its location has been typed. */
export function useRoomName(
  session: DraftSession,
  { getValues, setValue }: UseFormReturn<ItemFields>,
  isNewPin: boolean,
): void {
  const findRoom = useRoomFinder();
  useEffect(() => {
    const { placement } = session.getState().draft;
    if (!isNewPin || !placement) return;
    const naming = findRoom(placement).then((locationNote) => {
      if (!locationNote) return;
      session.assume({ locationNote });
      if (getValues('locationNote') === '') setValue('locationNote', locationNote);
    });
    session.holdSaveFor(naming);
  }, [session, isNewPin, findRoom, getValues, setValue]);
}

/** Offered while the item has no location. */
export function LastRoomChip({ projectId }: { projectId: string }): ReactElement | null {
  const { control, setValue } = useFormContext<ItemFields>();
  const location = useWatch({ control, name: 'locationNote' });
  const room = useLastRoom(projectId);
  if (location !== '' || room === '') return null;
  return (
    <ChipStrip>
      <Chip label={`Last room: ${room}`} onPress={() => setValue('locationNote', room)} />
    </ChipStrip>
  );
}
