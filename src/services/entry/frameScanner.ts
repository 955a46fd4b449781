import {getCanonicalCode, normalizePassCode} from '@curbmark/domain/passCode';
import type {PassVerdict} from '@curbmark/domain/passScan';
import type {Barcode, BarcodeFormat} from '../../capabilities/Camera';
import type {Clock} from '../../capabilities/Clock';

const MATRIX_FORMATS: BarcodeFormat[] = ['qr-code', 'aztec', 'data-matrix', 'pdf-417'];
const LINEAR_FORMATS: BarcodeFormat[] = [
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];
export const PASS_FORMATS = [...MATRIX_FORMATS, ...LINEAR_FORMATS];

/** How long a code must be out of view before it counts as a new scan. */
export const RESCAN_DELAY_MS = 2000;
/** How long a verdict shows before another code from the same frame replaces it. */
export const SHARED_FRAME_DELAY_MS = 1500;
/** Linear formats have no error correction, so a single frame may be a misread. */
const LINEAR_CONFIRMATION_FRAME_COUNT = 3;

const PRIORITIES = {unknown: 0, otherEvent: 1, thisEvent: 2};

interface TrackedCode {
  code: string;
  isLinear: boolean;
  frameCount: number;
  lastSeenTime: number;
  isInLastFrame: boolean;
  priority?: number;
  verdictTime?: number;
  /** The code was scanned, or lost to a better one in the same frame. */
  isHandled: boolean;
}

interface FrameScannerOptions {
  clock: Pick<Clock, 'getCurrentTime'>;
  /** Returns the local verdict without recording a scan. */
  previewVerdict(code: string): Promise<PassVerdict>;
  /** Resolves to undefined when the scan gave no verdict. */
  scanCode(code: string): Promise<PassVerdict | undefined>;
}

function getPriority(verdict: PassVerdict): number {
  const reason = verdict.result === 'invalid' ? verdict.reason : null;
  if (reason === 'unknown') {
    return PRIORITIES.unknown;
  }
  return reason === 'wrongEvent' ? PRIORITIES.otherEvent : PRIORITIES.thisEvent;
}

function isConfirmed({isLinear, priority, frameCount}: TrackedCode): boolean {
  return (
    !isLinear || priority === PRIORITIES.thisEvent || frameCount >= LINEAR_CONFIRMATION_FRAME_COUNT
  );
}

/** Returns a camera frame handler that scans each code once for as long as it stays in view. */
export function createFrameScanner({
  clock,
  previewVerdict,
  scanCode,
}: FrameScannerOptions): (barcodes: Barcode[]) => Promise<void> {
  const trackedCodes = new Map<string, TrackedCode>();
  let isScanning = false;

  function trackFrame(barcodes: Barcode[], time: number): TrackedCode[] {
    for (const [key, tracked] of trackedCodes) {
      // A gap between two frames is no evidence that the code left the view.
      if (!tracked.isInLastFrame && time - tracked.lastSeenTime >= RESCAN_DELAY_MS) {
        trackedCodes.delete(key);
      }
      tracked.isInLastFrame = false;
    }
    for (const {value, format} of barcodes) {
      const code = normalizePassCode(value);
      if (code === '') {
        continue;
      }
      const key = getCanonicalCode(code);
      const tracked = trackedCodes.get(key) ?? {
        code,
        isLinear: LINEAR_FORMATS.includes(format),
        frameCount: 0,
        isHandled: false,
      };
      tracked.frameCount += 1;
      trackedCodes.set(key, Object.assign(tracked, {lastSeenTime: time, isInLastFrame: true}));
    }
    return [...trackedCodes.values()].filter(({isInLastFrame}) => isInLastFrame);
  }

  async function selectCode(
    frameCodes: TrackedCode[],
    time: number,
  ): Promise<TrackedCode | undefined> {
    let bestPriority = PRIORITIES.unknown;
    for (const tracked of frameCodes) {
      tracked.priority ??= getPriority(await previewVerdict(tracked.code));
      bestPriority = Math.max(bestPriority, tracked.priority);
    }
    for (const tracked of frameCodes) {
      tracked.isHandled ||= tracked.priority !== bestPriority;
    }
    const hasRecentVerdict = frameCodes.some(
      ({verdictTime}) => verdictTime !== undefined && time - verdictTime < SHARED_FRAME_DELAY_MS,
    );
    return hasRecentVerdict
      ? undefined
      : frameCodes.find(tracked => !tracked.isHandled && isConfirmed(tracked));
  }

  async function scanTrackedCode(tracked: TrackedCode): Promise<void> {
    tracked.isHandled = true;
    const verdict = await scanCode(tracked.code);
    if (verdict) {
      // The server may know a pass that the phone does not.
      tracked.priority = getPriority(verdict);
      tracked.verdictTime = clock.getCurrentTime().getTime();
    }
  }

  return async barcodes => {
    const time = clock.getCurrentTime().getTime();
    const frameCodes = trackFrame(barcodes, time);
    if (isScanning) {
      return;
    }
    isScanning = true;
    try {
      const selected = await selectCode(frameCodes, time);
      if (selected) {
        await scanTrackedCode(selected);
      }
    } finally {
      isScanning = false;
    }
  };
}
