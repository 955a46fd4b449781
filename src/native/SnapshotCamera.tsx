import {useImperativeHandle, useRef, type ReactElement} from 'react';
import type {CameraRef} from 'react-native-vision-camera';
import type {SnapshotCameraProps} from '../capabilities/PlateReader';
import {BackCamera} from './BackCamera';
import {createNativeFrame} from './nativeFrame';

export function SnapshotCamera({ref, ...cameraProps}: SnapshotCameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);

  useImperativeHandle(
    ref,
    () => ({
      async takeSnapshot() {
        try {
          return cameraRef.current && createNativeFrame(await cameraRef.current.takeSnapshot());
        } catch {
          // It throws until the preview has a frame. A camera failure arrives through onError.
          return null;
        }
      },
    }),
    [],
  );

  return <BackCamera {...cameraProps} ref={cameraRef} />;
}
