import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { showDay, type CalendarDay } from '../domain/dates';
import { useDevice } from '../queries/services';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { IconButton } from '../ui/icon-button';
import { Stack } from '../ui/stack';
import { useTheme } from '../ui/theme';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, CalendarDay | null>;
  label: string;
  optional?: boolean;
}

export function DayField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, label, optional } = props;
  const { DayPicker } = useDevice();
  const theme = useTheme();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;

  return (
    <Field label={label} error={fieldState.error?.message}>
      <Stack across gap={4}>
        <Stack grow gap={0}>
          <DayPicker
            label={label}
            value={value}
            onChange={onChange}
            colours={{ text: theme.ink, fill: theme.surface, edge: theme.edge }}
            button={(open) => (
              <Button
                icon="calendar"
                label={value ? `${label}: ${showDay(value)}` : `Set ${label.toLowerCase()}`}
                onPress={open}
              />
            )}
          />
        </Stack>
        {optional && value !== null && (
          <IconButton
            label={`Clear ${label.toLowerCase()}`}
            icon="close"
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </Field>
  );
}
