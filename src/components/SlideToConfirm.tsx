import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useColors} from '../context/ThemeContext';
import {SIZES} from '../theme/sizes';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';

const TRACK_PADDING = 4;
const CONFIRM_FRACTION = 0.8;

interface Props {
  label: string;
  /** The name under which TalkBack offers the action without a slide. */
  actionName: string;
  onConfirm(): void;
}

export function SlideToConfirm({label, actionName, onConfirm}: Props): ReactElement {
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(0);
  const offset = useSharedValue(0);
  const maxOffset = trackWidth - SIZES.touchTarget - 2 * TRACK_PADDING;
  const thumbStyle = useAnimatedStyle(() => ({transform: [{translateX: offset.get()}]}));

  const pan = Gesture.Pan()
    .activeOffsetX(5)
    .onUpdate(event => offset.set(clamp(event.translationX, 0, maxOffset)))
    .onEnd((_event, isCompleted) => {
      if (isCompleted && offset.get() >= maxOffset * CONFIRM_FRACTION) {
        scheduleOnRN(onConfirm);
      }
      offset.set(withTiming(0));
    });

  return (
    <View
      accessible
      role="button"
      aria-label={actionName}
      accessibilityActions={[{name: 'activate'}]}
      onAccessibilityAction={() => onConfirm()}
      onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
      style={[styles.track, {backgroundColor: colors.primary}]}>
      <AppText
        variant="button"
        color="onFill"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.thumb, {backgroundColor: colors.onFill}, thumbStyle]}>
          <Icon name="chevron-double-right" color="brandNavy" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: SIZES.touchTarget + 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingLeft: SIZES.controlHeight,
    paddingRight: SIZES.pageMargin,
    borderRadius: SIZES.pillRadius,
  },
  thumb: {
    position: 'absolute',
    left: TRACK_PADDING,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.pillRadius,
  },
});
