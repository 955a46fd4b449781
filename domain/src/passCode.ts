export const MAX_PASS_CODE_LENGTH = 512;

/** `\000026` announces UTF-8. A hardware scanner may put a symbology identifier before it. */
const ECI_PREFIX = /^(\][A-Za-z]\w)?(\\\d{6})+/;
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Converts scanned or typed text to a code. Text that no pass could hold, because it is binary or
 * too long, becomes a code that matches nothing and that the server still accepts for its counts.
 */
export function normalizePassCode(text: string): string {
  const code = text.trim().replace(ECI_PREFIX, '').trim();
  const truncatedCode =
    code.length > MAX_PASS_CODE_LENGTH
      ? code.slice(0, MAX_PASS_CODE_LENGTH - 1) + REPLACEMENT_CHARACTER
      : code;
  return truncatedCode.replace(UNSTORABLE_CHARACTERS, REPLACEMENT_CHARACTER);
}

/** Scanners report one UPC-A symbol as 12 digits, or as EAN-13 with a leading zero. */
export function getCanonicalCode(code: string): string {
  return /^0\d{12}$/.test(code) ? code.slice(1) : code;
}

/** Folds ASCII letters only, because SQLite's NOCASE collation does. */
export function foldCase(code: string): string {
  return code.replace(/[A-Z]/g, letter => letter.toLowerCase());
}

/** Every pass that can match `code` has a case-folded code among these keys. */
export function getLookupKeys(code: string): string[] {
  const key = foldCase(getCanonicalCode(code));
  return /^\d{12}$/.test(key) ? [key, `0${key}`] : [key];
}
