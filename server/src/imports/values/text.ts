import {normalizePlate} from '@curbmark/domain/plate';
import {getCellText, type Cell} from '../files/cells';
import {Problem} from '../problems';

/** Excel keeps 15 significant digits, and replaces the rest with zeros. */
const FIRST_ROUNDED_NUMBER = 1e15;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

const TRUE_TEXT = /^(true|t|yes|y|1|x|✓|✔|on|active|enabled|eligible|s[ií]|verdadero|activ[oa])$/i;
const FALSE_TEXT = /^(false|f|no|n|0|off|inactive|disabled|(not |in)eligible|falso|inactiv[oa])$/i;

export function readText(cell: Cell): string {
  return getCellText(cell).normalize().replace(/\s+/g, ' ');
}

/** Reads a code as written, and refuses one that a spreadsheet has altered. */
export function readCode(cell: Cell): string | Problem {
  const text = getCellText(cell);
  // A line break or a tab means that one cell holds several codes.
  if (/\p{Cc}/u.test(text)) {
    return new Problem('invalidText');
  }
  const isConverted =
    typeof cell === 'object' && (cell.kind === 'date' || cell.value >= FIRST_ROUNDED_NUMBER);
  return isConverted || SCIENTIFIC_NOTATION.test(text) ? new Problem('convertedCode') : text;
}

export function readPlate(cell: Cell): string | Problem {
  const code = readCode(cell);
  return code instanceof Problem ? code : normalizePlate(code);
}

export function readBoolean(cell: Cell): boolean | Problem {
  const text = readText(cell);
  if (TRUE_TEXT.test(text)) {
    return true;
  }
  return FALSE_TEXT.test(text) ? false : new Problem('invalidBoolean');
}
