import { useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Chip, ChipGroup } from './chip';
import { Field } from './field';

const FIRST_SHOWN = 12;

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string[]>;
  label: string;
  options: { value: string; label: string }[];
}

/** Any number of choices. With fewer than two options there is nothing to choose, and no field. */
export function FormChips<Values extends FieldValues>(props: Props<Values>): ReactElement | null {
  const { control, name, label, options } = props;
  const { field } = useController({ control, name });
  const chosen: string[] = field.value;
  const [showsAll, setShowsAll] = useState(false);
  const shown = options.filter(
    ({ value }, index) => showsAll || index < FIRST_SHOWN || chosen.includes(value),
  );

  function toggle(value: string): void {
    field.onChange(
      chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value],
    );
  }

  if (options.length < 2) return null;
  return (
    <Field label={label}>
      <ChipGroup label={label}>
        {shown.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
        {shown.length < options.length && (
          <Chip
            label={`${options.length - shown.length} more…`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ChipGroup>
    </Field>
  );
}
