import type {ImportReport} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../../components/AppText';
import {Banner} from '../../../../components/Banner';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {joinParts} from '../../../../i18n/joinParts';
import {describeImportError} from './describeImportError';

export function ErrorList({report: {errors, errorCount}}: {report: ImportReport}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        title={t('imports.errorCount', {count: errorCount})}
        message={t('imports.errorAdvice')}
      />
      <RowGroup>
        {errors.map((error, index) => (
          <ListRow
            key={index}
            title={
              error.rowNumber === null
                ? t('imports.wholeFile')
                : joinParts([t('imports.row', {rowNumber: error.rowNumber}), error.column])
            }
            subtitle={describeImportError(t, error)}
          />
        ))}
      </RowGroup>
      {errorCount > errors.length && (
        <AppText variant="caption" color="textMuted" isCentered>
          {t('imports.firstErrors', {shownCount: errors.length})}
        </AppText>
      )}
    </>
  );
}
