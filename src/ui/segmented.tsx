import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './field';
import { useIsCramped } from './large-text';
import { Text } from './text';
import { CORNER, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props<Value extends string> {
  label: string;
  /** Each value with its wording, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const theme = useTheme();
  const isStacked = useIsCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        !isStacked && styles.across,
        { backgroundColor: theme.surface, borderColor: theme.edge },
      ]}
    >
      {(Object.keys(options) as Value[]).map((option, index) => (
        <Touchable
          key={option}
          role="radio"
          label={options[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.option,
            !isStacked && styles.share,
            index > 0 && {
              [isStacked ? 'borderTopWidth' : 'borderLeftWidth']: 1,
              borderColor: theme.edge,
            },
            option === value && { backgroundColor: theme.tape },
          ]}
        >
          <Text
            variant={option === value ? 'strong' : 'body'}
            colour={option === value ? 'onTape' : 'ink'}
            centred
          >
            {options[option]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface FormProps<Values extends FieldValues> extends Omit<FieldProps, 'error'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  options: Record<string, string>;
}

export function FormSegmented<Values extends FieldValues>(props: FormProps<Values>): ReactElement {
  const { control, name, label, hint, options } = props;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Field label={label} hint={hint}>
      <Segmented<string> label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

const styles = StyleSheet.create({
  across: { flexDirection: 'row' },
  share: { flex: 1 },
  group: { borderWidth: 1, borderRadius: CORNER, overflow: 'hidden' },
  option: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
});
