import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../context/ThemeContext';
import {SIZES} from '../theme/sizes';
import {Card} from './Card';
import {Row} from './Row';

const LINE_WIDTHS = ['70%', '55%', '80%'] as const;

export function ListSkeleton(): ReactElement {
  const {t} = useTranslation();
  const fill = {backgroundColor: useColors().neutralTint};
  return (
    <Card accessible aria-busy aria-label={t('common.loading')} style={styles.card}>
      {LINE_WIDTHS.map(width => (
        <Row key={width} gap={SIZES.gap}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill]} />
            <View style={[styles.line, fill, {width}]} />
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 22},
  tile: {width: 40, height: 40, borderRadius: SIZES.controlRadius},
  lines: {flex: 1, gap: SIZES.smallGap},
  line: {width: '40%', height: 12, borderRadius: SIZES.pillRadius},
});
