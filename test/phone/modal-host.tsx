import { useEffect } from 'react';
import { View } from 'react-native';

/** The native view inside React Native's Modal. On iOS it reports when it has left the screen. */
export default function ModalHost({ visible, onDismiss, children }) {
  useEffect(() => {
    if (visible) return;
    const timer = setTimeout(onDismiss);
    return () => clearTimeout(timer);
  }, [visible, onDismiss]);
  return <View testID="dialog">{children}</View>;
}
