import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Card} from './Card';
import {GradientFill} from './GradientFill';
import {Row} from './Row';

interface Props {
  title: string;
  detail: string;
  counters: {label: string; value: string}[];
}

export function SummaryCard({title, detail, counters}: Props): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Card fill="gradientEnd" style={styles.card}>
      <GradientFill />
      <Row isSpread isWrapping>
        <AppText variant="bodyStrong" color="onFill" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="onFill">
          {detail}
        </AppText>
      </Row>
      <Row gap={0} isWrapping={isLargeText}>
        {counters.map(({label, value}, index) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[
              styles.counter,
              isLargeText ? styles.gridCell : index > 0 && styles.divided,
              {borderColor: colors.onFillSubtle},
            ]}>
            <AppText
              variant="title"
              color="onFill"
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {value}
            </AppText>
            <AppText
              variant="small"
              color="onFill"
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  counter: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 2},
  gridCell: {flexBasis: '40%', paddingVertical: 4},
  divided: {borderLeftWidth: 1},
});
