import {isConfidentRead, type PlateCandidate} from '@curbmark/domain/plateRead';
import {useEffect, useEffectEvent} from 'react';
import type {SnapshotSource} from '../capabilities/PlateReader';
import {useServices} from '../context/ServicesContext';

const READ_INTERVAL_MS = 150;

interface PlateScannerCallbacks {
  onRead(candidates: PlateCandidate[]): void;
  onFailure(): void;
}

/**
 * Reads snapshots until two in a row give the same plate, the second with confidence, so that text
 * which passes the camera while the officer aims is ignored. It is idle while `camera` is null.
 */
export function usePlateScanner(
  camera: SnapshotSource | null,
  callbacks: PlateScannerCallbacks,
): void {
  const {plateReadService} = useServices();
  const onRead = useEffectEvent(callbacks.onRead);
  const onFailure = useEffectEvent(callbacks.onFailure);

  useEffect(() => {
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout>;

    async function readSnapshot(source: SnapshotSource, previousText?: string): Promise<void> {
      const candidates = await plateReadService.readSnapshot(source).catch(() => null);
      if (isCancelled) {
        return;
      }
      const best = candidates?.[0];
      if (!candidates) {
        onFailure();
      } else if (best && best.rawText === previousText && isConfidentRead(best)) {
        onRead(candidates);
      } else {
        timer = setTimeout(() => readSnapshot(source, best?.rawText), READ_INTERVAL_MS);
      }
    }

    if (camera) {
      readSnapshot(camera);
    }
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [camera, plateReadService]);
}
