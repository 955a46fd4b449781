import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {Frame} from '../../src/capabilities/Frame';
import type {SnapshotCameraProps} from '../../src/capabilities/PlateReader';
import type {CameraScene} from './cameraScene';
import {createCanvasFrame, createContext} from './canvasFrame';

const FRAME_INTERVAL_MS = 120;

const CANVAS_STYLE: CSSProperties = {position: 'absolute', inset: 0, width: '100%', height: '100%'};

/** A SnapshotCamera that shows `scene`. */
export function createPreviewSnapshotCamera(
  scene: CameraScene,
): ComponentType<SnapshotCameraProps> {
  async function takeSnapshot(): Promise<Frame | null> {
    const source = scene.source.getValue();
    if (!source) {
      return null;
    }
    const context = createContext(source);
    context.drawImage(source, 0, 0);
    return createCanvasFrame(context.canvas);
  }

  function drawScene(canvas: HTMLCanvasElement): void {
    scene.captureFrame(canvas);
    // Covering the upright viewfinder with a wide image would hide the ends of its plate.
    canvas.style.objectFit = canvas.width > canvas.height ? 'contain' : 'cover';
  }

  return function PreviewSnapshotCamera({ref, isActive}): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    useImperativeHandle(ref, () => ({takeSnapshot}), []);

    useEffect(() => {
      const canvas = canvasRef.current;
      if (!isActive || !canvas) {
        return;
      }
      const interval = setInterval(() => drawScene(canvas), FRAME_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [isActive]);

    return <canvas ref={canvasRef} style={CANVAS_STYLE} />;
  };
}
