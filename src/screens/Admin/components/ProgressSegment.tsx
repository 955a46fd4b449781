import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../../context/ThemeContext';
import {SIZES} from '../../../theme/sizes';

interface Props {
  isFilled: boolean;
  /** A label, shown below the bar. */
  children?: ReactNode;
}

/** One step of a progress bar, for a Row. */
export function ProgressSegment({isFilled, children}: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.segment}>
      <View style={[styles.bar, {backgroundColor: isFilled ? colors.accent : colors.border}]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {flex: 1, gap: 4, alignSelf: 'flex-start'},
  bar: {height: 4, borderRadius: SIZES.pillRadius},
});
