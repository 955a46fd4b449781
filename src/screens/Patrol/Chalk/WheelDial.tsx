import {STEM_POSITION_COUNT} from '@curbmark/domain/chalk';
import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useColors} from '../../../context/ThemeContext';
import {SIZES} from '../../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../../theme/typography';

const POSITIONS = range(1, STEM_POSITION_COUNT + 1);
const TIRE_WIDTH = 54;
const HUB_RADIUS = 18;
const STEM_WIDTH = 10;
const STEM_LENGTH = 34;

interface Props {
  /** Names the wheel. */
  label: string;
  diameter: number;
  value: number | undefined;
  isLocked: boolean;
  onChange(position: number): void;
}

/** A wheel with a clock face on its tire. */
export function WheelDial({label, diameter, value, isLocked, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const radius = diameter / 2;
  const rimRadius = radius - TIRE_WIDTH;

  function getPoint(position: number, distance: number): {x: number; y: number} {
    const angle = (2 * Math.PI * position) / STEM_POSITION_COUNT;
    return {x: radius + distance * Math.sin(angle), y: radius - distance * Math.cos(angle)};
  }

  function renderStem(position: number): ReactElement {
    const base = getPoint(position, rimRadius - STEM_WIDTH / 2);
    const tip = getPoint(position, rimRadius - STEM_LENGTH);
    return (
      <Line
        x1={base.x}
        y1={base.y}
        x2={tip.x}
        y2={tip.y}
        stroke={colors.valveStem}
        strokeWidth={STEM_WIDTH}
        strokeLinecap="round"
      />
    );
  }

  function renderPosition(position: number): ReactElement {
    const {x, y} = getPoint(position, radius - TIRE_WIDTH / 2);
    const isSelected = position === value;
    return (
      <Touchable
        key={position}
        role="radio"
        aria-label={t('chalk.positionLabel', {wheel: label, position})}
        aria-checked={isSelected}
        aria-disabled={isLocked}
        onPress={isLocked ? undefined : () => onChange(position)}
        style={[
          styles.position,
          {left: x - SIZES.touchTarget / 2, top: y - SIZES.touchTarget / 2},
          isSelected && [
            styles.selected,
            {backgroundColor: colors.valveStem, borderColor: colors.onFill},
          ],
        ]}>
        <AppText variant="button" color="onFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {position}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={{width: diameter, height: diameter}}>
      <Svg width={diameter} height={diameter} aria-hidden>
        <Circle cx={radius} cy={radius} r={radius} fill={colors.tire} />
        <Circle cx={radius} cy={radius} r={rimRadius} fill={colors.wheelRim} />
        <Circle cx={radius} cy={radius} r={HUB_RADIUS} fill={colors.wheelHub} />
        {value !== undefined && renderStem(value)}
      </Svg>
      {POSITIONS.map(renderPosition)}
    </View>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZES.touchTarget / 2,
  },
  selected: {borderWidth: 2},
});
