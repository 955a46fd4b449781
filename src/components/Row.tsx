import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {SIZES} from '../theme/sizes';

interface Props extends ViewProps {
  gap?: number;
  /** Pushes the first and the last child to the two ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({
  gap = SIZES.smallGap,
  isSpread,
  isWrapping,
  style,
  ...props
}: Props): ReactElement {
  return (
    <View
      {...props}
      style={[styles.row, {gap}, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between'},
  wrapping: {flexWrap: 'wrap'},
});
