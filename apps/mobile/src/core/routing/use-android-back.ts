import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` in place of leaving the screen. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  // A screen stays mounted under another, and must not take that one's back button.
  const isListening = useIsFocused() && isActive;

  useEffect(() => {
    if (!isListening || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
