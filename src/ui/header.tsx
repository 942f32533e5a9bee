import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { BarText, useIsCramped } from './large-text';
import { Text } from './text';
import { GUTTER } from './theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  actions?: ReactNode;
  onBack?(): void;
}

export function Header({ title, subtitle, tab, actions, onBack }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const lines = useIsCramped() ? 2 : 1;
  return (
    <BarText>
      <View style={[styles.header, tab && styles.tab]}>
        {!tab && <IconButton label="Back" icon="back" onPress={onBack ?? navigation.goBack} />}
        <View style={styles.titles}>
          <Text
            role="heading"
            aria-level={1}
            variant={tab ? 'display' : 'title'}
            numberOfLines={lines}
          >
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="note" colour="faint" numberOfLines={lines}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </BarText>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 4 },
  tab: { minHeight: 68, paddingLeft: GUTTER - 4 },
  titles: { flex: 1, padding: 4 },
});
