import {useEffect, useRef, type ComponentType, type CSSProperties, type ReactElement} from 'react';
import type {BarcodeCameraProps} from '../../src/capabilities/Camera';
import type {BarcodeCameraStandIn} from '../standIns/barcodeCamera';
import {decodeBarcodes} from '../standIns/barcodeImages';
import type {CameraScene} from './cameraScene';

const FRAME_INTERVAL_MS = 120;

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'scale-down',
};

/** A BarcodeCamera that shows `scene` and decodes its frames with zxing-wasm. */
export function createPreviewBarcodeCamera(
  {BarcodeCamera, barcodeFeed}: BarcodeCameraStandIn,
  scene: CameraScene,
): ComponentType<BarcodeCameraProps> {
  return function PreviewBarcodeCamera(props): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      if (!props.isActive) {
        return;
      }
      const interval = setInterval(async () => {
        const frame = canvasRef.current && scene.captureFrame(canvasRef.current);
        barcodeFeed.emitFrame(frame ? await decodeBarcodes(frame) : []);
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [props.isActive]);

    return (
      <>
        <BarcodeCamera {...props} />
        <canvas ref={canvasRef} style={CANVAS_STYLE} />
      </>
    );
  };
}
