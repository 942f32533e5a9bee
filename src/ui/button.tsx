import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { useIsCramped } from './large-text';
import { Text } from './text';
import { CORNER, useTheme, type Colour } from './theme';
import { Touchable } from './touchable';

const SHARED_WIDTH = 140;

const TONES = {
  main: { fill: 'tape', edge: 'tape', text: 'onTape' },
  outline: { fill: 'surface', edge: 'edge', text: 'ink' },
  danger: { fill: 'surface', edge: 'red', text: 'red' },
  plain: { text: 'accent' },
} satisfies Record<string, Tone>;

interface Tone {
  fill?: Colour;
  edge?: Colour;
  text: Colour;
}

export type ButtonTone = keyof typeof TONES;

interface Props {
  label: string;
  icon?: IconName;
  tone?: ButtonTone;
  disabled?: boolean;
  /** For one of several answers: whether it is the chosen one. */
  pressed?: boolean;
  /** Shares a row equally with the buttons beside it. */
  grow?: boolean;
  /** While a promise that this returns is pending, further presses are ignored. */
  onPress(): unknown;
}

export function Button(props: Props): ReactElement {
  const { label, icon, tone = 'outline', disabled, pressed, grow, onPress } = props;
  const theme = useTheme();
  const isCramped = useIsCramped();
  const { fill, edge, text }: Tone = TONES[pressed ? 'main' : tone];
  const [busy, setBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const running = useRef(false);

  async function press(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await onPress();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return (
    <Touchable
      label={label}
      disabled={disabled}
      aria-busy={busy}
      pressed={pressed}
      onPress={press}
      style={[
        styles.button,
        (tone === 'main' || pressed !== undefined) && styles.main,
        grow && { flexGrow: 1, flexShrink: 1, flexBasis: isCramped ? 'auto' : SHARED_WIDTH },
        { backgroundColor: fill && theme[fill], borderColor: edge ? theme[edge] : 'transparent' },
      ]}
    >
      {busy && tone === 'main' ? (
        <ActivityIndicator aria-hidden color={theme[text]} />
      ) : (
        icon && <Icon name={icon} colour={text} size={20} />
      )}
      <Text variant="strong" colour={text} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CORNER,
  },
  main: { minHeight: 54 },
});
