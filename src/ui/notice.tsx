import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { CORNER, useTheme } from './theme';

interface Props {
  message: string;
  detail?: string;
  warning?: boolean;
  action?: ReactNode;
}

export function Notice({ message, detail, warning, action }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View
      role={warning ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: theme.wash }]}
    >
      <Icon name={warning ? 'warning' : 'info'} colour={warning ? 'red' : 'accent'} />
      <Stack grow gap={0}>
        <Text>{message}</Text>
        {!!detail && (
          <Text variant="note" colour="faint">
            {detail}
          </Text>
        )}
      </Stack>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: CORNER,
  },
});
