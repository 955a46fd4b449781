import type {PlateCandidate} from '@curbmark/domain/plateRead';
import {useImperativeHandle} from 'react';
import type {Frame, Size} from '../../src/capabilities/Frame';
import type {PlateReader, SnapshotCameraProps, SnapshotSource} from '../../src/capabilities/PlateReader';

export interface PlateReaderStandIn extends PlateReader {
  /** Every later read returns these candidates, or rejects with this error. */
  setResult(result: PlateCandidate[] | Error): void;
}

export function createPlateReaderStandIn(): PlateReaderStandIn {
  let result: PlateCandidate[] | Error = [];
  return {
    readPlate: () => (result instanceof Error ? Promise.reject(result) : Promise.resolve(result)),
    setResult(newResult) {
      result = newResult;
    },
  };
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

/** Draws nothing. */
export function BlankSnapshotCamera({ref}: SnapshotCameraProps): null {
  useImperativeHandle(ref, () => blankSource, []);
  return null;
}
