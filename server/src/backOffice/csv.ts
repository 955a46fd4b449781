import Papa from 'papaparse';
import type {OperatorCalendar} from '../review/operatorCalendar';

type Cell = string | number | null;

/** By header, the function that returns a record's cell. */
export type CsvColumns<Item> = Record<string, (record: Item, calendar: OperatorCalendar) => Cell>;

/** Without a byte order mark, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's default pattern misses text with a line break, and escapes negative amounts. */
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)[=+\-@\t\r]/;

/** Excel drops leading zeros, reads 12E34 as an exponent, and shortens 12 or more digits. */
const NUMBER_LIKE_PATTERN = /^(0\d+|\d+E\d+|\d{12,})$/i;

export function formatIdentifier(identifier: string | null): Cell {
  return identifier && NUMBER_LIKE_PATTERN.test(identifier) ? `'${identifier}` : identifier;
}

function formatLines(rows: Cell[][]): string {
  return `${Papa.unparse(rows, {escapeFormulae: FORMULA_PATTERN})}\r\n`;
}

export function formatCsvHeader<Item>(columns: CsvColumns<Item>): string {
  return BYTE_ORDER_MARK + formatLines([Object.keys(columns)]);
}

export function formatCsvRows<Item>(
  columns: CsvColumns<Item>,
  records: Item[],
  calendar: OperatorCalendar,
): string {
  const cellGetters = Object.values(columns);
  return formatLines(records.map(record => cellGetters.map(getCell => getCell(record, calendar))));
}
