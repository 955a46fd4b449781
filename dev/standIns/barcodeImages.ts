import {readBarcodes, writeBarcode} from 'zxing-wasm';
import type {Barcode, BarcodeFormat} from '../../src/capabilities/Camera';

const ZXING_FORMATS = {
  aztec: 'Aztec',
  'code-128': 'Code128',
  'code-39': 'Code39',
  'data-matrix': 'DataMatrix',
  'ean-13': 'EAN13',
  'ean-8': 'EAN8',
  'pdf-417': 'PDF417',
  'qr-code': 'QRCode',
  'upc-a': 'UPCA',
  'upc-e': 'UPCE',
} as const satisfies Record<BarcodeFormat, string>;

const FORMATS = Object.keys(ZXING_FORMATS) as BarcodeFormat[];

/**
 * `image` holds pixels, or a PNG or JPEG file. Call zxing-wasm's `prepareZXingModule` first, or it
 * loads its binary from a CDN.
 */
export async function decodeBarcodes(image: Blob | ImageData): Promise<Barcode[]> {
  // The default textMode replaces control characters with their names.
  const results = await readBarcodes(image, {
    formats: Object.values(ZXING_FORMATS),
    textMode: 'Plain',
  });
  return results.flatMap(result => {
    const format = FORMATS.find(name =>
      [result.format, result.symbology].includes(ZXING_FORMATS[name]),
    );
    // ZXing expands UPC-E to 13 digits; the printed 8 are in `extra`.
    const value = format === 'upc-e' ? JSON.parse(result.extra).UPCE : result.text;
    return format ? [{format, value}] : [];
  });
}

/** Returns a PNG file. */
export async function encodeBarcode({value, format}: Barcode): Promise<Blob> {
  const {image, error} = await writeBarcode(value, {format: ZXING_FORMATS[format], scale: 4});
  if (!image) {
    throw new Error(`value ${JSON.stringify(value)} cannot be encoded as ${format}: ${error}`);
  }
  return image;
}
