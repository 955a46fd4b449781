import {Buffer} from 'buffer';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import {
  COLUMN_DOTS,
  getLineHeightDots,
  LABEL_COLUMN_COUNT,
  type PaperLine,
  type QrCodeLine,
  type TextBlock,
} from '../paper/paperLayout';
import {convertToByteString, QUIET_ZONE_MODULES} from '../paper/qrCode';
import type {PrintFormat} from '../printerConfig';

const SIDE_MARGIN_DOTS = 8;
const END_MARGIN_DOTS = 40;
const RULE_THICKNESS_DOTS = 2;
/** ^BQ draws its symbol this far below the field origin: the bar height that ^BY sets. */
const QR_OFFSET_DOTS = 10;
/** Keeps a format under 39 inches, the default maximum label length. */
const MAX_LINES_PER_FORMAT = 200;

const FONT_SIZES_DOTS = {normal: 24, bold: 27, large: 50, banner: 44};
const MEDIA_TRACKING_COMMANDS = {roll: '^MNN', blackMark: '^MNM'};

/** Upper bounds of the advance in font 0, in em. Any other character takes at most 1 em. */
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[ .,:;!'/()Ifijlrt]/, 0.35],
  [/[0-9$a-ln-vx-zà-åç-ö]/, 0.52],
  [/[A-LN-VX-Z]/, 0.63],
];

function estimateWidthEm(text: string): number {
  return sumBy(
    [...text],
    character => CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1,
  );
}

/** Hex-escapes the command prefixes, the escape character and every byte outside printable ASCII. */
function encodeFieldData(text: string): string {
  const escapedText = convertToByteString(text).replace(
    /[^ -}]|[\^_]/g,
    byte => `_${Buffer.from(byte, 'latin1').toString('hex').toUpperCase()}`,
  );
  return `^FH^FD${escapedText}^FS`;
}

/** Font 0 is proportional, so a line of wide letters is condensed to fit `maxWidthDots`. */
function encodeFont(text: string, sizeDots: number, maxWidthDots: number): string {
  const fontWidth = Math.min(sizeDots, Math.floor(maxWidthDots / estimateWidthEm(text)));
  return `^A0N,${sizeDots},${fontWidth}`;
}

function encodeCell(text: string, left: number, right: number, top: number): string {
  const font = encodeFont(text, FONT_SIZES_DOTS.normal, right - left - SIDE_MARGIN_DOTS);
  return text && `^FO${left},${top + 4}${font}${encodeFieldData(text)}`;
}

function encodeText(line: TextBlock, top: number, widthDots: number): string {
  const sizeDots = FONT_SIZES_DOTS[line.style];
  const heightDots = getLineHeightDots(line);
  const textWidthDots = widthDots - 2 * SIDE_MARGIN_DOTS;
  const origin = `^FO${SIDE_MARGIN_DOTS},${top + Math.ceil((heightDots - sizeDots) / 2)}`;
  const font = encodeFont(line.text, sizeDots, textWidthDots);
  // Inside a field block, a backslash starts an escape sequence.
  const block = line.isCentered && !line.text.includes('\\') ? `^FB${textWidthDots},1,0,C` : '';
  if (line.style !== 'banner') {
    return `${origin}${font}${block}${encodeFieldData(line.text)}`;
  }
  const barHeightDots = heightDots - 8;
  const bar = `^FO0,${top}^GB${widthDots},${barHeightDots},${barHeightDots}^FS`;
  return `${bar}${origin}${font}${block}^FR${encodeFieldData(line.text)}`;
}

function encodeQrCode(line: QrCodeLine, top: number, widthDots: number): string {
  const {matrix, moduleDots, value} = line;
  const x = Math.floor((widthDots - matrix.length * moduleDots) / 2);
  const y = top + QUIET_ZONE_MODULES * moduleDots - QR_OFFSET_DOTS;
  const byteCount = String(Buffer.byteLength(value)).padStart(4, '0');
  // "MM,B" selects error correction level M, manual input and byte mode.
  const data = encodeFieldData(`MM,B${byteCount}${value}`);
  return `^BY2,3,${QR_OFFSET_DOTS}^FO${x},${y}^BQN,2,${moduleDots}${data}`;
}

function encodeLine(line: PaperLine, top: number, widthDots: number): string {
  switch (line.kind) {
    case 'text':
      return encodeText(line, top, widthDots);
    case 'field': {
      const valueLeft = LABEL_COLUMN_COUNT * COLUMN_DOTS;
      return (
        encodeCell(line.label, SIDE_MARGIN_DOTS, valueLeft, top) +
        encodeCell(line.value, valueLeft, widthDots, top)
      );
    }
    case 'rule': {
      const y = top + getLineHeightDots(line) / 2 - RULE_THICKNESS_DOTS;
      return `^FO0,${y}^GB${widthDots},${RULE_THICKNESS_DOTS},${RULE_THICKNESS_DOTS}^FS`;
    }
    case 'qrCode':
      return encodeQrCode(line, top, widthDots);
  }
}

function encodeFormat(lines: PaperLine[], {widthDots, paperType}: PrintFormat): string {
  const fields = [];
  let top = END_MARGIN_DOTS;
  for (const line of lines) {
    fields.push(encodeLine(line, top, widthDots));
    top += getLineHeightDots(line);
  }
  const setup = [
    '^CI28', // Field data is UTF-8.
    '^JZN', // The printer must not repeat a failed label by itself.
    '^LH0,0',
    MEDIA_TRACKING_COMMANDS[paperType],
    `^PW${widthDots}`,
    // "Y" applies the length to marked stock too, so a long ticket continues past the mark.
    `^LL${top + END_MARGIN_DOTS}${paperType === 'blackMark' ? ',Y' : ''}`,
  ];
  return ['^XA', setup.join(''), ...fields, '^XZ'].join('\n');
}

export function encodeZpl(lines: PaperLine[], format: PrintFormat): Uint8Array {
  const formats = chunk(lines, MAX_LINES_PER_FORMAT).map(page => encodeFormat(page, format));
  return Uint8Array.from(Buffer.from(formats.join('\n'), 'ascii'));
}
