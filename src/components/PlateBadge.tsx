import type {Vehicle} from '@curbmark/domain/plate';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';

export function PlateBadge({plate, state}: Vehicle): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      style={[styles.badge, {backgroundColor: colors.paper, borderColor: colors.ink}]}>
      <AppText
        variant="pill"
        color="brandNavy"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.state}>
        {state}
      </AppText>
      <AppText variant="monoLarge" color="ink" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {plate}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: 8,
  },
  state: {letterSpacing: 1.5, marginBottom: -2},
});
