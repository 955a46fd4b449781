import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevice, type CameraViewProps} from 'react-native-vision-camera';
import type {CameraProps} from '../capabilities/Camera';

type Props = CameraProps & Pick<CameraViewProps, 'outputs' | 'ref'>;

function ActiveCamera({isTorchOn, onError, ...props}: Props): ReactElement {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [status, setStatus] = useState<'stopped' | 'running' | 'failed'>('stopped');
  const reportFailure = useEffectEvent(onError);

  useEffect(() => {
    if (status === 'failed') {
      reportFailure();
    }
  }, [status]);

  // CameraX rejects enableTorch, with false too, unless the camera is open and has a torch.
  const canSetTorch = hasTorch && status === 'running';
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      {...props}
      device="back"
      style={StyleSheet.absoluteFill}
      // The default SurfaceView ignores its parent's rounded corners.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setStatus('running')}
      onStopped={() => setStatus('stopped')}
      // A fatal error follows onStopped. An error while running is a superseded torch request.
      onError={() => setStatus(current => (current === 'running' ? current : 'failed'))}
    />
  );
}

/**
 * An inactive camera is unmounted. A vision-camera session unbinds every other session when it mounts
 * or unmounts, and `isActive` does not bind one again.
 */
export function BackCamera(props: Props): ReactElement | null {
  return props.isActive ? <ActiveCamera {...props} /> : null;
}
