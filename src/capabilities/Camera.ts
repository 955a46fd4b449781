export type BarcodeFormat =
  | 'aztec'
  | 'code-128'
  | 'code-39'
  | 'data-matrix'
  | 'ean-13'
  | 'ean-8'
  | 'pdf-417'
  | 'qr-code'
  | 'upc-a'
  | 'upc-e';

export interface Barcode {
  /** The raw text, control characters included. Empty when the barcode holds no text. */
  value: string;
  format: BarcodeFormat;
}

/** A camera component shows the back camera's preview, and fills its parent. */
export interface CameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** The camera is missing or has failed, and delivers no frames until it is mounted again. */
  onError(): void;
}

export interface BarcodeCameraProps extends CameraProps {
  /** Pass a constant: a new array restarts the camera. */
  formats: BarcodeFormat[];
  /** Scans at the sensor's resolution, which dense PDF417 needs, at a lower frame rate. */
  isFullResolution?: boolean;
  /** Called for every analysed frame, with an empty array when no barcode is in view. */
  onFrame(barcodes: Barcode[]): void;
}
