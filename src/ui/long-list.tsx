import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  Activity,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform } from 'react-native';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/**
 * A list that renders only the rows in view. In a browser a covered screen has no size, so any
 * number of rows would seem to fit: there the list rests until it is seen again.
 */
export function LongList<Item>({ ref, ...props }: Props<Item>): ReactElement {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => list.current!);
  useEffect(() => {
    if (isCovered || Platform.OS !== 'web') return;
    // A scroll that ended under cover was reported as being at the top.
    list.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
  }, [isCovered]);

  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <FlashList
        ref={list}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </Activity>
  );
}
