import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {SIZES} from '../theme/sizes';
import {AppText} from './AppText';
import {Card} from './Card';
import {Row} from './Row';

interface Props {
  title?: string;
  /** Shown beside the title, usually a TextButton. */
  action?: ReactNode;
  children: ReactNode;
}

/** A card of ListRows. */
export function RowGroup({title, action, children}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {title !== undefined && (
        <Row isSpread isWrapping={isLargeText} style={styles.header}>
          <AppText variant="bodyStrong" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </Row>
      )}
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2, gap: 0},
  header: {minHeight: SIZES.touchTarget, marginBottom: -SIZES.gap, zIndex: 1},
  title: {paddingVertical: SIZES.gap},
  // Every row draws a divider above itself; these two styles clip the first one.
  clip: {overflow: 'hidden'},
  rows: {marginTop: -1},
});
