import {MAX_IMPORT_ROWS} from '@curbmark/domain/imports';
import deburr from 'lodash/deburr';
import {FileError} from '../problems';

/** Text, or a workbook's number or date. The text of a date is YYYY-MM-DD. */
export type Cell =
  string | {kind: 'number'; text: string; value: number} | {kind: 'date'; text: string};

/** A row with at least one filled cell. */
export interface FileRow {
  /** The number that a spreadsheet shows. */
  rowNumber: number;
  cells: Cell[];
}

export function getCellText(cell: Cell | undefined): string {
  return typeof cell === 'object' ? cell.text : (cell ?? '');
}

export function listFilledTexts({cells}: FileRow): string[] {
  return cells.map(getCellText).filter(text => text !== '');
}

/** Removes padding and the invisible characters that pasted text carries. */
export function cleanCellText(text: string): string {
  return text.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '').trim();
}

/** Reduces a name to lowercase letters and digits without accents, for comparison. */
export function normalizeName(name: string): string {
  return deburr(name)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** False for an empty row and for a rule such as "----". */
export function hasContent(cells: Cell[]): boolean {
  return cells.some(cell => /[\p{L}\p{N}]/u.test(getCellText(cell)));
}

/** Numbers the rows of `grid` from 1 and drops those without content. */
export function createFileRows(grid: Cell[][]): FileRow[] {
  return grid.flatMap((cells, index) => (hasContent(cells) ? {rowNumber: index + 1, cells} : []));
}

/** `filledRowCount` includes the header. */
export function verifyRowCount(filledRowCount: number): void {
  if (filledRowCount > MAX_IMPORT_ROWS + 1) {
    throw new FileError('tooManyRows', {maximum: MAX_IMPORT_ROWS});
  }
}
