import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/AppText';
import {Row} from '../../../../components/Row';
import {COMPACT_FONT_SCALE} from '../../../../theme/typography';
import {ProgressSegment} from '../../components/ProgressSegment';

const STEPS = ['file', 'columns', 'preview', 'done'] as const;

export function ImportProgress({step}: {step: (typeof STEPS)[number]}): ReactElement {
  const {t} = useTranslation();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Row
      accessible
      aria-label={t('imports.progress', {number: stepIndex + 1, total: STEPS.length})}>
      {STEPS.map((name, index) => (
        <ProgressSegment key={name} isFilled={index <= stepIndex}>
          <AppText
            variant="pill"
            color={name === step ? 'accent' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`imports.steps.${name}`)}
          </AppText>
        </ProgressSegment>
      ))}
    </Row>
  );
}
