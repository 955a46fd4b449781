import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Whether the screen has the navigator's focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isFocused && isInForeground;
}
