import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZES} from '../theme/sizes';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Row} from './Row';
import {SyncBadge} from './SyncBadge';

interface Props {
  title: string;
  subtitle: string;
}

/** The header of a tab. */
export function HomeHeader({title, subtitle}: Props): ReactElement {
  return (
    <Row gap={0} style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {subtitle}
        </AppText>
      </View>
      <SyncBadge />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: SIZES.pageMargin, paddingVertical: 6},
  titles: {flex: 1, marginRight: SIZES.smallGap},
});
