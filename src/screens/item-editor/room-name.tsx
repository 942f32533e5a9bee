import { type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { ItemFields } from '../../domain/item';
import { useLastRoom } from '../../queries/suggestions';
import { Chip, ChipStrip } from '../../ui/chip';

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
