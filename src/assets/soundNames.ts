import type {ScanResult} from '@curbmark/domain/passScan';

/** WAV resources in android/app/src/main/res/raw, written by dev/scripts/generateSounds.ts. */
export const SOUND_NAMES: Record<ScanResult, string> = {
  admit: 'scan_admit',
  alreadyUsed: 'scan_already_used',
  invalid: 'scan_invalid',
};
