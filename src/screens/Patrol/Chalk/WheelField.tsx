import type {StemPositions} from '@curbmark/domain/chalk';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {StatusPill} from '../../../components/StatusPill';
import {useServices} from '../../../context/ServicesContext';
import type {CompletedRecheck} from '../../../services/chalk/chalkService';
import {SIZES} from '../../../theme/sizes';
import {WheelDial} from './WheelDial';

/** Below this diameter, the twelve touch targets overlap. */
const MIN_DIAMETER = 240;
const MAX_DIAMETER = 252;
const CAPTION_WIDTH = 60;
const HORIZONTAL_MARGINS = 3 * SIZES.pageMargin + SIZES.gap;

interface Props {
  name: keyof StemPositions;
  value: number | undefined;
  onChange(position: number): void;
  /** Reveals the earlier position and locks the dial. */
  recheck?: CompletedRecheck;
}

export function WheelField({name, value, onChange, recheck}: Props): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices().capabilities;
  const {width, fontScale} = useWindowDimensions();
  const label = t(`chalk.wheels.${name}`);
  const widthBesideCaption = width - HORIZONTAL_MARGINS - CAPTION_WIDTH * fontScale;
  const isCaptionBeside = widthBesideCaption >= MIN_DIAMETER;

  function selectPosition(position: number): void {
    haptics.triggerHaptic('selection');
    onChange(position);
  }

  return (
    <Card style={[styles.card, isCaptionBeside && styles.horizontalCard]}>
      <View style={isCaptionBeside ? styles.captionBeside : styles.captionAbove}>
        <AppText variant="bodyStrong">{label}</AppText>
        {recheck && (
          <>
            <AppText variant="caption" color="textMuted">
              {t('chalk.earlierPosition', {position: recheck.timer.mark[name]})}
            </AppText>
            {recheck.timer.mark[name] === recheck.observation[name] ? (
              <StatusPill
                label={t('chalk.same')}
                tone={recheck.result.kind === 'violation' ? 'danger' : 'neutral'}
              />
            ) : (
              <StatusPill label={t('chalk.moved')} tone="success" />
            )}
          </>
        )}
      </View>
      <WheelDial
        label={label}
        diameter={isCaptionBeside ? Math.min(widthBesideCaption, MAX_DIAMETER) : MIN_DIAMETER}
        value={value}
        isLocked={recheck !== undefined}
        onChange={selectPosition}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 4, paddingVertical: SIZES.gap},
  horizontalCard: {flexDirection: 'row', gap: 0, paddingRight: SIZES.gap},
  captionBeside: {flex: 1, alignItems: 'flex-start', gap: 4},
  captionAbove: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SIZES.smallGap,
  },
});
