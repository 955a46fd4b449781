import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {AppText} from '../../../../components/AppText';
import {Row} from '../../../../components/Row';
import {useColors} from '../../../../context/ThemeContext';
import {COMPACT_FONT_SCALE, TEXT_STYLES} from '../../../../theme/typography';
import {getAxisMaximum} from './metrics';

const PLOT_HEIGHT = 128;
/** Centres the outer grid lines on their labels. */
const PLOT_PADDING = TEXT_STYLES.small.lineHeight / 2;
const CHART_HEIGHT = PLOT_HEIGHT + 2 * PLOT_PADDING;
const MAX_COLUMN_WIDTH = 28;
const GRID_FRACTIONS = [1, 0.5, 0];

interface Props {
  values: number[];
  formatValue(value: number): string;
  firstLabel: string;
  lastLabel: string;
  selectedIndex: number;
  onSelect(index: number): void;
}

function getY(fraction: number): number {
  return PLOT_PADDING + (1 - fraction) * PLOT_HEIGHT;
}

function AxisLabel({text}: {text: string}): ReactElement {
  return (
    <AppText variant="small" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </AppText>
  );
}

export function ColumnPlot({
  values,
  formatValue,
  firstLabel,
  lastLabel,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const axisMaximum = getAxisMaximum(Math.max(...values));
  const bandWidth = width / values.length;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, 0.7 * bandWidth);

  return (
    <Row aria-hidden style={styles.chart}>
      <View style={styles.axis}>
        {GRID_FRACTIONS.map(fraction => (
          <AxisLabel key={fraction} text={formatValue(fraction * axisMaximum)} />
        ))}
      </View>
      <Pressable
        focusable={false}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onPressIn={event => onSelect(Math.floor(event.nativeEvent.locationX / bandWidth))}
        style={styles.plot}>
        <Svg width={width} height={CHART_HEIGHT}>
          {GRID_FRACTIONS.map(getY).map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          {values.map((value, index) => (
            <Rect
              key={index}
              x={(index + 0.5) * bandWidth - columnWidth / 2}
              y={getY(value / axisMaximum)}
              width={columnWidth}
              height={(value / axisMaximum) * PLOT_HEIGHT}
              rx={Math.min(4, columnWidth / 2)}
              fill={colors.accent}
              fillOpacity={index === selectedIndex ? 1 : 0.6}
            />
          ))}
        </Svg>
        <Row isSpread>
          <AxisLabel text={firstLabel} />
          <AxisLabel text={lastLabel} />
        </Row>
      </Pressable>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'flex-start'},
  axis: {height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between'},
  // `locationX` is relative to the touched view, so the children must not receive touches.
  plot: {flex: 1, pointerEvents: 'box-only'},
});
