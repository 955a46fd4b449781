import type {ImportReport} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SummaryCard} from '../../../../components/SummaryCard';
import {useFormatter} from '../../../../context/LocaleContext';

export function ImportSummary({
  title,
  report,
}: {
  title: string;
  report: ImportReport;
}): ReactElement {
  const {t} = useTranslation();
  const {formatCount} = useFormatter();
  const {rowCount, createdCount, updatedCount} = report;
  return (
    <SummaryCard
      title={title}
      detail={t('imports.rowCount', {count: rowCount})}
      counters={[
        {label: t('imports.created'), value: formatCount(createdCount)},
        {label: t('imports.updated'), value: formatCount(updatedCount)},
        {label: t('imports.unchanged'), value: formatCount(rowCount - createdCount - updatedCount)},
      ]}
    />
  );
}
