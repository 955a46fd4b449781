import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Touchable} from '../../../components/Touchable';
import {useColors} from '../../../context/ThemeContext';
import type {Tone} from '../../../theme/colors';
import {SIZES} from '../../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../../theme/typography';

/** The window width that one column needs at a font scale of 1. */
const COLUMN_WIDTH = 80;
const MAX_COLUMN_COUNT = 4;

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  /** A count, drawn on the corner of the icon. */
  badgeText?: string;
  onPress(): void;
}

export function AdminTile({icon, tone, label, badgeText, onPress}: Props): ReactElement {
  const colors = useColors();
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor(width / (COLUMN_WIDTH * fontScale)));
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badgeText}
      onPress={() => onPress()}
      style={[styles.tile, {width: `${Math.floor(100 / columnCount)}%`}]}>
      <View>
        <IconTile icon={icon} tone={tone} size={SIZES.touchTarget} />
        {badgeText !== undefined && (
          <View style={[styles.badge, {backgroundColor: colors.dangerFill}]}>
            <AppText
              variant="pill"
              color="onFill"
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {badgeText}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="small" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: 6},
  badge: {
    position: 'absolute',
    top: -6,
    right: -8,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: SIZES.pillRadius,
  },
});
