import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {useImperativeHandle} from 'react';
import type {DeviceCapabilities} from '../../src/capabilities/DeviceCapabilities';
import type {Frame, Size} from '../../src/capabilities/Frame';
import type {SnapshotCameraProps, SnapshotSource} from '../../src/capabilities/PlateReader';

export interface PlateCameraStandIn extends Pick<
  DeviceCapabilities,
  'plateReader' | 'SnapshotCamera'
> {
  /** Every later read returns these candidates, or rejects with this error. */
  setPlateResult(result: PlateCandidate[] | Error): void;
}

export function createBlankFrame({width, height}: Size): Frame {
  return {
    width,
    height,
    cropFrame: async region => createBlankFrame(region),
    rotateFrame: async () => createBlankFrame({width, height}),
    readPixels: async size => new Uint8Array(4 * size.width * size.height),
  };
}

const blankSource: SnapshotSource = {
  takeSnapshot: async () => createBlankFrame({width: 960, height: 1280}),
};

function BlankSnapshotCamera({ref}: SnapshotCameraProps): null {
  useImperativeHandle(ref, () => blankSource, []);
  return null;
}

export function createPlateCameraStandIn(): PlateCameraStandIn {
  let result: PlateCandidate[] | Error = [];
  return {
    SnapshotCamera: BlankSnapshotCamera,
    plateReader: {
      readPlate: () => (result instanceof Error ? Promise.reject(result) : Promise.resolve(result)),
    },
    setPlateResult(newResult) {
      result = newResult;
    },
  };
}
