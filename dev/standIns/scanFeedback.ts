import type {ScanResult} from '@curbmark/domain/passScan';
import type {ScanFeedback} from '../../src/capabilities/ScanFeedback';

export interface ScanFeedbackStandIn extends ScanFeedback {
  playedSounds: ScanResult[];
  playedVibrations: ScanResult[];
}

export function createScanFeedbackStandIn(): ScanFeedbackStandIn {
  const playedSounds: ScanResult[] = [];
  const playedVibrations: ScanResult[] = [];
  return {
    playedSounds,
    playedVibrations,
    playSound: result => playedSounds.push(result),
    playVibration: result => playedVibrations.push(result),
  };
}
