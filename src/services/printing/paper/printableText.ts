import CodepageEncoder from '@point-of-sale/codepage-encoder';
import deburr from 'lodash/deburr';

export const CODE_PAGE = 'windows1252';

const CODE_POINTS = new Set(CodepageEncoder.getCodepoints(CODE_PAGE, true));

export function isInCodePage(text: string): boolean {
  return [...text].every(character => CODE_POINTS.has(character.charCodeAt(0)));
}

function convertToCodePage(character: string): string {
  if (isInCodePage(character)) {
    return character;
  }
  const baseLetters = deburr(character.normalize('NFKD'));
  return isInCodePage(baseLetters) ? baseLetters : '?';
}

/**
 * Returns text that every supported printer can draw and that none can take for a command. Line
 * feeds are the only control characters that remain.
 */
export function makePrintable(text: string): string {
  const visibleText = text
    .normalize('NFC')
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)[\p{Cc}\p{Cf}\p{Mn}]/gu, '');
  return [...visibleText].map(convertToCodePage).join('').replace(/ +/g, ' ');
}
