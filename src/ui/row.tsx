import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { useIsCramped } from './large-text';
import { Stack } from './stack';
import { Text } from './text';
import { GUTTER, useTheme } from './theme';
import { Touchable } from './touchable';

interface FrameProps {
  label: string;
  /** What a screen reader says after the label. */
  hint?: string;
  children: ReactNode;
  /** Controls of their own, on either side of the part that is tapped. */
  before?: ReactNode;
  after?: ReactNode;
  /** For a row that unfolds. */
  expanded?: boolean;
  isMarked?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function RowFrame(props: FrameProps): ReactElement {
  const { label, hint, children, before, after, expanded, isMarked, onPress, onLongPress } = props;
  const theme = useTheme();
  const backgroundColor = isMarked ? theme.wash : theme.surface;
  return (
    <View style={[styles.row, { backgroundColor, borderColor: theme.rule }]}>
      {before}
      <Touchable
        label={label}
        accessibilityHint={hint}
        aria-expanded={expanded}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.main, !before && { paddingLeft: GUTTER }, !after && { paddingRight: 12 }]}
      >
        {children}
      </Touchable>
      {after}
    </View>
  );
}

interface Props extends Pick<FrameProps, 'label' | 'after' | 'expanded' | 'onPress'> {
  icon: IconName;
  detail?: string;
}

export function Row({ icon, detail, ...frame }: Props): ReactElement {
  const lines = useIsCramped() ? 4 : 2;
  const arrow = frame.expanded === undefined ? 'next' : frame.expanded ? 'collapse' : 'expand';
  return (
    <RowFrame {...frame} hint={detail}>
      <Icon name={icon} colour="accent" size={24} />
      <Stack grow gap={0}>
        <Text variant="strong" numberOfLines={lines}>
          {frame.label}
        </Text>
        {!!detail && (
          <Text variant="note" colour="faint">
            {detail}
          </Text>
        )}
      </Stack>
      {!frame.after && <Icon name={arrow} colour="faint" />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: 10,
  },
});
