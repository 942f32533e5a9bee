import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { ItemFields } from '../../domain/item';
import { foldName } from '../../domain/text';
import { useTrades } from '../../queries/items';
import { Chip, ChipStrip } from '../../ui/chip';
import { Stack } from '../../ui/stack';
import { FormTextField } from '../../ui/text-field';

interface Props {
  projectId: string;
  control: Control<ItemFields>;
}

/** Free text, with the project's trades a tap away. */
export function TradeField({ projectId, control }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: 'trade' }).field;
  const typed = foldName(value);
  const offered = useTrades(projectId).filter(
    (trade) => foldName(trade).includes(typed) && foldName(trade) !== typed,
  );

  return (
    <Stack gap={0}>
      <FormTextField control={control} name="trade" label="Trade" placeholder="Who will fix it" />
      {offered.length > 0 && (
        <ChipStrip>
          {offered.map((trade) => (
            <Chip key={trade} label={trade} onPress={() => onChange(trade)} />
          ))}
        </ChipStrip>
      )}
    </Stack>
  );
}
