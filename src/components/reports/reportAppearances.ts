import type {ReportStatus} from '@curbmark/domain/report';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../Icon';

export const REPORT_APPEARANCES: Record<ReportStatus, {icon: IconName; tone: Tone}> = {
  booted: {icon: 'lock', tone: 'danger'},
  released: {icon: 'lock-open-variant', tone: 'neutral'},
  towed: {icon: 'tow-truck', tone: 'warning'},
};
