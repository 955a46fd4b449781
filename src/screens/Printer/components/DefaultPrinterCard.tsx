import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {GradientFill} from '../../../components/GradientFill';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Row';
import {StatusPill} from '../../../components/StatusPill';
import {useColors} from '../../../context/ThemeContext';
import {useAppSelector} from '../../../hooks/useAppSelector';
import {usePrinterSummary} from '../../../hooks/usePrinterSummary';
import {SIZES} from '../../../theme/sizes';

export function DefaultPrinterCard(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const hasPrinter = useAppSelector(state => state.printer.config !== null);
  const {name, pill} = usePrinterSummary();
  return (
    <Card fill="gradientEnd" accessible aria-live="polite">
      <GradientFill />
      <Row gap={SIZES.gap}>
        <View style={[styles.tile, {backgroundColor: colors.onFillSubtle}]}>
          <Icon name="printer" color="onFill" />
        </View>
        <Row isSpread isWrapping style={styles.content}>
          <View style={styles.titles}>
            <AppText variant="button" color="onFill">
              {name}
            </AppText>
            <AppText variant="caption" color="onFill">
              {t(hasPrinter ? 'printing.setup.default' : 'printing.setup.chooseBelow')}
            </AppText>
          </View>
          <StatusPill label={pill.label} tone={pill.tone} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {padding: SIZES.smallGap, borderRadius: SIZES.controlRadius},
  content: {flex: 1},
  titles: {maxWidth: '100%'},
});
