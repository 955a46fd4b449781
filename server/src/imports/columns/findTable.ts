import type {ImportResource} from '@curbmark/domain/imports';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import truncate from 'lodash/truncate';
import {getCellText, listFilledTexts, type FileRow} from '../files/cells';
import type {ImportRequest} from '../ImportJob';
import {dropClosingNotes} from '../rows/nonDataRows';
import {findHeaderField} from './headerPatterns';

/** The header is searched for, and columns are sampled, in this many rows. */
const SAMPLE_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 500;
const MAX_HEADER_LENGTH = 100;

export interface Column {
  index: number;
  /** Unique in its table. */
  header: string;
  /** The filled cells of the first rows. */
  sampleValues: string[];
}

export interface Table {
  headerRow: FileRow | undefined;
  columns: Column[];
  rows: FileRow[];
}

function countRecognizedFields(row: FileRow, resource: ImportResource): number {
  return new Set(listFilledTexts(row).flatMap(text => findHeaderField(resource, text) ?? [])).size;
}

/** Returns the number of fields that the best candidate for the header names. */
export function scoreHeader(rows: FileRow[], resource: ImportResource): number {
  const scores = rows.slice(0, SAMPLE_ROW_COUNT).map(row => countRecognizedFields(row, resource));
  return Math.max(0, ...scores);
}

function listDigitColumns({cells}: FileRow): number[] {
  return cells.flatMap((cell, index) => (/\d/.test(getCellText(cell)) ? index : []));
}

/** A row of data has digits in the same columns as the next row; a header rarely does. */
function isDataRow(row: FileRow, nextRow: FileRow = row): boolean {
  const digitColumns = listDigitColumns(row);
  return digitColumns.length > 0 && isEqual(digitColumns, listDigitColumns(nextRow));
}

function findHeaderRow(
  rows: FileRow[],
  {resource, headerRowNumber, columnMapping = {}}: ImportRequest,
): FileRow | undefined {
  if (headerRowNumber !== undefined) {
    return rows.findLast(row => row.rowNumber <= headerRowNumber);
  }
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const mappedHeaders = Object.values(columnMapping);
  const scoreRow = (row: FileRow): number =>
    countRecognizedFields(row, resource) +
    listFilledTexts(row).filter(text => mappedHeaders.includes(text)).length;

  // A title fills few cells, and can contain one header word by chance.
  const tableWidth = Math.max(...sampleRows.map(row => listFilledTexts(row).length));
  const candidates = sampleRows.filter(
    row => listFilledTexts(row).length > tableWidth / 2 || scoreRow(row) > 1,
  );
  // So can a row of data, as in "A100,Ana,QR code".
  const bestRow = maxBy(candidates, row =>
    row !== candidates[0] && scoreRow(row) === 1 && listDigitColumns(row).length > 0
      ? 0
      : scoreRow(row),
  );
  if (!bestRow || scoreRow(bestRow) > 0 || !isDataRow(bestRow, candidates[1])) {
    return bestRow;
  }
  // The header, if there is one, names few of the columns.
  return sampleRows.findLast(row => row.rowNumber < bestRow.rowNumber && scoreRow(row) > 0);
}

function listColumns(headerRow: FileRow | undefined, rows: FileRow[]): Column[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const width = Math.max(headerRow?.cells.length ?? 0, ...sampleRows.map(row => row.cells.length));
  const names = Array.from({length: Math.min(width, MAX_COLUMN_COUNT)}, (_value, index) =>
    truncate(getCellText(headerRow?.cells[index]).replace(/\s+/g, ' '), {
      length: MAX_HEADER_LENGTH,
    }),
  );
  return names.flatMap((name, index) => {
    const sampleValues = sampleRows.map(row => getCellText(row.cells[index])).filter(Boolean);
    if (name === '') {
      return sampleValues.length > 0 ? {index, header: `(${index + 1})`, sampleValues} : [];
    }
    const isRepeated = names.indexOf(name) !== names.lastIndexOf(name);
    return {index, header: isRepeated ? `${name} (${index + 1})` : name, sampleValues};
  });
}

function isRepeatedHeader(row: FileRow, headerRow: FileRow | undefined): boolean {
  return headerRow?.cells.every((cell, index) => cell === (row.cells[index] ?? '')) ?? false;
}

/** Separates the header and the rows below it from titles, repeated headers and closing notes. */
export function findTable(fileRows: FileRow[], request: ImportRequest): Table {
  const headerRow = findHeaderRow(fileRows, request);
  const bodyRows = fileRows.filter(
    row => row.rowNumber > (headerRow?.rowNumber ?? 0) && !isRepeatedHeader(row, headerRow),
  );
  const rows = dropClosingNotes(bodyRows, request.resource);
  return {headerRow, columns: listColumns(headerRow, rows), rows};
}
