import {getPaperLengthDots, layOutPaper, type PaperBlock} from '../paper/paperLayout';
import type {PrintFormat} from '../printerConfig';
import {encodeEscPos} from './encodeEscPos';
import {encodeZpl} from './encodeZpl';

const ENCODERS = {escpos: encodeEscPos, zpl: encodeZpl};

export interface PrintJob {
  bytes: Uint8Array;
  lengthDots: number;
}

export function encodeJob(blocks: PaperBlock[], format: PrintFormat): PrintJob {
  const lines = layOutPaper(blocks, format.widthDots);
  return {bytes: ENCODERS[format.language](lines, format), lengthDots: getPaperLengthDots(lines)};
}
