import {
  DATE_ORDERS,
  IMPORT_FIELDS,
  UNLISTED_ZONE_ACTIONS,
  type ImportResource,
} from '@curbmark/domain/imports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../../components/Banner';
import {PickerField} from '../../../../components/fields/PickerField';
import type {ImportFlow, ImportState} from '../useImportFlow';
import {ColumnField} from './ColumnField';
import {describeImportError} from './describeImportError';

interface Props {
  resource: ImportResource;
  state: ImportState;
  flow: Pick<ImportFlow, 'changeLayout' | 'changeOptions'>;
}

export function ColumnsStep({resource, state: {options, report}, flow}: Props): ReactElement {
  const {t} = useTranslation();
  const {layout, errors} = report;
  const hasColumns = layout.columns.length > 0;
  const dateError = errors.find(({code}) => code === 'ambiguousDate');
  const zoneError = errors.find(({code}) => code === 'unlistedZone');
  const headerRowOptions = [
    ...layout.leadingRows.map(row => ({
      value: String(row.rowNumber),
      label: t('imports.rowWithText', row),
    })),
    {value: '0', label: t('imports.noHeaderRow')},
  ];

  return (
    <>
      {!hasColumns && errors[0] && (
        <Banner tone="warning" icon="alert" title={describeImportError(t, errors[0])} />
      )}
      {layout.sheetNames.length > 1 && (
        <PickerField
          label={t('imports.sheet')}
          options={layout.sheetNames.map(name => ({value: name, label: name}))}
          value={layout.sheet}
          onChange={sheet => flow.changeLayout({sheet})}
        />
      )}
      {layout.leadingRows.length > 0 && (
        <PickerField
          label={t('imports.headerRow')}
          options={headerRowOptions}
          value={String(layout.headerRowNumber)}
          onChange={value =>
            flow.changeLayout({sheet: options.sheet, headerRowNumber: Number(value)})
          }
        />
      )}
      {(dateError ?? options.dateOrder) && (
        <PickerField
          label={t('imports.dateOrder')}
          options={DATE_ORDERS.map(value => ({value, label: t(`imports.dateOrders.${value}`)}))}
          value={options.dateOrder}
          onChange={dateOrder => flow.changeOptions({dateOrder})}
          error={dateError && !options.dateOrder ? describeImportError(t, dateError) : undefined}
        />
      )}
      {(zoneError ?? options.unlistedZoneAction) && (
        <PickerField
          label={t('imports.unlistedZoneAction')}
          options={UNLISTED_ZONE_ACTIONS.map(value => ({
            value,
            label: t(`imports.unlistedZoneActions.${value}`),
          }))}
          value={options.unlistedZoneAction}
          onChange={unlistedZoneAction => flow.changeOptions({unlistedZoneAction})}
          error={
            zoneError && !options.unlistedZoneAction ? describeImportError(t, zoneError) : undefined
          }
        />
      )}
      {hasColumns &&
        IMPORT_FIELDS[resource].map(field => (
          <ColumnField
            key={field}
            field={field}
            report={report}
            chosenHeader={options.columnMapping?.[field]}
            onChange={header =>
              flow.changeOptions({columnMapping: {...options.columnMapping, [field]: header}})
            }
          />
        ))}
    </>
  );
}
