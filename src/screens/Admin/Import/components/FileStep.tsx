import {
  IMPORT_FIELDS,
  isFieldRequired,
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROWS,
  type ImportResource,
} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../components/Banner';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {StatusPill} from '../../../../components/StatusPill';

export function FileStep({resource}: {resource: ImportResource}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Banner
        tone="accent"
        icon="file-table-outline"
        title={t('imports.introTitle')}
        message={t('imports.introMessage', {
          megabytes: MAX_IMPORT_MEGABYTES,
          rowCount: MAX_IMPORT_ROWS,
        })}
      />
      <RowGroup title={t('imports.expectedColumns')}>
        {IMPORT_FIELDS[resource].map(field => (
          <ListRow
            key={field}
            title={t(`admin.fields.${field}`)}
            subtitle={
              resource === 'passes' && (field === 'code' || field === 'status')
                ? t(`imports.passExamples.${field}`)
                : t(`imports.examples.${field}`)
            }
            trailing={
              !isFieldRequired(field) && <StatusPill tone="neutral" label={t('common.optional')} />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
