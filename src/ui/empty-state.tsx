import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { CORNER, useTheme } from './theme';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  detail?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props): ReactElement {
  const theme = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.scroll}>
      <View style={styles.column}>
        <View style={[styles.picture, { backgroundColor: theme.surface, borderColor: theme.rule }]}>
          <View style={[styles.tape, { backgroundColor: theme.tape }]} />
          <Icon name={icon} size={44} />
        </View>
        <Text role="heading" aria-level={2} variant="title" centred>
          {title}
        </Text>
        {!!detail && (
          <Text colour="faint" centred>
            {detail}
          </Text>
        )}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 32 },
  column: { gap: 12, maxWidth: 340, width: '100%' },
  picture: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 104,
    height: 104,
    marginBottom: 12,
    borderWidth: 1,
    borderRadius: CORNER,
    transform: [{ rotate: '-3deg' }],
  },
  tape: { position: 'absolute', top: -10, width: 60, height: 20, transform: [{ rotate: '6deg' }] },
});
