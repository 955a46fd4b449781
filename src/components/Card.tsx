import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';
import {SIZES} from '../theme/sizes';

interface Props extends ViewProps {
  fill?: ColorName;
}

export function Card({fill = 'card', style, ...props}: Props): ReactElement {
  const colors = useColors();
  return <View {...props} style={[styles.card, {backgroundColor: colors[fill]}, style]} />;
}

const styles = StyleSheet.create({
  card: {
    padding: SIZES.pageMargin,
    gap: SIZES.gap,
    borderRadius: SIZES.cardRadius,
    overflow: 'hidden',
  },
});
