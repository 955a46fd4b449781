import type {PlateCandidate} from '@curbmark/domain/plateRead';
import type {Ref} from 'react';
import type {CameraProps} from './Camera';
import type {Frame} from './Frame';

export interface PlateReader {
  /** Returns the plate numbers that `frame` may show, best first. */
  readPlate(frame: Frame): Promise<PlateCandidate[]>;
}

export interface SnapshotSource {
  /** Returns what the preview shows, or null while it shows nothing. */
  takeSnapshot(): Promise<Frame | null>;
}

export interface SnapshotCameraProps extends CameraProps {
  ref: Ref<SnapshotSource>;
}
