import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, type HeaderProps } from './header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { BarText } from './large-text';
import { COLUMN_WIDTH, GUTTER, useTheme } from './theme';

interface Props extends HeaderProps {
  children?: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a long list. */
  fixed?: boolean;
  fullWidth?: boolean;
}

export function Screen({ children, footer, fixed, fullWidth, ...header }: Props): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // Under a tab, the tab bar already clears the home bar.
  const bottom = header.tab ? 0 : insets.bottom;

  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: theme.ground,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: bottom,
      }}
    >
      <View style={fullWidth ? styles.body : styles.column}>
        <Header {...header} />
        {fixed ? (
          <View style={styles.body}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            style={styles.body}
            bottomOffset={footerHeight + GUTTER}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {!!footer && (
          <KeyboardStickyView offset={{ opened: bottom }} enabled={!header.tab}>
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { backgroundColor: theme.ground, borderColor: theme.rule }]}
            >
              <BarText>{footer}</BarText>
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  body: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12, borderTopWidth: 1 },
});
