import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {SIZES} from '../theme/sizes';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Row';

export interface StatusPillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({label, tone, icon}: StatusPillProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap={4} style={[styles.pill, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <AppText variant="pill" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: SIZES.cardRadius,
  },
});
