import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import type { Colour } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  icon: IconName;
  colour?: Colour;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, colour, ...rest }: Props): ReactElement {
  return (
    <Touchable {...rest} style={styles.button}>
      <Icon name={icon} colour={colour} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
