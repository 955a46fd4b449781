import type {ImportReport} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/EmptyState';
import {ImportSummary} from './ImportSummary';

export function DoneStep({report}: {report: ImportReport}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <ImportSummary title={t('imports.imported')} report={report} />
      <EmptyState
        icon="check-circle"
        tone="success"
        title={t('imports.doneTitle')}
        message={t('imports.doneMessage')}
      />
    </>
  );
}
