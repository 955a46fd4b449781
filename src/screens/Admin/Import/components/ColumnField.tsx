import {isFieldRequired, type ImportField, type ImportReport} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../../../components/fields/PickerField';
import {useAppSelector} from '../../../../hooks/useAppSelector';
import {joinParts} from '../../../../i18n/joinParts';
import {selectSettings} from '../../../../redux/slices/syncSlice';
import {describeImportError} from './describeImportError';

/** Headers are trimmed, so none equals this value. */
const NO_COLUMN = ' ';

interface Props {
  field: ImportField;
  report: ImportReport;
  /** Undefined while the server's suggestion applies, and null for "no column". */
  chosenHeader: string | null | undefined;
  onChange(header: string | null): void;
}

export function ColumnField({field, report, chosenHeader, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const defaultState = useAppSelector(selectSettings)?.defaultState;
  const {columns, columnMapping} = report.layout;
  const header = chosenHeader === undefined ? columnMapping[field] : chosenHeader;
  const error = report.errors.find(
    ({code, column, params}) =>
      column === field &&
      (code === 'reusedColumn'
        ? params.value === header
        : 'field' in params && chosenHeader === undefined),
  );

  const options = columns.map(column => ({value: column.header, label: column.header}));
  if (field === 'state' && defaultState) {
    options.push({value: NO_COLUMN, label: t('imports.useDefaultState', {state: defaultState})});
  } else if (field !== 'state' && !isFieldRequired(field)) {
    options.push({value: NO_COLUMN, label: t('imports.noColumn')});
  }

  return (
    <PickerField
      label={t(`admin.fields.${field}`)}
      options={options}
      value={header ?? (error ? null : NO_COLUMN)}
      onChange={value => onChange(value === NO_COLUMN ? null : value)}
      hint={joinParts(columns.find(column => column.header === header)?.sampleValues ?? [])}
      error={error && describeImportError(t, error)}
    />
  );
}
