import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from './theme';

interface Props extends Omit<PressableProps, 'style' | 'aria-label' | 'onPress'> {
  onPress(): void;
  label: string;
  /** For a button that stays down. */
  pressed?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: it has a name, fits a thumb and shows that it was pressed. */
export function Touchable({
  label,
  style,
  role = 'button',
  pressed: isDown,
  ...rest
}: Props): ReactElement {
  // Phones have no pressed state, and browsers allow no selected state on a button.
  const state = isDown !== undefined && {
    [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isDown,
  };
  // React Native Web drops the hint, and the label hides what a row shows from a screen reader.
  const describe = (element: unknown): void => {
    if (element) Object.assign(element, { ariaDescription: rest.accessibilityHint ?? null });
  };
  return (
    <Pressable
      ref={Platform.OS === 'web' ? describe : undefined}
      {...rest}
      {...state}
      role={role}
      aria-label={label}
      onKeyDown={(event) => {
        // In a browser, Space presses only a button, though people expect it to tick a box too.
        if (role === 'button' || event.nativeEvent.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        rest.onPress();
      }}
      style={({ pressed }) => [
        { minWidth: TARGET, minHeight: TARGET },
        style,
        { opacity: rest.disabled ? 0.4 : pressed ? 0.6 : 1 },
      ]}
    />
  );
}
