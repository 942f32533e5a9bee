import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { BarText } from './large-text';
import { Text } from './text';
import { useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  /** Each tab's name with its icon. */
  tabs: Record<string, IconName>;
  selected: string | undefined;
  onSelect(name: string): void;
}

export function TabBar({ tabs, selected, onSelect }: Props): ReactElement {
  const theme = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View role="navigation" style={{ backgroundColor: theme.surface, paddingBottom }}>
      <View role="tablist" style={styles.tabs}>
        {Object.entries(tabs).map(([name, icon]) => (
          <Touchable
            key={name}
            role="tab"
            label={name}
            aria-selected={name === selected}
            onPress={() => onSelect(name)}
            style={[styles.tab, { borderColor: name === selected ? theme.tape : theme.surface }]}
          >
            <Icon name={icon} colour={name === selected ? 'accent' : 'faint'} />
            <BarText>
              <Text variant="label" colour={name === selected ? 'accent' : 'faint'}>
                {name}
              </Text>
            </BarText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    flex: 1,
    maxWidth: 360,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderTopWidth: 3,
  },
});
