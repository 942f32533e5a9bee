import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useTheme, type Colour } from './theme';

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, ...rest }: Props): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        TYPE[variant],
        { color: theme[colour], flexShrink: 1, textAlign: centred ? 'center' : undefined },
      ]}
    />
  );
}
