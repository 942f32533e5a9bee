import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './icon';
import { useTheme } from './theme';

interface Props {
  children: ReactNode;
  /** The row closes again once this settles. */
  onSwiped(): Promise<unknown>;
}

export function SwipeToDelete({ children, onSwiped }: Props): ReactElement {
  const theme = useTheme();
  const row = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableWillOpen={() => void onSwiped().finally(() => row.current?.close())}
      renderRightActions={() => (
        <View style={[styles.behind, { backgroundColor: theme.red }]}>
          <Icon name="delete" colour="surface" size={26} />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: 112, alignItems: 'center', justifyContent: 'center' },
});
