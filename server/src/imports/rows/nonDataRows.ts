import type {ImportResource} from '@curbmark/domain/imports';
import {getCellText, listFilledTexts, type Cell, type FileRow} from '../files/cells';
import {isNumberText} from '../values/numbers';

const TOTAL_LABEL = /^(grand |sub-?)?total(s|es)?:?$/i;
const TOTAL_PHRASE = /^(grand |sub-?)?total(s|es)?($|[\s:])|\s(sub-?)?total:?$/i;
const LOWERCASE_WORD_OR_LABEL = /\s\p{Ll}{2,}\b|:\s/u;
const MIN_NOTE_WORD_COUNT = 3;

/** `keyCell` is the row's plate or code. With one of its own, "Total Wine,A100" is data. */
export function isTotalRow(row: FileRow, keyCell: Cell | undefined): boolean {
  const [label = '', ...otherTexts] = listFilledTexts(row);
  const hasOwnKey = !['', label].includes(getCellText(keyCell));
  const labelPattern = hasOwnKey ? TOTAL_LABEL : TOTAL_PHRASE;
  return (
    labelPattern.test(label) && otherTexts.every(text => /^\d/.test(text) || isNumberText(text))
  );
}

export function isNoteRow(row: FileRow, resource: ImportResource): boolean {
  const [text = '', otherText] = listFilledTexts(row);
  if (otherText !== undefined) {
    return false;
  }
  // A single cell can be a whole pass, such as "VIP 2027 001".
  return (
    LOWERCASE_WORD_OR_LABEL.test(text) ||
    (resource !== 'passes' && text.split(' ').length >= MIN_NOTE_WORD_COUNT)
  );
}

/** Drops the notes at the end that an empty row separates from the table. */
export function dropClosingNotes(rows: FileRow[], resource: ImportResource): FileRow[] {
  const lastDataIndex = rows.findLastIndex(row => !isNoteRow(row, resource));
  const endIndex = rows.findIndex(
    (row, index) => index >= lastDataIndex && rows[index + 1]?.rowNumber !== row.rowNumber + 1,
  );
  return rows.slice(0, endIndex + 1);
}
