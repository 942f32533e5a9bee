import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from './button';
import { KeyboardAvoidingView } from './keyboard';
import { MaxTextScale } from './large-text';
import { Stack } from './stack';
import { Text } from './text';
import { CORNER, GUTTER, SCRIM, useTheme } from './theme';

interface Props {
  title: string;
  detail?: string;
  children: ReactNode;
  /** The label of a button that cancels, which stays in view however long the dialog is. */
  cancel?: string;
  isFirm?: boolean;
  onCancel(): void;
}

/**
 * On iOS a Modal is presented once, by the app's own view controller. UIKit refuses that while a
 * preview, a picker or a share sheet is up or leaving, and React Native never tries again. An
 * overlay is a plain view on the window, so it neither waits for those nor holds them up.
 */
function OverEverything({ title, onCancel, children }: Props): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      {children}
    </Modal>
  );
}

/** A dialog at the bottom of the screen, where a thumb reaches it. */
export function Sheet({ title, detail, children, cancel, isFirm, onCancel }: Props): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const dismiss = (): void => (isFirm ? undefined : onCancel());
  return (
    <OverEverything title={title} onCancel={dismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
        <View
          testID="dialog"
          onAccessibilityEscape={dismiss}
          style={[
            styles.sheet,
            {
              backgroundColor: theme.surface,
              marginTop: insets.top + GUTTER,
              marginBottom: insets.bottom + 8,
            },
          ]}
        >
          <MaxTextScale value={undefined}>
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
          </MaxTextScale>
          {!!cancel && (
            <View style={[styles.cancel, { borderColor: theme.rule }]}>
              <Button label={cancel} tone="plain" onPress={onCancel} />
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </OverEverything>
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
  cancel: { padding: 4, borderTopWidth: 1 },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 480, borderRadius: CORNER },
});
