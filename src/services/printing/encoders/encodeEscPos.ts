import CodepageEncoder from '@point-of-sale/codepage-encoder';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import pad from 'lodash/pad';
import {
  formatField,
  getColumnCount,
  TEXT_SCALES,
  type PaperLine,
  type QrCodeLine,
  type TextBlock,
} from '../paper/paperLayout';
import {CODE_PAGE} from '../paper/printableText';
import {convertToByteString} from '../paper/qrCode';
import type {PrintFormat} from '../printerConfig';

const LINE_FEED = 0x0a;
/** ESC t 16 */
const SELECT_WINDOWS_1252 = [0x1b, 0x74, 16];
/** GS FF */
const FEED_TO_BLACK_MARK = [0x1d, 0x0c];
/** GS V 1; a printer without a cutter ignores it. */
const PARTIAL_CUT = [0x1d, 0x56, 1];
/** Moves the last line past the tear bar. */
const TEAR_OFF_LINE_COUNT = 4;
const RGBA_BYTE_COUNT = 4;

/** The library's `line` wraps at 48 columns at most, and 4 inch paper has 69. */
function addLine(encoder: ReceiptPrinterEncoder, text: string): void {
  encoder.raw([...CodepageEncoder.encode(text, CODE_PAGE), LINE_FEED]);
}

function addText(encoder: ReceiptPrinterEncoder, line: TextBlock, widthDots: number): void {
  const scale = TEXT_SCALES[line.style];
  const isBanner = line.style === 'banner';
  const text = line.isCentered ? pad(line.text, getColumnCount(widthDots, scale)) : line.text;
  encoder
    .bold(line.style !== 'normal')
    .invert(isBanner)
    .size(scale, scale);
  addLine(encoder, isBanner ? text : text.trimEnd());
  encoder.bold(false).invert(false).size(1, 1);
}

function addRasterQrCode(encoder: ReceiptPrinterEncoder, {matrix, moduleDots}: QrCodeLine): void {
  const size = matrix.length * moduleDots;
  // Every pixel starts as transparent black, which prints as white.
  const data = new Uint8ClampedArray(size * size * RGBA_BYTE_COUNT);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      if (matrix[Math.floor(y / moduleDots)]?.[Math.floor(x / moduleDots)]) {
        const alphaIndex = (y * size + x) * RGBA_BYTE_COUNT + 3;
        data[alphaIndex] = 0xff;
      }
    }
  }
  encoder.image({data, width: size, height: size}, {width: size, height: size, mode: 'raster'});
}

function addQrCode(encoder: ReceiptPrinterEncoder, line: QrCodeLine, isRasterQr: boolean): void {
  addLine(encoder, '');
  encoder.align('center');
  // A printer executes real-time commands even inside the data of a native QR code.
  if (isRasterQr || /\p{Cc}/u.test(line.value)) {
    addRasterQrCode(encoder, line);
  } else {
    encoder.qrcode(convertToByteString(line.value), {size: line.moduleDots, errorlevel: 'm'});
  }
  encoder.align('left');
}

export function encodeEscPos(lines: PaperLine[], format: PrintFormat): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({language: 'esc-pos', newline: '\n'});
  // `initialize` also cancels Chinese mode (FS .), in which an accent would consume the next byte.
  encoder.initialize().raw(SELECT_WINDOWS_1252);
  for (const line of lines) {
    switch (line.kind) {
      case 'text':
        addText(encoder, line, format.widthDots);
        break;
      case 'field':
        addLine(encoder, formatField(line));
        break;
      case 'rule':
        addLine(encoder, '-'.repeat(getColumnCount(format.widthDots)));
        break;
      case 'qrCode':
        addQrCode(encoder, line, format.isRasterQr);
        break;
    }
  }
  if (format.paperType === 'blackMark') {
    encoder.raw(FEED_TO_BLACK_MARK);
  } else {
    encoder.newline(TEAR_OFF_LINE_COUNT).raw(PARTIAL_CUT);
  }
  return encoder.encode();
}
