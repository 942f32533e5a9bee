import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** The start of the label, shown where the whole would not fit. */
  short?: string;
  icon: IconName;
  /** Left out for one that only does something. */
  pressed?: boolean;
  /** Shows the icon alone. */
  bare?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A mode or a tool, which stays down while it is in use. */
export function ToolButton(props: Props): ReactElement {
  const { label, short, icon, pressed, bare, disabled, onPress } = props;
  const theme = useTheme();
  const colour = pressed ? 'onTape' : 'ink';
  return (
    <Touchable
      pressed={pressed}
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, !bare && styles.named, pressed && { backgroundColor: theme.tape }]}
    >
      <Icon name={icon} colour={colour} size={24} />
      {!bare && (
        <Text variant="label" colour={colour} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {short ?? label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER },
  named: { flexGrow: 1, minHeight: 56, gap: 2 },
});
