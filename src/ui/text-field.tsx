import type { ComponentRef, ReactElement, Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { Field, useInputStyle, type FieldProps } from './field';
import { useTheme } from './theme';
import { useTextScale } from './type-size';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({ label, hint, error, ...input }: Props): ReactElement {
  const theme = useTheme();
  const minHeight = 24 + 80 * useTextScale();
  const style = useInputStyle(!!error);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        autoComplete="off"
        {...input}
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={theme.faint}
        style={[style, input.multiline && { minHeight, textAlignVertical: 'top' }]}
      />
    </Field>
  );
}

interface FormProps<Values extends FieldValues> extends Omit<Props, 'error' | 'ref'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>(props: FormProps<Values>): ReactElement {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
