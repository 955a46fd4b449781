import type {Totals} from '@curbmark/domain/ticketStatistics';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/AppText';
import {Card} from '../../../../components/Card';
import {TextButton} from '../../../../components/TextButton';
import {useFormatter} from '../../../../context/LocaleContext';
import {LabelledBar} from './LabelledBar';
import {formatMetricValue, getMetricValue, type Metric} from './metrics';

const COLLAPSED_BAR_COUNT = 10;

interface Props {
  title: string;
  groups: (Totals & {id: string; label: string})[];
  metric: Metric;
}

/** Horizontal bars, largest first. */
export function BreakdownChart({title, groups, metric}: Props): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const bars = groups
    .map(group => ({...group, value: getMetricValue(group, metric)}))
    .sort((a, b) => b.value - a.value);
  const visibleBars = isExpanded ? bars : bars.slice(0, COLLAPSED_BAR_COUNT);

  return (
    <Card>
      <AppText variant="bodyStrong" role="heading">
        {title}
      </AppText>
      {visibleBars.map(({id, label, value}) => (
        <LabelledBar
          key={id}
          label={label}
          valueText={formatMetricValue(value, metric, formatter)}
          value={value}
          maxValue={bars[0]?.value ?? 0}
        />
      ))}
      {visibleBars.length < bars.length && (
        <TextButton
          label={t('review.summary.showAll', {total: bars.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
