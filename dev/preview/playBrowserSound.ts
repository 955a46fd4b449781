import type {ScanResult} from '@curbmark/domain/passScan';
import admit from '../../android/app/src/main/res/raw/scan_admit.wav';
import alreadyUsed from '../../android/app/src/main/res/raw/scan_already_used.wav';
import invalid from '../../android/app/src/main/res/raw/scan_invalid.wav';

const SOUND_URLS = {admit, alreadyUsed, invalid};

export function playBrowserSound(result: ScanResult): void {
  // A browser rejects playback until the user has interacted with the page.
  new Audio(SOUND_URLS[result]).play().catch(console.warn);
}
