import truncate from 'lodash/truncate';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../../components/ListRow';
import {RowGroup} from '../../../../components/RowGroup';
import {TextButton} from '../../../../components/TextButton';
import type {ImportState} from '../useImportFlow';

const MAX_FILE_NAME_LENGTH = 40;

export function FileCard({state, onChange}: {state: ImportState; onChange(): void}): ReactElement {
  const {t} = useTranslation();
  const {rowCount} = state.report;
  return (
    <RowGroup>
      <ListRow
        icon="file-table-outline"
        tone="success"
        title={truncate(state.document.fileName, {length: MAX_FILE_NAME_LENGTH, omission: '…'})}
        subtitle={rowCount > 0 && t('imports.rowCount', {count: rowCount})}
        trailing={<TextButton label={t('imports.changeFile')} onPress={onChange} />}
      />
    </RowGroup>
  );
}
