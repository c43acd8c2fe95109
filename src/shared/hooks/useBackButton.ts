import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a handler, Android's back button calls it and stays on the screen. */
export function useBackButton(handler: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!handler || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => listener.remove();
    }, [handler]),
  );
}
