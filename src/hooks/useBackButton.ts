import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Handles Android's Back button while `isEnabled`. The handler that was enabled last takes it. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const onBackPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
