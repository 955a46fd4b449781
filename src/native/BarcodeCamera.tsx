import type {ReactElement} from 'react';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import type {BarcodeCameraProps} from '../capabilities/Camera';
import {BackCamera} from './BackCamera';

export function BarcodeCamera({
  formats,
  isFullResolution,
  onFrame,
  ...cameraProps
}: BarcodeCameraProps): ReactElement {
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: formats,
    outputResolution: isFullResolution ? 'full' : 'preview',
    onBarcodeScanned: barcodes =>
      onFrame(
        barcodes.flatMap(barcode => {
          const format = formats.find(candidate => candidate === barcode.format);
          return format ? [{format, value: barcode.rawValue ?? ''}] : [];
        }),
      ),
    // This error concerns one frame, and the scanner continues with the next.
    onError: () => onFrame([]),
  });
  return <BackCamera {...cameraProps} outputs={[scannerOutput]} />;
}
