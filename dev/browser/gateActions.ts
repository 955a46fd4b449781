import type {BarcodeFormat} from '../../src/capabilities/Camera';
import type {AppPage} from './appPage';

/** Holds a generated image of `value` in front of the preview's camera. */
export function showPass(
  {page}: AppPage,
  value: string,
  format: BarcodeFormat = 'qr-code',
): Promise<void> {
  return page.evaluate(barcode => window.previewDevice.cameraScene.showBarcode(barcode), {
    value,
    format,
  });
}

export function removePass({page}: AppPage): Promise<void> {
  return page.evaluate(() => window.previewDevice.cameraScene.clearScene());
}
