import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {Row} from '../../../../components/Row';
import {useColors} from '../../../../context/ThemeContext';
import {SIZES} from '../../../../theme/sizes';
import {COMPACT_FONT_SCALE} from '../../../../theme/typography';

const STEPS = ['file', 'columns', 'preview', 'done'] as const;

export function ImportProgress({step}: {step: (typeof STEPS)[number]}): ReactElement {
  const {t} = useTranslation();
  const {accent, border} = useColors();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Row
      accessible
      aria-label={t('imports.progress', {number: stepIndex + 1, total: STEPS.length})}>
      {STEPS.map((name, index) => (
        <View key={name} style={styles.segment}>
          <View style={[styles.bar, {backgroundColor: index <= stepIndex ? accent : border}]} />
          <AppText
            variant="pill"
            color={name === step ? 'accent' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`imports.steps.${name}`)}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {flex: 1, gap: 4, alignSelf: 'flex-start'},
  bar: {height: 4, borderRadius: SIZES.pillRadius},
});
