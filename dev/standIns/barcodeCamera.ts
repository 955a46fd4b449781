import {useEffect, type ComponentType} from 'react';
import type {Barcode, BarcodeCameraProps} from '../../src/capabilities/Camera';

export interface BarcodeCameraStandIn {
  /** Draws nothing. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  barcodeFeed: {
    /** The props of the camera that is mounted and active. */
    getActiveCamera(): BarcodeCameraProps | undefined;
    /** Delivers one frame to the active camera, without the formats that it did not ask for. */
    emitFrame(barcodes: Barcode[]): void;
  };
}

export function createBarcodeCameraStandIn(): BarcodeCameraStandIn {
  const mountedCameras = new Set<BarcodeCameraProps>();

  function BarcodeCamera(props: BarcodeCameraProps): null {
    useEffect(() => {
      mountedCameras.add(props);
      return () => {
        mountedCameras.delete(props);
      };
    }, [props]);
    return null;
  }

  function getActiveCamera(): BarcodeCameraProps | undefined {
    return [...mountedCameras].find(camera => camera.isActive);
  }

  function emitFrame(barcodes: Barcode[]): void {
    const camera = getActiveCamera();
    camera?.onFrame(barcodes.filter(({format}) => camera.formats.includes(format)));
  }

  return {BarcodeCamera, barcodeFeed: {getActiveCamera, emitFrame}};
}
