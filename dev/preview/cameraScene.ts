import {prepareZXingModule} from 'zxing-wasm';
import wasmUrl from 'zxing-wasm/full/zxing_full.wasm?url';
import type {Barcode} from '../../src/capabilities/Camera';
import {createObservable, type ReadonlyObservable} from '../../src/services/observableValue';
import {encodeBarcode} from '../standIns/barcodeImages';

type SceneSource = ImageBitmap | HTMLVideoElement | null;

/** What is in front of the preview's camera: an image, the webcam or nothing. */
export interface CameraScene {
  source: ReadonlyObservable<SceneSource>;
  showImage(image: Blob): Promise<void>;
  showBarcode(barcode: Barcode): Promise<void>;
  showWebcam(): Promise<void>;
  clearScene(): void;
  /** Draws the scene on `canvas` at its own resolution, and returns the pixels, if any. */
  captureFrame(canvas: HTMLCanvasElement): ImageData | null;
}

export function createCameraScene(): CameraScene {
  prepareZXingModule({overrides: {locateFile: () => wasmUrl}});
  const source = createObservable<SceneSource>(null);

  function replaceSource(nextSource: SceneSource): void {
    const current = source.getValue();
    if (current instanceof HTMLVideoElement) {
      (current.srcObject as MediaStream).getTracks().forEach(track => track.stop());
    }
    source.setValue(nextSource);
  }

  async function showImage(image: Blob): Promise<void> {
    replaceSource(await createImageBitmap(image));
  }

  return {
    source,
    showImage,
    showBarcode: async barcode => showImage(await encodeBarcode(barcode)),
    async showWebcam() {
      const video = document.createElement('video');
      video.srcObject = await navigator.mediaDevices.getUserMedia({video: {width: 1280}});
      await video.play();
      video.width = video.videoWidth;
      video.height = video.videoHeight;
      replaceSource(video);
    },
    clearScene: () => replaceSource(null),
    captureFrame(canvas) {
      const current = source.getValue();
      canvas.width = current?.width ?? 0;
      canvas.height = current?.height ?? 0;
      const context = canvas.getContext('2d', {willReadFrequently: true});
      if (!current || !context) {
        return null;
      }
      context.drawImage(current, 0, 0);
      return context.getImageData(0, 0, canvas.width, canvas.height);
    },
  };
}
