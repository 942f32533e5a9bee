import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step inside a screen, which Android's Back should leave before it leaves the screen. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listening.remove();
    }, [onBack]),
  );
}
