import type {ImportError, ImportErrorCode} from '@curbmark/domain/imports';
import mapValues from 'lodash/mapValues';
import truncate from 'lodash/truncate';

type Params = ImportError['params'];

const MAX_PARAM_LENGTH = 200;

const MESSAGES: Record<ImportErrorCode, (params: Params) => string> = {
  ambiguousColumn: ({field, headers}) =>
    `The column for ${field} is ambiguous: it could be ${headers}. Choose one in columnMapping`,
  ambiguousDate: ({value}) =>
    `"${value}" is ambiguous: no date in the file shows whether the day or the month comes first. Set dateOrder, or write dates as YYYY-MM-DD`,
  ambiguousNumber: ({value}) =>
    `"${value}" is ambiguous: its separator could mark thousands or decimals. Remove the thousands separator, or write two decimals`,
  ambiguousSheet: ({sheetNames}) =>
    `Several sheets could hold the rows: ${sheetNames}. Choose one with sheet`,
  ambiguousZone: ({value}) => `Several zones are named "${value}". Rename one of them`,
  brokenQuotes: () => 'A quotation mark is not closed, or text follows the closing quotation mark',
  cancelledPermit: ({value}) =>
    `The permit is marked "${value}", and importing it would make it valid. Remove the row`,
  conflictingRows: ({value, otherRowNumber}) =>
    `"${value}" is a duplicate of row ${otherRowNumber} with different values. Keep one of the rows`,
  convertedCode: ({value}) =>
    `A spreadsheet converted this code to the date or rounded number "${value}". Format the column as text and enter the code again`,
  convertedDate: ({value, otherValue}) =>
    `A spreadsheet converted this cell to ${value} but left "${otherValue}" as text, so it may have swapped the day and the month. Import the original CSV, or enter all dates again`,
  damagedWorkbook: () =>
    'The file is not a readable XLSX workbook. It may be damaged or password-protected',
  emptyCell: () => 'A value is required',
  endBeforeStart: ({value}) => `The end date "${value}" is before the start date`,
  extraCells: () =>
    'The row has more cells than the header. Put quotation marks around a value that contains the delimiter',
  formulaError: ({value}) => `The cell holds the formula error ${value}`,
  invalidAmount: ({value}) =>
    `"${value}" is not an amount from 0 to 999999.99 with at most two decimals`,
  invalidBoolean: ({value}) => `"${value}" is not yes or no`,
  invalidCount: ({value}) => `"${value}" is not a whole number from 0 to 1000000`,
  invalidDate: ({value}) => `"${value}" is not a date in 1970 or later`,
  invalidPlate: ({value}) => `"${value}" is not a plate of 2 to 8 letters or digits`,
  invalidState: ({value}) => `"${value}" is not the code or name of a state or province`,
  invalidText: () => 'The cell contains a line break, a control character or an unpaired surrogate',
  missingColumn: ({field}) =>
    `No column was recognized for ${field}. Add the column, or name it in columnMapping`,
  mixedDateOrders: ({value, otherValue}) =>
    `"${value}" and "${otherValue}" put the day and the month in different orders`,
  noRows: () => 'The file is empty or has no rows below its header',
  notUtf8: () => 'The file is not UTF-8 text. Save it as "CSV UTF-8" or as XLSX',
  noteRow: ({value}) => `The row holds only the heading or note "${value}". Remove the row`,
  reusedColumn: ({value}) => `columnMapping gives the column "${value}" to several fields`,
  tooLong: ({maximum}) => `The value exceeds the maximum length of ${maximum}`,
  tooManyPermits: ({value, maximum}) => `The file has more than ${maximum} permits for "${value}"`,
  tooManyRows: ({maximum}) =>
    `The file has more than ${maximum?.toLocaleString('en')} rows. Split it`,
  tooMuchData: () =>
    'The file expands to more data than an import can hold. Split it, or remove unused sheets and columns',
  unknownColumn: ({value}) => `columnMapping names the column "${value}", which the file lacks`,
  unknownField: ({value, fields}) => `columnMapping names the field "${value}"; expected ${fields}`,
  unknownSheet: ({value}) => `The workbook has no sheet with rows that is named "${value}"`,
  unknownStatus: ({value}) =>
    `The status "${value}" could mean valid or cancelled. Change it to Valid, remove the row, or set status to null in columnMapping`,
  unknownZone: ({value}) => `No zone is named "${value}". Correct the name, or add the zone first`,
  unlistedZone: ({value, zoneName}) =>
    `"${value}" has a permit for "${zoneName}", which no row of the file names. Set unlistedZoneAction to keep or replace such permits`,
  unsupportedFormat: ({value}) => `"${value}" is not a .csv, .tsv, .txt or .xlsx file`,
};

/** Why input was refused. Cell readers return it, because throwing is slow over a whole file. */
export class Problem {
  readonly code: ImportErrorCode;
  readonly params: Params;

  constructor(code: ImportErrorCode, params: Params = {}) {
    this.code = code;
    this.params = params;
  }
}

export function createImportError(
  problem: Problem,
  rowNumber: number | null = null,
  column: string | null = null,
): ImportError {
  const params = mapValues(problem.params, value =>
    typeof value === 'string' ? truncate(value, {length: MAX_PARAM_LENGTH}) : value,
  );
  return {rowNumber, column, message: MESSAGES[problem.code](params), code: problem.code, params};
}

/** A problem after which no row can be read. */
export class FileError extends Error {
  readonly importError: ImportError;

  constructor(code: ImportErrorCode, params?: Params, rowNumber?: number) {
    const importError = createImportError(new Problem(code, params), rowNumber);
    super(importError.message);
    this.importError = importError;
  }
}
