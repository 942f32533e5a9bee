import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HeldUri } from '../../platform/files/types';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { CORNER, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PagePicture } from '../page-picture';

interface Props {
  page: number;
  title: string | null;
  role: 'radio' | 'checkbox';
  isChosen: boolean;
  draw(page: number, unwanted: AbortSignal): Promise<HeldUri>;
  onPress(): void;
}

export function PageTile({ page, title, role, isChosen, draw, onPress }: Props): ReactElement {
  const theme = useTheme();
  const fill = isChosen ? theme.tape : theme.surface;
  return (
    <Touchable
      role={role}
      label={`Page ${page}`}
      accessibilityHint={title ?? undefined}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.page, { backgroundColor: fill }]}
    >
      <View style={[styles.picture, { backgroundColor: theme.desk }]}>
        <PagePicture page={page} draw={draw} />
      </View>
      {role === 'checkbox' && (
        <View
          style={[
            styles.tick,
            { backgroundColor: fill, borderColor: isChosen ? theme.onTape : theme.edge },
          ]}
        >
          {isChosen && <Icon name="check" colour="onTape" size={20} />}
        </View>
      )}
      <Text variant="label" colour={isChosen ? 'onTape' : 'ink'} centred>
        {`Page ${page}`}
      </Text>
      {title !== null && (
        <Text variant="note" colour={isChosen ? 'onTape' : 'faint'} numberOfLines={2} centred>
          {title}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, margin: 6, padding: 4, paddingBottom: 6, borderRadius: CORNER },
  picture: { aspectRatio: 1.2, justifyContent: 'center', marginBottom: 6 },
  tick: {
    position: 'absolute',
    top: 8,
    left: 8,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CORNER,
  },
});
