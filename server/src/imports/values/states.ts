import {STATE_NAMES} from '@curbmark/domain/states';
import {getCellText, normalizeName, type Cell} from '../files/cells';
import {Problem} from '../problems';

const CODES_BY_NAME = new Map([
  ...Object.entries(STATE_NAMES).flatMap(([code, name]): [string, string][] => [
    [normalizeName(code), code],
    [normalizeName(name), code],
  ]),
  ['washingtondc', 'DC'],
  ['virginislands', 'VI'],
  ['newfoundland', 'NL'],
]);

export function isStateText(text: string): boolean {
  return CODES_BY_NAME.has(normalizeName(text));
}

export function readState(cell: Cell): string | Problem {
  return CODES_BY_NAME.get(normalizeName(getCellText(cell))) ?? new Problem('invalidState');
}
