import type {Vehicle} from '@curbmark/domain/plate';
import type {PlateStatus} from '@curbmark/domain/plateStatus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {PlateBadge} from '../../../components/PlateBadge';
import {Row} from '../../../components/Row';
import {useFormatter} from '../../../context/LocaleContext';
import {useColors} from '../../../context/ThemeContext';

export const VERDICT_ICONS = {
  legal: 'check-circle',
  expired: 'clock-alert',
  unpaid: 'close-circle',
} as const;

interface Props {
  vehicle: Vehicle;
  status: PlateStatus;
  cachedAt: string;
  now: Date;
}

export function VerdictCard({vehicle, status, cachedAt, now}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const {formatRecentTime} = useFormatter();
  return (
    <Card fill={status.verdict === 'legal' ? 'successFill' : 'dangerFill'}>
      <Row isSpread isWrapping>
        <Row gap={6}>
          <Icon name={VERDICT_ICONS[status.verdict]} color="onFill" size={26} />
          <AppText variant="headline" color="onFill" role="heading" aria-live="assertive">
            {t(`patrol.verdicts.${status.verdict}`)}
          </AppText>
        </Row>
        <PlateBadge {...vehicle} />
      </Row>
      <Row gap={4} style={[styles.freshness, {borderTopColor: colors.onFillSubtle}]}>
        <Icon name="database-clock-outline" color="onFill" size={14} />
        <AppText variant="caption" color="onFill">
          {t('patrol.cached', {time: formatRecentTime(cachedAt, now)})}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  freshness: {paddingTop: 10, borderTopWidth: 1},
});
