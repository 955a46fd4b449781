import {useState, type ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface Props {
  uri: string;
  label: string;
  /** A horizontal swipe while the image is not zoomed. 1 asks for the next image. */
  onSwipe(offset: 1 | -1): void;
}

/** Limits `offset` so that a view of `length`, scaled by `scale`, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function ZoomableImage({uri, label, onSwipe}: Props): ReactElement {
  const [{width, height}, setFrame] = useState({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({scaleChange}) => {
    scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE)
    .onStart(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({changeX, changeY}) => {
      offsetX.value = clampOffset(offsetX.value + changeX, width, scale.value);
      offsetY.value = clampOffset(offsetY.value + changeY, height, scale.value);
    })
    .onEnd(({translationX}, isCompleted) => {
      if (isCompleted && scale.value === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.value, width, scale.value)},
      {translateY: clampOffset(offsetY.value, height, scale.value)},
      {scale: scale.value},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            source={{uri}}
            alt={label}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  fill: {flex: 1},
});
