import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useInputStyle } from './field';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MAX_SCALE_IN_BARS } from './large-text';
import { TARGET, TYPE, useTheme } from './theme';
import { typeSize } from './type-size';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.faint}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_SCALE_IN_BARS}
        enterKeyHint="search"
        style={[useInputStyle(), styles.input, value !== '' && { paddingRight: TARGET }]}
      />
      <View style={styles.icon}>
        <Icon name="search" colour="faint" size={20} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon="close" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 40, fontSize: typeSize(TYPE.body.fontSize, MAX_SCALE_IN_BARS) },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
