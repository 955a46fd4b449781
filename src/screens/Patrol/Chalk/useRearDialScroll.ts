import {useEffect, useRef, type Ref} from 'react';
import type {ScrollView} from 'react-native';

/** Scrolls to the rear dial, which a small screen hides, once only its position is missing. */
export function useRearDialScroll(
  frontPos: number | undefined,
  rearPos: number | undefined,
): Ref<ScrollView> {
  const scrollRef = useRef<ScrollView>(null);
  const isRearNext = frontPos !== undefined && rearPos === undefined;
  useEffect(() => {
    if (isRearNext) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isRearNext]);
  return scrollRef;
}
