import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SyncSummaryOptions} from '../hooks/useSyncSummary';
import {SIZES} from '../theme/sizes';
import {COMPACT_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {PrinterIndicator} from './printing/PrinterIndicator';
import {Row} from './Row';
import {SyncBadge} from './SyncBadge';
import {Touchable} from './Touchable';

interface Props extends SyncSummaryOptions {
  title: string;
  subtitle: string;
  /** Makes the title a picker. `hint` tells TalkBack what it opens. */
  titleAction?: {hint: string; onPress(): void};
}

/** The header of a tab. */
export function HomeHeader({title, subtitle, titleAction, isConnectionShown}: Props): ReactElement {
  const titles = (
    <>
      <Row gap={0}>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        {titleAction && <Icon name="menu-down" />}
      </Row>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {subtitle}
      </AppText>
    </>
  );
  return (
    <Row gap={0} style={styles.header}>
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <SyncBadge isConnectionShown={isConnectionShown} />
      <PrinterIndicator />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: SIZES.pageMargin, paddingVertical: 6},
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginRight: SIZES.smallGap,
  },
});
