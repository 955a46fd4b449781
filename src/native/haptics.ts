import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../capabilities/DeviceCapabilities';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  triggerHaptic(pattern) {
    // A verdict must be felt even when touch feedback is off in the system settings.
    trigger(FEEDBACK_TYPES[pattern], {ignoreAndroidSystemSettings: pattern !== 'selection'});
  },
};
