import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import type {
  KeyboardAvoidingViewProps,
  KeyboardAwareScrollViewProps,
  KeyboardStickyViewProps,
} from 'react-native-keyboard-controller';

// A browser makes room for its keyboard by itself, and the library would bring Reanimated along.
export const KeyboardProvider: ComponentType<PropsWithChildren> = Fragment;
export const KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps> = View;
export const KeyboardAwareScrollView: ComponentType<KeyboardAwareScrollViewProps> = ScrollView;
export const KeyboardStickyView: ComponentType<KeyboardStickyViewProps> = View;
