import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a step to go back to, Android's back button takes it and the screen stays open. */
export function useAndroidBack(stepBack: (() => void) | null): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || !stepBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [focused, stepBack]);
}
