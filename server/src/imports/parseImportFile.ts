import {IMPORT_FIELDS, isFieldRequired, type FileLayout} from '@curbmark/domain/imports';
import truncate from 'lodash/truncate';
import {findTable, scoreHeader} from './columns/findTable';
import {getKeyColumn, mapColumns} from './columns/mapColumns';
import {listFilledTexts, type FileRow} from './files/cells';
import {readCsv} from './files/readCsv';
import {isWorkbookName, readWorkbook, type Sheet} from './files/readWorkbook';
import type {ImportJob} from './ImportJob';
import {FileError} from './problems';
import {isTotalRow} from './rows/nonDataRows';
import {validateRows, type ValidatedRows} from './rows/validateRows';

const TEXT_FILE_NAME = /\.(csv|tsv|txt)$/i;
const LEADING_ROW_COUNT = 10;
const SAMPLE_VALUE_COUNT = 3;
const SAMPLE_TEXT_LENGTH = 40;

const EMPTY_LAYOUT: FileLayout = {
  sheetNames: [],
  sheet: null,
  leadingRows: [],
  headerRowNumber: 0,
  columns: [],
  columnMapping: {},
  skippedRowCount: 0,
};

export interface ParsedFile extends ValidatedRows {
  rowCount: number;
  layout: FileLayout;
}

function truncateSample(text: string): string {
  return truncate(text, {length: SAMPLE_TEXT_LENGTH, omission: '…'});
}

/** Converts a FileError from `parse` to a result with that one error. */
function catchFileError(parse: () => ParsedFile): ParsedFile {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    const errors = [error.importError];
    return {rowCount: 0, layout: EMPTY_LAYOUT, rowGroups: [], errors, errorCount: 1};
  }
}

function parseRows(fileRows: FileRow[], job: ImportJob): ParsedFile {
  const table = findTable(fileRows, job);
  const {columnsByField, errors} = mapColumns(table, job);
  const keyColumn = getKeyColumn(columnsByField);
  const rows = table.rows.filter(row => !isTotalRow(row, keyColumn && row.cells[keyColumn.index]));
  if (rows.length === 0) {
    throw new FileError('noRows');
  }
  const headerRowNumber = table.headerRow?.rowNumber ?? 0;
  const layout: FileLayout = {
    ...EMPTY_LAYOUT,
    leadingRows: fileRows
      .filter((row, index) => index < LEADING_ROW_COUNT || row === table.headerRow)
      .map(row => ({
        rowNumber: row.rowNumber,
        text: truncateSample(listFilledTexts(row).join(', ')),
      })),
    headerRowNumber,
    columns: table.columns.map(({header, sampleValues}) => ({
      header,
      sampleValues: [...new Set(sampleValues)].slice(0, SAMPLE_VALUE_COUNT).map(truncateSample),
    })),
    columnMapping: Object.fromEntries(
      IMPORT_FIELDS[job.resource].map(field => [field, columnsByField.get(field)?.header ?? null]),
    ),
    skippedRowCount: fileRows.filter(row => row.rowNumber > headerRowNumber).length - rows.length,
  };
  const validatedRows =
    errors.length > 0
      ? {rowGroups: [], errors, errorCount: errors.length}
      : validateRows(job, {...table, rows}, columnsByField);
  return {rowCount: rows.length, layout, ...validatedRows};
}

/** Without `job.sheet`, selects the sheet whose header names the most fields. */
function selectSheet(sheets: Sheet[], job: ImportJob): Sheet {
  if (job.sheet !== undefined) {
    const namedSheet = sheets.find(({name}) => name === job.sheet);
    if (!namedSheet) {
      throw new FileError('unknownSheet', {value: job.sheet});
    }
    return namedSheet;
  }
  const requiredFieldCount = IMPORT_FIELDS[job.resource].filter(isFieldRequired).length;
  // An optional column does not make one complete sheet a better choice than another.
  const scores = sheets.map(({rows}) =>
    Math.min(requiredFieldCount, scoreHeader(rows, job.resource)),
  );
  const candidates = sheets.filter((_sheet, index) => scores[index] === Math.max(...scores));
  if (!candidates[0]) {
    throw new FileError('noRows');
  }
  if (candidates.length > 1) {
    const sheetNames = candidates.map(({name}) => `"${name}"`).join(', ');
    throw new FileError('ambiguousSheet', {sheetNames});
  }
  return candidates[0];
}

function parseWorkbook(job: ImportJob): ParsedFile {
  const sheets = readWorkbook(job.file.content);
  let sheet: Sheet | undefined;
  const parsedFile = catchFileError(() => {
    sheet = selectSheet(sheets, job);
    return parseRows(sheet.rows, job);
  });
  const sheetNames = sheets.map(({name}) => name);
  return {...parsedFile, layout: {...parsedFile.layout, sheetNames, sheet: sheet?.name ?? null}};
}

/** Reads and validates a whole file. It is synchronous and slow, so it runs in the parser process. */
export function parseImportFile(job: ImportJob): ParsedFile {
  const {fileName, content} = job.file;
  return catchFileError(() => {
    if (isWorkbookName(fileName)) {
      return parseWorkbook(job);
    }
    if (TEXT_FILE_NAME.test(fileName)) {
      return parseRows(readCsv(content, job.resource), job);
    }
    throw new FileError('unsupportedFormat', {value: fileName});
  });
}
