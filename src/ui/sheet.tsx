import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from './stack';
import { Text } from './text';
import { CORNER, GUTTER, SCRIM, useTheme } from './theme';

interface Props {
  visible: boolean;
  title: string;
  detail?: string;
  children: ReactNode;
  onCancel(): void;
  /** iOS only: it has left the screen. */
  onDismiss(): void;
}

/** A dialog at the bottom of the screen, where a thumb reaches it. */
export function Sheet(props: Props): ReactElement {
  const { visible, title, detail, children, onCancel, onDismiss } = props;
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={visible}
      onRequestClose={onCancel}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: theme.surface,
              marginTop: insets.top + GUTTER,
              marginBottom: insets.bottom + 8,
            },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            <Stack padded>
              <Stack gap={8}>
                <Text role="heading" aria-level={2} variant="title">
                  {title}
                </Text>
                {!!detail && <Text colour="faint">{detail}</Text>}
              </Stack>
              <Stack gap={8}>{children}</Stack>
            </Stack>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: 8,
    backgroundColor: SCRIM,
  },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 480, borderRadius: CORNER },
});
