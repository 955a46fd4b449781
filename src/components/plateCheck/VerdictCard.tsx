import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateStatus} from '@curbmark/domain/plateStatus';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useFormatter} from '../../context/LocaleContext';
import {useColors} from '../../context/ThemeContext';
import {preventLineBreaks} from '../../i18n/preventLineBreaks';
import {SIZES} from '../../theme/sizes';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {Icon} from '../Icon';
import {PlateBadge} from '../PlateBadge';
import {Row} from '../Row';
import {usePlateCheckText} from './usePlateCheckText';
import {VERDICT_ICONS} from './verdictIcons';

/** In a narrower window, a headline leaves no room for the plate beside it. */
const MIN_HEADLINE_WIDTH = 360;

const FRESHNESS_ICONS = {
  live: 'access-point',
  confirming: 'cloud-sync-outline',
  unconfirmed: 'cloud-alert-outline',
  offline: 'cloud-off-outline',
} as const;

export type Freshness = keyof typeof FRESHNESS_ICONS;

interface Props {
  vehicle: Vehicle;
  status: PlateStatus;
  freshness: Freshness;
  cachedAt: string;
  now: Date;
  /** Shown at the end of the bottom row. */
  action?: ReactNode;
}

export function VerdictCard({
  vehicle,
  status,
  freshness,
  cachedAt,
  now,
  action,
}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatRecentTime} = useFormatter();
  const {describeStatus} = usePlateCheckText(now);
  const headingVariant = useWindowDimensions().width < MIN_HEADLINE_WIDTH ? 'title' : 'headline';
  const cachedTime = preventLineBreaks(formatRecentTime(cachedAt, now));
  return (
    <Card fill={status.verdict === 'legal' ? 'successFill' : 'dangerFill'} style={styles.card}>
      <Row isSpread isWrapping>
        <Row gap={6}>
          <Icon name={VERDICT_ICONS[status.verdict]} color="onFill" size={26} />
          <AppText variant={headingVariant} color="onFill" role="heading" aria-live="assertive">
            {t(`patrol.verdicts.${status.verdict}`)}
          </AppText>
        </Row>
        <PlateBadge plate={vehicle.plate} state={vehicle.state} />
      </Row>
      <AppText variant="button" color="onFill">
        {describeStatus(status)}
      </AppText>
      <Row isSpread style={[styles.footer, {borderTopColor: colors.onFillSubtle}]}>
        <Row gap={4} style={styles.freshness}>
          <Icon name={FRESHNESS_ICONS[freshness]} color="onFill" size={14} />
          <AppText variant="caption" color="onFill">
            {t(`patrol.freshness.${freshness}`, {time: cachedTime})}
          </AppText>
        </Row>
        {action}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10},
  footer: {paddingTop: SIZES.gap, borderTopWidth: 1},
  freshness: {flex: 1},
});
