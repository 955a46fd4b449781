import {getCellText, type Cell} from '../files/cells';
import {Problem} from '../problems';

type DecimalSeparator = '.' | ',';

const CURRENCY = `[A-Z]{0,2}\\p{Sc}|${Intl.supportedValuesOf('currency').join('|')}`;
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY})|(?:${CURRENCY})$`, 'giu');

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** The floating-point error of a spreadsheet's sum, in cents. */
const CENT_TOLERANCE = 1e-6;

function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | undefined {
  if (/^\d(\.\d+)?E[+-]\d+$/i.test(text)) {
    return Number(text);
  }
  const numberText = text.replace(CURRENCY_AFFIX, '').trim();
  // Excel's Accounting format writes zero as "$ -".
  if (numberText === '-' && text !== '-') {
    return 0;
  }
  const match = NUMBER_PATTERNS[decimalSeparator].exec(numberText);
  return match ? Number(`${match[1]?.replace(/\D/g, '')}.${match[2] ?? ''}`) : undefined;
}

function listPossibleSeparators(text: string): DecimalSeparator[] {
  return (['.', ','] as const).filter(separator => parseNumber(text, separator) !== undefined);
}

export function isNumberText(text: string): boolean {
  return listPossibleSeparators(text).length > 0;
}

/** Returns the separator with which to read "1,035" and "1.035", if the other numbers show it. */
function findDecimalSeparator(cells: Cell[]): DecimalSeparator | undefined {
  const texts = [...new Set(cells.filter(cell => typeof cell === 'string'))];
  const provenSeparators = new Set(
    texts
      .map(listPossibleSeparators)
      .flatMap(separators => (separators.length === 1 ? separators : [])),
  );
  if (provenSeparators.size > 0) {
    return provenSeparators.size === 1 ? [...provenSeparators][0] : undefined;
  }
  // No format writes three decimals after a dollar sign, or beside a plain "35".
  const hasCommaGrouping =
    cells.some(cell => /^\$|^\d+$/.test(getCellText(cell))) &&
    !texts.some(text => text.includes('.'));
  return hasCommaGrouping ? '.' : undefined;
}

/** `numberCells` are those of all number columns. */
export function createNumberReader(numberCells: Cell[]): (cell: Cell) => number | Problem {
  const decimalSeparator = findDecimalSeparator(numberCells);
  return cell => {
    if (typeof cell === 'object' && cell.kind === 'number') {
      return cell.value;
    }
    const text = getCellText(cell);
    const values = {'.': parseNumber(text, '.'), ',': parseNumber(text, ',')};
    if (values['.'] === undefined || values[','] === undefined || values['.'] === values[',']) {
      // The schema reports NaN as an invalid amount or count.
      return values['.'] ?? values[','] ?? NaN;
    }
    return (decimalSeparator && values[decimalSeparator]) ?? new Problem('ambiguousNumber');
  };
}

export function createAmountReader(numberCells: Cell[]): (cell: Cell) => string | Problem {
  const readNumber = createNumberReader(numberCells);
  return cell => {
    const value = readNumber(cell);
    if (value instanceof Problem) {
      return value;
    }
    const hasWholeCents = Math.abs(value * 100 - Math.round(value * 100)) < CENT_TOLERANCE;
    return hasWholeCents ? value.toFixed(2) : new Problem('invalidAmount');
  };
}
