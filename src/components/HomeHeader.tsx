import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  const titlesStyle = [styles.titles, isLargeText ? styles.largeTitles : styles.compactTitles];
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
    <Row gap={0} isWrapping={isLargeText} style={styles.header}>
      {titleAction ? (
        <Touchable
          accessibilityHint={titleAction.hint}
          onPress={titleAction.onPress}
          style={titlesStyle}>
          {titles}
        </Touchable>
      ) : (
        <View style={titlesStyle}>{titles}</View>
      )}
      <Row gap={0}>
        <SyncBadge isConnectionShown={isConnectionShown} />
        <PrinterIndicator />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingHorizontal: SIZES.pageMargin, paddingVertical: 6},
  titles: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginRight: SIZES.smallGap,
  },
  compactTitles: {flex: 1},
  // The badges wrap below the titles rather than breaking a word.
  largeTitles: {flexGrow: 1, maxWidth: '100%'},
});
