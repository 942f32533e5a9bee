import type { ReactElement } from 'react';
import { IconButton } from './icon-button';
import { RowFrame } from './row';
import { Stack } from './stack';
import { Text } from './text';

interface Props {
  label: string;
  detail: string;
  onPress(): void;
  onRemove(): void;
}

export function RemovableRow({ label, detail, onPress, onRemove }: Props): ReactElement {
  return (
    <RowFrame
      label={label}
      hint={detail}
      onPress={onPress}
      after={
        <IconButton label={`Remove ${label}`} icon="delete" colour="faint" onPress={onRemove} />
      }
    >
      <Stack grow gap={0}>
        <Text variant="strong">{label}</Text>
        <Text variant="note" colour="faint">
          {detail}
        </Text>
      </Stack>
    </RowFrame>
  );
}
