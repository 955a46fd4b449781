import {SCAN_RESULTS} from '@curbmark/domain/passScan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SummaryCard} from '../../../components/SummaryCard';
import {useFormatter} from '../../../context/LocaleContext';
import type {DayCounts} from '../../../services/entry/getDayCounts';

export function DayCountsCard({counts}: {counts: DayCounts}): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormatter();
  return (
    <SummaryCard
      title={t('entry.allGates')}
      detail={t('entry.passesLeft', {count: counts.remainingCount})}
      counters={SCAN_RESULTS.map(result => ({
        label: t(`entry.counts.${result}`),
        value: formatCount(counts[`${result}Count`]),
      }))}
    />
  );
}
