import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while the screen is in front. An open sheet still comes first. */
export function useHardwareBack(onPress: () => void): void {
  const isFocused = useIsFocused();
  const press = useEffectEvent(onPress);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
