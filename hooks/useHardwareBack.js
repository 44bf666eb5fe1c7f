import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button call `onBack`. Of several callers, the last one mounted wins. */
export function useHardwareBack(onBack) {
  const isFocused = useIsFocused();
  const runOnBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      runOnBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
