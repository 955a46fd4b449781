import type {ScanResult} from '@curbmark/domain/passScan';

/** Each result has its own sound and its own vibration. */
export interface ScanFeedback {
  playSound(result: ScanResult): void;
  playVibration(result: ScanResult): void;
}
