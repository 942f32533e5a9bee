import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { MaxTextScale } from './large-text';
import { TYPE, useTheme, type Colour } from './theme';
import { typeSize } from './type-size';

interface Props extends Omit<TextProps, 'style'> {
  variant?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
}

export function Text({ variant = 'body', colour = 'ink', centred, ...rest }: Props): ReactElement {
  const theme = useTheme();
  const { fontSize, lineHeight, ...face } = TYPE[variant];
  const maxScale = rest.maxFontSizeMultiplier ?? use(MaxTextScale);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={maxScale}
      style={{
        ...face,
        fontSize: typeSize(fontSize, maxScale),
        lineHeight: typeSize(lineHeight, maxScale),
        color: theme[colour],
        flexShrink: 1,
        textAlign: centred ? 'center' : undefined,
      }}
    />
  );
}
