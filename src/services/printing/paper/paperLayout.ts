import sumBy from 'lodash/sumBy';
import {makePrintable} from './printableText';
import {createQrMatrix, getModuleDots, QUIET_ZONE_MODULES, type QrMatrix} from './qrCode';

/** Printable widths of 2, 3 and 4 inch paper at 203 dpi. */
export const PAPER_WIDTHS = [384, 576, 832] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

/** The pitch of ESC/POS font A. */
export const COLUMN_DOTS = 12;
export const LABEL_COLUMN_COUNT = 12;

const LINE_HEIGHT_DOTS = 30;

/** `banner` is white on black. */
export const TEXT_SCALES = {normal: 1, bold: 1, large: 2, banner: 2};

export interface TextBlock {
  kind: 'text';
  text: string;
  style: keyof typeof TEXT_SCALES;
  isCentered: boolean;
}

interface FieldBlock {
  kind: 'field';
  label: string;
  value: string;
}

interface RuleBlock {
  kind: 'rule';
}

interface QrCodeBlock {
  kind: 'qrCode';
  value: string;
}

export interface QrCodeLine extends QrCodeBlock {
  matrix: QrMatrix;
  moduleDots: number;
}

/** Content that depends on neither the paper width nor the printer language. */
export type PaperBlock = TextBlock | FieldBlock | RuleBlock | QrCodeBlock;

/** A block that holds only printable characters and fits the paper width. */
export type PaperLine = TextBlock | FieldBlock | RuleBlock | QrCodeLine;

export const RULE: PaperBlock = {kind: 'rule'};

export function createHeading(text: string, style: TextBlock['style']): PaperBlock {
  return {kind: 'text', text, style, isCentered: true};
}

export function createParagraph(text: string, style: TextBlock['style'] = 'normal'): PaperBlock {
  return {kind: 'text', text, style, isCentered: false};
}

export function createField(label: string, value: string | null): PaperBlock {
  return {kind: 'field', label, value: value ?? ''};
}

export function getColumnCount(widthDots: number, scale = 1): number {
  return Math.floor(widthDots / (COLUMN_DOTS * scale));
}

/** Breaks at spaces, and inside a word only if it is longer than a line. Drops blank lines. */
function wrapText(text: string, columnCount: number): string[] {
  const wholeWords = `\\S.{0,${columnCount - 1}}(?= |$)`;
  const partOfLongWord = `\\S{${columnCount}}`;
  const lines = makePrintable(text).match(new RegExp(`${wholeWords}|${partOfLongWord}`, 'gm'));
  return lines?.map(line => line.trimEnd()) ?? [];
}

function layOutBlock(block: PaperBlock, widthDots: PaperWidth): PaperLine[] {
  switch (block.kind) {
    case 'text': {
      const columnCount = getColumnCount(widthDots, TEXT_SCALES[block.style]);
      return wrapText(block.text, columnCount).map(text => ({...block, text}));
    }
    case 'field':
      return wrapText(block.value, getColumnCount(widthDots) - LABEL_COLUMN_COUNT).map(
        (value, index) => ({...block, label: index === 0 ? block.label : '', value}),
      );
    case 'rule':
      return [block];
    case 'qrCode': {
      const matrix = createQrMatrix(block.value);
      return [{...block, matrix, moduleDots: getModuleDots(matrix, widthDots)}];
    }
  }
}

/** A block with no text, or a field with no value, yields no line. */
export function layOutPaper(blocks: PaperBlock[], widthDots: PaperWidth): PaperLine[] {
  return blocks.flatMap(block => layOutBlock(block, widthDots));
}

export function getLineHeightDots(line: PaperLine): number {
  if (line.kind === 'qrCode') {
    return (line.matrix.length + 2 * QUIET_ZONE_MODULES) * line.moduleDots;
  }
  return LINE_HEIGHT_DOTS * (line.kind === 'text' ? TEXT_SCALES[line.style] : 1);
}

export function getPaperLengthDots(lines: PaperLine[]): number {
  return sumBy(lines, getLineHeightDots);
}

/** For a monospaced font. */
export function formatField({label, value}: FieldBlock): string {
  return label.padEnd(LABEL_COLUMN_COUNT) + value;
}
