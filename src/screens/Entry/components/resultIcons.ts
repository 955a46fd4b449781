import type {ScanResult} from '@curbmark/domain/passScan';
import type {IconName} from '../../../components/Icon';

export const RESULT_ICONS: Record<ScanResult, IconName> = {
  admit: 'check-circle',
  alreadyUsed: 'history',
  invalid: 'close-circle',
};
