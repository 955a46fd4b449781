import {readFileSync} from 'node:fs';
import sharp from 'sharp';
import {prepareZXingModule} from 'zxing-wasm';
import {decodeBarcodes} from '../../dev/standIns/barcodeImages';
import {renderPrintout} from '../../dev/standIns/printer/renderPrintout';
import {FIRMWARE_FACTORIES} from '../../dev/standIns/printer/virtualPrinter';

prepareZXingModule({
  overrides: {wasmBinary: readFileSync(require.resolve('zxing-wasm/full/zxing_full.wasm'))},
});

/** Interprets `bytes` as a printer would. Throws on an unknown command or an overlong line. */
export function decodePrintouts(bytes, {language, widthDots}) {
  const printouts = [];
  const firmware = FIRMWARE_FACTORIES[language]({
    widthDots,
    ejectPaper: printout => printouts.push(printout),
  });
  firmware.executeData(Buffer.from(bytes).toString('latin1'));
  return printouts;
}

/** Returns a sharp image. */
export async function renderImage(printout) {
  const [, base64] = (await renderPrintout(printout)).split(',');
  return sharp(Buffer.from(base64, 'base64'));
}

export async function readQrCodes(printout) {
  const png = await (await renderImage(printout)).png().toBuffer();
  return (await decodeBarcodes(new Blob([png]))).map(barcode => barcode.value);
}
