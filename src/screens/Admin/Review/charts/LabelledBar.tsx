import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {AppText} from '../../../../components/AppText';
import {Row} from '../../../../components/Row';
import {useColors} from '../../../../context/ThemeContext';
import type {ColorName} from '../../../../theme/colors';

const BAR_HEIGHT = 8;

interface Props {
  label: string;
  valueText: string;
  value: number;
  /** The value that fills the bar. */
  maxValue: number;
  color?: ColorName;
}

export function LabelledBar({
  label,
  valueText,
  value,
  maxValue,
  color = 'accent',
}: Props): ReactElement {
  const colors = useColors();
  const percentage = maxValue > 0 ? Math.min(100, (100 * value) / maxValue) : 0;
  return (
    <View accessible aria-label={`${label}: ${valueText}`} style={styles.container}>
      <Row isSpread>
        <AppText variant="caption" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label">{valueText}</AppText>
      </Row>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.neutralTint} />
        <Rect
          width={`${percentage}%`}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 4},
  label: {flex: 1},
});
