import type {ImportReport, ImportResource} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/AppText';
import {RowGroup} from '../../../../components/RowGroup';
import {ErrorList} from './ErrorList';
import {ImportSummary} from './ImportSummary';
import {PreviewRow} from './PreviewRow';

interface Props {
  resource: ImportResource;
  report: ImportReport;
}

export function PreviewStep({resource, report}: Props): ReactElement {
  const {t} = useTranslation();
  const {skippedRowCount} = report.layout;
  if (report.errorCount > 0) {
    return <ErrorList report={report} />;
  }
  return (
    <>
      <ImportSummary title={t('imports.ready')} report={report} />
      {skippedRowCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('imports.skippedRows', {count: skippedRowCount})}
        </AppText>
      )}
      <RowGroup title={t('imports.firstRows')}>
        {report.previewRows.map((row, index) => (
          <PreviewRow key={index} resource={resource} row={row} />
        ))}
      </RowGroup>
    </>
  );
}
