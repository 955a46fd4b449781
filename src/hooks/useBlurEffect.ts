import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/** Calls `callback` each time the screen loses the navigator's focus. */
export function useBlurEffect(callback: () => void): void {
  const navigation = useNavigation();
  const onBlur = useEffectEvent(callback);
  useEffect(() => navigation.addListener('blur', () => onBlur()), [navigation]);
}
