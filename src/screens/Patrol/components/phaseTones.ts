import type {Phase} from '@curbmark/domain/plateStatus';
import type {Tone} from '../../../theme/colors';

export const PHASE_TONES: Record<Phase, Tone> = {
  upcoming: 'accent',
  active: 'success',
  expired: 'danger',
  obsolete: 'neutral',
};
