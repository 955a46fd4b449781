import type {ScanResult} from '@curbmark/domain/passScan';
import {Vibration} from 'react-native';
import SoundPlayer from 'react-native-sound-player';
import {SOUND_NAMES} from '../assets/soundNames';
import type {ScanFeedback} from '../capabilities/ScanFeedback';

/**
 * Alternating pauses and pulses. The haptics library's success, warning and error effects are all
 * pulses of 20 to 40 ms, too similar to tell apart at a gate.
 */
const VIBRATION_PATTERNS_MS: Record<ScanResult, number[]> = {
  admit: [0, 80],
  alreadyUsed: [0, 130, 90, 130, 90, 130],
  invalid: [0, 650],
};

export const scanFeedback: ScanFeedback = {
  playSound: result => SoundPlayer.playSoundFile(SOUND_NAMES[result], 'wav'),
  playVibration: result => Vibration.vibrate(VIBRATION_PATTERNS_MS[result]),
};
