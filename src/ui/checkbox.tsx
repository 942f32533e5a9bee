import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { CORNER, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  checked: boolean;
  /** Shows the box alone, in green, as on a row that is ticked off. */
  bare?: boolean;
  /** For a bare box that chooses its row, and does not complete it. */
  tone?: 'tape';
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, bare, tone, onChange }: Props): ReactElement {
  const theme = useTheme();
  const isGreen = bare && !tone;
  const fill = isGreen ? theme.green : theme.tape;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.target, bare && styles.bare]}
    >
      <View
        style={[
          styles.box,
          checked
            ? { backgroundColor: fill, borderColor: fill }
            : { backgroundColor: theme.surface, borderColor: theme.edge },
        ]}
      >
        {checked && <Icon name="check" colour={isGreen ? 'surface' : 'onTape'} size={20} />}
      </View>
      {!bare && <Text>{label}</Text>}
    </Touchable>
  );
}

interface FormProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean | undefined>;
  label: string;
}

export function FormCheckbox<Values extends FieldValues>(props: FormProps<Values>): ReactElement {
  const { value, onChange } = useController(props).field;
  return <Checkbox label={props.label} checked={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  target: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bare: { justifyContent: 'center', alignSelf: 'stretch', width: 56 },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CORNER,
  },
});
