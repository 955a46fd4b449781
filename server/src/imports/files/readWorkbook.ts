import {read, type CellObject, type WorkBook, type WorkSheet} from '@e965/xlsx';
import {unzipSync} from 'fflate';
import round from 'lodash/round';
import {FileError} from '../problems';
import {cleanCellText, createFileRows, verifyRowCount, type Cell, type FileRow} from './cells';

const MAX_EXPANDED_BYTES = 300 * 1024 * 1024;

export interface Sheet {
  name: string;
  rows: FileRow[];
}

export function isWorkbookName(fileName: string): boolean {
  return /\.xlsx$/i.test(fileName);
}

/** Checks each size in the archive's directory before it decompresses that part. */
function extractSheetXml(content: Uint8Array): Uint8Array[] {
  let byteCount = 0;
  const parts = unzipSync(content, {
    filter: ({name, originalSize}) => {
      byteCount += originalSize;
      if (byteCount > MAX_EXPANDED_BYTES) {
        throw new FileError('tooMuchData');
      }
      return name.startsWith('xl/worksheets/');
    },
  });
  return Object.values(parts);
}

/** A cell that has only a format is written as `<c/>`, so a filled row is one with `</c>`. */
function countFilledRows(sheetXml: Uint8Array): number {
  const xml = Buffer.from(sheetXml);
  let rowCount = 0;
  let offset = xml.indexOf('</c>');
  while (offset !== -1) {
    rowCount++;
    const rowEndOffset = xml.indexOf('</row>', offset);
    offset = rowEndOffset === -1 ? -1 : xml.indexOf('</c>', rowEndOffset);
  }
  return rowCount;
}

function openWorkbook(content: Uint8Array): WorkBook {
  try {
    // SheetJS parses a whole sheet before it returns a row, which is too slow for a refusal.
    extractSheetXml(content).map(countFilledRows).forEach(verifyRowCount);
    return read(content, {dense: true, cellDates: true, cellNF: true, cellHTML: false});
  } catch (error) {
    throw error instanceof FileError ? error : new FileError('damagedWorkbook');
  }
}

function convertCell(cell: CellObject | undefined): Cell {
  const {t: type, v: value = '', w: displayedText = '', z: format} = cell ?? {};
  if (type === 'e') {
    return displayedText;
  }
  if (value instanceof Date) {
    return {kind: 'date', text: value.toJSON()?.slice(0, 10) ?? displayedText};
  }
  if (typeof value === 'number') {
    // A format such as 00000 is part of a code. Digit grouping and General's rounding are not.
    const hasFixedDigits = /^[^#]*0[^#]*$/.test(String(format));
    // A computed amount counts as the cents that its cell shows, as it does when saved as CSV.
    const showsCents = /\.\d\d(?![\d%E])/.test(displayedText);
    return {
      kind: 'number',
      value: showsCents ? round(value, 2) : value,
      text: hasFixedDigits ? displayedText.trim() : String(value),
    };
  }
  return cleanCellText(String(value));
}

function convertSheet(sheet: WorkSheet): FileRow[] {
  const rows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
  const grid = Array.from(rows, cells => Array.from(cells ?? [], convertCell));
  // A cell that is merged across rows applies to each of them.
  for (const {s: start, e: end} of sheet['!merges'] ?? []) {
    const [firstRow, ...otherRows] = grid.slice(start.r, end.r + 1);
    for (const cells of otherRows.filter(row => row.some(cell => cell !== ''))) {
      cells[start.c] = firstRow?.[start.c] ?? '';
    }
  }
  return createFileRows(grid);
}

/** Returns the visible sheets that have rows. */
export function readWorkbook(content: Uint8Array): Sheet[] {
  const workbook = openWorkbook(content);
  return workbook.SheetNames.filter((_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden)
    .map(name => {
      const sheet = workbook.Sheets[name];
      // SheetJS omits a sheet that it cannot parse.
      if (!sheet) {
        throw new FileError('damagedWorkbook');
      }
      const rows = convertSheet(sheet);
      // countFilledRows finds no rows in XML that has a namespace prefix.
      verifyRowCount(rows.length);
      return {name, rows};
    })
    .filter(({rows}) => rows.length > 0);
}
