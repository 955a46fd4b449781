import type {ImportError, ImportField, ImportResource, ImportRow} from '@curbmark/domain/imports';
import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import type {Column, Table} from '../columns/findTable';
import {getKeyColumn} from '../columns/mapColumns';
import {getCellText, type FileRow} from '../files/cells';
import {isWorkbookName} from '../files/readWorkbook';
import type {ImportJob} from '../ImportJob';
import {createImportError, Problem} from '../problems';
import {RESOURCE_RULES} from '../resources';
import {createRowReader} from './createRowReader';
import {isNoteRow} from './nonDataRows';

const MAX_REPORTED_ERRORS = 100;
/** A vehicle's permits are written in one transaction, which must stay short. */
const MAX_PERMITS_PER_VEHICLE = 400;

interface NumberedRow {
  rowNumber: number;
  row: ImportRow;
}

export interface ValidatedRows {
  /** The distinct rows of each key. */
  rowGroups: ImportRow[][];
  errors: ImportError[];
  errorCount: number;
}

/** An unquoted delimiter, as in 1,035.00, moves every later value to the wrong column. */
function hasExtraCells({cells}: FileRow, {headerRow}: Table, minCellCount: number): boolean {
  const width = headerRow?.cells.length ?? Infinity;
  // The cell that moves past the header can be empty, but then other rows are shorter.
  const startIndex = cells.length > Math.max(width, minCellCount) ? width - 1 : width;
  return cells.slice(startIndex).some(cell => cell !== '');
}

/** Returns why a different row cannot join the earlier rows of its key. */
function findKeyProblem(resource: ImportResource, group: NumberedRow[]): Problem | undefined {
  if (resource !== 'permits') {
    return group[0] && new Problem('conflictingRows', {otherRowNumber: group[0].rowNumber});
  }
  return group.length < MAX_PERMITS_PER_VEHICLE
    ? undefined
    : new Problem('tooManyPermits', {maximum: MAX_PERMITS_PER_VEHICLE});
}

export function validateRows(
  job: ImportJob,
  table: Table,
  columnsByField: Map<ImportField, Column>,
): ValidatedRows {
  const readRow = createRowReader(job, table.rows, columnsByField);
  const keyColumn = getKeyColumn(columnsByField);
  const hasDelimiter = !isWorkbookName(job.file.fileName);
  const minCellCount = min(table.rows.map(({cells}) => cells.length)) ?? 0;
  const groupsByKey = new Map<string, NumberedRow[]>();
  const errors: ImportError[] = [];
  let errorCount = 0;

  function addError({code, params}: Problem, {rowNumber, cells}: FileRow, column?: Column): void {
    errorCount++;
    if (errors.length < MAX_REPORTED_ERRORS) {
      const value = column ? getCellText(cells[column.index]) : '';
      errors.push(
        createImportError(new Problem(code, {value, ...params}), rowNumber, column?.header),
      );
    }
  }

  function addRow(row: ImportRow, fileRow: FileRow): void {
    const key = RESOURCE_RULES[job.resource].getKey(row);
    const group = groupsByKey.get(key) ?? [];
    if (group.some(earlier => isEqual(earlier.row, row))) {
      return;
    }
    const problem = findKeyProblem(job.resource, group);
    if (problem) {
      addError(problem, fileRow, keyColumn);
    } else {
      groupsByKey.set(key, [...group, {rowNumber: fileRow.rowNumber, row}]);
    }
  }

  for (const fileRow of table.rows) {
    if (isNoteRow(fileRow, job.resource)) {
      const noteColumn = table.columns.find(({index}) => fileRow.cells[index]);
      addError(new Problem('noteRow'), fileRow, noteColumn);
      continue;
    }
    if (hasDelimiter && hasExtraCells(fileRow, table, minCellCount)) {
      addError(new Problem('extraCells'), fileRow, table.columns.at(-1));
      continue;
    }
    const {row, problemsByField} = readRow(fileRow);
    for (const [field, problem] of problemsByField) {
      addError(problem, fileRow, columnsByField.get(field));
    }
    if (problemsByField.size === 0) {
      addRow(row, fileRow);
    }
  }
  const rowGroups = Array.from(groupsByKey.values(), group => group.map(({row}) => row));
  return {rowGroups, errors, errorCount};
}
