import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Feel } from './types';

const IOS = { tap: ImpactFeedbackStyle.Light, lift: ImpactFeedbackStyle.Medium };
/** These need no permission to vibrate, follow the system's setting, and exist on Android 10. */
const ANDROID = { tap: AndroidHaptics.Virtual_Key, lift: AndroidHaptics.Long_Press };

export const feel: Feel = (touch) => {
  const felt =
    Platform.OS === 'ios' ? impactAsync(IOS[touch]) : performAndroidHapticsAsync(ANDROID[touch]);
  felt.catch(() => {});
};
