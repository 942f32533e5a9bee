import type { ReactElement, ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Stack } from './stack';
import { Text } from './text';
import { CORNER, TARGET, TYPE, useTheme } from './theme';
import { typeSize } from './type-size';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, children } = props;
  return (
    <Stack gap={4}>
      <Text aria-hidden variant="label" colour="faint">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="note" colour="red">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="note" colour="faint">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export function useInputStyle(invalid = false): TextStyle {
  const theme = useTheme();
  return {
    fontSize: typeSize(TYPE.body.fontSize),
    minHeight: TARGET,
    paddingLeft: 12,
    paddingRight: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: CORNER,
    borderColor: invalid ? theme.red : theme.edge,
    backgroundColor: theme.surface,
    color: theme.ink,
  };
}
