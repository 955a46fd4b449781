import {Buffer} from 'buffer';
import times from 'lodash/times';
import createQrCode from 'qrcode-generator';

/** The blank margin that ISO/IEC 18004 requires on each side. */
export const QUIET_ZONE_MODULES = 4;

const MAX_MODULE_DOTS = 6;

/** Rows of modules; true is dark. */
export type QrMatrix = boolean[][];

/** Returns the UTF-8 bytes of `value`, one per character, as the QR encoders expect. */
export function convertToByteString(value: string): string {
  return Buffer.from(value, 'utf8').toString('latin1');
}

/** Uses byte mode and error correction level M, as the native printer commands do. */
export function createQrMatrix(value: string): QrMatrix {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(convertToByteString(value), 'Byte');
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  return times(moduleCount, row => times(moduleCount, column => qrCode.isDark(row, column)));
}

/** Returns the largest module size at which `matrix` and its quiet zone fit in `widthDots`. */
export function getModuleDots(matrix: QrMatrix, widthDots: number): number {
  const moduleCount = matrix.length + 2 * QUIET_ZONE_MODULES;
  return Math.min(MAX_MODULE_DOTS, Math.floor(widthDots / moduleCount));
}

/** Returns SVG path data with one unit per module. */
export function createQrPath(matrix: QrMatrix): string {
  return matrix
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}
