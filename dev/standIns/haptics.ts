import type {HapticPattern, Haptics} from '../../src/capabilities/DeviceCapabilities';

export interface HapticsStandIn extends Haptics {
  triggeredPatterns: HapticPattern[];
}

export function createHapticsStandIn(): HapticsStandIn {
  const triggeredPatterns: HapticPattern[] = [];
  return {triggeredPatterns, triggerHaptic: pattern => triggeredPatterns.push(pattern)};
}
